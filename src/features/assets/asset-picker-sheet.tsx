import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useIsOnline } from '@/stores/connection';
import { Button } from '@/ui/button';
import { CheckRow } from '@/ui/check-row';
import { SearchInput } from '@/ui/form/input';
import { useSearch } from '@/ui/header/search-bar';
import { Column, Row } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { EmptyState, NoResults } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { AssetStatusBadge, AssetTile } from './asset-card';
import { useAssetList, type AssetQuery } from './queries';
import { AssetScannerSheet, type ScanFeedback } from './scanner-sheet';
import { formatAssetName } from './serials';

// "Select all" takes the loaded assets, so one page holds a large challan.
const PAGE_SIZE = 100;

interface AssetPickerProps {
  /** Given when several assets can be picked. Without it, the sheet closes after one pick. */
  selection?: { ids: string[]; onRemove: (assetId: string) => void };
  onPick: (assets: AssetRead[]) => void;
  onClose: () => void;
}

function describeRefusal({ status, serial }: AssetRead): string | undefined {
  if (status === 'available') return undefined;
  return i18n.t(`assets.refusals.${status === 'rented' ? 'asset_already_rented' : 'asset_unavailable'}`, {
    serials: serial,
  });
}

/** Picks available assets by their barcodes. */
export function AssetPickerScanner({ selection, onPick, onClose }: AssetPickerProps) {
  const { t } = useTranslation();
  function pickAsset(asset: AssetRead): ScanFeedback {
    const refusal = selection?.ids.includes(asset.id)
      ? t('assets.alreadyAdded', { serial: asset.serial })
      : describeRefusal(asset);
    if (refusal) return { isAccepted: false, text: refusal };
    onPick([asset]);
    if (!selection) onClose();
    return { isAccepted: true, text: t('assets.added', { name: formatAssetName(asset) }) };
  }
  return (
    <AssetScannerSheet
      subtitle={selection && t('assets.selectedCount', { total: selection.ids.length })}
      onAsset={pickAsset}
      onClose={onClose}
    />
  );
}

/** Lists the available assets. A search also finds the others, and says why they cannot be picked. */
export function AssetPickerSheet({ selection, onPick, onClose }: AssetPickerProps) {
  const { t } = useTranslation();
  const search = useSearch();
  const [pressedId, setPressedId] = useState<string>();
  // The offline working set backs only the unfiltered list.
  const onlineFilters: AssetQuery = { status: search.query ? undefined : ['available'], limit: PAGE_SIZE };
  const list = useAssetList({ q: search.query, ...(useIsOnline() && onlineFilters) });
  const availableAssets = list.data?.filter((asset) => asset.status === 'available');

  function pickAsset(asset: AssetRead) {
    if (selection?.ids.includes(asset.id)) return selection.onRemove(asset.id);
    setPressedId(asset.id);
    if (asset.status !== 'available') return;
    onPick([asset]);
    if (!selection) onClose();
  }

  function renderAsset(asset: AssetRead) {
    const row = {
      title: asset.model,
      subtitle: joinDetails(asset.serial, t('assets.perMonth', { amount: formatMoney(asset.monthlyRate) })),
      trailing: asset.status !== 'available' && <AssetStatusBadge status={asset.status} />,
      onPress: () => pickAsset(asset),
    };
    const refusal = asset.id === pressedId && describeRefusal(asset);
    return (
      <Column key={asset.id} gap={8}>
        {selection ? (
          <CheckRow {...row} isChecked={selection.ids.includes(asset.id)} />
        ) : (
          <ListRow {...row} leading={<AssetTile category={asset.category} />} />
        )}
        {refusal && <Notice tone="danger" text={refusal} />}
      </Column>
    );
  }

  const footer = selection && (
    <Row align="stretch">
      <Button
        grow
        variant="outline"
        label={
          availableAssets?.length ? t('assets.selectAll', { total: availableAssets.length }) : t('selection.selectAll')
        }
        isDisabled={!availableAssets?.length}
        onPress={() => onPick(availableAssets ?? [])}
      />
      <Button grow label={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet
      isFullHeight
      title={t(selection ? 'assets.chooseMany' : 'assets.choose')}
      subtitle={selection && t('assets.selectedCount', { total: selection.ids.length })}
      icon="laptop-outline"
      tone="rental"
      footer={footer}
      onClose={onClose}
    >
      <SearchInput label={t('assets.searchPlaceholder')} onChangeText={search.setText} />
      <InlineList
        list={search.query ? list : { ...list, data: availableAssets }}
        emptyState={
          search.query ? <NoResults /> : <EmptyState icon="laptop" tone="muted" message={t('assets.noneAvailable')} />
        }
      >
        {(assets) => <DividedList>{assets.map(renderAsset)}</DividedList>}
      </InlineList>
    </Sheet>
  );
}
