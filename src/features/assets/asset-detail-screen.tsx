import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAssetEarningsOptions, type AssetRead, type AssetUpdate } from '@/api/generated';
import { formatCompactMoney, formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import type { Synced } from '@/offline/entity';
import { useRead } from '@/offline/read-state';
import { useIsLocalOnly } from '@/offline/use-record';
import { useSave } from '@/offline/use-save';
import { useCompanyPath, usePermission } from '@/stores/membership';
import type { ActionList } from '@/ui/action-grid';
import { SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderActions, HeaderFigures } from '@/ui/header/header-parts';
import { Card, Row } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { UnderlineTabs } from '@/ui/underline-tabs';
import { useCommand } from '@/ui/use-command';
import { ActivityTimeline } from '../activity/activity-timeline';
import { CustomValueRows } from '../custom-fields/custom-inputs';
import { useDeleteAction } from '../trash/deletion';
import { AssetStatusBadge } from './asset-card';
import { AssetHistory } from './asset-history';
import { getAssetCategoryLabel, getAssetIcon } from './categories';
import { useAsset } from './queries';
import { formatAssetName } from './serials';

const STATUS_ACTIONS = [
  { status: 'available', icon: 'checkmark-circle', tone: 'success' },
  { status: 'repair', icon: 'construct', tone: 'warning' },
  { status: 'retired', icon: 'archive', tone: 'muted' },
] as const;

function useStatusActions(asset: AssetRead): ActionList {
  const { t } = useTranslation();
  const save = useSave();
  const statusChange = useCommand((status: AssetUpdate['status']) =>
    save({ type: 'asset.update', recordId: asset.id, payload: { status } }, { title: formatAssetName(asset) }),
  );
  if (asset.status === 'rented') return [];
  return STATUS_ACTIONS.filter(({ status }) => status !== asset.status).map(({ status, ...style }) => ({
    ...style,
    label: t(`assets.statusActions.${status}`),
    onPress: () => statusChange.run(status),
  }));
}

function AssetSummary({ asset }: { asset: Synced<AssetRead> }) {
  const { t } = useTranslation();
  const { id, rental } = asset;
  const canWrite = usePermission('rental_write');
  const earnings = useRead({
    ...getAssetEarningsOptions({ path: { ...useCompanyPath(), id } }),
    enabled: !useIsLocalOnly(id),
  }).data;
  const statusActions = useStatusActions(asset);
  return (
    <>
      <Row gap={8}>
        <AssetStatusBadge status={asset.status} />
        <SyncBadge status={asset.syncStatus} />
        <Text grow weight="medium" color="onHeader" numberOfLines={2}>
          {rental?.customerName}
        </Text>
      </Row>
      <HeaderFigures
        figures={[
          { label: t('challans.bases.monthly'), value: formatCompactMoney(asset.monthlyRate) },
          { label: t('challans.bases.daily'), value: formatCompactMoney(asset.dailyRate) },
          { label: t('assets.earned'), value: earnings && formatCompactMoney(earnings.billedAmount) },
        ]}
      />
      <HeaderActions
        actions={[
          rental && {
            label: t('fields.customerName'),
            icon: 'person',
            tone: 'rental',
            onPress: () => router.push(`/customers/${rental.customerId}`),
          },
          rental && {
            label: t('records.types.challan'),
            icon: 'document-text',
            onPress: () => router.push(`/challans/${rental.challanId}`),
          },
          canWrite &&
            rental && {
              label: t('assets.returnOrSwap'),
              icon: 'swap-horizontal',
              tone: 'warning',
              onPress: () => router.push(`/challans/${rental.challanId}?assetId=${id}`),
            },
          canWrite &&
            asset.status === 'available' && {
              label: t('assets.rentOut'),
              icon: 'arrow-redo',
              onPress: () => router.push(`/challans/new?assetId=${id}`),
            },
          ...(canWrite ? statusActions : []),
        ]}
      />
    </>
  );
}

function AssetFacts({ asset }: { asset: AssetRead }) {
  const { t } = useTranslation();
  return (
    <Card gap={10}>
      <ValueRow label={t('fields.serial')} value={asset.serial} />
      <ValueRow label={t('fields.category')} value={getAssetCategoryLabel(asset.category)} />
      <ValueRow label={t('fields.declaredValue')} value={asset.declaredValue && formatMoney(asset.declaredValue)} />
      <ValueRow label={t('fields.hsn')} value={asset.hsn} />
      <ValueRow label={t('fields.sac')} value={asset.sac} />
      <ValueRow label={t('fields.note')} value={asset.note} />
      <CustomValueRows entity="asset" values={asset.custom} />
    </Card>
  );
}

function AssetDetail({ asset }: { asset: Synced<AssetRead> }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState('rentals');
  const canWrite = usePermission('rental_write');
  const deleteAction = useDeleteAction('assets', asset, { title: asset.serial });
  const tabs = [
    { value: 'rentals', label: t('challans.rentals'), content: <AssetHistory assetId={asset.id} /> },
    { value: 'details', label: t('common.details'), content: <AssetFacts asset={asset} /> },
    {
      value: 'activity',
      label: t('activity.title'),
      content: <ActivityTimeline recordType="asset" recordId={asset.id} />,
    },
  ];
  return (
    <DetailScreen
      title={asset.model}
      subtitle={joinDetails(asset.serial, getAssetCategoryLabel(asset.category))}
      actions={
        <>
          {canWrite && (
            <HeaderButton
              label={t('assets.edit')}
              icon="create-outline"
              onPress={() => router.push(`/equipment/${asset.id}/edit`)}
            />
          )}
          <HeaderMenu
            title={formatAssetName(asset)}
            icon={getAssetIcon(asset.category)}
            actions={[asset.status !== 'rented' && deleteAction]}
          />
        </>
      }
      summary={<AssetSummary asset={asset} />}
      tabs={<UnderlineTabs options={tabs} value={selectedTab} onChange={setSelectedTab} />}
    >
      {tabs.find((tab) => tab.value === selectedTab)?.content}
    </DetailScreen>
  );
}

export function AssetDetailScreen() {
  const { t } = useTranslation();
  const asset = useAsset(useRouteId());
  return asset.data ? (
    <AssetDetail asset={asset.data} />
  ) : (
    <FallbackScreen title={t('records.types.asset')} state={asset} />
  );
}
