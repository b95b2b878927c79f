import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { LeadRead } from '@/api/generated';
import { useSave } from '@/offline/use-save';
import { ChipGroup } from '@/ui/chips';
import { requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';

const COMMON_REASONS = ['price', 'competitor', 'noResponse', 'notNeeded'] as const;
const lostSchema = z.object({ lostReason: requiredText });

export function LostSheet({ lead, onClose }: { lead: LeadRead; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSave();
  const { control, setValue, createSubmitHandler } = useAppForm(lostSchema, { lostReason: lead.lostReason ?? '' });
  const reasons = COMMON_REASONS.map((reason) => t(`leads.lostReasons.${reason}`));

  const markLost = createSubmitHandler(async ({ lostReason }) => {
    await save(
      { type: 'lead.update', recordId: lead.id, payload: { stage: 'lost', lostReason } },
      { title: lead.name },
    );
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('leads.whyLost')}
      subtitle={lead.name}
      icon="close-circle-outline"
      tone="warning"
      submitLabel={t('leads.markLost')}
      onSubmit={markLost}
      onClose={onClose}
    >
      <ChipGroup
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={useWatch({ control, name: 'lostReason' })}
        onChange={(reason) => setValue('lostReason', reason, { shouldValidate: true })}
      />
      <TextField control={control} name="lostReason" label={t('fields.lostReason')} />
    </FormSheet>
  );
}
