import { z } from 'zod';
import { i18n } from '@/i18n';
import type { Option } from '@/ui/chips';
import { optionalLongText, requiredText } from '@/ui/form/schemas';

const RETURN_STATUSES = ['available', 'repair', 'retired'] as const;

/** The fields that every return and swap has. */
export const endingShape = { date: requiredText, assetStatus: z.enum(RETURN_STATUSES), note: optionalLongText };

export function listReturnStatusOptions(): Option<string>[] {
  return RETURN_STATUSES.map((value) => ({ value, label: i18n.t(`assets.statuses.${value}`) }));
}
