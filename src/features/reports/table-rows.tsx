import { router } from 'expo-router';
import type { ReportColumn, ReportFigure, ReportRow } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { ValueRow } from '@/ui/sections';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { translateTerm } from './terms';

type FilledCell = ReportColumn & { value: string };

function formatCell({ term, type, value }: FilledCell): string {
  if (type === 'money') return `${translateTerm(term)} ${formatMoney(value)}`;
  if (type === 'date') return formatDate(value);
  return type === 'term' ? translateTerm(value) : value;
}

function formatAmountCell({ term, value }: FilledCell): string {
  const amount = formatMoney(value);
  return term === 'debit' || term === 'credit' ? i18n.t(`reports.sides.${term}`, { amount }) : amount;
}

export function TableRow({ columns, row, path }: { columns: ReportColumn[]; row: ReportRow; path?: string }) {
  const cells = columns.flatMap((column, index) => {
    const value = row.cells[index];
    return value ? [{ ...column, value }] : [];
  });
  const joinCells = (position: ReportColumn['position'], format = formatCell) =>
    joinDetails(...cells.filter((cell) => cell.position === position).map(format));
  const amount = joinCells('amount', formatAmountCell);
  const footnote = joinCells('footnote');

  if (row.isTotal) return <ValueRow isTotal label={joinCells('title')} value={amount} />;
  return (
    // An account's row has one line, so its 44-point target extends into the list's padding.
    <Column style={row.account ? { marginVertical: -10 } : undefined}>
      <ListRow
        title={joinCells('title')}
        subtitle={joinCells('detail')}
        amount={amount}
        trailing={
          footnote ? (
            <Text size={12} color="muted">
              {footnote}
            </Text>
          ) : null
        }
        onPress={path ? () => router.push(path) : undefined}
      />
    </Column>
  );
}

export function BreakdownBars({ figures }: { figures: ReportFigure[] }) {
  const { colors } = useTheme();
  const maxAmount = Math.max(...figures.map(({ amount }) => Number(amount)));
  return (
    <Column gap={12}>
      {figures.map(({ term, amount }) => (
        <Column key={term} gap={5}>
          <ValueRow label={translateTerm(term)} value={formatMoney(amount)} />
          <ProgressBar fraction={Number(amount) > 0 ? Number(amount) / maxAmount : 0} fillColor={colors.primary} />
        </Column>
      ))}
    </Column>
  );
}
