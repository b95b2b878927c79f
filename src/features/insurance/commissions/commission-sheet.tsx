import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reverseCommissionReceipt, type CommissionRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/layout';
import { ValueRow } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { useReversal } from '../../billing/reverse-button';
import { ReceiptSheet } from './receipt-sheet';

export function CommissionSheet({ commission, onClose }: { commission: CommissionRead; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: commission.id };
  const canManage = usePermission('commission_manage');
  const hasShortfall = !isZero(commission.shortfall);
  const [isRecording, setIsRecording] = useState(false);
  const reversal = useReversal({
    amount: commission.receivedAmount,
    message: t('commissions.reverseMessage'),
    onReverse: () => reverseCommissionReceipt({ path }).then(onClose),
  });
  if (isRecording) return <ReceiptSheet commissions={[commission]} onRecorded={onClose} onClose={onClose} />;
  if (reversal.sheet) return reversal.sheet;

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
          <ValueRow label={t('commissions.shortfall')} value={hasShortfall && formatExactMoney(commission.shortfall)} />
          <ValueRow label={t('commissions.invoiced')} value={commission.isInvoiced && t('common.yes')} />
          {canManage && hasShortfall && (
            <Button label={t('commissions.recordShortfall')} onPress={() => setIsRecording(true)} />
          )}
          {canManage && (
            <Button
              needsConnection
              variant="outline"
              label={t('commissions.reverseReceipt')}
              onPress={reversal.openSheet}
            />
          )}
        </>
      ) : (
        canManage && <Button label={t('commissions.recordReceipt')} onPress={() => setIsRecording(true)} />
      )}
    </Sheet>
  );
}
