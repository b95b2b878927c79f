import { eachMonthOfInterval, format, max, parseISO, subMonths } from 'date-fns';
import type { ReportGroup } from '@/api/generated';

/** Returns at most `maxCount` consecutive months up to the latest group, oldest first. `groups` is latest first. */
export function listChartMonths(groups: ReportGroup[], maxCount: number): ReportGroup[] {
  const datedGroups = groups.filter(({ key }) => key !== '');
  const [latestGroup, earliestGroup] = [datedGroups[0], datedGroups.at(-1)];
  if (!latestGroup || !earliestGroup) return [];
  const end = parseISO(latestGroup.key);
  const start = max([parseISO(earliestGroup.key), subMonths(end, maxCount - 1)]);
  return eachMonthOfInterval({ start, end })
    .map((month) => format(month, 'yyyy-MM'))
    .map((key) => groups.find((group) => group.key === key) ?? { key, label: null, recordCount: 0, value: null });
}
