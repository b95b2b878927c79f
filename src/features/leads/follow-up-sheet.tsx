import { fromZonedTime } from 'date-fns-tz';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LeadRead } from '@/api/generated';
import { addDaysToDate } from '@/lib/dates';
import { useSave } from '@/offline/use-save';
import { useCompany, useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { InstantField } from '@/ui/form/date-fields';
import { optionalText } from '@/ui/form/schemas';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';

const followUpSchema = z.object({ nextFollowUp: optionalText });

export function FollowUpSheet({ lead, onClose }: { lead: LeadRead; onClose: () => void }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const save = useSave();
  const { control, createSubmitHandler } = useAppForm(followUpSchema, { nextFollowUp: lead.nextFollowUp ?? '' });
  const getMorning = (dayCount: number) =>
    fromZonedTime(`${addDaysToDate(today, dayCount)}T11:00`, timeZone).toISOString();
  const shortcutOptions = [
    { value: getMorning(1), label: t('common.tomorrow') },
    { value: getMorning(3), label: t('leads.inThreeDays') },
    { value: getMorning(7), label: t('leads.nextWeek') },
  ];

  const saveFollowUp = createSubmitHandler(async (payload) => {
    await save({ type: 'lead.update', recordId: lead.id, payload }, { title: lead.name });
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('leads.scheduleFollowUp')}
      subtitle={lead.name}
      icon="alarm-outline"
      submitLabel={t('common.save')}
      onSubmit={saveFollowUp}
      onClose={onClose}
    >
      <ChipField control={control} name="nextFollowUp" label={t('leads.when')} options={shortcutOptions} />
      <InstantField control={control} name="nextFollowUp" label={t('fields.nextFollowUp')} isClearable />
    </FormSheet>
  );
}
