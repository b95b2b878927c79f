import { LeadSource } from '@/api/generated';
import { i18n } from '@/i18n';
import type { Option } from '@/ui/chips';
import { useMemberOptions } from '../team/queries';

export function listSourceOptions(): Option<LeadSource>[] {
  return Object.values(LeadSource).map((source) => ({ value: source, label: i18n.t(`leads.sources.${source}`) }));
}

/** The members who can be given a lead, after an option with an empty value. */
export function useAssigneeOptions(emptyLabel: string): Option<string>[] {
  return [{ value: '', label: emptyLabel }, ...useMemberOptions('lead_access')];
}
