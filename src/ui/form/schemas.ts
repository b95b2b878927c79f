/** Zod schemas from typed text to request values. Each message is a key of the `fieldErrors` catalog. */
import { z } from 'zod';
import { normalizeGstin } from '@/lib/gstin';
import { parseDecimal } from '@/lib/money';
import { normalizePhone } from '@/lib/phone';

type TextSchema<Output> = z.ZodType<Output, string>;

/** `parseText` returns the request value, or null if the text is not valid. */
export function createTextSchema(parseText: (text: string) => string | null, errorCode: string): TextSchema<string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const value = text ? parseText(text) : null;
      if (value === null) context.addIssue({ code: 'custom', message: text ? errorCode : 'required' });
      return value ?? z.NEVER;
    });
}

export function createPatternSchema(pattern: RegExp, errorCode: string): TextSchema<string> {
  return createTextSchema((text) => (pattern.test(text) ? text : null), errorCode);
}

/** Makes blank text valid, with the value `blankValue`. */
export function allowBlank<Blank extends string | null>(
  schema: TextSchema<string>,
  blankValue: Blank,
): TextSchema<string | Blank> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())
    .transform((value) => value ?? blankValue);
}

export function createDecimalSchema(
  limits: { decimalPlaces: number; min: string; max: string },
  errorCode: string,
): TextSchema<string> {
  return createTextSchema((text) => {
    const value = parseDecimal(text, limits.decimalPlaces);
    return value?.gte(limits.min) && value.lte(limits.max) ? value.toFixed() : null;
  }, errorCode);
}

function normalizeEmail(text: string): string | null {
  return z
    .email({ pattern: z.regexes.unicodeEmail })
    .regex(/@.+\..+/)
    .safeParse(text).success
    ? text.toLowerCase()
    : null;
}

export function createRequiredText(maxLength = 200): TextSchema<string> {
  return z.string().trim().min(1, 'required').max(maxLength, 'too_long');
}

const MAX_AMOUNT = '999999999999.99';

export const requiredText = createRequiredText();
export const optionalText = allowBlank(requiredText, null);
export const optionalLongText = allowBlank(createRequiredText(2000), null);
export const email = createTextSchema(normalizeEmail, 'email_invalid');
export const optionalEmail = allowBlank(email, null);
export const optionalPhone = allowBlank(createTextSchema(normalizePhone, 'phone_invalid'), null);
export const identifier = createTextSchema(
  (text) => normalizeEmail(text) ?? normalizePhone(text),
  'identifier_invalid',
);
export const optionalGstin = allowBlank(createTextSchema(normalizeGstin, 'gstin_invalid'), null);
export const money = createDecimalSchema({ decimalPlaces: 2, min: '0', max: MAX_AMOUNT }, 'amount_invalid');
export const positiveMoney = createDecimalSchema({ decimalPlaces: 2, min: '0.01', max: MAX_AMOUNT }, 'amount_invalid');
export const optionalMoney = allowBlank(money, null);
export const moneyOrZero = allowBlank(money, '0');
export const newPassword = z.string().min(8, 'password_too_short').max(256, 'too_long');

export const gstinStateCheck = z.refine<{ gstin: string | null; stateCode: string }>(
  ({ gstin, stateCode }) => !gstin || gstin.startsWith(stateCode),
  { path: ['gstin'], message: 'gstin_state_mismatch' },
);
