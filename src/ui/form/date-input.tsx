import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, toIsoDate } from '@/lib/dates';
import { useServices, type DatePickerProps } from '@/services/device-services';
import { useToday } from '@/stores/membership';
import { useTheme, type Tone } from '../theme';
import { PickerBox } from './input';

export function ThemedDatePicker(props: Omit<DatePickerProps, 'colors' | 'colorScheme'>) {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  return <DatePicker {...props} colors={colors} colorScheme={colorScheme} />;
}

interface DateDialogProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

export function DateDialog({ value, onChange, onClose }: DateDialogProps) {
  const today = useToday();
  function confirmDate(date: Date) {
    onClose();
    onChange(toIsoDate(date));
  }
  return <ThemedDatePicker mode="date" value={parseISO(value || today)} onConfirm={confirmDate} onCancel={onClose} />;
}

export function DateInput({
  label,
  tone,
  value,
  onChange,
}: Omit<DateDialogProps, 'onClose'> & { label: string; tone?: Tone }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        text={value && formatDate(value)}
        placeholder={t('common.chooseDate')}
        icon="calendar-outline"
        tone={tone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateDialog value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
