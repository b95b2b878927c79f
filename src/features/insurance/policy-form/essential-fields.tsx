import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PolicyType } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { Badge } from '@/ui/badge';
import { ChipGroup } from '@/ui/chips';
import { DateDialog } from '@/ui/form/date-input';
import { Field } from '@/ui/form/field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CustomerPickerSheet, type PickedCustomer } from '../../customers/customer-picker-sheet';
import { useCustomer } from '../../customers/queries';
import { AS_USER_INPUT } from '../form-values';
import { listPolicyTypeOptions } from '../policy-display';
import { MarkedPickerField, ScanWarning } from './scan-marks';
import { calculateEndDate, type PolicyForm } from './schema';

interface FormProps {
  form: PolicyForm;
}

export function PolicyCustomerField({
  form: { control, setValue },
  scannedName,
}: FormProps & { scannedName?: string }) {
  const { t } = useTranslation();
  const customerId = useWatch({ control, name: 'customerId' });
  const customer = useCustomer(customerId).data;
  const [suggestedId] = useState(scannedName ? customerId : '');
  const [isOpen, setIsOpen] = useState(false);

  function pickCustomer({ id }: PickedCustomer) {
    setValue('customerId', id, AS_USER_INPUT);
  }

  return (
    <Column gap={7}>
      <MarkedPickerField
        control={control}
        name="customerId"
        label={t('fields.customerName')}
        text={customer?.name}
        placeholder={t(customerId ? 'common.loading' : 'customers.choose')}
        trailing={
          customerId && customerId === suggestedId ? (
            <Badge label={t('insurance.existingCustomer')} tone="success" />
          ) : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {scannedName && scannedName !== customer?.name ? (
        <Text size={13} color="muted">
          {t('insurance.nameOnPolicy', { name: scannedName })}
        </Text>
      ) : null}
      {isOpen && (
        <CustomerPickerSheet newCustomerName={scannedName} onPick={pickCustomer} onClose={() => setIsOpen(false)} />
      )}
    </Column>
  );
}

export function PeriodFields({ form: { control, setValue } }: FormProps) {
  const { t } = useTranslation();
  const [type, startDate, endDate] = useWatch({ control, name: ['type', 'startDate', 'endDate'] });
  const dates = { startDate, endDate };
  const [openName, setOpenName] = useState<keyof typeof dates | null>(null);

  function pickDate(name: keyof typeof dates, date: string) {
    setValue(name, date, AS_USER_INPUT);
    const isYearly =
      type !== 'life' && type !== 'travel' && (!endDate || (startDate && endDate === calculateEndDate(startDate)));
    if (name === 'startDate' && isYearly) setValue('endDate', calculateEndDate(date), AS_USER_INPUT);
  }

  return (
    <>
      <Row align="flex-start">
        {(['startDate', 'endDate'] as const).map((name) => (
          <MarkedPickerField
            key={name}
            grow
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            text={dates[name] && formatDate(dates[name])}
            placeholder={t('common.choose')}
            icon="calendar-outline"
            onPress={() => setOpenName(name)}
          />
        ))}
      </Row>
      {openName && (
        <DateDialog
          value={dates[openName] || startDate}
          onChange={(date) => pickDate(openName, date)}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}

export function PolicyTypeField({ form: { control, setValue, getValues } }: FormProps) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });

  // A life policy ends decades away, so without a frequency it would never get a reminder.
  function changeType(newType: PolicyType) {
    const frequency = getValues('premiumFrequency');
    setValue('type', newType, AS_USER_INPUT);
    if (newType === 'life') setValue('premiumFrequency', frequency || 'yearly', AS_USER_INPUT);
    else if (type === 'life' && frequency === 'yearly') setValue('premiumFrequency', '', AS_USER_INPUT);
  }

  return (
    <ScanWarning control={control} name="type">
      <Field label={t('fields.type')}>
        <ChipGroup options={listPolicyTypeOptions()} value={type} onChange={changeType} />
      </Field>
    </ScanWarning>
  );
}
