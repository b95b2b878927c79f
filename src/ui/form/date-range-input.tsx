import { useTranslation } from 'react-i18next';
import { i18n } from '@/i18n';
import { findPreset, getPresetRange, RANGE_PRESETS, type DateRange } from '@/lib/date-ranges';
import { formatShortDate } from '@/lib/dates';
import { useToday } from '@/stores/membership';
import { ChipGroup } from '../chips';
import { Row } from '../layout';
import { DateInput } from './date-input';
import { Field } from './field';

export function formatDateRange(range: DateRange, today: string): string {
  const preset = findPreset(range, today);
  return preset
    ? i18n.t(`common.ranges.${preset}`)
    : `${formatShortDate(range.startDate, today)} – ${formatShortDate(range.endDate, today)}`;
}

interface DateRangeProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one date past the other moves both. */
export function DatePairInput({ range: { startDate, endDate }, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Field grow label={t('common.from')}>
        <DateInput
          label={t('common.from')}
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
        />
      </Field>
      <Field grow label={t('common.to')}>
        <DateInput
          label={t('common.to')}
          value={endDate}
          onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
        />
      </Field>
    </Row>
  );
}

/** Presets and two dates. */
export function DateRangeInput({ range, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const presetOptions = RANGE_PRESETS.map((preset) => ({ value: preset, label: t(`common.ranges.${preset}`) }));
  return (
    <>
      <Field label={t('common.period')}>
        <ChipGroup
          options={presetOptions}
          value={findPreset(range, today)}
          onChange={(preset) => onChange(getPresetRange(preset, today))}
        />
      </Field>
      <DatePairInput range={range} onChange={onChange} />
    </>
  );
}
