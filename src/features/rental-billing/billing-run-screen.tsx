import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingRunItemRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatDate } from '@/lib/dates';
import { formatMoney, sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { toListState } from '@/offline/read-state';
import { Button } from '@/ui/button';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Avatar } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { goBack, useRouteId } from '@/ui/navigation';
import { ProgressBar } from '@/ui/progress-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { Text } from '@/ui/text';
import { useBillingRun } from './queries';

function RunItemRow({ item: { customerName, isDone, invoiceId, amount, errorCode } }: { item: BillingRunItemRead }) {
  const { t } = useTranslation();
  const statusText = t(isDone ? 'rentalBilling.billed' : 'rentalBilling.waiting');
  return (
    <Card>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={errorCode ? t(`errors.${errorCode}`) : statusText}
        subtitleColor={errorCode ? 'danger' : 'muted'}
        amount={amount ? formatMoney(amount) : undefined}
        hasChevron={Boolean(invoiceId)}
        onPress={invoiceId ? () => router.push(`/invoices/${invoiceId}`) : undefined}
      />
    </Card>
  );
}

function RunProgress({ items }: { items: BillingRunItemRead[] }) {
  const { t } = useTranslation();
  const doneCount = items.filter((item) => item.isDone).length;
  const failedCount = items.filter((item) => item.errorCode).length;
  return (
    <>
      <HeaderAmount
        label={t('rentalBilling.billedBeforeGst')}
        amount={formatMoney(sumAmounts(items.map((item) => item.amount ?? 0)))}
      />
      <ProgressBar fraction={doneCount / items.length} trackColor="headerFill" />
      <Text aria-live="polite" size={13} color="headerMuted">
        {joinDetails(
          t('rentalBilling.progress', { billedCount: doneCount - failedCount, total: items.length }),
          failedCount > 0 && t('rentalBilling.failedCount', { total: failedCount }),
          doneCount < items.length && t('rentalBilling.canLeave'),
        )}
      </Text>
    </>
  );
}

export function BillingRunScreen() {
  const { t } = useTranslation();
  const run = useBillingRun(useRouteId());
  const items = run.data?.items
    .map((item) => ({ ...item, id: item.customerId }))
    .sort((left, right) => Number(!left.errorCode) - Number(!right.errorCode));
  const isFinished = items?.every((item) => item.isDone);

  useEffect(() => {
    if (isFinished) void invalidateServerData();
  }, [isFinished]);

  return (
    <ListScreen
      title={t(isFinished ? 'rentalBilling.runFinished' : 'rentalBilling.runTitle')}
      subtitle={run.data && t('rentalBilling.upTo', { date: formatDate(run.data.periodEnd) })}
      headerContent={items && <RunProgress items={items} />}
      list={toListState({ ...run, data: items })}
      renderItem={(item) => <RunItemRow item={item} />}
      emptyState={null}
      footer={isFinished && <Button label={t('common.done')} onPress={goBack} />}
    />
  );
}
