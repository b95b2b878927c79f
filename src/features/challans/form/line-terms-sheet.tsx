import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Basis } from '@/api/generated';
import { isSameJson } from '@/lib/collections';
import { formatDecimal } from '@/lib/money';
import { MultiChipField } from '@/ui/form/choice-fields';
import { optionalMoney } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { splitList } from '../../assets/serials';
import { listSuggestedAccessories } from '../formatting';
import { getRateName, type DraftLine } from './schema';

const MAX_ACCESSORY_COUNT = 20;

const termsSchema = z
  .object({ rate: optionalMoney, accessories: z.array(z.string()), otherAccessories: z.string().transform(splitList) })
  .refine(
    ({ accessories, otherAccessories }) =>
      accessories.length + otherAccessories.length <= MAX_ACCESSORY_COUNT &&
      otherAccessories.every((name) => name.length <= 60),
    { path: ['otherAccessories'], message: 'too_long' },
  );

interface LineTermsSheetProps {
  lines: DraftLine[];
  basis: Basis;
  onApply: (changes: Partial<DraftLine>) => void;
  onClose: () => void;
}

function findCommonValue<Value>(values: Value[]): Value | undefined {
  return values.every((value) => isSameJson(value, values[0])) ? values[0] : undefined;
}

/** Sets one rate or accessory set for all of `lines`. What is left untouched keeps each line's own value. */
export function LineTermsSheet({ lines, basis, onApply, onClose }: LineTermsSheetProps) {
  const { t } = useTranslation();
  const rateName = getRateName(basis);
  const commonAccessories = findCommonValue(lines.map((line) => line.accessories)) ?? [];
  const { control, createSubmitHandler } = useAppForm(termsSchema, {
    rate: findCommonValue(lines.map((line) => formatDecimal(line[rateName]))) ?? '',
    accessories: commonAccessories,
    otherAccessories: '',
  });
  const applyTerms = createSubmitHandler(({ rate, ...values }) => {
    const accessories = [...new Set([...values.accessories, ...values.otherAccessories])];
    onApply({ ...(rate && { [rateName]: rate }), ...(!isSameJson(accessories, commonAccessories) && { accessories }) });
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title={t('challans.rateAndAccessories')}
      subtitle={t('assets.count', { count: lines.length })}
      icon="pricetag-outline"
      tone="rental"
      submitLabel={t('common.apply')}
      onSubmit={applyTerms}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="rate"
        label={t(`fields.${rateName}`)}
        hint={t(basis === 'contract' ? 'challans.contractRateHint' : 'challans.rateHint')}
        kind="money"
        selectTextOnFocus
      />
      <MultiChipField
        control={control}
        name="accessories"
        label={t('challans.accessories')}
        options={listSuggestedAccessories(commonAccessories)}
      />
      <TextField
        control={control}
        name="otherAccessories"
        label={t('challans.otherAccessories')}
        hint={t('challans.commaHint')}
      />
    </FormSheet>
  );
}
