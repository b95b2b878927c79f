import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/api/errors';
import type { AssetRead } from '@/api/generated';
import { useServices } from '@/services/device-services';
import { playSuccessHaptic } from '@/services/haptics';
import { useCompanyPath } from '@/stores/membership';
import { Button, IconButton, LinkButton } from '@/ui/button';
import { Input } from '@/ui/form/input';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { RADII, useTheme } from '@/ui/theme';
import { findAssetBySerial } from './queries';
import { MAX_SERIAL_LENGTH } from './serials';

export interface ScanFeedback {
  isAccepted: boolean;
  text: string;
}

interface ScannerSheetProps {
  subtitle?: string;
  onSerial: (serial: string) => ScanFeedback | Promise<ScanFeedback>;
  onClose: () => void;
}

/** Reads serials one after another until it is closed. They can also be typed, or sent by a handheld scanner. */
export function ScannerSheet({ subtitle, onSerial, onClose }: ScannerSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeScanner } = useServices();
  const [hasCamera, setHasCamera] = useState(true);
  const [typedText, setTypedText] = useState('');
  const [feedback, setFeedback] = useState<ScanFeedback>();

  async function submitSerial(text: string) {
    if (!text.trim()) return;
    try {
      const result = await onSerial(text.trim());
      setFeedback(result);
      if (!result.isAccepted) return;
      playSuccessHaptic();
      setTypedText('');
    } catch (error) {
      setFeedback({ isAccepted: false, text: describeError(error) });
    }
  }

  return (
    <Sheet
      title={t('assets.scanBarcode')}
      subtitle={subtitle ?? t('assets.scanHint')}
      icon="barcode-outline"
      tone="rental"
      onClose={onClose}
    >
      {hasCamera ? (
        <View style={[styles.viewfinder, { backgroundColor: colors.header }]}>
          <BarcodeScanner onScan={submitSerial} onUnavailable={() => setHasCamera(false)} />
          <View style={[styles.frame, { borderColor: colors.onHeader }]} />
        </View>
      ) : (
        <Notice tone="warning" text={t('assets.cameraUnavailable')}>
          <LinkButton label={t('assets.openSettings')} onPress={openSettings} />
        </Notice>
      )}
      {feedback && <Notice tone={feedback.isAccepted ? 'success' : 'danger'} text={feedback.text} />}
      <Input
        label={t('assets.typeSerial')}
        placeholder={t('assets.typeSerial')}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={() => submitSerial(typedText)}
        submitBehavior="submit"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_SERIAL_LENGTH}
        trailing={
          <IconButton
            label={t('assets.useSerial')}
            icon="arrow-forward"
            color="info"
            onPress={() => submitSerial(typedText)}
          />
        }
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** Looks each serial up among the company's assets. */
export function AssetScannerSheet({
  onAsset,
  ...sheet
}: Omit<ScannerSheetProps, 'onSerial'> & { onAsset: (asset: AssetRead) => ScanFeedback }) {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  async function lookUpSerial(serial: string) {
    const asset = await findAssetBySerial(companyId, serial);
    return asset ? onAsset(asset) : { isAccepted: false, text: t('assets.unknownSerial', { serial }) };
  }
  return <ScannerSheet {...sheet} onSerial={lookUpSerial} />;
}

const styles = StyleSheet.create({
  viewfinder: { height: 200, borderRadius: RADII.card, overflow: 'hidden' },
  frame: {
    position: 'absolute',
    top: 52,
    bottom: 52,
    left: 28,
    right: 28,
    borderWidth: 2,
    borderRadius: RADII.input,
    pointerEvents: 'none',
  },
});
