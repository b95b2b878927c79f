import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType, SearchResult } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { toListState } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { Button } from '@/ui/button';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { Column } from '@/ui/layout';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import { openRecord } from '../records/open-record';
import { useSearchResults } from './queries';
import { ResultRow } from './result-row';

export function SearchScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [selectedType, setSelectedType] = useState<RecordType>();
  const allResults = useSearchResults(search.query).data?.items ?? [];
  const results = useSearchResults(search.query, selectedType);
  const types = [...new Set(removeFalsy([...allResults.map((result) => result.type), selectedType]))];

  function clearSearch() {
    search.setText('');
    setSelectedType(undefined);
  }

  function renderResult(result: SearchResult) {
    const { type, id } = result;
    const isLastOfType = results.data?.items.findLast((other) => other.type === type) === result;
    const hasMore = isLastOfType && results.data?.truncatedTypes.includes(type);
    return (
      <Column gap={10}>
        <ResultRow result={result} onPress={() => openRecord({ recordType: type, recordId: id })} />
        {hasMore && !selectedType && (
          <Button variant="tinted" label={t('common.showMore')} onPress={() => setSelectedType(type)} />
        )}
        {hasMore && selectedType && (
          <Text size={13} color="muted" align="center">
            {t('search.narrow')}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <ListScreen
      title={t('common.search')}
      subtitle={useIsOnline() ? undefined : t('search.offline')}
      headerContent={
        <>
          <SearchBar autoFocus search={search} placeholder={t('search.placeholder')} />
          {(types.length > 1 || selectedType) && (
            <HeaderPills<RecordType | 'all'>
              options={[
                { value: 'all', label: t('search.all') },
                ...types.map((value) => ({ value, label: t(`records.types.${value}`) })),
              ]}
              value={selectedType ?? 'all'}
              onChange={(value) => setSelectedType(value === 'all' ? undefined : value)}
            />
          )}
        </>
      }
      list={toListState({ ...results, data: results.data?.items })}
      sections={{ getTitle: (result) => t(`records.types.${result.type}`) }}
      renderItem={renderResult}
      emptyState={<EmptyState icon="search" message={t('search.hint')} />}
      onClearFilters={Boolean(search.query) && clearSearch}
    />
  );
}
