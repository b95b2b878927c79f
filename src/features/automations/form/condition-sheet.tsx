import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConditionOperator, type Condition, type ConditionField } from '@/api/generated';
import { ChipField, SelectField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { createPatternSchema, money, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { DividedList, ListRow } from '@/ui/list-row';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { useMemberOptions } from '../../team/queries';
import { capitalizeClause, getFieldLabel, getOperatorKey, getOptionLabel } from '../wording';

const PRESENCE_OPERATORS = ['is_set', 'is_empty'] as const;
const signedNumber = createPatternSchema(/^-?\d{1,16}(\.\d{1,4})?$/, 'number_invalid');

function createConditionSchema({ type }: ConditionField) {
  const valueSchema = (type === 'money' && money) || (type === 'number' && signedNumber) || requiredText;
  return z.discriminatedUnion('operator', [
    z.object({ operator: z.enum(PRESENCE_OPERATORS), value: z.string().transform(() => null) }),
    z.object({ operator: z.enum(Object.values(ConditionOperator)).exclude(PRESENCE_OPERATORS), value: valueSchema }),
  ]);
}

interface ConditionSheetProps {
  condition: Condition | undefined;
  onSave: (condition: Condition) => void;
  onClose: () => void;
}

function ComparisonSheet({ field, condition, onSave, onClose }: ConditionSheetProps & { field: ConditionField }) {
  const { t } = useTranslation();
  const memberOptions = useMemberOptions();
  const { control, createSubmitHandler } = useAppForm(createConditionSchema(field), {
    operator: condition?.operator ?? field.operators[0] ?? 'equals',
    value: condition?.value ?? '',
  });
  const operator = useWatch({ control, name: 'operator' });
  const needsValue = PRESENCE_OPERATORS.every((presenceOperator) => presenceOperator !== operator);

  function renderValueField() {
    const props = { control, name: 'value', label: t('automations.value') } as const;
    switch (field.type) {
      case 'select':
        return (
          <ChipField
            {...props}
            options={field.options.map((value) => ({ value, label: getOptionLabel(field, value) }))}
          />
        );
      case 'member':
        return <SelectField {...props} options={memberOptions} />;
      case 'date':
        return <DateField {...props} />;
      case 'money':
        return <TextField {...props} kind="money" />;
      case 'number':
        return <TextField {...props} kind="decimal" />;
      default:
        return <TextField {...props} />;
    }
  }

  return (
    <FormSheet
      control={control}
      title={capitalizeClause(getFieldLabel(field))}
      icon="git-branch-outline"
      submitLabel={t('common.done')}
      onSubmit={createSubmitHandler((values) => onSave({ field: field.key, ...values }))}
      onClose={onClose}
    >
      <ChipField
        control={control}
        name="operator"
        label={t('automations.comparison')}
        options={field.operators.map((value) => ({
          value,
          label: t(`automations.operators.${getOperatorKey(field, value)}.label`),
        }))}
      />
      {needsValue && renderValueField()}
    </FormSheet>
  );
}

/** Steps from a field to its comparison. An existing condition keeps its field, unless that was removed. */
export function ConditionSheet({ fields, condition, ...props }: ConditionSheetProps & { fields: ConditionField[] }) {
  const { t } = useTranslation();
  const [field, setField] = useState(fields.find(({ key }) => key === condition?.field));
  if (field)
    return (
      <ComparisonSheet {...props} field={field} condition={field.key === condition?.field ? condition : undefined} />
    );
  return (
    <Sheet title={t('automations.chooseField')} icon="git-branch-outline" onClose={props.onClose}>
      <DividedList>
        {fields.map((option) => (
          <ListRow
            key={option.key}
            hasChevron
            title={capitalizeClause(getFieldLabel(option))}
            subtitle={option.label && t('records.types.custom_field')}
            onPress={() => setField(option)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
