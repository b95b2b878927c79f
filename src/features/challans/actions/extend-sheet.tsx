import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { extendContract, type ChallanRead } from '@/api/generated';
import { addDaysToDate, formatDate } from '@/lib/dates';
import { useCompanyPath } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { money, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { ACTION_ICONS } from '../formatting';
import { useActionCompletion } from '../use-challan-pdf';

const extensionSchema = z.object({ contractEnd: requiredText, contractAmount: money });

export function ExtendSheet({ challan, onClose }: { challan: ChallanRead; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: challan.id };
  const id = useRecordId();
  const completeAction = useActionCompletion();
  const { control, createSubmitHandler } = useAppForm(extensionSchema, { contractEnd: '', contractAmount: '' });
  const submitExtension = createSubmitHandler(async (values) => {
    completeAction((await extendContract({ path, body: { ...values, id } })).data);
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title={t('challans.confirmations.extend')}
      subtitle={t('challans.newTermStarts', {
        date: formatDate(addDaysToDate(challan.contractEnd ?? challan.date, 1)),
      })}
      icon={ACTION_ICONS.extend}
      tone="rental"
      needsConnection
      submitLabel={t('challans.confirmations.extend')}
      onSubmit={submitExtension}
      onClose={onClose}
    >
      <DateField control={control} name="contractEnd" label={t('challans.contractEnd')} />
      <TextField
        control={control}
        name="contractAmount"
        label={t('challans.contractAmount')}
        hint={t('challans.extensionHint')}
        kind="money"
      />
    </FormSheet>
  );
}
