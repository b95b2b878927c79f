import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reloadAccount } from '@/api/session';
import { useIsOnline } from '@/stores/connection';
import { useMember, type Member } from '@/stores/membership';
import { prefetchAssets } from '../assets/queries';
import { prefetchUnpaidInvoices } from '../billing/queries';
import { prefetchOpenChallans } from '../challans/queries';
import { prefetchCustomFields } from '../custom-fields/queries';
import { prefetchCustomerDirectory } from '../customers/directory';
import { prefetchMonthExpenses } from '../expenses/queries';
import { prefetchPolicies } from '../insurance/queries';
import { prefetchOpenLeads } from '../leads/queries';
import { prefetchMessaging } from '../messaging/queries';
import { prefetchProjects } from '../tasks/projects/queries';
import { prefetchOpenTasks } from '../tasks/queries';
import { prefetchMembers } from '../team/queries';
import { prefetchOpenTickets } from '../tickets/queries';
import { prefetchAgenda } from '../today/queries';

const REFRESH_INTERVAL_MS = 60_000;

/** Each of these downloads only when its data is stale, and only what the member may see. */
const PREFETCH_FUNCTIONS: ((member: Member) => Promise<void>)[] = [
  prefetchAgenda,
  prefetchCustomerDirectory,
  prefetchCustomFields,
  prefetchMembers,
  prefetchMessaging,
  prefetchMonthExpenses,
  prefetchAssets,
  prefetchOpenChallans,
  prefetchOpenLeads,
  prefetchOpenTasks,
  prefetchOpenTickets,
  prefetchPolicies,
  prefetchProjects,
  prefetchUnpaidInvoices,
];

/** Keeps the account and the offline working set current: after sign-in, on reconnect and while the app is in use. */
export function useWorkingSetRefresh(): void {
  const member = useMember();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    function refreshWorkingSet() {
      if (AppState.currentState === 'background') return;
      // A failure needs no message: the next interval tries again.
      void Promise.allSettled([reloadAccount(), ...PREFETCH_FUNCTIONS.map((prefetch) => prefetch(member))]);
    }
    refreshWorkingSet();
    const timer = setInterval(refreshWorkingSet, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, member]);
}
