import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignStatus, listCampaignsInfiniteOptions, type CampaignRead } from '@/api/generated';
import { usePagedList } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { Column } from '@/ui/layout';
import { ListScreen } from '@/ui/screens/list-screen';
import { SectionLabel } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { CampaignCard } from './campaign-card';
import { PresetTiles } from './preset-tiles';

const VIEWS = ['all', ...Object.values(CampaignStatus)] as const;

export function CampaignListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const query = { q: search.query, status: view === 'all' ? undefined : view };
  const campaigns = usePagedList(listCampaignsInfiniteOptions({ path: useCompanyPath(), query }));
  const isFiltered = Boolean(query.q || query.status);
  const addAction = { label: t('campaigns.add'), onPress: () => router.push('/campaigns/new') };

  function clearFilters() {
    search.setText('');
    setView('all');
  }

  function renderCampaign(campaign: CampaignRead) {
    if (isFiltered || campaign.id !== campaigns.data?.[0]?.id) return <CampaignCard campaign={campaign} />;
    return (
      <Column gap={12}>
        <PresetTiles />
        <SectionLabel title={t('campaigns.yours')} />
        <CampaignCard campaign={campaign} />
      </Column>
    );
  }

  return (
    <ListScreen
      title={t('campaigns.title')}
      actions={<HeaderButton isPrimary icon="add" {...addAction} />}
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('campaigns.name')} />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`campaigns.statuses.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={campaigns}
      renderItem={renderCampaign}
      emptyState={
        <>
          <PresetTiles />
          <EmptyState
            icon="megaphone"
            message={t('campaigns.empty')}
            action={{ ...addAction, label: t('campaigns.new') }}
          />
        </>
      }
      onClearFilters={isFiltered && clearFilters}
    />
  );
}
