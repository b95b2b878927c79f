import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerRead } from '@/api/generated';
import { formatContactAddress, normalizePhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { SyncBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { SearchInput } from '@/ui/form/input';
import { getStateName } from '@/ui/form/state-field';
import { useRecordId } from '@/ui/form/use-app-form';
import { useSearch } from '@/ui/header/search-bar';
import { Avatar } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { NoResults } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Text } from '@/ui/text';
import { CustomFormFields } from '../custom-fields/custom-inputs';
import { EssentialCustomerFields, useCustomerForm } from './customer-form';
import { useCustomerList } from './queries';

const MAX_VISIBLE_COUNT = 30;

export type PickedCustomer = Pick<CustomerRead, 'id' | 'name' | 'stateCode'>;

interface PickerProps {
  onPick: (customer: PickedCustomer) => void;
  onClose: () => void;
}

function NewCustomerSheet({ searchText, onPick, onClose }: PickerProps & { searchText: string }) {
  const { t } = useTranslation();
  const save = useSave();
  const recordId = useRecordId();
  const phone = normalizePhone(searchText);
  const form = useCustomerForm(phone ? { phone } : { name: searchText });
  const saveCustomer = form.createSubmitHandler(async (payload) => {
    await save({ type: 'customer.create', recordId, payload }, { title: payload.name });
    onPick({ id: recordId, ...payload });
  });
  return (
    <FormSheet
      control={form.control}
      title={t('customers.new')}
      icon="person-add-outline"
      tone="rental"
      submitLabel={t('customers.save')}
      onSubmit={saveCustomer}
      onClose={onClose}
    >
      <EssentialCustomerFields form={form} customerId={recordId} />
      <CustomFormFields control={form.control} entity="customer" />
    </FormSheet>
  );
}

/** Finds a customer, online or offline, or creates the missing one in place. It closes after a pick. */
export function CustomerPickerSheet({
  newCustomerName = '',
  onPick,
  onClose,
}: PickerProps & { newCustomerName?: string }) {
  const { t } = useTranslation();
  const search = useSearch();
  const customers = useCustomerList({ q: search.query });
  const [isCreating, setIsCreating] = useState(false);

  function pickCustomer(customer: PickedCustomer) {
    onClose();
    onPick(customer);
  }

  if (isCreating)
    return <NewCustomerSheet searchText={search.text || newCustomerName} onPick={pickCustomer} onClose={onClose} />;
  return (
    <Sheet isFullHeight title={t('customers.choose')} icon="people-outline" tone="rental" onClose={onClose}>
      <SearchInput label={t('customers.searchPlaceholder')} onChangeText={search.setText} />
      <Button variant="tinted" icon="add" label={t('customers.new')} onPress={() => setIsCreating(true)} />
      {!customers.data && <ReadFallback state={customers} />}
      {customers.data?.length === 0 && search.query ? <NoResults /> : null}
      <DividedList>
        {customers.data?.slice(0, MAX_VISIBLE_COUNT).map((customer) => (
          <ListRow
            key={customer.id}
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={joinDetails(formatContactAddress(customer), getStateName(customer.stateCode))}
            trailing={<SyncBadge status={customer.syncStatus} />}
            onPress={() => pickCustomer(customer)}
          />
        ))}
      </DividedList>
      {(customers.data?.length ?? 0) > MAX_VISIBLE_COUNT && (
        <Text size={13} color="muted" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
