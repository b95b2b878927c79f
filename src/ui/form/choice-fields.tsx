import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, MultiChipGroup, type Option } from '../chips';
import { OptionSheet } from '../sheets/option-sheet';
import { Field, type ControlledProps } from './field';
import { PickerBox } from './input';

export interface ChoiceFieldProps<Values extends FieldValues, Output> extends ControlledProps<Values, Output> {
  options: readonly Option<string>[];
}

/** One of a few short options. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error} focusRef={ref}>
      <ChipGroup options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function MultiChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error} focusRef={ref}>
      <MultiChipGroup options={options} values={value} onChange={onChange} />
    </Field>
  );
}

/** One of many options, from a searchable sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps} error={error} focusRef={ref}>
      <PickerBox
        label={fieldProps.label}
        text={selectedLabel}
        placeholder={t('common.choose')}
        tone={error && 'danger'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          icon="list-outline"
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
