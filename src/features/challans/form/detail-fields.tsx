import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { formatDecimal } from '@/lib/money';
import { useCompany } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { TextField } from '@/ui/form/text-field';
import { challanDetailsSchema } from './schema';

type DetailValues = z.input<typeof challanDetailsSchema>;

/** The fields that can still be edited after a challan is saved. */
export function ChallanDetailFields<Values extends DetailValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const { gstin, gstRates } = useCompany();
  const bindField = (name: keyof DetailValues) => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`fields.${name}`),
  });
  const rateOptions = gstRates.map(formatDecimal).map((value) => ({ value, label: `${value}%` }));
  return (
    <>
      <TextField {...bindField('deliveryAddress')} kind="multiline" />
      <TextField {...bindField('ewayBillNo')} kind="digits" />
      <TextField {...bindField('terms')} kind="multiline" />
      {gstin ? <ChipField {...bindField('gstPct')} options={rateOptions} /> : null}
    </>
  );
}

/** Without a GSTIN no rate is stored, so the challan's invoices start to carry GST once the company registers. */
export function useDefaultRentalGstPct(): string {
  return useCompany().gstin ? '18' : '';
}
