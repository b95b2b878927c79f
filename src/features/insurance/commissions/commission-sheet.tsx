import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reverseCommissionReceipt, type CommissionRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/layout';
import { ValueRow } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { useCommand } from '@/ui/use-command';
import { ReceiptSheet } from './receipt-sheet';

export function CommissionBadge({ commission }: { commission: CommissionRead }) {
  const { t } = useTranslation();
  if (!commission.received)
    return isZero(commission.amount) ? null : <Badge label={t('commissions.views.outstanding')} tone="warning" />;
  if (isZero(commission.shortfall)) return <Badge label={t('commissions.views.received')} tone="success" />;
  return <Badge label={t('commissions.short', { amount: formatMoney(commission.shortfall) })} tone="danger" />;
}

export function CommissionSheet({ commission, onClose }: { commission: CommissionRead; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: commission.id };
  const canManage = usePermission('commission_manage');
  const [isRecording, setIsRecording] = useState(false);
  const reversal = useCommand(async () => {
    await reverseCommissionReceipt({ path });
    onClose();
  });
  if (isRecording) return <ReceiptSheet commissions={[commission]} onRecorded={onClose} onClose={onClose} />;

  return (
    <Sheet
      title={commission.customerName}
      subtitle={joinDetails(commission.insurer, commission.policyNo)}
      icon="ribbon-outline"
      tone="insurance"
      onClose={onClose}
    >
      <ValueRow label={t('fields.agentId')} value={commission.agentName} />
      <ValueRow label={t('fields.premium')} value={formatExactMoney(commission.premium)} />
      <ValueRow isTotal label={t('commissions.earned')} value={formatExactMoney(commission.amount)} />
      {commission.receivedDate ? (
        <>
          <Divider />
          <ValueRow label={t('commissions.receivedOn')} value={formatDate(commission.receivedDate)} />
          <ValueRow label={t('commissions.receivedInBank')} value={formatExactMoney(commission.receivedAmount)} />
          <ValueRow label={t('fields.tdsAmount')} value={formatExactMoney(commission.tdsAmount)} />
          <ValueRow
            label={t('commissions.shortfall')}
            value={!isZero(commission.shortfall) && formatExactMoney(commission.shortfall)}
          />
          <ValueRow label={t('commissions.invoiced')} value={commission.isInvoiced && t('common.yes')} />
          {canManage && (
            <Button
              needsConnection
              variant="outline"
              label={t('commissions.reverseReceipt')}
              isLoading={reversal.isRunning}
              onPress={reversal.run}
            />
          )}
        </>
      ) : (
        canManage && <Button label={t('commissions.recordReceipt')} onPress={() => setIsRecording(true)} />
      )}
    </Sheet>
  );
}
