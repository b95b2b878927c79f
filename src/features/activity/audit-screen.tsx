import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listActivitiesInfiniteOptions, RecordType, type ActivityRead, type FieldChange } from '@/api/generated';
import { formatRelativeDay, formatTime, getZonedDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath, useMember, useToday } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { HeaderButton } from '@/ui/header/header';
import { IconTile } from '@/ui/icon';
import { Column, Inset } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { FilterSheet } from '@/ui/sheets/filter-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import { formatRecordTitle, getRecordPath } from '../records/record-types';
import { useMembers } from '../team/queries';
import { describeActivity, getFieldLabel, isNoteActivity } from './describe-activity';
import { formatChangedValue } from './format-changed-value';

/** An empty value means any. */
const NO_FILTERS: { actorId: string; recordType: RecordType | '' } = { actorId: '', recordType: '' };

function ChangeRow({ change: { field, oldValue, newValue } }: { change: FieldChange }) {
  const member = useMember();
  return (
    <Inset>
      <Text grow size={13} color="muted" numberOfLines={4}>
        {`${getFieldLabel(field)}: ${formatChangedValue(member, field, oldValue)} → `}
        <Text size={13} weight="medium">
          {formatChangedValue(member, field, newValue)}
        </Text>
      </Text>
    </Inset>
  );
}

function AuditRow({ activity }: { activity: ActivityRead }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { title, body, icon, tone } = describeActivity(activity);
  const fieldChanges = isNoteActivity(activity) ? [] : activity.changes;
  const recordPath = getRecordPath(activity);
  return (
    <Column gap={6}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        title={
          fieldChanges.length > 0
            ? t('activity.actions.updated', { record: t(`records.types.${activity.recordType}`) })
            : title
        }
        subtitle={joinDetails(formatRecordTitle(activity), activity.actorName ?? t('activity.automatic'))}
        trailing={
          <Text size={13} color="muted">
            {formatTime(activity.createdAt, timeZone)}
          </Text>
        }
        onPress={recordPath ? () => router.push(recordPath) : undefined}
      />
      {body ? (
        <Inset>
          <Text grow size={13} numberOfLines={4}>
            {body}
          </Text>
        </Inset>
      ) : null}
      {fieldChanges.map((change) => (
        <ChangeRow key={change.field} change={change} />
      ))}
    </Column>
  );
}

export function AuditScreen() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const query = { actorId: filters.actorId || undefined, recordType: filters.recordType || undefined };
  const isFiltered = Boolean(query.actorId ?? query.recordType);
  const actorOptions = useMembers().data?.map((member) => ({ value: member.userId, label: member.user.name })) ?? [];
  const typeOptions = Object.values(RecordType).map((value) => ({ value, label: t(`records.types.${value}`) }));
  return (
    <ListScreen
      title={t('activity.auditLog')}
      subtitle={t('activity.auditHint')}
      actions={
        <HeaderButton
          label={t('common.filters')}
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          onPress={() => setIsFiltering(true)}
        />
      }
      list={usePagedList(listActivitiesInfiniteOptions({ path: useCompanyPath(), query }))}
      sections={{ getTitle: (activity) => formatRelativeDay(getZonedDate(activity.createdAt, timeZone), today) }}
      renderItem={(activity) => <AuditRow activity={activity} />}
      emptyState={<EmptyState icon="time" tone="muted" message={t('activity.auditEmpty')} />}
      onClearFilters={isFiltered && (() => setFilters(NO_FILTERS))}
    >
      {isFiltering && (
        <FilterSheet
          filters={filters}
          defaultFilters={NO_FILTERS}
          onApply={setFilters}
          onClose={() => setIsFiltering(false)}
        >
          {(draft, updateDraft) => (
            <>
              <Field label={t('activity.who')}>
                <ChipGroup
                  options={[{ value: '', label: t('common.anyone') }, ...actorOptions]}
                  value={draft.actorId}
                  onChange={(actorId) => updateDraft({ actorId })}
                />
              </Field>
              <Field label={t('activity.what')}>
                <ChipGroup
                  options={[{ value: '' as const, label: t('common.any') }, ...typeOptions]}
                  value={draft.recordType}
                  onChange={(recordType) => updateDraft({ recordType })}
                />
              </Field>
            </>
          )}
        </FilterSheet>
      )}
    </ListScreen>
  );
}
