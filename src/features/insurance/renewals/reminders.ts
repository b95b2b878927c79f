import { useTranslation } from 'react-i18next';
import { ReminderKind, sendPolicyReminders, type PhoneReminder } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useSave } from '@/offline/use-save';
import { openMessengerApp } from '@/services/external-apps';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';

/** Returns a function that opens the phone's messenger with the reminder and, if it opened, records that. */
export function useSendFromPhone(): (reminder: PhoneReminder) => Promise<void> {
  const save = useSave();
  return async ({ policyId, kind, customerName, phone, body }) => {
    if (await openMessengerApp(phone, body))
      await save(
        { type: 'phone_reminder.log', recordId: policyId, payload: { policyId, kind } },
        { title: customerName },
      );
  };
}

/** The command takes policy ids and reports in a toast how many customers were reached. */
export function useSendReminders(kind: ReminderKind, onSent?: () => void): Command<string[]> {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const sendFromPhone = useSendFromPhone();
  return useCommand(async (policyIds) => {
    const { sentCount, skippedCount, phoneReminder } = (await sendPolicyReminders({ path, body: { policyIds, kind } }))
      .data;
    if (phoneReminder) await sendFromPhone(phoneReminder);
    else if (skippedCount === 0) showToast('success', t('renewals.sent', { count: sentCount }));
    else
      showToast(
        'info',
        sentCount === 0 ? t('renewals.noneReached') : t('renewals.partlySent', { sentCount, skippedCount }),
      );
    onSent?.();
  });
}
