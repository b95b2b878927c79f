import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendOverdueReminders, type ReminderBatch } from '@/api/generated';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ValueRow } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';

type ReminderCounts = Omit<ReminderBatch, 'nextCursor'>;

async function sendAllReminders(companyId: string, onProgress: (counts: ReminderCounts) => void): Promise<void> {
  const counts = { sentCount: 0, alreadyRemindedCount: 0, unreachableCount: 0 };
  let cursor: string | null = null;
  do {
    const batch: ReminderBatch = (await sendOverdueReminders({ path: { companyId }, body: { cursor } })).data;
    counts.sentCount += batch.sentCount;
    counts.alreadyRemindedCount += batch.alreadyRemindedCount;
    counts.unreachableCount += batch.unreachableCount;
    onProgress({ ...counts });
    cursor = batch.nextCursor;
  } while (cursor);
}

export function RemindAllSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const [counts, setCounts] = useState<ReminderCounts>();
  const [isDone, setIsDone] = useState(false);
  const sending = useCommand(async () => {
    await sendAllReminders(companyId, setCounts);
    setIsDone(true);
  });
  return (
    <Sheet title={t('billing.reminders.remindAll')} icon="notifications-outline" tone="warning" onClose={onClose}>
      <Text>{t('billing.reminders.explanation')}</Text>
      {counts && (
        <Card gap={10} aria-live="polite">
          <ValueRow label={t('billing.reminders.sent')} value={String(counts.sentCount)} />
          <ValueRow label={t('billing.reminders.alreadyReminded')} value={String(counts.alreadyRemindedCount)} />
          <ValueRow label={t('billing.reminders.unreachable')} value={String(counts.unreachableCount)} />
          {counts.unreachableCount > 0 && <Notice tone="warning" text={t('billing.reminders.unreachableHint')} />}
        </Card>
      )}
      {isDone ? (
        <Button label={t('common.done')} onPress={onClose} />
      ) : (
        <Button
          needsConnection
          icon="send"
          label={t('billing.reminders.send')}
          isLoading={sending.isRunning}
          onPress={sending.run}
        />
      )}
    </Sheet>
  );
}
