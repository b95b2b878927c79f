import { updateCompanySettings, type CompanySettingsUpdate } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { reloadAccount } from '@/api/session';

export async function saveCompanySettings(companyId: string, body: CompanySettingsUpdate): Promise<void> {
  await updateCompanySettings({ path: { companyId }, body });
  void invalidateServerData();
  await reloadAccount();
}
