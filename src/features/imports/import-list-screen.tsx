import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ImportStatus, ImportSummary } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { useCompany, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Column, Inset, Row } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { ENTITY_DETAILS } from './entities';
import { buildCountValues, countProcessedRows, formatSource } from './formatting';
import { useImportList } from './queries';

const STATUS_TONES: Record<ImportStatus, Tone> = {
  preview: 'muted',
  running: 'info',
  done: 'success',
  failed: 'danger',
};

function ImportCard({ record }: { record: ImportSummary }) {
  const { t } = useTranslation();
  const { id, entity, status, createdCount, skippedCount, refusedCount } = record;
  const { icon, tone } = ENTITY_DETAILS[entity];
  const time = formatInstant(record.createdAt, useCompany().timeZone, useToday());
  return (
    <ListCard
      leading={<IconTile icon={icon} tone={tone} size={44} />}
      title={t(`imports.entities.${entity}.title`)}
      subtitle={formatSource(record)}
      trailing={<Badge label={t(`imports.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => router.push(`/imports/${id}`)}
    >
      {status === 'running' && <ProgressBar fraction={countProcessedRows(record) / record.rowCount} />}
      <Inset>
        <Column grow>
          <Text size={13} weight="medium">
            {status === 'preview'
              ? t('imports.rowCount', buildCountValues(record.rowCount))
              : joinDetails(
                  t('imports.counts.created', { total: formatCount(createdCount) }),
                  skippedCount > 0 && t('imports.counts.skipped', { total: formatCount(skippedCount) }),
                  refusedCount > 0 && t('imports.counts.refused', { total: formatCount(refusedCount) }),
                )}
          </Text>
          <Text size={12} color="muted">
            {joinDetails(time, record.createdByName)}
          </Text>
        </Column>
      </Inset>
      {record.reminderStatus === 'held' && status !== 'running' && (
        <Row>
          <Badge label={t('imports.reminders.held')} tone="warning" icon="notifications-off-outline" />
        </Row>
      )}
    </ListCard>
  );
}

export function ImportListScreen() {
  const { t } = useTranslation();
  const imports = useImportList();
  const newImportAction = { label: t('imports.new'), onPress: () => router.push('/imports/new') };
  return (
    <ListScreen
      title={t('imports.title')}
      subtitle={t('imports.subtitle')}
      list={imports}
      renderItem={(record) => <ImportCard record={record} />}
      emptyState={<EmptyState icon="cloud-upload" message={t('imports.empty')} action={newImportAction} />}
      footer={imports.data?.length !== 0 && <Button icon="add" {...newImportAction} />}
    />
  );
}
