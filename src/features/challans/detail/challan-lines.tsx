import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Basis, ChallanLineRead, ChallanRead } from '@/api/generated';
import { createTextMatcher, joinDetails } from '@/lib/text';
import { usePermission, useToday } from '@/stores/membership';
import { SearchInput } from '@/ui/form/input';
import { GrowingList } from '@/ui/growing-list';
import { Column, Inset } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { NoResults } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import { AssetTile } from '../../assets/asset-card';
import { formatRentalPeriod, RentalStatusBadge } from '../../assets/asset-history';
import { listAssetSearchValues } from '../../assets/serials';
import { LineActionSheet } from '../actions/line-action-sheet';
import { formatAccessories, formatRent, listOpenLines } from '../formatting';

const MIN_SEARCHABLE_LINE_COUNT = 8;

function LineCard({ line, basis, onPress }: { line: ChallanLineRead; basis: Basis; onPress: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListCard
      leading={<AssetTile category={line.asset.category} />}
      title={line.asset.model}
      subtitle={joinDetails(line.asset.serial, formatAccessories(line.accessories))}
      trailing={<RentalStatusBadge {...line} />}
      onPress={onPress}
    >
      <Inset>
        <Text grow size={13} color="muted">
          {formatRentalPeriod(line, today)}
        </Text>
        {basis !== 'contract' && (
          <Text size={13} weight="medium">
            {formatRent(line.rate, basis)}
          </Text>
        )}
      </Inset>
      {line.missingAccessories.length > 0 && (
        <Text size={13} weight="medium" color="warning">
          {t('challans.missing', { names: formatAccessories(line.missingAccessories) })}
        </Text>
      )}
    </ListCard>
  );
}

/** The challan's assets, with those still out first. The route's `assetId` opens that asset's action sheet. */
export function ChallanLines({ challan }: { challan: ChallanRead }) {
  const { t } = useTranslation();
  const canWrite = usePermission('rental_write');
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  const [searchText, setSearchText] = useState('');
  const openLines = listOpenLines(challan);
  const selectedLine = canWrite && openLines.find((line) => line.assetId === assetId);
  const matchesText = createTextMatcher(searchText);
  const lines = [...openLines, ...challan.lines.filter((line) => line.endDate)].filter((line) =>
    matchesText(listAssetSearchValues(line.asset).join(' ').toLowerCase()),
  );

  function openLine(line: ChallanLineRead) {
    if (canWrite && !line.endDate) router.setParams({ assetId: line.assetId });
    else router.push(`/equipment/${line.assetId}`);
  }

  return (
    <Column gap={8}>
      {challan.lines.length >= MIN_SEARCHABLE_LINE_COUNT && (
        <SearchInput label={t('assets.searchPlaceholder')} onChangeText={setSearchText} />
      )}
      {canWrite && openLines.length > 0 && (
        <Text size={13} color="muted">
          {t('challans.lineHint')}
        </Text>
      )}
      {lines.length === 0 && <NoResults />}
      <GrowingList items={lines}>
        {(visibleLines) =>
          visibleLines.map((line) => (
            <LineCard key={line.id} line={line} basis={challan.basis} onPress={() => openLine(line)} />
          ))
        }
      </GrowingList>
      {selectedLine && (
        <LineActionSheet
          challan={challan}
          line={selectedLine}
          onClose={() => router.setParams({ assetId: undefined })}
        />
      )}
    </Column>
  );
}
