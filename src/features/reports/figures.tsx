import { StyleSheet } from 'react-native';
import type { ReportFigure } from '@/api/generated';
import { formatCompactMoney, formatMoney } from '@/lib/money';
import { HeaderFigures } from '@/ui/header/header-parts';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { translateTerm } from './terms';

// The characters that fit across the header of a 360-point screen.
const HEADER_CHARACTER_COUNT = 28;

/** If one amount does not fit its share of the header, all are shown in lakh or crore. */
export function ReportFigures({ figures }: { figures: ReportFigure[] }) {
  const maxLength = HEADER_CHARACTER_COUNT / figures.length;
  const isCompact = figures.some(({ amount }) => formatMoney(amount).length > maxLength);
  const formatAmount = (amount: string) =>
    isCompact ? formatCompactMoney(Math.trunc(Number(amount))) : formatMoney(amount);
  return (
    <HeaderFigures
      figures={figures.map(({ term, amount }) => ({ label: translateTerm(term), value: formatAmount(amount) }))}
    />
  );
}

export function BreakdownBars({ figures }: { figures: ReportFigure[] }) {
  const { colors } = useTheme();
  const maxAmount = Math.max(...figures.map(({ amount }) => Number(amount)));
  return (
    <Column gap={10}>
      {figures.map(({ term, amount }) => (
        <Row key={term} accessible gap={8}>
          <Text size={14} color="muted" style={styles.label}>
            {translateTerm(term)}
          </Text>
          <Column grow>
            <ProgressBar fraction={Number(amount) > 0 ? Number(amount) / maxAmount : 0} fillColor={colors.primary} />
          </Column>
          <Text size={14} weight="medium" align="right" style={styles.amount}>
            {formatMoney(amount)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { width: '42%' },
  amount: { minWidth: '26%' },
});
