import { reloadAccount } from '@/api/session';
import { setPreferences } from '@/stores/preferences';

/** Switches to a company that the user has just created or joined. */
export async function openNewCompany(companyId: string): Promise<void> {
  await reloadAccount();
  setPreferences({ companyId });
}
