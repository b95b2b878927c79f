import { z } from 'zod';
import { Basis, PaymentMode, type AssetRead, type ChallanCreate } from '@/api/generated';
import { isZero } from '@/lib/money';
import {
  allowBlank,
  createRequiredText,
  moneyOrZero,
  optionalLongText,
  optionalMoney,
  optionalText,
  requiredText,
} from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';

const MAX_LINE_COUNT = 2000;

/** The asset's two rates are edited in place, so a change of basis keeps both. */
export type DraftLine = AssetRead & { accessories: string[] };

export const challanDetailsSchema = z.object({
  deliveryAddress: optionalLongText,
  ewayBillNo: allowBlank(createRequiredText(60), null),
  terms: optionalLongText,
  gstPct: optionalText,
});

export const challanSchema = challanDetailsSchema
  .extend({
    customerId: z.string().min(1, 'customer_required'),
    date: requiredText,
    basis: z.enum(Basis),
    contractEnd: optionalText,
    contractAmount: optionalMoney,
    lines: z.array(z.custom<DraftLine>()).min(1, 'assets_required').max(MAX_LINE_COUNT, 'too_many_assets'),
    depositAmount: moneyOrZero,
    depositMode: z.enum(PaymentMode),
  })
  .superRefine((values, context) => {
    for (const name of ['contractEnd', 'contractAmount'] as const) {
      if (values.basis === 'contract' && !values[name])
        context.addIssue({ code: 'custom', path: [name], message: 'required' });
    }
  });

export type ChallanForm = AppForm<z.input<typeof challanSchema>, z.output<typeof challanSchema>>;

export function getRateName(basis: Basis): 'dailyRate' | 'monthlyRate' {
  return basis === 'daily' ? 'dailyRate' : 'monthlyRate';
}

export function createDraftLine(asset: AssetRead): DraftLine {
  return { ...asset, accessories: [] };
}

export function buildChallanPayload({
  lines,
  depositAmount,
  depositMode,
  ...fields
}: z.output<typeof challanSchema>): ChallanCreate {
  return {
    ...fields,
    lines: lines.map((line) => ({
      assetId: line.id,
      rate: line[getRateName(fields.basis)],
      accessories: line.accessories,
    })),
    deposit: isZero(depositAmount) ? null : { amount: depositAmount, mode: depositMode },
  };
}
