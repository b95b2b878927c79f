import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import { ScannerSheet, type ScanFeedback } from './scanner-sheet';
import { isSameSerial, splitList } from './serials';
import type { AssetForm } from './use-asset-form';

/** Takes many serials: typed, pasted or scanned one after another. */
export function SerialsField({ form: { control, getValues, setValue } }: { form: AssetForm }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const serialCount = splitList(useWatch({ control, name: 'serial' })).length;
  const countText = t('assets.count', { count: serialCount });

  function addSerial(serial: string): ScanFeedback {
    const serials = splitList(getValues('serial'));
    if (serials.some((other) => isSameSerial(other, serial)))
      return { isAccepted: false, text: t('assets.alreadyAdded', { serial }) };
    setValue('serial', [...serials, serial].join('\n'), { shouldDirty: true });
    return { isAccepted: true, text: t('assets.added', { name: serial }) };
  }

  return (
    <>
      <TextField
        control={control}
        name="serial"
        label={t('assets.serials')}
        hint={serialCount > 1 ? countText : t('assets.serialsHint')}
        kind="multiline"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            label={t('assets.scanBarcode')}
            icon="barcode-outline"
            color="info"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && <ScannerSheet subtitle={countText} onSerial={addSerial} onClose={() => setIsScanning(false)} />}
    </>
  );
}
