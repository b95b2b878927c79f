import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RelativePeriod } from '@/api/generated';
import { getPresetRange } from '@/lib/date-ranges';
import { useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { ChipGroup, type Option } from '@/ui/chips';
import { DatePairInput } from '@/ui/form/date-range-input';
import { Sheet } from '@/ui/sheets/sheet';
import { ALL_TIME, type ReportPeriod } from './definition';
import { formatRelativePeriod } from './formatting';

type PeriodChoice = RelativePeriod | 'allTime' | 'dates';

interface ReportPeriodSheetProps {
  value: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
  onClose: () => void;
}

/** A relative period stays relative, so a saved "This month" moves with the calendar. */
export function ReportPeriodSheet({ value, onChange, onClose }: ReportPeriodSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [{ period, startDate, endDate }, setDraft] = useState(value);
  const options: Option<PeriodChoice>[] = [
    { value: 'allTime', label: t('customReports.allTime') },
    ...Object.values(RelativePeriod).map((choice) => ({ value: choice, label: formatRelativePeriod(choice) })),
    { value: 'dates', label: t('customReports.chooseDates'), icon: 'calendar-outline' },
  ];

  function selectChoice(choice: PeriodChoice) {
    if (choice === 'dates') setDraft(getPresetRange('thisMonth', today));
    else setDraft(choice === 'allTime' ? ALL_TIME : { period: choice });
  }

  function applyPeriod() {
    onChange({ period, startDate, endDate });
    onClose();
  }

  return (
    <Sheet title={t('common.period')} icon="calendar-outline" onClose={onClose}>
      <ChipGroup options={options} value={period ?? (startDate ? 'dates' : 'allTime')} onChange={selectChoice} />
      {startDate && endDate ? <DatePairInput range={{ startDate, endDate }} onChange={setDraft} /> : null}
      <Button label={t('common.apply')} onPress={applyPeriod} />
    </Sheet>
  );
}
