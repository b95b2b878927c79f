import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createCustomField,
  CustomFieldType,
  updateCustomField,
  type CustomEntity,
  type CustomFieldRead,
} from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { removeFalsy } from '@/lib/collections';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { ChipField } from '@/ui/form/choice-fields';
import { createRequiredText } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { useDeleteRecord } from '../trash/deletion';

const definitionSchema = z
  .object({
    label: createRequiredText(60),
    type: z.enum(CustomFieldType),
    options: z.string().transform((text) => removeFalsy(text.split('\n').map((option) => option.trim()))),
    required: z.boolean(),
  })
  .refine(({ type, options }) => type !== 'select' || options.length > 0, { path: ['options'], message: 'required' });

interface CustomFieldSheetProps {
  entity: CustomEntity;
  /** Undefined for a new field. */
  field?: CustomFieldRead;
  onClose: () => void;
}

export function CustomFieldSheet({ entity, field, onClose }: CustomFieldSheetProps) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId(field?.id);
  const deletion = useDeleteRecord('custom-fields', id, field?.label ?? '', onClose);
  const { control, createSubmitHandler } = useAppForm(definitionSchema, {
    label: field?.label ?? '',
    type: field?.type ?? 'text',
    options: field?.options.join('\n') ?? '',
    required: field?.required ?? false,
  });
  const type = useWatch({ control, name: 'type' });

  const saveField = createSubmitHandler(async (body) => {
    await (field
      ? updateCustomField({ path: { ...path, id }, body })
      : createCustomField({ path, body: { ...body, id, entity } }));
    void invalidateServerData();
    onClose();
  });

  return (
    <FormSheet
      needsConnection
      control={control}
      title={t(field ? 'customFields.edit' : 'customFields.new')}
      subtitle={t(`customFields.entities.${entity}`)}
      icon="options-outline"
      submitLabel={t('common.save')}
      secondaryButton={
        field && (
          <Button
            variant="outline"
            icon="trash-outline"
            label={t('common.remove')}
            isLoading={deletion.isRunning}
            onPress={deletion.run}
          />
        )
      }
      onSubmit={saveField}
      onClose={onClose}
    >
      <TextField control={control} name="label" label={t('fields.label')} />
      {!field && (
        <ChipField
          control={control}
          name="type"
          label={t('fields.type')}
          options={Object.values(CustomFieldType).map((value) => ({ value, label: t(`customFields.types.${value}`) }))}
        />
      )}
      {type === 'select' && (
        <TextField
          control={control}
          name="options"
          label={t('fields.options')}
          hint={t('customFields.optionsHint')}
          kind="multiline"
        />
      )}
      <SwitchField
        control={control}
        name="required"
        label={t('fields.required')}
        hint={t('customFields.requiredHint')}
      />
    </FormSheet>
  );
}
