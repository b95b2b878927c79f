/** Opens the signed-in user's cache and queue, and closes them when the session ends. */
import type { AccountRead, MembershipRead } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { useSessionStore } from '@/stores/session';
import { clearCache, clearCompanyCache, persistCache, restoreCache } from './persisted-cache';
import { flushQueue, startSender, stopSender } from './queue-sender';
import { closeQueue, openQueue, readStoredItems } from './queue-store';

/** Changes whenever the set of records that the member may see changes. */
export function getAccessKey(membership: MembershipRead): string {
  return `${membership.companyId}:${membership.role}`;
}

function openUserData(userId: string): () => void {
  let isClosed = false;
  let stopPersisting: (() => void) | undefined;
  void Promise.all([readStoredItems(userId), restoreCache(userId)]).then(([items]) => {
    if (isClosed) return;
    stopPersisting = persistCache(userId);
    openQueue(userId, items);
    startSender(userId);
    void flushQueue();
  });
  return () => {
    isClosed = true;
    stopPersisting?.();
    stopSender();
    closeQueue();
    queryClient.clear();
  };
}

function clearChangedCompanies(account: AccountRead, previousAccount: AccountRead): void {
  const accessKeys = account.memberships.map(getAccessKey);
  for (const membership of previousAccount.memberships) {
    if (!accessKeys.includes(getAccessKey(membership))) void clearCompanyCache(account.id, membership.companyId);
  }
}

/** Follows the session until the returned function is called. */
export function manageUserData(): () => void {
  const initialAccount = useSessionStore.getState().account;
  let closeUserData = initialAccount ? openUserData(initialAccount.id) : undefined;

  const unsubscribe = useSessionStore.subscribe(({ account }, { account: previousAccount }) => {
    if (account?.id !== previousAccount?.id) {
      closeUserData?.();
      void clearCache();
      closeUserData = account ? openUserData(account.id) : undefined;
    } else if (account && previousAccount) {
      clearChangedCompanies(account, previousAccount);
    }
  });

  return () => {
    unsubscribe();
    closeUserData?.();
  };
}
