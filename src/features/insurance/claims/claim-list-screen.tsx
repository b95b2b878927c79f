import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimStatus, summarizeClaimsOptions } from '@/api/generated';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { StageArrows } from '@/ui/header/stage-arrows';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { ListExportButton } from '../../exports/list-export-button';
import { ClaimCard } from './claim-card';
import { useClaimList } from './queries';

export function ClaimListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [status, setStatus] = useState<ClaimStatus>();
  const query = { q: search.query, status: status && [status] };
  const claims = useClaimList(query);
  const totals = useRead(summarizeClaimsOptions({ path: useCompanyPath() })).data?.items;
  const addAction = usePermission('policy_write') && {
    label: t('claims.add'),
    onPress: () => router.push('/claims/new'),
  };
  const stages = Object.values(ClaimStatus).map((value) => ({
    value,
    label: t(`claims.statuses.${value}`),
    count: totals?.find((total) => total.status === value)?.count,
  }));

  function clearFilters() {
    search.setText('');
    setStatus(undefined);
  }

  return (
    <ListScreen
      title={t('claims.title')}
      actions={
        <>
          <ListExportButton kind="claims" query={query} />
          {addAction && <HeaderButton isPrimary icon="add" {...addAction} />}
        </>
      }
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('claims.searchPlaceholder')} />
          <StageArrows
            stages={stages}
            value={status}
            onSelect={(value) => setStatus(value === status ? undefined : value)}
          />
        </>
      }
      list={claims}
      renderItem={(claim) => <ClaimCard claim={claim} />}
      emptyState={<EmptyState icon="medkit" tone="insurance" message={t('claims.empty')} action={addAction} />}
      onClearFilters={Boolean(status || search.query) && clearFilters}
    />
  );
}
