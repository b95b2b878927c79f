import {
  getImportOptions,
  getImportRemindersOptions,
  listImportRowsInfiniteOptions,
  listImportsInfiniteOptions,
  previewImportOptions,
  updateImport,
  type ImportPreview,
  type ImportRead,
  type ImportReminders,
  type ImportRowRead,
  type ImportSettings,
  type ImportSummary,
  type RowOutcome,
} from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { usePagedList, useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { useRouteId } from '@/ui/navigation';

const POLL_INTERVAL_MS = 1000;

export interface ImportPath {
  companyId: string;
  id: string;
}

/** The request path of the current route's import. */
export function useImportPath(): ImportPath {
  return { ...useCompanyPath(), id: useRouteId() };
}

export function useImportList(): ListState<ImportSummary> {
  return usePagedList({
    ...listImportsInfiniteOptions({ path: useCompanyPath() }),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(({ status }) => status === 'running') ? POLL_INTERVAL_MS : false,
  });
}

/** Polls while the import is running. */
export function useImport(): ReadState<ImportRead> {
  return useRead({
    ...getImportOptions({ path: useImportPath() }),
    refetchInterval: ({ state }) => (state.data?.status === 'running' ? POLL_INTERVAL_MS : false),
  });
}

export function useImportPreview(enabled: boolean): ReadState<ImportPreview> {
  return useRead({ ...previewImportOptions({ path: useImportPath() }), enabled });
}

export function useImportReminders(): ReadState<ImportReminders> {
  return useRead({ ...getImportRemindersOptions({ path: useImportPath() }), staleTime: 0 });
}

export function useUnimportedRows(outcome: RowOutcome): ListState<ImportRowRead & { id: number }> {
  const list = usePagedList(listImportRowsInfiniteOptions({ path: useImportPath(), query: { outcome } }));
  return { ...list, data: list.data?.map((row) => ({ ...row, id: row.rowNumber })) };
}

export function cacheImport(path: ImportPath, record: ImportRead): void {
  queryClient.setQueryData(getImportOptions({ path }).queryKey, record);
}

/** Also drops the cached preview, so that the next step never shows the result of older settings. */
export async function saveSettings(path: ImportPath, body: ImportSettings): Promise<ImportRead> {
  const { data } = await updateImport({ path, body });
  queryClient.removeQueries({ queryKey: previewImportOptions({ path }).queryKey });
  cacheImport(path, data);
  return data;
}
