import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPresetRange } from '@/lib/date-ranges';
import { addDaysToDate, formatMonth, formatShortDate } from '@/lib/dates';
import { useToday } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { DateInput } from '@/ui/form/date-input';
import { Field } from '@/ui/form/field';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface PeriodEndProps {
  value: string;
  onChange: (periodEnd: string) => void;
}

export function getMonthEnd(date: string): string {
  return getPresetRange('thisMonth', date).endDate;
}

function PeriodEndSheet({ value, onChange, onClose }: PeriodEndProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const monthEnds = [
    getPresetRange('lastMonth', today).endDate,
    getMonthEnd(today),
    getMonthEnd(addDaysToDate(getMonthEnd(today), 1)),
  ];

  function selectDate(date: string) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet
      title={t('rentalBilling.billUpTo')}
      subtitle={t('rentalBilling.advanceHint')}
      icon="calendar-outline"
      tone="rental"
      onClose={onClose}
    >
      <Field label={t('rentalBilling.endOfMonth')}>
        <ChipGroup
          options={monthEnds.map((date) => ({ value: date, label: formatMonth(date) }))}
          value={value}
          onChange={selectDate}
        />
      </Field>
      <Field label={t('rentalBilling.lastDay')}>
        <DateInput label={t('rentalBilling.lastDay')} value={value} onChange={selectDate} />
      </Field>
    </Sheet>
  );
}

export function PeriodEndButton(props: PeriodEndProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('rentalBilling.upTo', { date: formatShortDate(props.value, useToday()) });
  return (
    <>
      <Touchable label={label} onPress={() => setIsOpen(true)}>
        <Row gap={6} style={[styles.pill, { backgroundColor: colors.headerFill, borderColor: colors.headerBorder }]}>
          <Icon name="calendar-outline" color="onHeader" size={15} />
          <Text size={13} weight="medium" color="onHeader">
            {label}
          </Text>
          <Icon name="chevron-down" color="onHeader" size={15} />
        </Row>
      </Touchable>
      {isOpen && <PeriodEndSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: 12, borderRadius: 18, borderWidth: 1 },
});
