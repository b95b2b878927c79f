import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatRelativeDay } from '@/lib/dates';
import { useToday } from '@/stores/membership';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { CreditNoteRow } from './credit-note-row';
import { useCreditNoteList } from './queries';

export function CreditNoteListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const search = useSearch();
  const invoicesAction = { label: t('billing.creditNotes.viewInvoices'), onPress: () => router.push('/invoices') };
  return (
    <ListScreen
      title={t('billing.creditNotes.title')}
      headerContent={<SearchBar search={search} placeholder={t('billing.searchPlaceholder')} />}
      list={useCreditNoteList({ q: search.query })}
      sections={{ getTitle: (note) => formatRelativeDay(note.date, today) }}
      renderItem={(note) => <CreditNoteRow note={note} title={note.invoice.customerName} />}
      emptyState={
        <EmptyState
          icon="return-down-back"
          tone="warning"
          message={t('billing.creditNotes.empty')}
          action={invoicesAction}
        />
      }
      onClearFilters={Boolean(search.query) && (() => search.setText(''))}
    />
  );
}
