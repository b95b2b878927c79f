import { z } from 'zod';
import { NotificationKind, RecordType } from '@/api/generated';
import { getRecordPath } from '../records/record-types';

/** The `data` of a push, which has an `id`, or of a reminder that the phone scheduled, which has a `remindAt`. */
export const notificationLinkSchema = z.object({
  id: z.uuid().optional(),
  companyId: z.uuid(),
  kind: z.enum(NotificationKind),
  recordType: z.enum(RecordType),
  recordId: z.uuid(),
  remindAt: z.string().optional(),
});

export type NotificationLink = z.output<typeof notificationLinkSchema>;

export function getNotificationPath(link: NotificationLink): string {
  if (link.kind.startsWith('message_')) return `/chats/${link.recordType}/${link.recordId}`;
  return getRecordPath(link) ?? '/notifications';
}
