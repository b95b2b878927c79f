import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { Basis, LeadSource, LeadStage, PolicyType, type ImportColumn, type ImportRead } from '@/api/generated';
import { percentage } from '@/features/insurance/form-values';
import { allowBlank, createDecimalSchema, createRequiredText, optionalMoney, optionalText } from '@/ui/form/schemas';
import { getFieldLabel } from '../formatting';

function createIntegerSchema(min: string, max: string) {
  return createDecimalSchema({ decimalPlaces: 0, min, max }, 'number_invalid').transform(Number);
}

export const defaultsSchema = z.object({
  readsMonthFirst: z.boolean(),
  stateCode: optionalText,
  agentId: optionalText,
  source: z.enum(LeadSource),
  stage: z.enum(LeadStage),
  type: z.enum(PolicyType).nullable(),
  insurer: optionalText,
  termMonthCount: createIntegerSchema('1', '1200'),
  commissionPct: allowBlank(percentage, '0'),
  readsFractions: z.boolean(),
  premiumIncludesGst: z.boolean(),
  premiumGstPct: z.string(),
  settledUpTo: optionalText,
  linksRenewals: z.boolean(),
  category: allowBlank(createRequiredText(60), null),
  monthlyRate: optionalMoney,
  basis: z.enum(Basis),
  billedUpTo: optionalText,
  date: optionalText,
  dueDayCount: createIntegerSchema('0', '365'),
});

type DefaultsValues = z.input<typeof defaultsSchema>;

export interface DefaultFieldsProps {
  record: ImportRead;
  control: Control<DefaultsValues, unknown, z.output<typeof defaultsSchema>>;
}

export function isOptionName(key: string): key is keyof DefaultsValues {
  return key in defaultsSchema.shape;
}

export function findColumn({ columns, mapping }: ImportRead, fieldKey: string): ImportColumn | undefined {
  return columns[mapping[fieldKey] ?? -1];
}

/** The labels of the date fields whose column has `dateOrder`, separated by commas. */
export function joinDateFieldLabels(record: ImportRead, dateOrder: ImportColumn['dateOrder']): string {
  return record.fields
    .filter(({ key, kind }) => kind === 'date' && findColumn(record, key)?.dateOrder === dateOrder)
    .map(({ key }) => getFieldLabel(record, key))
    .join(', ');
}

/** Whether a default can apply: none of `fieldKeys` has a column that is filled in every row. */
export function needsDefault(record: ImportRead, ...fieldKeys: string[]): boolean {
  return fieldKeys.every((key) => findColumn(record, key)?.hasBlanks ?? true);
}

export function getDefaultsValues({ options }: ImportRead, companyStateCode: string, userId: string): DefaultsValues {
  return {
    ...options,
    stateCode: options.stateCode ?? companyStateCode,
    agentId: options.agentId ?? userId,
    insurer: options.insurer ?? '',
    termMonthCount: String(options.termMonthCount),
    commissionPct: String(Number(options.commissionPct)),
    premiumGstPct: String(Number(options.premiumGstPct)),
    settledUpTo: options.settledUpTo ?? '',
    category: options.category ?? '',
    monthlyRate: options.monthlyRate ?? '',
    billedUpTo: options.billedUpTo ?? '',
    date: options.date ?? '',
    dueDayCount: String(options.dueDayCount),
  };
}
