import { LeadSource, type LeadRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatContactAddress } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import type { Option } from '@/ui/chips';
import { useMemberOptions } from '../team/queries';

/** IndiaMART · 90000 00002 */
export function describeLead(lead: LeadRead): string {
  return joinDetails(lead.sourceName ?? i18n.t(`leads.sources.${lead.source}`), formatContactAddress(lead));
}

export function listSourceOptions(): Option<LeadSource>[] {
  return Object.values(LeadSource).map((source) => ({ value: source, label: i18n.t(`leads.sources.${source}`) }));
}

/** The members who can be given a lead, after an option with an empty value. */
export function useAssigneeOptions(emptyLabel: string): Option<string>[] {
  return [{ value: '', label: emptyLabel }, ...useMemberOptions('lead_access')];
}
