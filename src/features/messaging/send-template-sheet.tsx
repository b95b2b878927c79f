import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { previewMessage, type Channel, type MessageContent, type TemplateRead } from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompany } from '@/stores/membership';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chips';
import { Sheet } from '@/ui/sheets/sheet';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { listChannelOptions } from '../customers/contact';
import type { RecordReference } from '../records/record-types';
import { ChannelNotice } from './channel-notice';
import { PreviewBubble } from './message-bubble';
import { getRecipientFields, type Recipient } from './queries';
import { getPreferredChannel, useChannelStatus, useSendMessage } from './sending';
import { describeSmsLength } from './sms';
import { fillTemplate } from './template-text';

interface SendTemplateSheetProps {
  recipient: Recipient;
  template: TemplateRead;
  /** The invoice or policy that fills the template's variables. */
  record?: RecordReference;
  initialChannel?: Channel;
  onClose: () => void;
}

/** A template without a record needs only the two names, so it is previewed on the phone and works offline. */
function usePreview(
  { recipient, template, record }: SendTemplateSheetProps,
  channel: Channel,
): ReadState<MessageContent> {
  const company = useCompany();
  const request = {
    path: { companyId: company.id },
    body: { ...getRecipientFields(recipient), ...record, channel, templateId: template.id },
  };
  const serverPreview = useRead({
    queryKey: [{ _id: 'previewMessage', ...request }],
    queryFn: async () => (await previewMessage(request)).data,
    enabled: Boolean(record),
    gcTime: 0,
  });
  if (record) return serverPreview;
  const values = new Map([
    ['name', recipient.name],
    ['company', company.name],
  ]);
  const subject = channel === 'email' && template.subject ? fillTemplate(template.subject, values, channel) : null;
  return { ...serverPreview, data: { subject, body: fillTemplate(template.body, values, channel) } };
}

/** Previews a template for one recipient and sends it on the chosen channel. */
export function SendTemplateSheet(props: SendTemplateSheetProps) {
  const { recipient, template, record, initialChannel, onClose } = props;
  const { t } = useTranslation();
  const [channel, setChannel] = useState(initialChannel ?? getPreferredChannel(recipient));
  const { consent, isConnected } = useChannelStatus(recipient, channel);
  const sendDraft = useSendMessage(recipient, channel);
  const preview = usePreview(props, channel);
  const sending = useCommand(async () => {
    await sendDraft({ ...preview.data, ...record, templateId: template.id });
    onClose();
  });
  return (
    <Sheet title={template.name} subtitle={recipient.name} icon="flash-outline" onClose={onClose}>
      <ChipGroup options={listChannelOptions()} value={channel} onChange={setChannel} />
      {preview.data ? (
        <PreviewBubble {...preview.data} />
      ) : (
        <ReadFallback state={preview} skeleton={<ListSkeleton rowCount={1} />} />
      )}
      {preview.data && channel === 'sms' && (
        <Text size={13} color="muted">
          {describeSmsLength(preview.data.body)}
        </Text>
      )}
      <ChannelNotice recipient={recipient} channel={channel} />
      <Button
        icon="send"
        label={t(isConnected ? 'messaging.sendNow' : 'messaging.openPhoneApp')}
        isDisabled={consent !== 'granted' || !preview.data}
        isLoading={sending.isRunning}
        onPress={sending.run}
      />
    </Sheet>
  );
}
