import { Big } from 'big.js';
import { z } from 'zod';
import type { CreditNoteLineRead } from '@/api/generated';
import { isZero } from '@/lib/money';
import { allowBlank, moneyOrZero, optionalText, requiredText } from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';
import { quantitySchema } from '../invoice-form/schema';

function exceedsLimit(value: string | null, limit: string): boolean {
  return value !== null && new Big(value).gt(limit);
}

/** The form has one entry per uncredited line. Its output has only the lines with an amount. */
export function createCreditNoteSchema(uncreditedLines: CreditNoteLineRead[]) {
  const creditedLine = z
    .object({ lineIndex: z.number(), amount: moneyOrZero, qty: allowBlank(quantitySchema, null) })
    .transform((line, context) => {
      const limits = uncreditedLines.find(({ lineIndex }) => lineIndex === line.lineIndex);
      for (const name of ['amount', 'qty'] as const) {
        if (limits && exceedsLimit(line[name], limits[name]))
          context.addIssue({ code: 'custom', path: [name], message: 'credit_too_large' });
      }
      return line;
    });
  return z.object({
    date: requiredText,
    reason: optionalText,
    // Not named `lines`: the server's errors have the indexes of the request, which differ from the form's.
    credits: z
      .array(creditedLine)
      .transform((lines) => lines.filter((line) => !isZero(line.amount)))
      .refine((lines) => lines.length > 0, { path: [0, 'amount'], message: 'amount_invalid' }),
  });
}

type CreditNoteSchema = ReturnType<typeof createCreditNoteSchema>;
export type CreditNoteForm = AppForm<z.input<CreditNoteSchema>, z.output<CreditNoteSchema>>;
