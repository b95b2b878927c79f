import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceKind, InvoiceSort } from '@/api/generated';
import { addDaysToDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { usePermission, useToday } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { SortSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { useDashboard } from '../dashboard/queries';
import { ListExportButton } from '../exports/list-export-button';
import { useImportAction } from '../help/import-action';
import { InvoiceCard } from './invoice-card';
import { UNPAID_STATUSES, useInvoiceList, type InvoiceQuery } from './queries';

const VIEWS = ['all', 'unpaid', 'overdue', 'drafts', 'paid'] as const;

const QUOTE_VIEWS = ['all', 'drafts'] as const;
type View = (typeof VIEWS)[number];

function buildViewQuery(view: View, today: string): InvoiceQuery {
  const queries: Record<View, InvoiceQuery> = {
    all: {},
    unpaid: { status: UNPAID_STATUSES },
    overdue: { dueBy: addDaysToDate(today, -1) },
    drafts: { status: ['draft'] },
    paid: { status: ['paid'] },
  };
  return queries[view];
}

function DocumentListScreen({ kind }: { kind: InvoiceKind }) {
  const isQuote = kind === 'quote';
  const { t } = useTranslation();
  const today = useToday();
  const search = useSearch();
  const [view, setView] = useState(useLocalSearchParams<{ view?: View }>().view ?? 'all');
  const [sort, setSort] = useState<InvoiceSort>('newest');
  const [isSorting, setIsSorting] = useState(false);
  const query = { ...buildViewQuery(view, today), ...(isQuote && { kind }), q: search.query, sort };
  const invoices = useInvoiceList(query);
  const dues = useDashboard().data?.dues;
  const importAction = useImportAction('invoices');
  const addAction = usePermission('invoice_write') && {
    label: t(`billing.kinds.${kind}.new`),
    onPress: () => router.push(`/invoices/new?kind=${kind}`),
  };

  function clearFilters() {
    search.setText('');
    setView('all');
  }

  return (
    <ListScreen
      title={t(`billing.kinds.${kind}.title`)}
      subtitle={isQuote ? undefined : dues && t('billing.amountToCollect', { amount: formatMoney(dues.amount) })}
      actions={
        <>
          <ListExportButton kind={isQuote ? 'quotes' : 'invoices'} query={query} />
          {addAction && <HeaderButton isPrimary icon="add" {...addAction} />}
        </>
      }
      headerContent={
        <>
          <SearchBar
            search={search}
            placeholder={t(`billing.kinds.${kind}.search`)}
            onSort={() => setIsSorting(true)}
          />
          <HeaderPills
            options={(isQuote ? QUOTE_VIEWS : VIEWS).map((value) => ({ value, label: t(`billing.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={invoices}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
      emptyState={
        <EmptyState
          icon="receipt"
          tone="success"
          message={t(`billing.kinds.${kind}.empty`)}
          action={addAction && { ...addAction, label: t(`billing.kinds.${kind}.addFirst`) }}
          secondaryAction={!isQuote && importAction}
        />
      }
      onClearFilters={(view !== 'all' || Boolean(search.query)) && clearFilters}
    >
      {isSorting && (
        <SortSheet
          options={Object.values(InvoiceSort).map((value) => ({ value, label: t(`common.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSorting(false)}
        />
      )}
    </ListScreen>
  );
}

export function InvoiceListScreen() {
  return <DocumentListScreen kind="invoice" />;
}

export function QuoteListScreen() {
  return <DocumentListScreen kind="quote" />;
}
