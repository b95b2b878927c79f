import { createContext, use } from 'react';
import type { AccountRead, CompanyRead, MembershipRead, Mode, Permission } from '@/api/generated';
import { getZonedDate } from '@/lib/dates';
import { usePreferences } from './preferences';

/** The signed-in user in the selected company. */
export interface Member extends MembershipRead {
  account: AccountRead;
}

export const MemberContext = createContext<Member | null>(null);

export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember was called outside MemberContext');
  return member;
}

export function useCompany(): CompanyRead {
  return useMember().company;
}

/** The `path` argument of the generated client's company routes. */
export function useCompanyPath(): { companyId: string } {
  return { companyId: useMember().companyId };
}

export function usePermission(permission: Permission): boolean {
  return useMember().permissions.includes(permission);
}

export function useMode(): Mode {
  const { modes } = useCompany();
  const preferredMode = usePreferences((preferences) => preferences.mode);
  return modes.find((mode) => mode === preferredMode) ?? modes[0] ?? 'sales';
}

/** Today's date in the company's time zone, whatever the phone's. */
export function useToday(): string {
  return getZonedDate(new Date(), useCompany().timeZone);
}

/** Whether the member sees only the customers that they created or serve. */
export function isLimitedAgent({ role, company }: MembershipRead): boolean {
  return role === 'agent' && company.limitsAgentCustomers;
}
