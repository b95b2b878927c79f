import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptureKind, createLeadSource, listLeadSourcesInfiniteOptions, type LeadSourceRead } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { Sheet } from '@/ui/sheets/sheet';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { describeSourceStatus, KIND_STYLES } from './kinds';

function SourceRow({ source }: { source: LeadSourceRead }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  return (
    <ListRow
      hasChevron
      leading={<IconTile {...KIND_STYLES[source.kind]} />}
      title={source.name}
      subtitle={
        source.lastDeliveryAt ? formatInstant(source.lastDeliveryAt, timeZone, today) : t('leadSources.nothingYet')
      }
      trailing={<Badge {...describeSourceStatus(source)} />}
      onPress={() => router.push(`/settings/lead-sources/${source.id}`)}
    />
  );
}

export function LeadSourcesCard() {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const sources = usePagedList(listLeadSourcesInfiniteOptions({ path }));
  const [isAdding, setIsAdding] = useState(false);

  const creation = useCommand(async (kind: CaptureKind) => {
    const { data: source } = await createLeadSource({
      path,
      body: { id: createId(), kind, name: t(`leadSources.kinds.${kind}.name`) },
    });
    router.push(`/settings/lead-sources/${source.id}`);
  });

  function addSource(kind: CaptureKind) {
    setIsAdding(false);
    creation.run(kind);
  }

  return (
    <TitledCard title={t('leadSources.title')}>
      <InlineList
        list={sources}
        emptyState={
          <Text size={14} color="muted">
            {t('leadSources.empty')}
          </Text>
        }
      >
        {(items) => (
          <DividedList>
            {items.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </DividedList>
        )}
      </InlineList>
      <Button
        needsConnection
        variant="tinted"
        icon="add"
        label={t('leadSources.add')}
        isLoading={creation.isRunning}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <Sheet title={t('leadSources.add')} icon="magnet-outline" onClose={() => setIsAdding(false)}>
          <DividedList>
            {Object.values(CaptureKind).map((kind) => (
              <ListRow
                key={kind}
                hasChevron
                leading={<IconTile {...KIND_STYLES[kind]} />}
                title={t(`leadSources.kinds.${kind}.name`)}
                subtitle={t(`leadSources.kinds.${kind}.hint`)}
                onPress={() => addSource(kind)}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </TitledCard>
  );
}
