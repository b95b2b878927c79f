import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LeadRead } from '@/api/generated';
import { useSave } from '@/offline/use-save';
import { optionalText } from '@/ui/form/schemas';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { DueTimeField } from '../reminders/due-time-field';

const followUpSchema = z.object({ nextFollowUp: optionalText });

export function FollowUpSheet({ lead, onClose }: { lead: LeadRead; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSave();
  const { control, createSubmitHandler } = useAppForm(followUpSchema, { nextFollowUp: lead.nextFollowUp ?? '' });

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
      <DueTimeField control={control} name="nextFollowUp" label={t('fields.nextFollowUp')} />
    </FormSheet>
  );
}
