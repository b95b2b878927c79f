import { listImportRows, type ImportRead, type ImportRowRead } from '@/api/generated';
import { TRANSFER_TIMEOUT_MS } from '@/api/uploads';
import { i18n } from '@/i18n';
import { buildWorkbookFile, type Worksheet } from '@/lib/spreadsheet';
import { fetchAllPages } from '@/offline/working-set';
import { useServices } from '@/services/device-services';
import { useCommand, type Command } from '@/ui/use-command';
import { describeProblem } from '../formatting';
import { useImportPath, type ImportPath } from '../queries';

const PAGE_SIZE = 2000;

export type UnimportedOutcome = 'refused' | 'skipped';

function fetchAllRows(path: ImportPath, outcome: UnimportedOutcome): Promise<ImportRowRead[]> {
  return fetchAllPages(
    ({ cursor }) =>
      listImportRows({ path, query: { outcome, cursor, limit: PAGE_SIZE }, timeout: TRANSFER_TIMEOUT_MS }),
    Infinity,
  );
}

/** The original headers and cells follow the two added columns, so that the corrected sheet can be imported. */
function buildWorksheet(record: ImportRead, outcome: UnimportedOutcome, rows: ImportRowRead[]): Worksheet {
  const headers = record.columns.map((column) => column.header);
  const describeRow = (row: ImportRowRead) => row.problems.map((problem) => describeProblem(record, row, problem));
  return {
    name: i18n.t(`imports.outcomes.${outcome}`),
    rows: [
      [i18n.t('imports.result.rowColumn'), i18n.t('imports.result.reasonColumn'), ...headers],
      ...rows.map((row) => [row.rowNumber, describeRow(row).join(' '), ...row.cells]),
    ],
  };
}

export function useShareRows(record: ImportRead, outcome: UnimportedOutcome): Command {
  const { files } = useServices();
  const path = useImportPath();
  return useCommand(async () => {
    const worksheet = buildWorksheet(record, outcome, await fetchAllRows(path, outcome));
    const baseName = record.fileName.replace(/\.\w+$/, '');
    await files.shareContent(buildWorkbookFile(`${baseName} - ${worksheet.name}`, [worksheet]));
  });
}
