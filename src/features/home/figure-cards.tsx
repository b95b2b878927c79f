import { useTranslation } from 'react-i18next';
import type { Dashboard } from '@/api/generated';
import { formatCompactMoney, formatFigureMoney, formatMoney, isZero } from '@/lib/money';
import { usePermission } from '@/stores/membership';
import { FigureCard } from '../dashboard/figure-card';

interface CardProps {
  dashboard: Dashboard;
}

export function OpenLeadsCard({ dashboard: { pipeline } }: CardProps) {
  const { t } = useTranslation();
  const hasLeads = pipeline.stages.some((stage) => stage.count > 0);
  return (
    <FigureCard
      label={t('home.openLeads')}
      icon="funnel"
      tone="info"
      figure={String(pipeline.openCount)}
      footnote={t('home.inPipeline', { value: formatCompactMoney(pipeline.openValue) })}
      path="/leads"
      prompt={!hasLeads && { label: t('leads.addFirst'), path: '/leads/new' }}
    />
  );
}

export function DuesCard({ dashboard: { dues, hasInvoices } }: CardProps) {
  const { t } = useTranslation();
  const canInvoice = usePermission('invoice_write');
  const hasOverdue = !isZero(dues.overdueAmount);
  return (
    <FigureCard
      label={t('billing.toCollect')}
      icon="wallet"
      tone="warning"
      figure={formatFigureMoney(dues.amount)}
      footnote={hasOverdue ? t('home.overdue', { amount: formatMoney(dues.overdueAmount) }) : t('home.nothingOverdue')}
      footnoteTone={hasOverdue ? 'danger' : 'muted'}
      path="/invoices?view=unpaid"
      prompt={!hasInvoices && canInvoice && { label: t('billing.addFirstInvoice'), path: '/invoices/new' }}
    />
  );
}

export function CustomersCard({ dashboard: { customerCount } }: CardProps) {
  const { t } = useTranslation();
  return (
    <FigureCard
      label={t('customers.title')}
      icon="people"
      tone="rental"
      figure={String(customerCount)}
      footnote={t('home.inYourBook')}
      path="/customers"
      prompt={customerCount === 0 && { label: t('customers.addFirst'), path: '/customers/new' }}
    />
  );
}

export function ExpensesCard({ dashboard: { spentThisMonth, hasExpenses } }: CardProps) {
  const { t } = useTranslation();
  return (
    <FigureCard
      label={t('expenses.title')}
      icon="card"
      tone="insurance"
      figure={formatFigureMoney(spentThisMonth)}
      footnote={t('common.ranges.thisMonth')}
      path="/expenses"
      prompt={!hasExpenses && { label: t('expenses.addFirst'), path: '/expenses/new' }}
    />
  );
}
