import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatRelativeDay } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { usePermission, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useDashboard } from '../../dashboard/queries';
import { ListExportButton } from '../../exports/list-export-button';
import { usePaymentList } from '../queries';
import { PaymentRow } from './payment-row';

export function PaymentListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const search = useSearch();
  const query = { q: search.query };
  const payments = usePaymentList(query);
  const receivedThisMonth = useDashboard().data?.receivedThisMonth;
  const unpaidAction = { label: t('billing.viewUnpaid'), onPress: () => router.push('/invoices?view=unpaid') };
  const reportButton = usePermission('books_manage') && Boolean(payments.data?.length) && (
    <Button
      variant="outline"
      icon="stats-chart-outline"
      label={t('billing.openPaymentReport')}
      onPress={() => router.push('/books/payments')}
    />
  );
  return (
    <ListScreen
      title={t('billing.payments')}
      subtitle={receivedThisMonth && t('billing.receivedThisMonth', { amount: formatMoney(receivedThisMonth) })}
      actions={<ListExportButton kind="payments" query={query} />}
      headerContent={<SearchBar search={search} placeholder={t('billing.searchPlaceholder')} />}
      list={payments}
      sections={{ getTitle: (payment) => formatRelativeDay(payment.date, today) }}
      renderItem={(payment) => <PaymentRow payment={payment} title={payment.customerName} />}
      emptyState={<EmptyState icon="wallet" tone="success" message={t('billing.noPayments')} action={unpaidAction} />}
      footer={reportButton}
      onClearFilters={Boolean(search.query) && (() => search.setText(''))}
    />
  );
}
