import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { BillingRunItemRead, BillingRunRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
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

function RunProgress({ run: { customerCount, waitingCount, failedCount, amount } }: { run: BillingRunRead }) {
  const { t } = useTranslation();
  const doneCount = customerCount - waitingCount;
  return (
    <>
      <HeaderAmount label={t('rentalBilling.billedBeforeGst')} amount={formatMoney(amount)} />
      <ProgressBar fraction={doneCount / customerCount} trackColor="headerFill" />
      <Text aria-live="polite" size={13} color="headerMuted">
        {joinDetails(
          t('rentalBilling.progress', { billedCount: doneCount - failedCount, total: customerCount }),
          failedCount > 0 && t('rentalBilling.failedCount', { total: failedCount }),
          waitingCount > 0 && t('rentalBilling.canLeave'),
        )}
      </Text>
    </>
  );
}

export function BillingRunScreen() {
  const { t } = useTranslation();
  const { run, items } = useBillingRun(useRouteId());
  const isFinished = run?.waitingCount === 0;
  return (
    <ListScreen
      title={t(isFinished ? 'rentalBilling.runFinished' : 'rentalBilling.runTitle')}
      subtitle={run && t('rentalBilling.upTo', { date: formatDate(run.periodEnd) })}
      headerContent={run && <RunProgress run={run} />}
      list={items}
      renderItem={(item) => <RunItemRow item={item} />}
      emptyState={null}
      footer={isFinished && <Button label={t('common.done')} onPress={goBack} />}
    />
  );
}
