import {
  listChannelsOptions,
  type Channel,
  type ConsentState,
  type MessageCreate,
  type MessageRead,
} from '@/api/generated';
import { createId } from '@/lib/ids';
import { enqueueWrite } from '@/offline/queue-actions';
import { flushQueue } from '@/offline/queue-sender';
import { useRead } from '@/offline/read-state';
import { useIsLocalOnly } from '@/offline/use-record';
import { openMailApp, openMessengerApp, openSmsApp } from '@/services/external-apps';
import { useCompanyPath } from '@/stores/membership';
import { getRecipientFields, type Recipient } from './queries';

export interface ChannelStatus {
  consent: ConsentState;
  /** False when the server has no gateway for the channel, so the phone's own app is used. */
  isConnected: boolean;
}

export type MessageDraft = Omit<MessageCreate, 'id' | 'customerId' | 'leadId' | 'channel'>;

const OPEN_FUNCTIONS: Record<Channel, (address: string, text: string, subject?: string) => Promise<boolean>> = {
  chat: openMessengerApp,
  email: openMailApp,
  sms: openSmsApp,
};

function getAddress({ phone, email, chatId }: Recipient, channel: Channel): string | null | undefined {
  return { chat: phone ?? chatId, email, sms: phone }[channel];
}

function getRecordedConsent(recipient: Recipient, channel: Channel): ConsentState {
  if (!getAddress(recipient, channel)) return 'no_address';
  return recipient.consentChannels.includes(channel) ? 'granted' : 'no_consent';
}

export function getPreferredChannel(recipient: Recipient): Channel {
  return (
    (['chat', 'sms', 'email'] as const).find((channel) => getRecordedConsent(recipient, channel) === 'granted') ??
    'chat'
  );
}

/** A reminder goes out on several channels at once, so only a typed or received message sets the channel. */
export function getReplyChannel(recipient: Recipient, newestFirst: MessageRead[]): Channel {
  return newestFirst.find((message) => !message.templateId)?.channel ?? getPreferredChannel(recipient);
}

/** Works offline from the recipient's record. Only the server knows of a STOP, and it checks again before sending. */
export function useChannelStatus(recipient: Recipient, channel: Channel): ChannelStatus {
  const path = useCompanyPath();
  const companyChannels = useRead(listChannelsOptions({ path })).data;
  const recipientChannels = useRead({
    ...listChannelsOptions({ path, query: getRecipientFields(recipient) }),
    enabled: !useIsLocalOnly(recipient.id),
  }).data;
  const serverState = (recipientChannels ?? companyChannels)?.items.find((state) => state.channel === channel);
  return {
    consent: serverState?.consent === 'opted_out' ? 'opted_out' : getRecordedConsent(recipient, channel),
    isConnected: serverState?.isConnected ?? true,
  };
}

/** Returns a function that queues the message or, without a gateway, opens the phone's own app with its text. */
export function useSendMessage(recipient: Recipient, channel: Channel): (draft: MessageDraft) => Promise<void> {
  const { companyId } = useCompanyPath();
  const { isConnected } = useChannelStatus(recipient, channel);
  return async (draft) => {
    const target = {
      ...getRecipientFields(recipient),
      channel,
      recordType: draft.recordType,
      recordId: draft.recordId,
    };
    if (isConnected) {
      await enqueueWrite(
        companyId,
        { type: 'message.create', recordId: createId(), payload: { ...draft, ...target } },
        recipient.name,
      );
    } else if (
      await OPEN_FUNCTIONS[channel](getAddress(recipient, channel) ?? '', draft.body ?? '', draft.subject ?? '')
    ) {
      await enqueueWrite(
        companyId,
        { type: 'manual_message.log', recordId: recipient.id, payload: target },
        recipient.name,
      );
    }
    void flushQueue();
  };
}
