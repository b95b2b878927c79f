import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthlyCommission } from '@/api/generated';
import { formatMonth } from '@/lib/dates';
import { formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { RADII, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

function formatShortMonth(month: string): string {
  return format(parseISO(month), 'LLL');
}

function ChangeBadge({ trend }: { trend: MonthlyCommission[] }) {
  const { t } = useTranslation();
  const [previous, current] = trend.slice(-2);
  if (!previous || !current || isZero(previous.earned)) return null;
  const percent = Math.round((Number(current.earned) / Number(previous.earned) - 1) * 100);
  const values = { percent: Math.abs(percent), month: formatShortMonth(previous.month) };
  return percent < 0 ? (
    <Badge icon="arrow-down" tone="warning" label={t('commissions.decrease', values)} />
  ) : (
    <Badge icon="arrow-up" tone="success" label={t('commissions.increase', values)} />
  );
}

/** Six months of commission. Pressing a bar shows that month. */
export function TrendCard({ trend, onSelect }: { trend: MonthlyCommission[]; onSelect: (month: string) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxEarned = Math.max(1, ...trend.map(({ earned }) => Number(earned)));
  return (
    <TitledCard title={t('commissions.trend')} action={<ChangeBadge trend={trend} />}>
      <Row gap={0} align="stretch">
        {trend.map(({ month, earned }, index) => (
          <Touchable
            key={month}
            label={joinDetails(formatMonth(month), formatMoney(earned))}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                {
                  height: Math.max((Number(earned) / maxEarned) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                  backgroundColor: index === trend.length - 1 ? colors.primary : colors.accentBorder,
                },
              ]}
            />
            <Text size={13} color="muted" numberOfLines={1}>
              {formatShortMonth(month)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  bar: { width: 26, borderRadius: RADII.badge },
});
