import { useTranslation } from 'react-i18next';
import { updateChallan, type ChallanRead } from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import { useCompanyPath } from '@/stores/membership';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { ChallanDetailFields, useDefaultRentalGstPct } from '../form/detail-fields';
import { challanDetailsSchema } from '../form/schema';
import { storeChallan } from '../queries';

export function ChallanEditSheet({ challan, onClose }: { challan: ChallanRead; onClose: () => void }) {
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
