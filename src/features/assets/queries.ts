import {
  countAssetsOptions,
  getAssetOptions,
  listAssets,
  listAssetsInfiniteOptions,
  type AssetCounts,
  type AssetRead,
  type AssetUpdate,
  type ListAssetsData,
} from '@/api/generated';
import { listRecordSources } from '@/offline/cached-records';
import type { Entity, Synced } from '@/offline/entity';
import { useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { hasSameFilters, useRecordList } from '@/offline/use-record-list';
import { prefetchRead, prefetchWorkingSet } from '@/offline/working-set';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { useCompanyPath, type Member } from '@/stores/membership';
import { mergeCustomValues } from '../custom-fields/values';
import { isSameSerial, listAssetSearchValues, MAX_SERIAL_LENGTH } from './serials';

export type AssetQuery = NonNullable<ListAssetsData['query']>;

function applyFields(asset: AssetRead, fields: AssetUpdate): AssetRead {
  const { monthlyRate, dailyRate, declaredValue, ...otherFields } = { ...asset, ...fields };
  return {
    ...otherFields,
    monthlyRate: String(monthlyRate),
    dailyRate: String(dailyRate),
    declaredValue: declaredValue?.toString() ?? null,
    custom: mergeCustomValues(asset.custom, fields.custom),
  };
}

export const assetEntity: Entity<AssetRead> = {
  name: 'asset',
  operationIds: ['listAssets', 'getAsset'],
  listSearchValues: (asset) => [...listAssetSearchValues(asset), asset.category],
  applyMutation(asset, { mutation }) {
    if (mutation.type === 'asset.create') {
      const { category, model, serial } = mutation.payload;
      const identity = { id: mutation.recordId, category, model, serial };
      return applyFields(
        { ...identity, status: 'available', monthlyRate: '0', dailyRate: '0', custom: {} },
        mutation.payload,
      );
    }
    return asset && mutation.type === 'asset.update' ? applyFields(asset, mutation.payload) : asset;
  },
};

export function useAsset(id: string): ReadState<Synced<AssetRead>> {
  return useRecord(assetEntity, id, getAssetOptions({ path: { ...useCompanyPath(), id } }));
}

export function useAssetList(query: AssetQuery): ListState<Synced<AssetRead>> {
  return useRecordList(assetEntity, listAssetsInfiniteOptions({ path: useCompanyPath(), query }), {
    matchesWorkingSet: hasSameFilters(query, {}),
    includesCreated: (asset) => query.status?.includes(asset.status) ?? true,
  });
}

export function useAssetCounts(): AssetCounts | undefined {
  return useRead(countAssetsOptions({ path: useCompanyPath() })).data;
}

/** Without a network it looks in the assets that are on the phone. */
export async function findAssetBySerial(companyId: string, serial: string): Promise<AssetRead | undefined> {
  if (serial.length > MAX_SERIAL_LENGTH) return undefined;
  if (selectIsOnline(useConnectionStore.getState()))
    return (await listAssets({ path: { companyId }, query: { serial } })).data.items[0];
  const cachedAssets = listRecordSources(assetEntity, companyId).flatMap((source) => source.records);
  return cachedAssets.find((asset) => isSameSerial(asset.serial, serial));
}

export async function prefetchAssets({ companyId, company }: Member): Promise<void> {
  if (!company.modes.includes('rental')) return;
  const path = { companyId };
  await Promise.all([
    prefetchWorkingSet(assetEntity, companyId, (query) => listAssets({ path, query })),
    prefetchRead(countAssetsOptions({ path })),
  ]);
}
