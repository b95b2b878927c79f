import { format, parseISO } from 'date-fns';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReportGroup, ReportResult } from '@/api/generated';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { CHART_COLORS, RADII, useTheme } from '@/ui/theme';
import { formatCompactValue, formatGroup, getGroupField, getValueField } from './formatting';
import { listChartMonths } from './months';
import type { ReportSpec } from './queries';

const MAX_MONTH_COUNT = 24;
const MAX_COLUMN_HEIGHT = 112;
const MIN_COLUMN_HEIGHT = 3;

interface ChartProps {
  spec: ReportSpec;
  groups: ReportGroup[];
}

/** Returns a function from a value to its fraction of the full bar. A rate is drawn against 100%. */
function createScale({ spec, groups }: ChartProps): (value: string | null) => number {
  const maxValue = getValueField(spec)?.type === 'rate' ? 100 : Math.max(...groups.map(({ value }) => Number(value)));
  return (value) => (Number(value) > 0 ? Number(value) / maxValue : 0);
}

function MonthChart({ spec, groups }: ChartProps) {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const scaleValue = createScale({ spec, groups });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      tabIndex={0}
      contentContainerStyle={styles.months}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {groups.map(({ key, value }, index) => (
        <Column key={key} accessible gap={6} align="center" justify="flex-end" style={styles.month}>
          <Text size={12} weight="medium">
            {formatCompactValue(spec, value)}
          </Text>
          <View
            style={[
              styles.column,
              {
                height: Math.max(scaleValue(value) * MAX_COLUMN_HEIGHT, MIN_COLUMN_HEIGHT),
                backgroundColor: index === groups.length - 1 ? colors.primary : colors.accentBorder,
              },
            ]}
          />
          <Text size={12} color="muted">
            {format(parseISO(key), 'LLL ’yy')}
          </Text>
        </Column>
      ))}
    </ScrollView>
  );
}

function BarChart({ spec, groups }: ChartProps) {
  const scaleValue = createScale({ spec, groups });
  return groups.map((group, index) => (
    <Column key={group.key} accessible gap={5}>
      <Row>
        <Text grow size={13} color="muted" numberOfLines={1}>
          {formatGroup(getGroupField(spec), group)}
        </Text>
        <Text size={14} weight="medium">
          {formatCompactValue(spec, group.value)}
        </Text>
      </Row>
      <ProgressBar fraction={scaleValue(group.value)} fillColor={CHART_COLORS[index]} />
    </Column>
  ));
}

/** Columns for months, and otherwise bars for the largest groups. */
export function ReportChart({ spec, result }: { spec: ReportSpec; result: ReportResult }) {
  const { t } = useTranslation();
  const months = getGroupField(spec)?.type === 'date' ? listChartMonths(result.groups, MAX_MONTH_COUNT) : [];
  if (months.length > 0) return <MonthChart spec={spec} groups={months} />;
  const omittedCount = result.groupCount - CHART_COLORS.length;
  return (
    <>
      <BarChart spec={spec} groups={result.groups.slice(0, CHART_COLORS.length)} />
      {omittedCount > 0 && (
        <Text size={13} color="muted">
          {t('customReports.moreGroups', { omittedCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexGrow: 1, paddingBottom: 4 },
  month: { flexGrow: 1, paddingHorizontal: 5 },
  column: { width: 28, borderRadius: RADII.badge },
});
