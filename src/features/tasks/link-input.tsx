import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType, SearchResult } from '@/api/generated';
import { groupItems } from '@/lib/collections';
import { ClearableInput } from '@/ui/form/clearable-input';
import { Field } from '@/ui/form/field';
import { PickerBox, SearchInput } from '@/ui/form/input';
import { useSearch } from '@/ui/header/search-bar';
import { Column } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { SectionLabel } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState, NoResults } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { useLinkTitle, type RecordLink } from '../records/linked-record-card';
import { useSearchResults } from '../search/queries';
import { ResultRow } from '../search/result-row';

const LINKABLE_TYPES: RecordType[] = ['customer', 'lead', 'policy', 'asset', 'challan', 'invoice', 'ticket'];

function RecordPickerSheet({ onPick, onClose }: { onPick: (result: SearchResult) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const search = useSearch();
  const results = useSearchResults(search.query);
  const items = results.data?.items.filter((result) => LINKABLE_TYPES.includes(result.type));

  return (
    <Sheet isFullHeight title={t('fields.recordId')} icon="link-outline" onClose={onClose}>
      <SearchInput label={t('search.placeholder')} onChangeText={search.setText} />
      {!items && <ReadFallback state={results} />}
      {items?.length === 0 && (search.query ? <NoResults /> : <EmptyState icon="link" message={t('tasks.linkHint')} />)}
      {[...groupItems(items ?? [], (result) => t(`records.types.${result.type}`))].map(([title, typeResults]) => (
        <Column key={title} gap={8}>
          <SectionLabel title={title} />
          <DividedList>
            {typeResults.map((result) => (
              <ResultRow key={result.id} result={result} onPress={() => onPick(result)} />
            ))}
          </DividedList>
        </Column>
      ))}
    </Sheet>
  );
}

export function LinkInput({ link, onChange }: { link: RecordLink; onChange: (link: RecordLink) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.recordId');
  const title = useLinkTitle(link);

  function pickRecord(result: SearchResult) {
    setIsOpen(false);
    onChange({ recordType: result.type, recordId: result.id, recordTitle: result.title });
  }

  return (
    <Field label={label}>
      <ClearableInput
        label={label}
        canClear={Boolean(title)}
        onClear={() => onChange({ recordType: null, recordId: null })}
      >
        <PickerBox
          label={label}
          text={title}
          placeholder={t('common.choose')}
          icon="search"
          onPress={() => setIsOpen(true)}
        />
      </ClearableInput>
      {isOpen && <RecordPickerSheet onPick={pickRecord} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
