import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type ControlledProps } from '@/ui/form/field';
import { PickerBox } from '@/ui/form/input';
import { CustomerPickerSheet } from '../customers/customer-picker-sheet';
import { useCustomer } from '../customers/queries';

export function CustomerField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const customer = useCustomer(value).data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps} error={error} focusRef={ref}>
      <PickerBox
        label={fieldProps.label}
        text={customer?.name}
        placeholder={t('customers.choose')}
        tone={error && 'danger'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CustomerPickerSheet onPick={({ id }) => onChange(id)} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
