import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listActivitiesInfiniteOptions, type ActivityRead } from '@/api/generated';
import { groupItems } from '@/lib/collections';
import { countDaysBetween, formatMonth, formatTimeOrDate, getZonedDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { usePagedList } from '@/offline/read-state';
import { useIsLocalOnly } from '@/offline/use-record';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { Card, Column } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { SectionLabel } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import { InlineList } from '@/ui/states/inline-list';
import { Text } from '@/ui/text';
import { formatRecordTitle, getRecordPath, type RecordReference } from '../records/record-types';
import { describeActivity } from './describe-activity';

function ActivityRow({ activity, isOwnRecord }: { activity: ActivityRead; isOwnRecord: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const { title, body, icon, tone } = describeActivity(activity);
  const recordPath = isOwnRecord ? undefined : getRecordPath(activity);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      title={title}
      subtitle={
        body ?? joinDetails(!isOwnRecord && formatRecordTitle(activity), activity.actorName ?? t('activity.automatic'))
      }
      trailing={
        <Text size={13} color="muted">
          {formatTimeOrDate(activity.createdAt, timeZone, today)}
        </Text>
      }
      onPress={recordPath ? () => router.push(recordPath) : undefined}
    />
  );
}

/** What happened to a record and to the records that belong to it, newest first. */
export function ActivityTimeline({ recordType, recordId }: RecordReference) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const isLocalOnly = useIsLocalOnly(recordId);
  const activities = usePagedList({
    ...listActivitiesInfiniteOptions({ path: useCompanyPath(), query: { recordType, recordId } }),
    enabled: !isLocalOnly,
  });
  const emptyState = <EmptyState icon="time" tone="muted" message={t('activity.empty')} />;

  function getPeriodTitle(activity: ActivityRead) {
    const date = getZonedDate(activity.createdAt, timeZone);
    return countDaysBetween(date, today) < 7 ? t('activity.pastWeek') : formatMonth(date);
  }

  if (isLocalOnly) return emptyState;
  return (
    <InlineList list={activities} emptyState={emptyState}>
      {(items) => (
        <Column gap={14}>
          {[...groupItems(items, getPeriodTitle)].map(([title, periodActivities]) => (
            <Column key={title} gap={10}>
              <SectionLabel title={title} />
              <Card>
                <DividedList>
                  {periodActivities.map((activity) => (
                    <ActivityRow key={activity.id} activity={activity} isOwnRecord={activity.recordId === recordId} />
                  ))}
                </DividedList>
              </Card>
            </Column>
          ))}
        </Column>
      )}
    </InlineList>
  );
}
