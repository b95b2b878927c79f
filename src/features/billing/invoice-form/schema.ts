import { z } from 'zod';
import { Unit, type InvoiceLineRead } from '@/api/generated';
import { formatDecimal, isZero } from '@/lib/money';
import {
  allowBlank,
  createDecimalSchema,
  createPatternSchema,
  createRequiredText,
  money,
  moneyOrZero,
  optionalLongText,
  requiredText,
} from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';
import { calculateLineAmount } from '../gst';

const MAX_LINE_COUNT = 2000;

export const quantitySchema = createDecimalSchema(
  { decimalPlaces: 3, min: '0.001', max: '999999999' },
  'quantity_invalid',
);

export const lineSchema = z
  .object({
    desc: createRequiredText(500),
    hsnSac: allowBlank(createPatternSchema(/^\d{2,8}$/, 'hsn_invalid'), null),
    qty: quantitySchema,
    unit: z
      .enum(Unit)
      .or(z.literal(''))
      .transform((unit) => unit || null),
    rate: money,
    discount: moneyOrZero,
    gstPct: requiredText,
  })
  .refine((line) => calculateLineAmount(line).gte(0), {
    path: ['discount'],
    message: 'discount_too_large',
    when: ({ issues }) => issues.length === 0,
  });

export type Line = z.output<typeof lineSchema>;

export const invoiceSchema = z
  .object({
    customerId: z.string().transform((id) => id || undefined),
    leadId: z.string().transform((id) => id || undefined),
    date: requiredText,
    dueDate: requiredText,
    placeOfSupply: requiredText,
    // The line sheet has already validated each line.
    lines: z.array(z.custom<Line>()).min(1, 'lines_required').max(MAX_LINE_COUNT, 'too_long'),
    notes: optionalLongText,
    terms: optionalLongText,
  })
  .refine(({ customerId, leadId }) => customerId || leadId, { path: ['customerId'], message: 'customer_required' })
  .refine(({ date, dueDate }) => dueDate >= date, { path: ['dueDate'], message: 'due_date_too_early' });

export type InvoiceForm = AppForm<z.input<typeof invoiceSchema>, z.output<typeof invoiceSchema>>;

export function convertStoredLine({ desc, hsnSac, qty, unit, rate, discount, gstPct }: InvoiceLineRead): Line {
  return { desc, hsnSac: hsnSac ?? null, qty, unit: unit ?? null, rate, discount, gstPct };
}

export function getLineFormValues({
  desc,
  hsnSac,
  qty,
  unit,
  rate,
  discount,
  gstPct,
}: Line): z.input<typeof lineSchema> {
  return {
    desc,
    hsnSac: hsnSac ?? '',
    qty: formatDecimal(qty),
    unit: unit ?? '',
    rate: formatDecimal(rate),
    discount: isZero(discount) ? '' : formatDecimal(discount),
    gstPct: formatDecimal(gstPct),
  };
}
