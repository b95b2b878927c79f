import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceKind } from '@/api/generated';
import { addDaysToDate, countDaysBetween, formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { DateDialog } from '@/ui/form/date-input';
import { FieldErrorText } from '@/ui/form/field';
import { formatState, listStateOptions } from '@/ui/form/state-field';
import { Avatar, IconTile } from '@/ui/icon';
import { Card, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { CustomerPickerSheet, type PickedCustomer } from '../../customers/customer-picker-sheet';
import { useCustomer } from '../../customers/queries';
import { useLead } from '../../leads/queries';
import type { InvoiceForm } from './schema';

type PartyField = 'customerId' | 'date' | 'dueDate' | 'placeOfSupply';

function InlineValue({ label, value, onPress }: { label: string; value: string; onPress: () => void }) {
  return (
    <Touchable label={joinDetails(label, value)} onPress={onPress} style={{ maxWidth: '100%' }}>
      <Text size={13} color="muted">
        {label}
      </Text>
      <Text size={14} weight="medium" color="info" numberOfLines={1}>
        {value}
      </Text>
    </Touchable>
  );
}

function BuyerRow({ customerId, leadId, onPress }: { customerId: string; leadId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const customer = useCustomer(customerId).data;
  const lead = useLead(customerId ? '' : leadId).data;
  if (lead)
    return <ListRow leading={<Avatar name={lead.name} />} title={lead.name} subtitle={t('records.types.lead')} />;
  if (!customer)
    return (
      <ListRow
        hasChevron
        leading={<IconTile icon="person-add" size={44} />}
        title={t('customers.choose')}
        onPress={onPress}
      />
    );
  const registration = t(`customers.registrations.${customer.gstin ? 'registered' : 'unregistered'}`);
  return (
    <ListRow
      hasChevron
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={registration}
      onPress={onPress}
    />
  );
}

/** The customer, the dates and the place of supply. */
export function PartyCard({ form: { control, setValue }, kind }: { form: InvoiceForm; kind: InvoiceKind }) {
  const { t } = useTranslation();
  const [customerId, leadId, date, dueDate, placeOfSupply] = useWatch({
    control,
    name: ['customerId', 'leadId', 'date', 'dueDate', 'placeOfSupply'],
  });
  const { errors } = useFormState({ control });
  const [editedField, setEditedField] = useState<PartyField | null>(null);
  const setField = (name: PartyField, value: string) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const closePicker = () => setEditedField(null);

  function setCustomer(customer: PickedCustomer) {
    setField('customerId', customer.id);
    setField('placeOfSupply', customer.stateCode);
  }

  /** Moves the due date too, which keeps the payment term. */
  function setInvoiceDate(newDate: string) {
    setField('date', newDate);
    setField('dueDate', addDaysToDate(dueDate, countDaysBetween(date, newDate)));
  }

  return (
    <Card gap={10}>
      <BuyerRow customerId={customerId} leadId={leadId} onPress={() => setEditedField('customerId')} />
      <FieldErrorText error={errors.customerId} />
      <Divider />
      <Row wrap gap={8} justify="space-between">
        <InlineValue label={t('fields.date')} value={formatDate(date)} onPress={() => setEditedField('date')} />
        <InlineValue
          label={t(`billing.kinds.${kind}.dueDate`)}
          value={formatDate(dueDate)}
          onPress={() => setEditedField('dueDate')}
        />
        <InlineValue
          label={t('fields.placeOfSupply')}
          value={formatState(placeOfSupply)}
          onPress={() => setEditedField('placeOfSupply')}
        />
      </Row>
      <FieldErrorText error={errors.date ?? errors.dueDate ?? errors.placeOfSupply} />
      {editedField === 'customerId' && <CustomerPickerSheet onPick={setCustomer} onClose={closePicker} />}
      {editedField === 'date' && <DateDialog value={date} onChange={setInvoiceDate} onClose={closePicker} />}
      {editedField === 'dueDate' && (
        <DateDialog value={dueDate} onChange={(value) => setField('dueDate', value)} onClose={closePicker} />
      )}
      {editedField === 'placeOfSupply' && (
        <OptionSheet
          title={t('fields.placeOfSupply')}
          icon="location-outline"
          options={listStateOptions()}
          value={placeOfSupply}
          onChange={(value) => setField('placeOfSupply', value)}
          onClose={closePicker}
        />
      )}
    </Card>
  );
}
