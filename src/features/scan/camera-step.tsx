import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, StyleSheet, View } from 'react-native';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/device-services';
import type { FileSource } from '@/services/files';
import { useConnectionStore } from '@/stores/connection';
import { Button } from '@/ui/button';
import { Header, HeaderButton } from '@/ui/header/header';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Footer, Screen } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CornerMarks } from './corner-mark';
import { Viewport } from './viewport';

type CameraState = 'asking' | 'starting' | 'ready' | 'denied' | 'failed';

export interface CaptureGuide {
  title: string;
  hint: string;
  /** Of the framing guide. */
  aspectRatio: number;
}

interface CameraStepProps {
  guide: CaptureGuide;
  isBusy: boolean;
  onShutter: (camera: CameraHandle) => void;
  onPickFile: (source: FileSource) => void;
  onManualEntry: () => void;
}

function useCameraState(): [CameraState, (state: CameraState) => void] {
  const { camera } = useServices();
  const [state, setState] = useState<CameraState>('asking');

  useEffect(() => {
    camera.requestPermission().then(
      (isAllowed) => setState(isAllowed ? 'starting' : 'denied'),
      () => setState('failed'),
    );
  }, [camera]);

  // The user may come back from Settings having allowed the camera.
  useEffect(() => {
    if (state !== 'denied') return;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.checkPermission())) setState('starting');
    });
    return () => subscription.remove();
  }, [camera, state]);

  return [state, setState];
}

function ShutterButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={t('scan.takePhoto')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shutter, { borderColor: colors.accentBorder, backgroundColor: colors.primary }]}
    >
      {isDisabled ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name="camera" color="onPrimary" size={28} />
      )}
    </Touchable>
  );
}

export function CameraStep({ guide, isBusy, onShutter, onPickFile, onManualEntry }: CameraStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { CameraPreview } = useServices().camera;
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const cameraRef = useRef<CameraHandle>(null);
  const [state, setState] = useCameraState();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isUnavailable = state === 'denied' || state === 'failed';
  const torchButton = state === 'ready' && (
    <HeaderButton
      label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
      icon="flash-outline"
      isPrimary={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const preview = state !== 'asking' && (
    <CameraPreview
      ref={cameraRef}
      isTorchOn={isTorchOn}
      onReady={() => setState('ready')}
      onFailure={() => setState('failed')}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={guide.title}
          subtitle={t(hasNetwork ? 'scan.nothingSaved' : 'scan.needsInternet')}
          actions={torchButton}
        />
      }
    >
      {isUnavailable ? (
        <Column grow justify="center">
          <EmptyState
            icon="camera"
            tone="warning"
            message={t(`scan.camera.${state}`)}
            action={state === 'denied' && { label: t('scan.openSettings'), onPress: openSettings }}
          />
        </Column>
      ) : (
        <Viewport aspectRatio={guide.aspectRatio} background={preview} hint={guide.hint}>
          {(size) => (
            <View style={[size, styles.guide, { borderColor: colors.headerMuted }]}>
              <CornerMarks />
            </View>
          )}
        </Viewport>
      )}
      <Footer>
        <Row>
          <Button
            grow
            variant="tinted"
            icon="images-outline"
            label={t('attachments.sources.gallery')}
            isDisabled={isBusy}
            onPress={() => onPickFile('gallery')}
          />
          {!isUnavailable && (
            <ShutterButton
              isDisabled={isBusy || state !== 'ready'}
              onPress={() => cameraRef.current && onShutter(cameraRef.current)}
            />
          )}
          <Button
            grow
            variant="tinted"
            icon="document-text-outline"
            label={t('scan.pdf')}
            isDisabled={isBusy}
            onPress={() => onPickFile('document')}
          />
        </Row>
        <Button variant="outline" label={t('scan.typeInstead')} onPress={onManualEntry} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guide: { borderWidth: 1 },
  shutter: { width: 72, height: 72, borderRadius: 36, borderWidth: 5, alignItems: 'center' },
});
