import { z } from 'zod';
import type { CustomEntity, CustomFieldRead } from '@/api/generated';
import { parseDecimal } from '@/lib/money';
import { useCustomFields } from './queries';

/** Values as text, keyed by field id. In a form or filter, empty text is no value. */
export type CustomValues = Record<string, string>;

type CustomChanges = Record<string, string | null>;

/** Returns the value in the API's form, or null if it is blank or not valid. */
function parseValue(field: CustomFieldRead | undefined, typedText: string): string | null {
  const text = typedText.trim();
  if (field?.type !== 'number') return text || null;
  const magnitude = parseDecimal(text.replace(/^-/, ''), 4);
  return magnitude && (text.startsWith('-') ? magnitude.neg() : magnitude).toFixed();
}

/**
 * The schema of a form's `custom` value. Its output has only the values that changed.
 * `storedValues` is undefined for a new record, which alone must fill every required field.
 */
export function useCustomSchema(
  entity: CustomEntity,
  storedValues: CustomValues | undefined,
): z.ZodType<CustomChanges, CustomValues> {
  const fields = useCustomFields(entity);
  return z.record(z.string(), z.string()).transform((values, context) => {
    const changes: CustomChanges = {};
    for (const field of fields) {
      const text = values[field.id]?.trim() ?? '';
      if (storedValues && text === (storedValues[field.id] ?? '')) continue;
      const value = parseValue(field, text);
      if (value === null && (text || field.required))
        context.addIssue({ code: 'custom', path: [field.id], message: text ? 'number_invalid' : 'required' });
      changes[field.id] = value;
    }
    return changes;
  });
}

/** Applies a queued write's custom values as the server will. */
export function mergeCustomValues(values: CustomValues, changes: CustomChanges = {}): CustomValues {
  return Object.fromEntries(
    Object.entries({ ...values, ...changes }).filter((entry): entry is [string, string] => entry[1] !== null),
  );
}

/** The `custom` parameter of a list route. */
export function useCustomFilterQuery(entity: CustomEntity, values: CustomValues): string[] | undefined {
  const filters = useCustomFields(entity).flatMap((field) => {
    const value = parseValue(field, values[field.id] ?? '');
    return value === null ? [] : [`${field.id}:${value}`];
  });
  return filters.length > 0 ? filters : undefined;
}
