import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { extendContract, updateChallan, type ChallanRead } from '@/api/generated';
import { addDaysToDate, formatDate } from '@/lib/dates';
import { formatDecimal } from '@/lib/money';
import { useCompanyPath } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { money, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { ChallanDetailFields, useDefaultRentalGstPct } from '../form/detail-fields';
import { challanDetailsSchema } from '../form/schema';
import { ACTION_ICONS } from '../formatting';
import { storeChallan } from '../queries';
import { useActionCompletion } from '../use-challan-pdf';

interface ChallanSheetProps {
  challan: ChallanRead;
  onClose: () => void;
}

const extensionSchema = z.object({ contractEnd: requiredText, contractAmount: money });

export function ExtendSheet({ challan, onClose }: ChallanSheetProps) {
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

export function ChallanEditSheet({ challan, onClose }: ChallanSheetProps) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: challan.id };
  const defaultGstPct = useDefaultRentalGstPct();
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(challanDetailsSchema, {
    deliveryAddress: challan.deliveryAddress ?? '',
    ewayBillNo: challan.ewayBillNo ?? '',
    terms: challan.terms ?? '',
    gstPct: challan.gstPct ? formatDecimal(challan.gstPct) : defaultGstPct,
  });
  const saveDetails = createSubmitHandler(async (values) => {
    storeChallan(path.companyId, (await updateChallan({ path, body: pickChangedFields(values) })).data);
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title={t('challans.deliveryAndTerms')}
      subtitle={challan.number}
      icon="create-outline"
      tone="rental"
      needsConnection
      submitLabel={t('common.save')}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <ChallanDetailFields control={control} />
    </FormSheet>
  );
}
