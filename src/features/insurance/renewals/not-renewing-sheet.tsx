import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PolicyRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { ChipGroup } from '@/ui/chips';
import { requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { AS_USER_INPUT } from '../form-values';

const COMMON_REASONS = ['elsewhere', 'price', 'sold', 'notNeeded'] as const;
const reasonSchema = z.object({ notRenewingReason: requiredText });

export function NotRenewingSheet({ policy, onClose }: { policy: PolicyRead; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSave();
  const { control, createSubmitHandler, setValue } = useAppForm(reasonSchema, { notRenewingReason: '' });
  const reason = useWatch({ control, name: 'notRenewingReason' });
  const options = COMMON_REASONS.filter((key) => key !== 'sold' || policy.type === 'motor')
    .map((key) => t(`renewals.reasons.${key}`))
    .map((label) => ({ value: label, label }));

  const saveReason = createSubmitHandler(async (payload) => {
    await save({ type: 'policy.update', recordId: policy.id, payload }, { title: policy.policyNo });
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('renewals.notRenewing')}
      subtitle={joinDetails(policy.customerName, policy.policyNo)}
      icon="close-circle-outline"
      tone="warning"
      submitLabel={t('renewals.stopReminders')}
      onSubmit={saveReason}
      onClose={onClose}
    >
      <ChipGroup
        options={options}
        value={reason}
        onChange={(value) => setValue('notRenewingReason', value, AS_USER_INPUT)}
      />
      <TextField
        control={control}
        name="notRenewingReason"
        label={t('fields.notRenewingReason')}
        hint={t('renewals.notRenewingHint')}
      />
    </FormSheet>
  );
}
