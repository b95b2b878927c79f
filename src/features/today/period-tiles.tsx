import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AgendaPeriod, type AgendaCounts } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADII, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { formatAgendaCount } from './queries';

interface PeriodTilesProps {
  counts: AgendaCounts | undefined;
  value: AgendaPeriod | undefined;
  onChange: (period: AgendaPeriod | undefined) => void;
}

/** The count of each period. Pressing a tile shows only its period, and pressing it again shows all. */
export function PeriodTiles({ counts, value, onChange }: PeriodTilesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row gap={8} align="stretch">
      {Object.values(AgendaPeriod).map((period) => {
        const isSelected = period === value;
        const label = t(`today.periods.${period}`);
        const count = counts && formatAgendaCount(counts[period]);
        return (
          <Touchable
            key={period}
            role="checkbox"
            aria-checked={isSelected}
            label={joinDetails(label, count)}
            onPress={() => onChange(isSelected ? undefined : period)}
            style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.headerFill }]}
          >
            <Text size={13} color={isSelected ? 'onHeader' : 'headerMuted'}>
              {label}
            </Text>
            <Text size={18} weight="bold" color="onHeader">
              {count ?? '—'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: RADII.input,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
