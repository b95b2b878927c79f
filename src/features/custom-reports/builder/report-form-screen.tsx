import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createSavedReport,
  listSavedReportsOptions,
  updateSavedReport,
  type DatasetRead,
  type ReportDefinition,
  type SavedReportRead,
} from '@/api/generated';
import { invalidateServerData, queryClient } from '@/api/query-client';
import { useCompanyPath } from '@/stores/membership';
import { allowBlank, createRequiredText } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { createDefinition, repairDefinition } from '../definition';
import { formatGrouping, getGroupField } from '../formatting';
import { useDatasets, type Report, type ReportSpec } from '../queries';
import { ReportLoader } from '../report-loader';
import { ReportSummary } from '../report-summary';
import { DefinitionCard } from './definition-card';
import { FiltersCard } from './filters-card';

const MAX_NAME_LENGTH = 60;

const schema = z.object({
  name: allowBlank(createRequiredText(MAX_NAME_LENGTH), null),
  isShared: z.boolean(),
  // The builder offers only valid choices.
  definition: z.custom<ReportDefinition>(),
});

/** Lets the report's screen open before the list is refetched. */
function cacheSavedReport(companyId: string, report: SavedReportRead): void {
  queryClient.setQueryData(listSavedReportsOptions({ path: { companyId } }).queryKey, (list) => ({
    items: [report, ...(list?.items ?? []).filter(({ id }) => id !== report.id)],
  }));
  void invalidateServerData();
}

function ReportForm({ initialSpec, editedReport }: { initialSpec: ReportSpec; editedReport?: Report }) {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const id = useRecordId(editedReport?.id);
  const datasets: DatasetRead[] = useDatasets().data ?? [];
  const { control, createSubmitHandler } = useAppForm(schema, {
    name: editedReport?.name ?? '',
    isShared: editedReport?.isShared ?? false,
    definition: repairDefinition(initialSpec.definition, initialSpec.dataset),
  });
  const { value: definition, onChange } = useController({ control, name: 'definition' }).field;
  const spec = { definition, dataset: datasets.find(({ name }) => name === definition.dataset) ?? initialSpec.dataset };
  const updateDefinition = (changes: Partial<ReportDefinition>) => onChange({ ...definition, ...changes });
  const defaultName = t('customReports.defaultName', {
    records: t(`datasets.names.${definition.dataset}`),
    field: formatGrouping(getGroupField(spec)),
  }).slice(0, MAX_NAME_LENGTH);

  const saveReport = createSubmitHandler(async (values) => {
    const body = { ...values, name: values.name ?? defaultName };
    const response = editedReport
      ? await updateSavedReport({ path: { companyId, id }, body })
      : await createSavedReport({ path: { companyId }, body: { ...body, id } });
    cacheSavedReport(companyId, response.data);
    if (editedReport) goBack();
    else router.replace(`/reports/${id}`);
  });

  return (
    <FormScreen
      needsConnection
      title={t(editedReport ? 'customReports.edit' : 'customReports.new')}
      control={control}
      submitLabel={t('customReports.save')}
      onSubmit={saveReport}
    >
      <DefinitionCard spec={spec} datasets={datasets} onChange={updateDefinition} />
      <FiltersCard spec={spec} onChange={(filters) => updateDefinition({ filters })} />
      <TitledCard title={t('customReports.preview')}>
        <ReportSummary spec={spec} />
      </TitledCard>
      <Card>
        <TextField control={control} name="name" label={t('customReports.name')} placeholder={defaultName} />
        <SwitchField
          control={control}
          name="isShared"
          label={t('customReports.shareWithTeam')}
          hint={t('customReports.shareHint')}
        />
      </Card>
    </FormScreen>
  );
}

export function NewReportScreen() {
  const { t } = useTranslation();
  const datasets = useDatasets();
  const dataset = datasets.data?.[0];
  if (!dataset) return <FallbackScreen title={t('customReports.new')} state={datasets} />;
  return <ReportForm initialSpec={{ dataset, definition: createDefinition(dataset) }} />;
}

export function EditReportScreen() {
  return <ReportLoader>{(report) => <ReportForm initialSpec={report} editedReport={report} />}</ReportLoader>;
}

export function CopyReportScreen() {
  return <ReportLoader>{(report) => <ReportForm initialSpec={report} />}</ReportLoader>;
}
