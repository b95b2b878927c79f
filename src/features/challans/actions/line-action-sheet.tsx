import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  replaceChallanLine,
  returnChallanLine,
  upgradeChallanLine,
  type AssetRead,
  type ChallanLineRead,
  type ChallanRead,
} from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useCompanyPath, useToday } from '@/stores/membership';
import { ChipGroup } from '@/ui/chips';
import { ChipField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-fields';
import { money, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { getAssetIcon } from '../../assets/categories';
import { getRateName } from '../form/schema';
import { ACTION_ICONS, formatRent } from '../formatting';
import { useActionCompletion } from '../use-challan-pdf';
import { AccessoryChecklist } from './accessory-checklist';
import { BillEffect } from './bill-effect';
import { endingShape, listReturnStatusOptions } from './ending-fields';
import { NewAssetField } from './new-asset-field';

const KINDS = ['return', 'replace', 'upgrade'] as const;
const REQUEST_FUNCTIONS = { return: returnChallanLine, replace: replaceChallanLine, upgrade: upgradeChallanLine };

type Kind = (typeof KINDS)[number];

function createActionSchema(kind: Kind) {
  return z.object({
    ...endingShape,
    newAssetId: kind === 'return' ? z.string() : requiredText,
    rate: kind === 'upgrade' ? money : z.string(),
  });
}

interface LineActionSheetProps {
  challan: ChallanRead;
  line: ChallanLineRead;
  onClose: () => void;
}

export function LineActionSheet({ challan, line, onClose }: LineActionSheetProps) {
  const { t } = useTranslation();
  const path = { ...useCompanyPath(), id: line.id };
  const id = useRecordId();
  const today = useToday();
  const completeAction = useActionCompletion();
  const [kind, setKind] = useState<Kind>('return');
  const [newAsset, setNewAsset] = useState<AssetRead>();
  const [missingAccessories, setMissingAccessories] = useState<string[]>([]);
  const { control, setValue, createSubmitHandler } = useAppForm(createActionSchema(kind), {
    date: today < line.startDate ? line.startDate : today,
    assetStatus: 'available',
    newAssetId: '',
    rate: '',
    note: '',
  });
  const [date, rateText] = useWatch({ control, name: ['date', 'rate'] });
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState({ control, name: 'newAssetId' });
  const rate = kind === 'upgrade' ? money.safeParse(rateText).data : line.rate;

  function selectKind(selectedKind: Kind) {
    setKind(selectedKind);
    setValue('assetStatus', selectedKind === 'replace' ? 'repair' : 'available');
  }

  function selectAsset(asset: AssetRead) {
    setNewAsset(asset);
    setValue('newAssetId', asset.id, { shouldDirty: true, shouldValidate: true });
    setValue('rate', formatDecimal(asset[getRateName(challan.basis)]), { shouldValidate: true });
  }

  const submitAction = createSubmitHandler(async (values) => {
    const response = await REQUEST_FUNCTIONS[kind]({ path, body: { ...values, id, missingAccessories } });
    onClose();
    completeAction(response.data);
  });

  return (
    <FormSheet
      control={control}
      title={line.asset.model}
      subtitle={joinDetails(line.asset.serial, formatRent(line.rate, challan.basis))}
      icon={getAssetIcon(line.asset.category)}
      tone="rental"
      needsConnection
      submitLabel={t(`challans.confirmations.${kind}`)}
      onSubmit={submitAction}
      onClose={onClose}
    >
      <ChipGroup
        options={KINDS.map((value) => ({ value, label: t(`challans.kinds.${value}`), icon: ACTION_ICONS[value] }))}
        value={kind}
        onChange={selectKind}
      />
      <DateField control={control} name="date" label={t('fields.date')} />
      {kind !== 'return' && <NewAssetField asset={newAsset} error={errors.newAssetId} onChange={selectAsset} />}
      {kind === 'upgrade' && (
        <TextField control={control} name="rate" label={t(`fields.${getRateName(challan.basis)}`)} kind="money" />
      )}
      <ChipField
        control={control}
        name="assetStatus"
        label={t(kind === 'return' ? 'challans.goesTo' : 'challans.oldAssetGoesTo')}
        options={listReturnStatusOptions()}
      />
      <AccessoryChecklist
        accessories={line.accessories}
        missingAccessories={missingAccessories}
        onChange={setMissingAccessories}
      />
      {rate ? (
        <BillEffect
          challan={challan}
          request={{ kind, date, rate, lineIds: [line.id] }}
          isSubmitted={isSubmitting || isSubmitSuccessful}
          outgoingName={line.asset.serial}
          incomingName={kind === 'return' ? undefined : (newAsset?.serial ?? t('challans.newAsset'))}
        />
      ) : null}
      <TextField control={control} name="note" label={t('fields.note')} />
    </FormSheet>
  );
}
