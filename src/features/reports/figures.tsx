import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ReportFigure } from '@/api/generated';
import { formatCompactMoney, formatMoney } from '@/lib/money';
import { HeaderFigures } from '@/ui/header/header-parts';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { translateTerm } from './terms';

// The screen width that each character of a figure needs, with its share of the padding.
const POINTS_PER_CHARACTER = 13;

/** When three exact amounts do not fit one row, the first takes a row of its own. */
export function ReportFigures({ figures }: { figures: ReportFigure[] }) {
  const rowLength = useWindowDimensions().width / POINTS_PER_CHARACTER;
  const texts = figures.map(({ term, amount }) => {
    const exactText = formatMoney(amount);
    return {
      label: translateTerm(term),
      value: exactText.length > rowLength / 2 ? formatCompactMoney(amount) : exactText,
    };
  });
  if (texts.every(({ value }) => value.length <= rowLength / texts.length)) return <HeaderFigures figures={texts} />;
  return (
    <Column gap={8}>
      <HeaderFigures figures={texts.slice(0, 1)} />
      <HeaderFigures figures={texts.slice(1)} />
    </Column>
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
