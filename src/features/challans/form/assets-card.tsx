import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AssetRead } from '@/api/generated';
import { formatMoney, sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { Button } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AssetPickerScanner, AssetPickerSheet } from '../../assets/asset-picker-sheet';
import { EWAY_BILL_THRESHOLD, formatRent } from '../formatting';
import { DraftLines } from './draft-lines';
import { createDraftLine, getRateName, type ChallanForm } from './schema';

export function AssetsCard({ form: { control, getValues } }: { form: ChallanForm }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: lines, onChange },
    fieldState,
  } = useController({ control, name: 'lines' });
  const basis = useWatch({ control, name: 'basis' });
  const [openSheet, setOpenSheet] = useState<'picker' | 'scanner' | null>(null);
  const totalRent = sumAmounts(lines.map((line) => line[getRateName(basis)]));
  const totalValue = sumAmounts(lines.map((line) => line.declaredValue ?? 0));
  const summary = joinDetails(
    t('assets.count', { count: lines.length }),
    basis !== 'contract' && formatRent(totalRent, basis),
  );

  function addAssets(assets: AssetRead[]) {
    // Read from the form, because an earlier scan's lookup can finish after this render.
    const currentLines = getValues('lines');
    const currentIds = new Set(currentLines.map((line) => line.id));
    onChange([...currentLines, ...assets.filter((asset) => !currentIds.has(asset.id)).map(createDraftLine)]);
  }

  const pickerProps = {
    selection: {
      ids: lines.map((line) => line.id),
      onRemove: (id: string) => onChange(lines.filter((line) => line.id !== id)),
    },
    onPick: addAssets,
    onClose: () => setOpenSheet(null),
  };

  return (
    <Card>
      <Field label={lines.length > 0 ? summary : t('assets.title')} error={fieldState.error} focusRef={ref}>
        <Row gap={8} align="stretch">
          <Button
            grow
            variant="tinted"
            icon="add"
            label={t('assets.chooseMany')}
            onPress={() => setOpenSheet('picker')}
          />
          <Button
            grow
            variant="tinted"
            icon="barcode-outline"
            label={t('assets.scan')}
            onPress={() => setOpenSheet('scanner')}
          />
        </Row>
      </Field>
      {lines.length > 0 && <DraftLines lines={lines} basis={basis} onChange={onChange} />}
      {totalValue.gt(EWAY_BILL_THRESHOLD) && (
        <Notice text={t('challans.ewayBillHint', { amount: formatMoney(totalValue) })} />
      )}
      {openSheet === 'picker' && <AssetPickerSheet {...pickerProps} />}
      {openSheet === 'scanner' && <AssetPickerScanner {...pickerProps} />}
    </Card>
  );
}
