import { useState } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AssetRead } from '@/api/generated';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { PickerBox } from '@/ui/form/input';
import { Column, Row } from '@/ui/layout';
import { AssetPickerScanner, AssetPickerSheet } from '../../assets/asset-picker-sheet';
import { formatAssetName } from '../../assets/serials';

interface NewAssetFieldProps {
  asset: AssetRead | undefined;
  error: FieldError | undefined;
  onChange: (asset: AssetRead) => void;
}

export function NewAssetField({ asset, error, onChange }: NewAssetFieldProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'scanner' | null>(null);
  const pickerProps = { onPick: (assets: AssetRead[]) => assets.forEach(onChange), onClose: () => setOpenSheet(null) };
  return (
    <Field label={t('challans.newAsset')} error={error}>
      <Row gap={8}>
        <Column grow>
          <PickerBox
            label={t('challans.newAsset')}
            text={asset && formatAssetName(asset)}
            placeholder={t('assets.choose')}
            tone={error && 'danger'}
            onPress={() => setOpenSheet('picker')}
          />
        </Column>
        <IconButton
          isOutlined
          label={t('assets.scanBarcode')}
          icon="barcode-outline"
          color="info"
          onPress={() => setOpenSheet('scanner')}
        />
      </Row>
      {openSheet === 'picker' && <AssetPickerSheet {...pickerProps} />}
      {openSheet === 'scanner' && <AssetPickerScanner {...pickerProps} />}
    </Field>
  );
}
