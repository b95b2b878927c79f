import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchRecordsOptions, type RecordType, type SearchResults } from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { useCompanyPath, useMember } from '@/stores/membership';
import { searchLocalRecords } from './local-search';

const MIXED_RESULT_LIMIT = 5;
const SINGLE_TYPE_RESULT_LIMIT = 100;

/** Asks the server or, offline, searches the records on the phone. Blank text has no results. */
export function useSearchResults(searchText: string | undefined, type?: RecordType): ReadState<SearchResults> {
  const member = useMember();
  const isOnline = useIsOnline();
  const query = { q: searchText, type, limit: type ? SINGLE_TYPE_RESULT_LIMIT : MIXED_RESULT_LIMIT };
  const asksServer = isOnline && Boolean(searchText);
  const state = useRead({
    ...searchRecordsOptions({ path: useCompanyPath(), query }),
    enabled: asksServer,
    placeholderData: keepPreviousData,
    // Each pause in typing is a query, and keeping them would evict screens from the offline cache.
    gcTime: 0,
  });
  const localItems = useMemo(
    () => (searchText && !isOnline ? searchLocalRecords(member, searchText) : []),
    [isOnline, member, searchText],
  );

  if (asksServer) return state;
  return { ...state, data: { items: localItems.filter((item) => !type || item.type === type), truncatedTypes: [] } };
}
