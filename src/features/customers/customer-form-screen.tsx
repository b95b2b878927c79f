import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerRead } from '@/api/generated';
import { useSave } from '@/offline/use-save';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { DateField } from '@/ui/form/date-fields';
import { TextField } from '@/ui/form/text-field';
import { useRecordId } from '@/ui/form/use-app-form';
import { HeaderButton } from '@/ui/header/header';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { CustomFormFields } from '../custom-fields/custom-inputs';
import { useHasRequiredCustomField } from '../custom-fields/queries';
import { ContactPickerButton } from './contact-picker-button';
import { EssentialCustomerFields, useCustomerForm } from './customer-form';
import { useCustomer } from './queries';

interface CustomerFormProps {
  customer?: CustomerRead;
  /** Prefills a new customer. */
  initialValues?: Partial<CustomerRead>;
  notice?: ReactNode;
}

export function CustomerFormScreen({ customer, initialValues, notice }: CustomerFormProps) {
  const { t } = useTranslation();
  const save = useSave();
  const recordId = useRecordId(customer?.id);
  const form = useCustomerForm(customer ?? initialValues);
  const { control } = form;

  const saveCustomer = form.createSubmitHandler(async (payload) => {
    const options = { title: payload.name, isFullEdit: true };
    if (customer) {
      await save({ type: 'customer.update', recordId, payload: form.pickChangedFields(payload) }, options);
      goBack();
    } else {
      await save({ type: 'customer.create', recordId, payload }, options);
      router.replace(`/customers/${recordId}`);
    }
  });

  return (
    <FormScreen
      control={control}
      title={t(customer ? 'customers.edit' : 'customers.new')}
      actions={
        !customer && (
          <HeaderButton label={t('scan.idCard')} icon="scan" onPress={() => router.replace('/customers/scan')} />
        )
      }
      submitLabel={t('customers.save')}
      onSubmit={saveCustomer}
    >
      {notice}
      <Card gap={14}>
        {!customer && !initialValues && (
          <ContactPickerButton onFill={(name, value) => form.setValue(name, value, { shouldDirty: true })} />
        )}
        <EssentialCustomerFields form={form} customerId={recordId} />
      </Card>
      <CollapsibleCard
        control={control}
        title={t('common.moreDetails')}
        fieldNames={['email', 'address', 'city', 'dob', 'tags', 'note', 'custom']}
        isInitiallyOpen={useHasRequiredCustomField('customer') || Boolean(customer ?? initialValues)}
      >
        <TextField control={control} name="email" label={t('fields.email')} kind="email" />
        <TextField control={control} name="address" label={t('fields.address')} kind="multiline" />
        <TextField control={control} name="city" label={t('fields.city')} kind="name" />
        <DateField control={control} name="dob" label={t('fields.dob')} isClearable />
        <TextField
          control={control}
          name="tags"
          label={t('fields.tags')}
          hint={t('customers.tagsHint')}
          kind="verbatim"
        />
        <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
        <CustomFormFields control={control} entity="customer" />
      </CollapsibleCard>
    </FormScreen>
  );
}

export function EditCustomerScreen() {
  const { t } = useTranslation();
  const customer = useCustomer(useRouteId());
  return customer.data ? (
    <CustomerFormScreen customer={customer.data} />
  ) : (
    <FallbackScreen title={t('customers.edit')} state={customer} />
  );
}
