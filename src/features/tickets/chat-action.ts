import { router } from 'expo-router';
import type { MessageRead } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Action } from '@/ui/action-grid';
import type { Recipient } from '../messaging/queries';

const MAX_SUBJECT_LENGTH = 80;

/** Opens a new ticket that starts from the contact's last message. `messages` are newest first. */
export function createTicketAction({ type, id }: Recipient, messages: MessageRead[]): Action {
  const text = messages.find((message) => message.direction === 'in')?.body.trim() ?? '';
  const [firstLine = ''] = text.split('\n');
  const subject = [...firstLine].slice(0, MAX_SUBJECT_LENGTH).join('');
  const params = { customerId: type === 'customer' ? id : '', subject, note: subject === text ? '' : text };
  return {
    label: i18n.t('tickets.new'),
    icon: 'help-buoy',
    tone: 'insurance',
    onPress: () => router.push({ pathname: '/tickets/new', params }),
  };
}
