import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startBillingRun, type BillingRunCreate } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ValueRow } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { useCommand } from '@/ui/use-command';

interface BillingRunButtonProps {
  request: BillingRunCreate;
  customerCount: number;
  amount: string;
  grow?: boolean;
}

/** Starts a billing run, after a confirmation because an issued invoice's number is never reused. */
export function BillingRunButton({ request, customerCount, amount, grow }: BillingRunButtonProps) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const [isConfirming, setIsConfirming] = useState(false);
  const runStart = useCommand(async () => {
    const { data: run } = await startBillingRun({ path, body: request });
    setIsConfirming(false);
    router.push(`/billing-runs/${run.id}`);
  });
  const label =
    customerCount > 0 ? t('rentalBilling.billCustomers', { count: customerCount }) : t('rentalBilling.select');
  return (
    <>
      <Button
        needsConnection
        grow={grow}
        label={label}
        isDisabled={customerCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet title={label} icon="receipt-outline" tone="rental" onClose={() => setIsConfirming(false)}>
          <ValueRow label={t('rentalBilling.lastDay')} value={formatDate(request.periodEnd)} />
          <ValueRow isTotal label={t('rentalBilling.totalBeforeGst')} value={formatMoney(amount)} />
          <Notice text={t('rentalBilling.runExplanation')} />
          <Button
            needsConnection
            label={t('rentalBilling.generateMany')}
            isLoading={runStart.isRunning}
            onPress={runStart.run}
          />
        </Sheet>
      )}
    </>
  );
}
