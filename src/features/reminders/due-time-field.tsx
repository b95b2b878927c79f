import { fromZonedTime } from 'date-fns-tz';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDaysToDate } from '@/lib/dates';
import { useCompany, useToday } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { InstantField } from '@/ui/form/date-fields';
import type { ControlledProps } from '@/ui/form/field';
import { Column } from '@/ui/layout';

/** Returns a function that gives 11:00 in the company's time zone, `dayCount` days from today. */
export function useGetMorning(): (dayCount: number) => string {
  const { timeZone } = useCompany();
  const today = useToday();
  return (dayCount) => fromZonedTime(`${addDaysToDate(today, dayCount)}T11:00`, timeZone).toISOString();
}

/** An optional instant, with chips for the usual choices. */
export function DueTimeField<Values extends FieldValues, Output>(props: ControlledProps<Values, Output>) {
  const { t } = useTranslation();
  const getMorning = useGetMorning();
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const options = [
    { value: getMorning(1), label: t('common.tomorrow') },
    { value: getMorning(3), label: t('leads.inThreeDays') },
    { value: getMorning(7), label: t('leads.nextWeek') },
  ];

  return (
    <Column gap={10}>
      <InstantField {...props} isClearable />
      <ChipGroup options={options} value={value} onChange={onChange} />
    </Column>
  );
}
