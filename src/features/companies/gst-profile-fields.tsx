import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GstinField } from '@/ui/form/gstin-field';
import { optionalGstin, requiredText } from '@/ui/form/schemas';
import { StateField } from '@/ui/form/state-field';

export const gstProfileShape = { gstin: optionalGstin, stateCode: requiredText };

/** The company's GSTIN and state. A complete GSTIN selects its state. */
export function GstProfileFields<Values extends { gstin: string; stateCode: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const stateField = useController({ control, name: 'stateCode' as FieldPath<Values> }).field;
  return (
    <>
      <GstinField
        control={control}
        name={'gstin' as FieldPath<Values>}
        label={t('companies.optionalGstin')}
        onStateCode={stateField.onChange}
      />
      <StateField control={control} name={stateField.name} label={t('fields.stateCode')} />
    </>
  );
}
