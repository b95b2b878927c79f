import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { ReportColumn, ReportRow } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { translateTerm } from './terms';

type FilledCell = ReportColumn & { value: string };

export interface TableRowProps {
  columns: ReportColumn[];
  row: ReportRow;
  /** The screen that the row opens. */
  path?: string;
}

export function listFilledCells(columns: ReportColumn[], row: ReportRow): FilledCell[] {
  return columns.flatMap((column, index) => {
    const value = row.cells[index];
    return value ? [{ ...column, value }] : [];
  });
}

function formatCell({ term, type, value }: FilledCell): string {
  if (type === 'money') return `${translateTerm(term)} ${formatMoney(value)}`;
  if (type === 'date') return formatDate(value);
  return type === 'term' ? translateTerm(value) : value;
}

function formatAmountCell({ term, value }: FilledCell): string {
  const amount = formatMoney(value);
  return term === 'debit' || term === 'credit' ? i18n.t(`reports.sides.${term}`, { amount }) : amount;
}

function BalanceRow({ title, amount, onPress }: { title: string; amount: string; onPress?: () => void }) {
  const content = (
    <Row accessible={!onPress}>
      <Row grow gap={2}>
        <Text style={styles.balanceTitle}>{title}</Text>
        {onPress && <Icon name="chevron-forward" size={14} />}
      </Row>
      <Text weight="medium">{amount}</Text>
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={joinDetails(title, amount)} onPress={onPress} style={styles.balanceTarget}>
      {content}
    </Touchable>
  );
}

export function TableRow({ columns, row, path }: TableRowProps) {
  const cells = listFilledCells(columns, row);
  const joinCells = (position: ReportColumn['position'], format = formatCell) =>
    joinDetails(...cells.filter((cell) => cell.position === position).map(format));
  const title = joinCells('title');
  const amount = joinCells('amount', formatAmountCell);
  const footnote = joinCells('footnote');
  const openPath = path ? () => router.push(path) : undefined;

  if (row.isTotal) return <ValueRow isTotal label={title} value={amount} />;
  if (row.section) return <BalanceRow title={title} amount={amount} onPress={openPath} />;
  return (
    <ListRow
      title={title}
      subtitle={joinCells('detail')}
      amount={amount}
      trailing={
        footnote ? (
          <Text size={12} color="muted">
            {footnote}
          </Text>
        ) : null
      }
      onPress={openPath}
    />
  );
}

const styles = StyleSheet.create({
  balanceTitle: { flexShrink: 1 },
  // The row has one line, so its 44-point target extends into the list's padding.
  balanceTarget: { marginVertical: -10 },
});
