import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorBody } from '@/api/errors';
import { Basis, createChallan } from '@/api/generated';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import { useCompanyPath, useToday } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { DateField } from '@/ui/form/date-fields';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { FormScreen } from '@/ui/screens/form-screen';
import { useAsset } from '../../assets/queries';
import { listRefusedItems } from '../../assets/serials';
import { CustomerField } from '../../billing/customer-field';
import { listPaymentModeOptions } from '../../billing/payments/payment-modes';
import { storeChallan } from '../queries';
import { useChallanPdf } from '../use-challan-pdf';
import { AssetsCard } from './assets-card';
import { ChallanDetailFields, useDefaultRentalGstPct } from './detail-fields';
import { buildChallanPayload, challanSchema, createDraftLine, type ChallanForm } from './schema';

function BillingCard({ form: { control } }: { form: ChallanForm }) {
  const { t } = useTranslation();
  const basis = useWatch({ control, name: 'basis' });
  const basisOptions = Object.values(Basis).map((value) => ({ value, label: t(`challans.bases.${value}`) }));
  return (
    <Card gap={14}>
      <CustomerField control={control} name="customerId" label={t('fields.customerName')} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <ChipField control={control} name="basis" label={t('challans.basis')} options={basisOptions} />
      {basis === 'contract' && (
        <Row align="flex-start">
          <DateField grow control={control} name="contractEnd" label={t('challans.contractEnd')} />
          <TextField grow control={control} name="contractAmount" label={t('challans.contractAmount')} kind="money" />
        </Row>
      )}
    </Card>
  );
}

/** Names the assets that the server refused, and offers to take them off the form. Rethrows any other error. */
function showRefusedAssets(form: ChallanForm, error: unknown): void {
  const code = getErrorBody(error)?.code;
  if (code !== 'asset_already_rented' && code !== 'asset_unavailable') throw error;
  const serials = listRefusedItems(error, 'lines', form.getValues('lines')).map((line) => line.serial);
  function removeRefusedLines() {
    form.setValue(
      'lines',
      form.getValues('lines').filter((line) => !serials.includes(line.serial)),
    );
    form.clearErrors('root');
  }
  const message = i18n.t(`assets.refusals.${code}`, { serials: serials.join(', ') });
  form.setError('root', { message });
  showToast('error', message, { label: i18n.t('common.remove'), onPress: removeRefusedLines });
}

export function ChallanFormScreen() {
  const { t } = useTranslation();
  const { customerId = '', assetId = '' } = useLocalSearchParams<{ customerId?: string; assetId?: string }>();
  const path = useCompanyPath();
  const id = useRecordId();
  const pdf = useChallanPdf();
  const firstAsset = useAsset(assetId).data;
  const form = useAppForm(challanSchema, {
    customerId,
    date: useToday(),
    basis: 'monthly',
    contractEnd: '',
    contractAmount: '',
    lines: firstAsset ? [createDraftLine(firstAsset)] : [],
    depositAmount: '',
    depositMode: 'bank',
    deliveryAddress: '',
    ewayBillNo: '',
    terms: '',
    gstPct: useDefaultRentalGstPct(),
  });
  const { control } = form;

  const saveChallan = form.createSubmitHandler(async (values) => {
    try {
      const { data: challan } = await createChallan({ path, body: { ...buildChallanPayload(values), id } });
      storeChallan(path.companyId, challan);
      router.replace(`/challans/${challan.id}`);
      pdf.run({ challan });
    } catch (error) {
      showRefusedAssets(form, error);
    }
  });

  return (
    <FormScreen
      control={control}
      title={t('challans.new')}
      needsConnection
      submitLabel={t('challans.save')}
      onSubmit={saveChallan}
    >
      <BillingCard form={form} />
      <AssetsCard form={form} />
      <CollapsibleCard
        control={control}
        title={t('challans.deliveryAndTerms')}
        fieldNames={['deliveryAddress', 'ewayBillNo', 'terms', 'gstPct']}
      >
        <Notice text={t('challans.addressHint')} />
        <ChallanDetailFields control={control} />
      </CollapsibleCard>
      <CollapsibleCard control={control} title={t('challans.deposit')} fieldNames={['depositAmount']}>
        <TextField control={control} name="depositAmount" label={t('challans.depositReceived')} kind="money" />
        <ChipField control={control} name="depositMode" label={t('fields.mode')} options={listPaymentModeOptions()} />
      </CollapsibleCard>
    </FormScreen>
  );
}
