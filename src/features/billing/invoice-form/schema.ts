import { z } from 'zod';
import type { InvoiceLineRead } from '@/api/generated';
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

export const lineSchema = z
  .object({
    desc: createRequiredText(500),
    hsnSac: allowBlank(createPatternSchema(/^\d{2,8}$/, 'hsn_invalid'), null),
    qty: createDecimalSchema({ decimalPlaces: 3, min: '0.001', max: '999999999' }, 'quantity_invalid'),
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
    customerId: z.string().min(1, 'customer_required'),
    date: requiredText,
    dueDate: requiredText,
    placeOfSupply: requiredText,
    // The line sheet has already validated each line.
    lines: z.array(z.custom<Line>()).min(1, 'lines_required').max(MAX_LINE_COUNT, 'too_long'),
    notes: optionalLongText,
    terms: optionalLongText,
  })
  .refine(({ date, dueDate }) => dueDate >= date, { path: ['dueDate'], message: 'due_date_too_early' });

export type InvoiceForm = AppForm<z.input<typeof invoiceSchema>, z.output<typeof invoiceSchema>>;

export function convertStoredLine({ desc, hsnSac, qty, rate, discount, gstPct }: InvoiceLineRead): Line {
  return { desc, hsnSac: hsnSac ?? null, qty, rate, discount, gstPct };
}

export function getLineFormValues({ desc, hsnSac, qty, rate, discount, gstPct }: Line): z.input<typeof lineSchema> {
  return {
    desc,
    hsnSac: hsnSac ?? '',
    qty: formatDecimal(qty),
    rate: formatDecimal(rate),
    discount: isZero(discount) ? '' : formatDecimal(discount),
    gstPct: formatDecimal(gstPct),
  };
}
