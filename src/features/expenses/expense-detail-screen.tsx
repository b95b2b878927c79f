import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ExpenseRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatExactMoney, isZero } from '@/lib/money';
import type { Synced } from '@/offline/entity';
import { SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderAmount } from '@/ui/header/header-parts';
import { Card } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { ActivityTimeline } from '../activity/activity-timeline';
import { AttachmentsCard } from '../attachments/attachments-card';
import { useDeleteAction } from '../trash/deletion';
import { getCategoryLabel } from './categories';
import { useExpense } from './queries';

function ExpenseDetail({ expense }: { expense: Synced<ExpenseRead> }) {
  const { t } = useTranslation();
  const title = getCategoryLabel(expense.category);
  const deleteAction = useDeleteAction('expenses', expense, { title });
  const summary = (
    <HeaderAmount label={t('expenses.amountPaid')} amount={formatExactMoney(expense.amount)}>
      <SyncBadge status={expense.syncStatus} />
    </HeaderAmount>
  );
  return (
    <DetailScreen
      title={title}
      subtitle={formatDate(expense.date)}
      actions={
        <>
          <HeaderButton
            label={t('expenses.edit')}
            icon="create-outline"
            onPress={() => router.push(`/expenses/${expense.id}/edit`)}
          />
          <HeaderMenu title={title} icon="card-outline" actions={[deleteAction]} />
        </>
      }
      summary={summary}
    >
      <Card gap={10}>
        <ValueRow label={t('fields.mode')} value={t(`billing.modes.${expense.mode}`)} />
        <ValueRow label={t('fields.note')} value={expense.note} />
        <ValueRow label={t('fields.supplierName')} value={expense.supplierName} />
        <ValueRow label={t('fields.supplierGstin')} value={expense.supplierGstin} />
        <ValueRow label={t('fields.billNo')} value={expense.billNo} />
        <ValueRow
          label={t('fields.gstAmount')}
          value={!isZero(expense.gstAmount) && formatExactMoney(expense.gstAmount)}
        />
        <ValueRow
          label={t('expenses.inputCredit')}
          value={!isZero(expense.inputCredit) && formatExactMoney(expense.inputCredit)}
        />
      </Card>
      <AttachmentsCard recordType="expense" recordId={expense.id} />
      <ActivityTimeline recordType="expense" recordId={expense.id} />
    </DetailScreen>
  );
}

export function ExpenseDetailScreen() {
  const { t } = useTranslation();
  const expense = useExpense(useRouteId());
  return expense.data ? (
    <ExpenseDetail expense={expense.data} />
  ) : (
    <FallbackScreen title={t('records.types.expense')} state={expense} />
  );
}
