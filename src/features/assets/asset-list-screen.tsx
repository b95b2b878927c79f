import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetStatus, type AssetCounts, type AssetRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { isSameJson } from '@/lib/collections';
import { usePermission } from '@/stores/membership';
import { MultiChipGroup, type Option } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { FilterSheet } from '@/ui/sheets/filter-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { CustomInputs } from '../custom-fields/custom-inputs';
import { useCustomFilterQuery, type CustomValues } from '../custom-fields/values';
import { ListExportButton } from '../exports/list-export-button';
import { useImportAction } from '../help/import-action';
import { AssetCard } from './asset-card';
import { BUILT_IN_ASSET_CATEGORIES, listAssetCategoryOptions } from './categories';
import { useAssetCounts, useAssetList } from './queries';
import { AssetScannerSheet, type ScanFeedback } from './scanner-sheet';
import { formatAssetName } from './serials';

const DEFAULT_FILTERS: { categories: string[]; custom: CustomValues } = { categories: [], custom: {} };

function listStatusOptions(counts: AssetCounts | undefined): Option<AssetStatus | 'all'>[] {
  const statusOptions = Object.values(AssetStatus).map((value) => ({
    value,
    label: `${i18n.t(`assets.statuses.${value}`)} ${counts?.[value] ?? ''}`.trim(),
  }));
  return [{ value: 'all', label: i18n.t('assets.all') }, ...statusOptions];
}

export function AssetListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const search = useSearch();
  const importAction = useImportAction('assets');
  const counts = useAssetCounts();
  const [status, setStatus] = useState<AssetStatus | 'all'>(
    Object.values(AssetStatus).find((value) => value === params.status) ?? 'all',
  );
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [openSheet, setOpenSheet] = useState<'filter' | 'scanner' | null>(null);
  const query = {
    q: search.query,
    status: status === 'all' ? undefined : [status],
    category: filters.categories.length > 0 ? filters.categories : undefined,
    custom: useCustomFilterQuery('asset', filters.custom),
  };
  const assets = useAssetList(query);
  const isFiltered = !isSameJson(filters, DEFAULT_FILTERS);
  const addAction = usePermission('rental_write') && {
    label: t('assets.add'),
    onPress: () => router.push('/equipment/new'),
  };
  const closeSheet = () => setOpenSheet(null);

  function clearFilters() {
    search.setText('');
    setStatus('all');
    setFilters(DEFAULT_FILTERS);
  }

  function openScannedAsset(asset: AssetRead): ScanFeedback {
    closeSheet();
    router.push(`/equipment/${asset.id}`);
    return { isAccepted: true, text: formatAssetName(asset) };
  }

  return (
    <ListScreen
      title={t('assets.title')}
      subtitle={counts && t('assets.stockSummary', { rented: counts.rented, available: counts.available })}
      actions={
        <>
          <ListExportButton kind="assets" query={query} />
          <HeaderButton
            label={t('assets.scanBarcode')}
            icon="barcode-outline"
            onPress={() => setOpenSheet('scanner')}
          />
          {addAction && <HeaderButton isPrimary icon="add" {...addAction} />}
        </>
      }
      headerContent={
        <>
          <SearchBar
            search={search}
            placeholder={t('assets.searchPlaceholder')}
            isFiltered={isFiltered}
            onFilter={() => setOpenSheet('filter')}
          />
          <HeaderPills options={listStatusOptions(counts)} value={status} onChange={setStatus} />
        </>
      }
      list={assets}
      renderItem={(asset) => <AssetCard asset={asset} />}
      emptyState={
        <EmptyState
          icon="laptop"
          tone="rental"
          message={t('assets.empty')}
          action={addAction && { ...addAction, label: t('assets.addFirst') }}
          secondaryAction={importAction}
        />
      }
      onClearFilters={(isFiltered || status !== 'all' || Boolean(search.query)) && clearFilters}
    >
      {openSheet === 'scanner' && <AssetScannerSheet onAsset={openScannedAsset} onClose={closeSheet} />}
      {openSheet === 'filter' && (
        <FilterSheet filters={filters} defaultFilters={DEFAULT_FILTERS} onApply={setFilters} onClose={closeSheet}>
          {(draft, updateDraft) => (
            <>
              <Field label={t('fields.category')}>
                <MultiChipGroup
                  options={listAssetCategoryOptions(
                    counts?.categories.length ? counts.categories : BUILT_IN_ASSET_CATEGORIES,
                  )}
                  values={draft.categories}
                  onChange={(categories) => updateDraft({ categories })}
                />
              </Field>
              <CustomInputs entity="asset" values={draft.custom} onChange={(custom) => updateDraft({ custom })} />
            </>
          )}
        </FilterSheet>
      )}
    </ListScreen>
  );
}
