import {
  createExport,
  getExport,
  getReportCatalog,
  type DatasetName,
  type ExportKind,
  type ExportRead,
} from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';
import { DownloadError } from '@/services/files';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';
import { getFieldLabel, getValueLabels } from '../datasets/labels';

export const POLL_INTERVAL_MS = 1000;

/** `query` is the one that the list sends to its own route. */
export type ExportedList =
  | { kind: Exclude<ExportKind, 'company' | 'report_records'>; query: Record<string, unknown> }
  | { kind: 'report_records'; query: { dataset: DatasetName } };

function getDatasetName({ kind, query }: ExportedList): DatasetName {
  if (kind === 'report_records') return query.dataset;
  return kind === 'renewals' || kind === 'premiums_due' ? 'policies' : kind;
}

/** The server writes the file, with the column titles and value labels of the app's current language. */
export async function requestListExport(companyId: string, list: ExportedList): Promise<ExportRead> {
  const path = { companyId };
  const { datasets } = (await getReportCatalog({ path })).data;
  const fields = datasets.find(({ name }) => name === getDatasetName(list))?.fields ?? [];
  const labels = Object.fromEntries(
    fields.map((field) => [field.key, { title: getFieldLabel(field), values: getValueLabels(field.vocabulary) }]),
  );
  return (await createExport({ path, body: { ...list, labels } })).data;
}

/** Downloads the file straight to the phone's disk and opens the share sheet. */
export function useShareExport({ id, fileName, contentType }: ExportRead): Command {
  const { companyId } = useCompanyPath();
  const { files } = useServices();
  return useCommand(async () => {
    // The download bypasses the HTTP client, so this request first refreshes an expired access token.
    const { config } = await getExport({ path: { companyId, id } });
    try {
      await files.shareDownload({
        url: `${client.getConfig().baseURL}/companies/${companyId}/exports/${id}/content`,
        headers: { Authorization: String(config.headers.Authorization) },
        name: fileName,
        type: contentType,
      });
    } catch (error) {
      if (!(error instanceof DownloadError)) throw error;
      showToast('error', i18n.t('dataExports.downloadFailed'));
    }
  });
}
