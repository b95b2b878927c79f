import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { discardImport, type ImportRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { LinkButton } from '@/ui/button';
import { useAppForm } from '@/ui/form/use-app-form';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { FormScreen } from '@/ui/screens/form-screen';
import { SectionLabel } from '@/ui/sections';
import { useCommand } from '@/ui/use-command';
import { ENTITY_DETAILS } from '../entities';
import { buildCountValues, getFieldLabel } from '../formatting';
import { OtherSheetsNotice } from '../other-sheets-notice';
import { saveSettings, useImportPath } from '../queries';
import { ColumnList } from './column-list';
import { isOptionName } from './defaults-schema';

const mappingSchema = z.object({ mapping: z.record(z.string(), z.number()) });

export function MappingScreen({ record }: { record: ImportRead }) {
  const { t } = useTranslation();
  const path = useImportPath();
  const { icon, tone } = ENTITY_DETAILS[record.entity];
  const { control, createSubmitHandler, setError, reset } = useAppForm(mappingSchema, { mapping: record.mapping });
  const { value: mapping, onChange } = useController({ control, name: 'mapping' }).field;

  const saveMapping = createSubmitHandler(async (settings) => {
    const { missingFields } = await saveSettings(path, settings);
    const labels = missingFields.filter((key) => !isOptionName(key)).map((key) => getFieldLabel(record, key));
    if (labels.length > 0) setError('root', { message: t('imports.mapping.missing', { names: labels.join(', ') }) });
    else router.push(`/imports/${record.id}/defaults`);
  });
  const changeFile = useCommand(async () => {
    reset();
    await discardImport({ path });
    router.replace(`/imports/new?kind=${record.entity}`);
  });

  return (
    <FormScreen
      needsConnection
      control={control}
      title={t('imports.mapping.title')}
      subtitle={t('imports.step', { number: 1 })}
      submitLabel={t('common.continue')}
      onSubmit={saveMapping}
    >
      <Card>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={record.fileName}
          subtitle={joinDetails(
            t(`imports.entities.${record.entity}.title`),
            t('imports.rowCount', buildCountValues(record.rowCount)),
          )}
          trailing={
            <LinkButton
              label={t('imports.mapping.changeFile')}
              isDisabled={changeFile.isRunning}
              onPress={changeFile.run}
            />
          }
        />
      </Card>
      <OtherSheetsNotice record={record} onLeave={reset} />
      <SectionLabel
        title={t('imports.mapping.columns')}
        detail={t('imports.mapping.matchedCount', { total: Object.keys(mapping).length })}
      />
      <ColumnList record={record} mapping={mapping} onChange={onChange} />
    </FormScreen>
  );
}
