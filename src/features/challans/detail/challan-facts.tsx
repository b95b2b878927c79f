import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ChallanRead } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { formatDate, formatShortDate } from '@/lib/dates';
import { formatCompactMoney, formatDecimal, formatMoney, isZero, sumAmounts } from '@/lib/money';
import { usePermission, useToday } from '@/stores/membership';
import { HeaderFigures } from '@/ui/header/header-parts';
import { Avatar, IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ValueRow } from '@/ui/sections';
import { AttachmentsCard } from '../../attachments/attachments-card';
import { EWAY_BILL_THRESHOLD, listOpenLines } from '../formatting';

export function ChallanFigures({ challan }: { challan: ChallanRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const openLines = listOpenLines(challan);
  const billedUpTo = removeFalsy(challan.lines.map((line) => line.billedUpTo))
    .sort()
    .at(-1);
  const rent = challan.contractAmount ?? sumAmounts(openLines.map((line) => line.rate));
  return (
    <HeaderFigures
      figures={[
        { label: t('challans.onRent'), value: t('assets.count', { count: openLines.length }) },
        { label: t(`challans.bases.${challan.basis}`), value: formatCompactMoney(rent) },
        {
          label: t('challans.billedUpTo'),
          value: billedUpTo ? formatShortDate(billedUpTo, today) : t('challans.notYet'),
        },
      ]}
    />
  );
}

export function ChallanFacts({ challan }: { challan: ChallanRead }) {
  const { t } = useTranslation();
  const { deposit } = challan;
  return (
    <>
      <ListCard
        hasChevron
        leading={<Avatar name={challan.customerName} />}
        title={challan.customerName}
        subtitle={t('fields.customerName')}
        onPress={() => router.push(`/customers/${challan.customerId}`)}
      />
      {deposit && (
        <ListCard
          hasChevron
          leading={<IconTile icon="cash" tone="success" size={44} />}
          title={t('challans.deposit')}
          subtitle={t('billing.advances.amountHeld', { amount: formatMoney(deposit.balance) })}
          amount={formatMoney(deposit.amount)}
          onPress={() => router.push(`/advances/${deposit.id}`)}
        />
      )}
      <Card gap={10}>
        <ValueRow label={t('challans.basis')} value={t(`challans.bases.${challan.basis}`)} />
        <ValueRow label={t('challans.contractEnd')} value={challan.contractEnd && formatDate(challan.contractEnd)} />
        <ValueRow
          label={t('challans.contractAmount')}
          value={challan.contractAmount && formatMoney(challan.contractAmount)}
        />
        <ValueRow label={t('fields.gstPct')} value={challan.gstPct && `${formatDecimal(challan.gstPct)}%`} />
        <ValueRow
          label={t('fields.declaredValue')}
          value={!isZero(challan.declaredValue) && formatMoney(challan.declaredValue)}
        />
        <ValueRow label={t('fields.ewayBillNo')} value={challan.ewayBillNo} />
        <ValueRow label={t('fields.deliveryAddress')} value={challan.deliveryAddress} />
        <ValueRow label={t('fields.terms')} value={challan.terms} />
      </Card>
      {!challan.ewayBillNo && Number(challan.declaredValue) > EWAY_BILL_THRESHOLD && (
        <Notice text={t('challans.ewayBillHint', { amount: formatMoney(challan.declaredValue) })} />
      )}
      <AttachmentsCard recordType="challan" recordId={challan.id} canAttach={usePermission('rental_write')} />
    </>
  );
}
