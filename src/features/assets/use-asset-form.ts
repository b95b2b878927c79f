import { z } from 'zod';
import type { AssetRead } from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import {
  allowBlank,
  createPatternSchema,
  createRequiredText,
  money,
  optionalLongText,
  optionalMoney,
  requiredText,
} from '@/ui/form/schemas';
import { useAppForm, type AppForm } from '@/ui/form/use-app-form';
import { useCustomSchema } from '../custom-fields/values';
import { MAX_SERIAL_LENGTH, splitList } from './serials';

export const OTHER_CATEGORY = '';
const MAX_SERIAL_COUNT = 2000;

const taxCode = allowBlank(createPatternSchema(/^\d{2,8}$/, 'hsn_invalid'), null);
const singleSerial = createRequiredText(MAX_SERIAL_LENGTH).transform((serial) => [serial]);
const serialList = z
  .string()
  .transform(splitList)
  .refine((serials) => serials.length > 0, 'required')
  .refine((serials) => serials.length <= MAX_SERIAL_COUNT, 'too_many_assets')
  .refine((serials) => serials.every((serial) => serial.length <= MAX_SERIAL_LENGTH), 'too_long');

function createAssetSchema(custom: ReturnType<typeof useCustomSchema>, isEditing: boolean) {
  return z
    .object({
      category: z.string(),
      otherCategory: z.string().trim().max(60, 'too_long'),
      model: requiredText,
      serial: isEditing ? singleSerial : serialList,
      monthlyRate: money,
      dailyRate: money,
      declaredValue: optionalMoney,
      hsn: taxCode,
      sac: taxCode,
      note: optionalLongText,
      custom,
    })
    .refine((values) => values.category || values.otherCategory, { path: ['otherCategory'], message: 'required' })
    .transform(({ category, otherCategory, serial, ...fields }) => ({
      ...fields,
      category: category || otherCategory,
      serials: serial,
    }));
}

type AssetSchema = ReturnType<typeof createAssetSchema>;
export type AssetForm = AppForm<z.input<AssetSchema>, z.output<AssetSchema>>;

export function useAssetForm(asset: AssetRead | undefined): AssetForm {
  return useAppForm(createAssetSchema(useCustomSchema('asset', asset?.custom), Boolean(asset)), {
    category: asset?.category ?? 'laptop',
    otherCategory: '',
    model: asset?.model ?? '',
    serial: asset?.serial ?? '',
    monthlyRate: asset ? formatDecimal(asset.monthlyRate) : '',
    dailyRate: asset ? formatDecimal(asset.dailyRate) : '',
    declaredValue: asset?.declaredValue ? formatDecimal(asset.declaredValue) : '',
    hsn: asset?.hsn ?? '',
    sac: asset?.sac ?? '',
    note: asset?.note ?? '',
    custom: asset?.custom ?? {},
  });
}
