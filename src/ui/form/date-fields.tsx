import { format } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTime, getZonedDate } from '@/lib/dates';
import { useCompany } from '@/stores/membership';
import { Column, Row } from '../layout';
import { ClearableInput } from './clearable-input';
import { DateInput, ThemedDatePicker } from './date-input';
import { Field, type ControlledProps } from './field';
import { PickerBox } from './input';

const DEFAULT_TIME = '11:00';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledProps<Values, Output> {
  isClearable?: boolean;
}

/** The value is `YYYY-MM-DD`, or empty. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field {...fieldProps} error={error} focusRef={ref}>
      <ClearableInput label={fieldProps.label} canClear={Boolean(isClearable && value)} onClear={() => onChange('')}>
        <DateInput label={fieldProps.label} tone={error && 'danger'} value={value} onChange={onChange} />
      </ClearableInput>
    </Field>
  );
}

/** The value is an ISO instant, or empty. The user picks it in the company's time zone. */
export function InstantField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isPickingTime, setIsPickingTime] = useState(false);
  const date = value ? getZonedDate(value, timeZone) : '';
  const time = value ? format(toZonedTime(value, timeZone), 'HH:mm') : DEFAULT_TIME;

  function setInstant(newDate: string, newTime: string) {
    setIsPickingTime(false);
    onChange(fromZonedTime(`${newDate}T${newTime}`, timeZone).toISOString());
  }

  return (
    <Field {...fieldProps} error={error} focusRef={ref}>
      <Row wrap gap={8}>
        <Column grow style={{ minWidth: 140 }}>
          <DateInput
            label={fieldProps.label}
            tone={error && 'danger'}
            value={date}
            onChange={(newDate) => setInstant(newDate, time)}
          />
        </Column>
        {value ? (
          <Column grow style={{ minWidth: isClearable ? 176 : 132 }}>
            <ClearableInput label={fieldProps.label} canClear={Boolean(isClearable)} onClear={() => onChange('')}>
              <PickerBox
                label={t('common.time')}
                text={formatTime(value, timeZone)}
                placeholder=""
                icon={null}
                onPress={() => setIsPickingTime(true)}
              />
            </ClearableInput>
          </Column>
        ) : null}
      </Row>
      {isPickingTime && (
        <ThemedDatePicker
          mode="time"
          value={toZonedTime(value, timeZone)}
          onConfirm={(pickedTime) => setInstant(date, format(pickedTime, 'HH:mm'))}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </Field>
  );
}
