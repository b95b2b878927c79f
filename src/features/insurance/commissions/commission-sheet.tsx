import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reverseCommissionReceipt, type CommissionRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ValueRow } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { useReversal } from '../../billing/reverse-button';
import { ReceiptSheet } from './receipt-sheet';

function ReceiptDetails({ commission }: { commission: CommissionRead }) {
  const { t } = useTranslation();
  const { receivedDate, shortfall } = commission;
  if (commission.isOpening) return <Notice tone="success" text={t('commissions.openingNotice')} />;
  return (
    <>
      <Divider />
      <ValueRow label={t('commissions.receivedOn')} value={receivedDate && formatDate(receivedDate)} />
      <ValueRow label={t('commissions.receivedInBank')} value={formatExactMoney(commission.receivedAmount)} />
      <ValueRow label={t('fields.tdsAmount')} value={formatExactMoney(commission.tdsAmount)} />
      <ValueRow label={t('commissions.shortfall')} value={!isZero(shortfall) && formatExactMoney(shortfall)} />
      <ValueRow label={t('commissions.invoiced')} value={commission.isInvoiced && t('common.yes')} />
    </>
  );
}

interface CommissionSheetProps {
  commission: CommissionRead;
  hasPolicyLink?: boolean;
  onClose: () => void;
}

export function CommissionSheet({ commission, hasPolicyLink, onClose }: CommissionSheetProps) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: commission.id };
  const canManage = usePermission('commission_manage');
  const hasShortfall = !isZero(commission.shortfall);
  const [isRecording, setIsRecording] = useState(false);
  const reversal = useReversal({
    amount: commission.receivedAmount,
    message: t(commission.isOpening ? 'commissions.reverseOpeningMessage' : 'commissions.reverseMessage'),
    onReverse: () => reverseCommissionReceipt({ path }).then(onClose),
  });
  if (isRecording) return <ReceiptSheet commissions={[commission]} onRecorded={onClose} onClose={onClose} />;
  if (reversal.sheet) return reversal.sheet;

  function openPolicy() {
    onClose();
    router.push(`/policies/${commission.policyId}`);
  }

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
      {commission.received ? (
        <>
          <ReceiptDetails commission={commission} />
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
      {hasPolicyLink && <Button variant="tinted" label={t('insurance.open')} onPress={openPolicy} />}
    </Sheet>
  );
}
