/** Opens the signed-in user's cache and queue, and closes them when the session ends. */
import type { AccountRead, MembershipRead } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import type { FileService } from '@/services/files';
import { isLimitedAgent } from '@/stores/membership';
import { useSessionStore } from '@/stores/session';
import { clearCache, clearCompanyCache, persistCache, restoreCache } from './persisted-cache';
import { flushQueue, startSender, stopSender } from './queue-sender';
import { closeQueue, openQueue, readStoredItems } from './queue-store';
import { releaseFinishedUploads } from './uploads';

/** Changes whenever the set of records that the member may see changes. */
export function getAccessKey(membership: MembershipRead): string {
  return `${membership.companyId}:${membership.role}:${isLimitedAgent(membership)}`;
}

function openUserData(userId: string, files: FileService): () => void {
  const stopReleasingUploads = releaseFinishedUploads(files);
  let isClosed = false;
  let stopPersisting: (() => void) | undefined;
  void Promise.all([readStoredItems(userId), restoreCache(userId)]).then(([items]) => {
    if (isClosed) return;
    stopPersisting = persistCache(userId);
    openQueue(userId, items);
    startSender(userId, files);
    void flushQueue();
  });
  return () => {
    isClosed = true;
    stopPersisting?.();
    stopReleasingUploads();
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
export function manageUserData(files: FileService): () => void {
  const initialAccount = useSessionStore.getState().account;
  let closeUserData = initialAccount ? openUserData(initialAccount.id, files) : undefined;

  const unsubscribe = useSessionStore.subscribe(({ account }, { account: previousAccount }) => {
    if (account?.id !== previousAccount?.id) {
      closeUserData?.();
      void clearCache();
      closeUserData = account ? openUserData(account.id, files) : undefined;
    } else if (account && previousAccount) {
      clearChangedCompanies(account, previousAccount);
    }
  });

  return () => {
    unsubscribe();
    closeUserData?.();
  };
}
