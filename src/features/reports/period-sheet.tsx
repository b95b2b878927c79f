import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/lib/date-ranges';
import { Button } from '@/ui/button';
import { DateRangeInput } from '@/ui/form/date-range-input';
import { Sheet } from '@/ui/sheets/sheet';

interface PeriodSheetProps {
  range: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function PeriodSheet({ range, onApply, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(range);

  function applyRange() {
    onApply(draft);
    onClose();
  }

  return (
    <Sheet title={t('common.period')} icon="calendar-outline" onClose={onClose}>
      <DateRangeInput range={draft} onChange={setDraft} />
      <Button label={t('common.apply')} onPress={applyRange} />
    </Sheet>
  );
}
