import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorBody } from '@/api/errors';
import { createAssetBatch, type AssetBatchCreate, type AssetRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { removeFalsy } from '@/lib/collections';
import { showToast } from '@/lib/toast';
import { useSave } from '@/offline/use-save';
import { useCompanyPath } from '@/stores/membership';
import { ChipField } from '@/ui/form/choice-fields';
import { CollapsibleCard } from '@/ui/form/collapsible-card';
import { TextField } from '@/ui/form/text-field';
import { useRecordId } from '@/ui/form/use-app-form';
import { Card, Row } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { CustomFormFields } from '../custom-fields/custom-inputs';
import { useHasRequiredCustomField } from '../custom-fields/queries';
import { BUILT_IN_ASSET_CATEGORIES, listAssetCategoryOptions } from './categories';
import { useAsset, useAssetCounts } from './queries';
import { formatAssetName, listRefusedItems, splitList } from './serials';
import { SerialsField } from './serials-field';
import { OTHER_CATEGORY, useAssetForm, type AssetForm } from './use-asset-form';

function CategoryFields({ form: { control }, asset }: { form: AssetForm; asset?: AssetRead }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const categories = removeFalsy([
    ...BUILT_IN_ASSET_CATEGORIES,
    ...(useAssetCounts()?.categories ?? []),
    asset?.category,
  ]);
  const options = [...listAssetCategoryOptions(categories), { value: OTHER_CATEGORY, label: t('assets.other') }];
  return (
    <>
      <ChipField control={control} name="category" label={t('fields.category')} options={options} />
      {category === OTHER_CATEGORY && (
        <TextField control={control} name="otherCategory" label={t('assets.otherCategory')} kind="name" />
      )}
    </>
  );
}

export function AssetFormScreen({ asset }: { asset?: AssetRead }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const save = useSave();
  const recordId = useRecordId(asset?.id);
  const form = useAssetForm(asset);
  const { control } = form;
  const serialCount = splitList(useWatch({ control, name: 'serial' })).length;
  const isBatch = !asset && serialCount > 1;

  async function saveBatch(body: AssetBatchCreate) {
    try {
      await createAssetBatch({ path, body });
    } catch (error) {
      const serials = listRefusedItems(error, 'serials', body.serials).join(', ');
      if (getErrorBody(error)?.code !== 'duplicate_serial') throw error;
      return form.setError('root', { message: t('assets.refusals.duplicate_serial', { serials }) });
    }
    void invalidateServerData();
    showToast('success', t('assets.added', { name: t('assets.count', { count: body.serials.length }) }));
    goBack();
  }

  const saveAsset = form.createSubmitHandler(async ({ serials, ...fields }) => {
    if (serials.length > 1) return saveBatch({ ...fields, id: recordId, serials });
    const payload = { ...fields, serial: serials[0] ?? '' };
    const options = { title: formatAssetName(payload), isFullEdit: true };
    if (asset) await save({ type: 'asset.update', recordId, payload: form.pickChangedFields(payload) }, options);
    else await save({ type: 'asset.create', recordId, payload }, options);
    goBack();
  });

  return (
    <FormScreen
      control={control}
      title={t(asset ? 'assets.edit' : 'assets.add')}
      submitLabel={isBatch ? t('assets.saveMany', { total: serialCount }) : t('assets.save')}
      needsConnection={isBatch}
      onSubmit={saveAsset}
    >
      <Card gap={14}>
        <CategoryFields form={form} asset={asset} />
        <TextField control={control} name="model" label={t('fields.model')} kind="name" />
        <Row align="flex-start">
          <TextField grow control={control} name="monthlyRate" label={t('fields.monthlyRate')} kind="money" />
          <TextField grow control={control} name="dailyRate" label={t('fields.dailyRate')} kind="money" />
        </Row>
        <TextField
          control={control}
          name="declaredValue"
          label={t('fields.declaredValue')}
          hint={t('assets.valueHint')}
          kind="money"
        />
        {asset ? (
          <TextField control={control} name="serial" label={t('fields.serial')} kind="code" />
        ) : (
          <SerialsField form={form} />
        )}
      </Card>
      <CollapsibleCard
        control={control}
        title={t('common.moreDetails')}
        fieldNames={['hsn', 'sac', 'note', 'custom']}
        isInitiallyOpen={useHasRequiredCustomField('asset') || Boolean(asset)}
      >
        <Row align="flex-start">
          <TextField
            grow
            control={control}
            name="hsn"
            label={t('fields.hsn')}
            placeholder={t('assets.automatic')}
            kind="digits"
          />
          <TextField
            grow
            control={control}
            name="sac"
            label={t('fields.sac')}
            placeholder={t('assets.automatic')}
            kind="digits"
          />
        </Row>
        <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
        <CustomFormFields control={control} entity="asset" />
      </CollapsibleCard>
    </FormScreen>
  );
}

export function EditAssetScreen() {
  const { t } = useTranslation();
  const asset = useAsset(useRouteId());
  return asset.data ? (
    <AssetFormScreen asset={asset.data} />
  ) : (
    <FallbackScreen title={t('assets.edit')} state={asset} />
  );
}
