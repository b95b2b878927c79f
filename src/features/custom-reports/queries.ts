import { useTranslation } from 'react-i18next';
import {
  computeReportOptions,
  getReportCatalogOptions,
  listSavedReportsOptions,
  type DatasetRead,
  type ReportDefinition,
  type ReportResult,
  type SavedReportRead,
} from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { isDatasetInUse } from '../datasets/dataset-styles';

/** A definition with the fields that it refers to. */
export interface ReportSpec {
  definition: ReportDefinition;
  dataset: DatasetRead;
}

/** A saved report, or a ready-made one, whose `id` is its preset name. */
export interface Report extends SavedReportRead, ReportSpec {
  isPreset: boolean;
}

/** The datasets that the member's role and the company's modes allow. */
export function useDatasets(): ReadState<DatasetRead[]> {
  const company = useCompany();
  const catalog = useRead(getReportCatalogOptions({ path: useCompanyPath() }));
  return { ...catalog, data: catalog.data?.datasets.filter(({ name }) => isDatasetInUse(name, company)) };
}

export function useReports(): ReadState<Report[]> {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const datasets = useDatasets().data;
  const catalog = useRead(getReportCatalogOptions({ path }));
  const savedReports = useRead(listSavedReportsOptions({ path }));
  const refetch = () => Promise.all([catalog.refetch(), savedReports.refetch()]);
  if (!catalog.data) return { ...catalog, refetch, data: undefined };
  if (!savedReports.data) return { ...savedReports, refetch, data: undefined };

  const presets = catalog.data.presets.map(({ name, definition }) => ({
    id: name,
    name: t(`customReports.presets.${name}`),
    definition,
    isShared: false,
    isEditable: false,
    isPreset: true,
  }));
  const reports = [...savedReports.data.items.map((report) => ({ ...report, isPreset: false })), ...presets];
  const data = reports.flatMap((report) => {
    const dataset = datasets?.find(({ name }) => name === report.definition.dataset);
    return dataset ? [{ ...report, dataset }] : [];
  });
  return { ...savedReports, refetch, data };
}

export function useReportResult(definition: ReportDefinition): ReadState<ReportResult> {
  return useRead(computeReportOptions({ path: useCompanyPath(), query: definition }));
}
