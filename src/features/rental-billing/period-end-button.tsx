import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange } from '@/lib/date-ranges';
import { addDaysToDate, formatMonth, formatShortDate } from '@/lib/dates';
import { useToday } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { DateInput } from '@/ui/form/date-input';
import { Field } from '@/ui/form/field';
import { HeaderDropdown } from '@/ui/header/header-dropdown';
import { Sheet } from '@/ui/sheets/sheet';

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
  const [isOpen, setIsOpen] = useState(false);
  const text = t('rentalBilling.upTo', { date: formatShortDate(props.value, useToday()) });
  return (
    <>
      <HeaderDropdown text={text} icon="calendar-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <PeriodEndSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
