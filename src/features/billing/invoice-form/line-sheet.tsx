import { useTranslation } from 'react-i18next';
import { Unit } from '@/api/generated';
import { formatDecimal } from '@/lib/money';
import { useCompany } from '@/stores/membership';
import { Button } from '@/ui/button';
import { ChipField } from '@/ui/form/choice-fields';
import { PickerField } from '@/ui/form/picker-field';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { ItemSuggestions } from './item-suggestions';
import { getLineFormValues, lineSchema, type Line } from './schema';

const STANDARD_GST_RATE = '18';

interface LineSheetProps {
  /** Undefined for a new line. */
  line: Line | undefined;
  onSave: (line: Line) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineSheet({ line, onSave, onRemove, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const rates = company.gstRates.map(formatDecimal);
  // A company without a GSTIN may not collect GST.
  const defaultRate = company.gstin && rates.includes(STANDARD_GST_RATE) ? STANDARD_GST_RATE : '0';
  const newLineValues = {
    desc: '',
    hsnSac: '',
    qty: '1',
    unit: '',
    rate: '',
    discount: '',
    gstPct: defaultRate,
  } as const;
  const form = useAppForm(lineSchema, line ? getLineFormValues(line) : newLineValues);
  const { control, createSubmitHandler } = form;
  const unitOptions = Object.values(Unit).map((value) => ({ value, label: t(`billing.units.${value}`) }));
  return (
    <FormSheet
      control={control}
      title={t(line ? 'billing.editItem' : 'billing.newItem')}
      icon="pricetag-outline"
      submitLabel={t('billing.saveItem')}
      secondaryButton={
        line && <Button variant="outline" icon="trash-outline" label={t('common.remove')} onPress={onRemove} />
      }
      onSubmit={createSubmitHandler(onSave)}
      onClose={onClose}
    >
      <TextField control={control} name="desc" label={t('billing.description')} />
      {!line && <ItemSuggestions form={form} />}
      <Row align="flex-start">
        <TextField grow control={control} name="qty" label={t('billing.quantity')} kind="decimal" />
        <PickerField
          grow
          control={control}
          name="unit"
          label={t('billing.unit')}
          options={[{ value: '', label: t('billing.noUnit') }, ...unitOptions]}
        />
      </Row>
      <Row align="flex-start">
        <TextField grow control={control} name="rate" label={t('billing.rate')} kind="money" />
        <TextField grow control={control} name="discount" label={t('billing.discount')} kind="money" />
      </Row>
      <TextField control={control} name="hsnSac" label={t('billing.hsnSac')} kind="digits" />
      <ChipField
        control={control}
        name="gstPct"
        label={t('billing.gstRate')}
        options={rates.map((rate) => ({ value: rate, label: `${rate}%` }))}
      />
    </FormSheet>
  );
}
