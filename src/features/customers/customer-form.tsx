import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CustomerRead } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { normalizePhone } from '@/lib/phone';
import { useCompany } from '@/stores/membership';
import { MultiChipField } from '@/ui/form/choice-fields';
import { GstinField } from '@/ui/form/gstin-field';
import { gstinStateCheck, optionalGstin, optionalLongText, optionalText, requiredText } from '@/ui/form/schemas';
import { StateField } from '@/ui/form/state-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, type AppForm } from '@/ui/form/use-app-form';
import { Notice } from '@/ui/notice';
import { useCustomSchema, type CustomValues } from '../custom-fields/values';
import { contactShape, getContactFormValues, listChannelOptions, reachableCheck } from './contact';
import { useCustomersWithPhone } from './queries';

const tags = z
  .string()
  .transform((text) => [...new Set(removeFalsy(text.split(',').map((tag) => tag.trim())))])
  .refine((values) => values.length <= 30 && values.every((tag) => tag.length <= 60), 'too_long');

function useCustomerSchema(storedCustomValues: CustomValues | undefined) {
  return z
    .object({
      custom: useCustomSchema('customer', storedCustomValues),
      ...contactShape,
      gstin: optionalGstin,
      stateCode: requiredText,
      address: optionalLongText,
      city: optionalText,
      dob: optionalText,
      tags,
    })
    .check(reachableCheck, gstinStateCheck);
}

type CustomerSchema = ReturnType<typeof useCustomerSchema>;
type CustomerForm = AppForm<z.input<CustomerSchema>, z.output<CustomerSchema>>;

export function useCustomerForm(customer: Partial<CustomerRead> = {}): CustomerForm {
  const company = useCompany();
  return useAppForm(useCustomerSchema(customer.custom), {
    ...getContactFormValues(customer),
    gstin: customer.gstin ?? '',
    stateCode: customer.stateCode ?? company.stateCode,
    address: customer.address ?? '',
    city: customer.city ?? '',
    dob: customer.dob ?? '',
    tags: customer.tags?.join(', ') ?? '',
  });
}

/** Family members may share a phone, so this warns and does not refuse. */
function SharedPhoneNotice({ form, customerId }: { form: CustomerForm; customerId: string }) {
  const { t } = useTranslation();
  const phone = normalizePhone(useWatch({ control: form.control, name: 'phone' }));
  const otherCustomer = useCustomersWithPhone(phone)?.find((customer) => customer.id !== customerId);
  return otherCustomer ? (
    <Notice tone="warning" text={t('customers.sharedPhone', { name: otherCustomer.name })} />
  ) : null;
}

/** The fields that are enough to invoice and message a customer. */
export function EssentialCustomerFields({ form, customerId }: { form: CustomerForm; customerId: string }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  return (
    <>
      <TextField control={control} name="name" label={t('fields.name')} kind="name" />
      <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
      <SharedPhoneNotice form={form} customerId={customerId} />
      <GstinField
        control={control}
        name="gstin"
        label={t('companies.optionalGstin')}
        onStateCode={(code) => setValue('stateCode', code)}
      />
      <StateField control={control} name="stateCode" label={t('fields.stateCode')} />
      <MultiChipField
        control={control}
        name="consentChannels"
        label={t('customers.consentQuestion')}
        options={listChannelOptions()}
      />
    </>
  );
}
