import { Big } from 'big.js';
import { addYears, differenceInYears, parseISO } from 'date-fns';
import { z } from 'zod';
import { PolicyType, PremiumFrequency, type PolicyCreate, type PolicyRead } from '@/api/generated';
import { addDaysToDate, toIsoDate } from '@/lib/dates';
import { optionalLongText, optionalMoney, optionalText, positiveMoney, requiredText } from '@/ui/form/schemas';
import type { AppForm } from '@/ui/form/use-app-form';
import { useCustomSchema, type CustomValues } from '../../custom-fields/values';
import { optionalPercentage, percentage, toDecimalText } from '../form-values';
import { formatVehicleNo } from '../policy-display';

export const NO_MOTOR_FIELDS = {
  vehicleNo: null,
  thirdPartyPremium: null,
  thirdPartyCommissionPct: null,
  noClaimBonusPct: null,
};

const policyShape = {
  type: z.enum(PolicyType),
  customerId: z.string().min(1, 'customer_required'),
  insurer: requiredText,
  policyNo: requiredText,
  startDate: requiredText,
  endDate: requiredText,
  premium: positiveMoney,
  premiumGst: optionalMoney,
  commissionPct: percentage,
  sumInsured: optionalMoney,
  planName: optionalText,
  vehicleNo: optionalText,
  thirdPartyPremium: optionalMoney,
  thirdPartyCommissionPct: optionalPercentage,
  noClaimBonusPct: optionalPercentage,
  premiumFrequency: z
    .enum(PremiumFrequency)
    .or(z.literal(''))
    .transform((frequency) => frequency || null),
  renewalCommissionPct: optionalPercentage,
  premiumsPaidThrough: requiredText,
  lastPremiumDate: optionalText,
  agentId: requiredText,
  renewedFromId: optionalText,
  remindersPaused: z.boolean(),
  isSingleTrip: z.boolean(),
  isCommissionReceived: z.boolean(),
  note: optionalLongText,
};

export type PolicyValues = z.input<z.ZodObject<typeof policyShape>> & { custom: CustomValues };
export type PolicyOutput = z.output<z.ZodObject<typeof policyShape>> & Pick<PolicyCreate, 'custom'>;
export type PolicyForm = AppForm<PolicyValues, PolicyOutput>;

export function usePolicySchema(storedCustomValues: CustomValues | undefined): z.ZodType<PolicyOutput, PolicyValues> {
  return z
    .object({ ...policyShape, custom: useCustomSchema('policy', storedCustomValues) })
    .refine(({ startDate, endDate }) => !endDate || startDate <= endDate, {
      path: ['endDate'],
      message: 'end_date_too_early',
    })
    .refine(({ premium, thirdPartyPremium }) => new Big(thirdPartyPremium ?? 0).lte(premium), {
      path: ['thirdPartyPremium'],
      message: 'exceeds_premium',
    });
}

export function getPolicyValues(policy: Partial<PolicyRead>, userId: string, today: string): PolicyValues {
  return {
    type: policy.type ?? 'motor',
    customerId: policy.customerId ?? '',
    insurer: policy.insurer ?? '',
    policyNo: policy.policyNo ?? '',
    startDate: policy.startDate ?? '',
    endDate: policy.endDate ?? '',
    premium: toDecimalText(policy.premium),
    premiumGst: toDecimalText(policy.premiumGst),
    commissionPct: toDecimalText(policy.commissionPct),
    sumInsured: toDecimalText(policy.sumInsured),
    planName: policy.planName ?? '',
    vehicleNo: formatVehicleNo(policy.vehicleNo ?? ''),
    thirdPartyPremium: toDecimalText(policy.thirdPartyPremium),
    thirdPartyCommissionPct: toDecimalText(policy.thirdPartyCommissionPct),
    noClaimBonusPct: toDecimalText(policy.noClaimBonusPct),
    premiumFrequency: policy.premiumFrequency ?? '',
    renewalCommissionPct: toDecimalText(policy.renewalCommissionPct),
    premiumsPaidThrough: policy.premiumsPaidThrough ?? addDaysToDate(today, -1),
    lastPremiumDate: policy.lastPremiumDate ?? '',
    agentId: policy.agentId ?? userId,
    renewedFromId: policy.renewedFromId ?? '',
    remindersPaused: policy.remindersPaused ?? false,
    isSingleTrip: true,
    isCommissionReceived: true,
    note: policy.note ?? '',
    custom: policy.custom ?? {},
  };
}

export function isPastFirstYear(startDate: string, today: string): boolean {
  return startDate !== '' && toIsoDate(addYears(parseISO(startDate), 1)) < today;
}

/** The eve of the anniversary. Cover that starts on 29 February ends on 28 February. */
export function calculateEndDate(startDate: string, yearCount = 1): string {
  const anniversary = toIsoDate(addYears(parseISO(startDate), yearCount));
  return anniversary.slice(-2) === startDate.slice(-2) ? addDaysToDate(anniversary, -1) : anniversary;
}

/** The same cover for the next term. The insurer gives it a new number. */
export function buildRenewalDraft(policy: PolicyRead): Partial<PolicyRead> {
  const startDate = addDaysToDate(policy.endDate, 1);
  const yearCount = Math.max(differenceInYears(parseISO(startDate), parseISO(policy.startDate)), 1);
  return {
    ...policy,
    renewedFromId: policy.id,
    policyNo: '',
    startDate,
    endDate: calculateEndDate(startDate, yearCount),
    premiumsPaidThrough: undefined,
    lastPremiumDate: null,
    remindersPaused: false,
  };
}
