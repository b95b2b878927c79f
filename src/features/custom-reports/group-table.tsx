import { useTranslation } from 'react-i18next';
import type { ReportGroup, ReportResult } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { GrowingList } from '@/ui/growing-list';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SectionLabel } from '@/ui/sections';
import { formatGroup, formatGrouping, formatValue, getGroupField } from './formatting';
import type { ReportSpec } from './queries';

interface GroupTableProps {
  spec: ReportSpec;
  result: ReportResult;
  onSelect: (group: ReportGroup) => void;
}

export function GroupTable({ spec, result, onSelect }: GroupTableProps) {
  const { t } = useTranslation();
  const { aggregate } = spec.definition;
  const groupField = getGroupField(spec);
  const hasShares = aggregate !== 'average' && Number(result.value) > 0;

  function describeGroup({ recordCount, value }: ReportGroup) {
    return joinDetails(
      aggregate !== 'count' && t('customReports.recordCount', { count: recordCount }),
      hasShares && t('customReports.share', { percent: Math.round((Number(value) / Number(result.value)) * 100) }),
    );
  }

  return (
    <>
      <SectionLabel title={formatGrouping(groupField)} detail={t('customReports.tapForRecords')} />
      <Card>
        <GrowingList items={result.groups}>
          {(groups) => (
            <DividedList>
              {groups.map((group) => (
                <ListRow
                  key={group.key}
                  hasChevron
                  title={formatGroup(groupField, group)}
                  subtitle={describeGroup(group)}
                  amount={formatValue(spec, group.value)}
                  onPress={() => onSelect(group)}
                />
              ))}
            </DividedList>
          )}
        </GrowingList>
      </Card>
      {result.groupCount > result.groups.length && (
        <Notice
          text={t('customReports.truncated', { shownCount: result.groups.length, groupCount: result.groupCount })}
        />
      )}
    </>
  );
}
