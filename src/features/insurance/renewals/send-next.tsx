import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhoneQueueOptions, ReminderKind, type PhoneQueue, type PhoneReminder } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatPhone } from '@/lib/phone';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Avatar } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { useCommand } from '@/ui/use-command';
import { PreviewBubble } from '../../messaging/message-bubble';
import { useSendFromPhone } from './reminders';

function usePhoneQueue(kind: ReminderKind, skipCount = 0): ReadState<PhoneQueue> {
  return useRead({
    ...getPhoneQueueOptions({ path: useCompanyPath(), query: { kind, skipCount } }),
    enabled: usePermission('policy_write'),
    gcTime: 0,
  });
}

/** The number of today's chat reminders that no gateway will send. */
export function usePhoneReminderCount(kind: ReminderKind): number {
  return usePhoneQueue(kind).data?.count ?? 0;
}

function NextReminder({ reminder, onSkip }: { reminder: PhoneReminder; onSkip: () => void }) {
  const { t } = useTranslation();
  const sendFromPhone = useSendFromPhone();
  const sending = useCommand(async () => {
    await sendFromPhone(reminder);
    // The button stays busy until the next reminder is shown, so this one cannot be sent twice.
    await invalidateServerData();
  });
  return (
    <>
      <ListRow
        leading={<Avatar name={reminder.customerName} />}
        title={reminder.customerName}
        subtitle={formatPhone(reminder.phone)}
      />
      <PreviewBubble body={reminder.body} />
      <Row align="stretch">
        <Button variant="outline" label={t('renewals.skip')} isDisabled={sending.isRunning} onPress={onSkip} />
        <Button
          grow
          needsConnection
          icon="send"
          label={t('renewals.sendNext')}
          isLoading={sending.isRunning}
          onPress={sending.run}
        />
      </Row>
    </>
  );
}

/** Steps through today's reminders in the phone's own messenger. */
export function SendNextSheet({ kind, onClose }: { kind: ReminderKind; onClose: () => void }) {
  const { t } = useTranslation();
  const [skipCount, setSkipCount] = useState(0);
  const queue = usePhoneQueue(kind, skipCount);
  const reminder = queue.data?.nextReminder;
  return (
    <Sheet
      title={t('renewals.todaysReminders')}
      subtitle={queue.data && t('renewals.remaining', { remainingCount: Math.max(queue.data.count - skipCount, 0) })}
      icon="chatbubble-outline"
      tone="success"
      onClose={onClose}
    >
      {!queue.data && <ReadFallback state={queue} skeleton={<ListSkeleton rowCount={2} />} />}
      {reminder && <NextReminder reminder={reminder} onSkip={() => setSkipCount(skipCount + 1)} />}
      {reminder === null && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          message={t('renewals.queueFinished')}
          action={{ label: t('common.done'), onPress: onClose }}
        />
      )}
    </Sheet>
  );
}
