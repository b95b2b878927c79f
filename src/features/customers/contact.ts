/** What the forms and screens of leads and customers share. */
import { router } from 'expo-router';
import { z } from 'zod';
import { Channel, type CustomerRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatPhone } from '@/lib/phone';
import type { ActionList } from '@/ui/action-grid';
import type { Option } from '@/ui/chips';
import { optionalEmail, optionalLongText, optionalPhone, optionalText, requiredText } from '@/ui/form/schemas';
import { startCall } from '../calls/start-call';
import type { RecordReference } from '../records/record-types';

export type Contact = Pick<
  CustomerRead,
  'id' | 'name' | 'phone' | 'email' | 'chatId' | 'note' | 'consentChannels' | 'custom'
>;

export const contactShape = {
  name: requiredText,
  phone: optionalPhone,
  email: optionalEmail,
  // Not shown. A chat sender who has not revealed a phone number is still reachable.
  chatId: optionalText,
  note: optionalLongText,
  consentChannels: z.array(z.enum(Channel)),
};

export const reachableCheck = z.refine<Pick<Contact, 'phone' | 'email' | 'chatId'>>(
  ({ phone, email, chatId }) => Boolean(phone || email || chatId),
  {
    path: ['phone'],
    message: 'contact_required',
  },
);

export function getContactFormValues(
  contact: Partial<Contact> = {},
): z.input<z.ZodObject<typeof contactShape>> & Pick<Contact, 'custom'> {
  return {
    name: contact.name ?? '',
    phone: contact.phone ? formatPhone(contact.phone) : '',
    email: contact.email ?? '',
    chatId: contact.chatId ?? '',
    note: contact.note ?? '',
    consentChannels: contact.consentChannels ?? [],
    custom: contact.custom ?? {},
  };
}

export function listChannelOptions(): Option<Channel>[] {
  return Object.values(Channel).map((channel) => ({ value: channel, label: i18n.t(`common.channels.${channel}`) }));
}

export function describeConsent({ consentChannels }: Contact): string {
  return (
    consentChannels.map((channel) => i18n.t(`common.channels.${channel}`)).join(', ') || i18n.t('customers.noConsent')
  );
}

/** A call is logged on `callSubject`. */
export function listContactActions(
  type: 'lead' | 'customer',
  { id, name, phone }: Pick<Contact, 'id' | 'name' | 'phone'>,
  callSubject: RecordReference = { recordType: type, recordId: id },
): ActionList {
  return [
    {
      label: i18n.t('common.channels.chat'),
      icon: 'chatbubble-outline',
      tone: 'success',
      onPress: () => router.push(`/chats/${type}/${id}`),
    },
    phone && {
      label: i18n.t('common.call'),
      icon: 'call-outline',
      onPress: () => startCall({ ...callSubject, name, phone }),
    },
  ];
}
