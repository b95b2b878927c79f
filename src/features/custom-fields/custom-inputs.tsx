import { get, useController, useFormState, type Control, type FieldError, type FieldPath } from 'react-hook-form';
import type { CustomEntity, CustomFieldRead } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { ChipGroup } from '@/ui/chips';
import { ClearableInput } from '@/ui/form/clearable-input';
import { DateInput } from '@/ui/form/date-input';
import { Field } from '@/ui/form/field';
import { Input } from '@/ui/form/input';
import { ValueRow } from '@/ui/sections';
import { useCustomFields } from './queries';
import type { CustomValues } from './values';

interface CustomInputProps {
  field: CustomFieldRead;
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

function CustomInput({ field: { label, type, options }, value, hasError, onChange }: CustomInputProps) {
  const tone = hasError ? 'danger' : undefined;
  if (type === 'select') {
    // A stored value stays on offer after its option is removed. Pressing the chosen option clears it.
    const choices = value && !options.includes(value) ? [...options, value] : options;
    return (
      <ChipGroup
        options={choices.map((choice) => ({ value: choice, label: choice }))}
        value={value}
        onChange={(choice) => onChange(choice === value ? '' : choice)}
      />
    );
  }
  if (type === 'date') {
    return (
      <ClearableInput label={label} canClear={Boolean(value)} onClear={() => onChange('')}>
        <DateInput label={label} tone={tone} value={value} onChange={onChange} />
      </ClearableInput>
    );
  }
  return (
    <Input
      label={label}
      tone={tone}
      inputMode={type === 'number' ? 'decimal' : 'text'}
      maxLength={200}
      value={value}
      onChangeText={onChange}
    />
  );
}

interface CustomInputsProps {
  entity: CustomEntity;
  values: CustomValues;
  errors?: Record<string, FieldError | undefined>;
  onChange: (values: CustomValues) => void;
}

/** One input per custom field of the entity, for a form or a filter sheet. */
export function CustomInputs({ entity, values, errors = {}, onChange }: CustomInputsProps) {
  return useCustomFields(entity).map((field) => (
    <Field key={field.id} label={field.label} error={errors[field.id]} scrollsToError>
      <CustomInput
        field={field}
        value={values[field.id] ?? ''}
        hasError={Boolean(errors[field.id])}
        onChange={(value) => onChange({ ...values, [field.id]: value })}
      />
    </Field>
  ));
}

/** Binds the inputs to a form's `custom` value, whose schema comes from `useCustomSchema`. */
export function CustomFormFields<Values extends { custom: CustomValues }, Output>({
  control,
  entity,
}: {
  control: Control<Values, unknown, Output>;
  entity: CustomEntity;
}) {
  const { value, onChange } = useController({ control, name: 'custom' as FieldPath<Values> }).field;
  const { errors } = useFormState({ control });
  return (
    <CustomInputs entity={entity} values={value as CustomValues} errors={get(errors, 'custom')} onChange={onChange} />
  );
}

/** The filled custom fields of a record, as rows of a details card. */
export function CustomValueRows({ entity, values }: { entity: CustomEntity; values: CustomValues }) {
  return useCustomFields(entity).map(({ id, label, type }) => (
    <ValueRow key={id} label={label} value={values[id] && type === 'date' ? formatDate(values[id]) : values[id]} />
  ));
}
