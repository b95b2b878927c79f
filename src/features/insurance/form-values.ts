import { formatDecimal } from '@/lib/money';
import { allowBlank, createDecimalSchema } from '@/ui/form/schemas';

/** `setValue` options that treat the value as typed by the user. */
export const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

export const percentage = createDecimalSchema({ decimalPlaces: 2, min: '0', max: '100' }, 'percentage_invalid');
export const optionalPercentage = allowBlank(percentage, null);

export function toDecimalText(value: string | null | undefined): string {
  return value ? formatDecimal(value) : '';
}
