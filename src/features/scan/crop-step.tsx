import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { CropArea, LocalImage } from '@/services/camera';
import { Button } from '@/ui/button';
import { Header, HeaderButton } from '@/ui/header/header';
import { Row } from '@/ui/layout';
import { Footer, Screen } from '@/ui/screens/screen';
import { useTheme } from '@/ui/theme';
import { CornerMarks, CORNERS } from './corner-mark';
import { moveCorner, toCropArea, WHOLE_IMAGE, type Corner, type CropBox, type Size } from './crop-box';
import { Viewport } from './viewport';

interface CropFrameProps {
  box: CropBox;
  size: Size;
  onChange: (box: CropBox) => void;
}

function CropHandle({ box, size, corner, onChange }: CropFrameProps & { corner: Corner }) {
  const dragStartRef = useRef({ box, pageX: 0, pageY: 0 });

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    dragStartRef.current = { box, pageX, pageY };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = dragStartRef.current;
    onChange(moveCorner(start.box, corner, (pageX - start.pageX) / size.width, (pageY - start.pageY) / size.height));
  }

  return (
    <View
      testID={`crop-${corner.verticalEdge}-${corner.horizontalEdge}`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={[
        styles.handle,
        { left: box[corner.horizontalEdge] * size.width, top: box[corner.verticalEdge] * size.height },
      ]}
    />
  );
}

function CropFrame({ box, size, onChange }: CropFrameProps) {
  const { colors } = useTheme();
  const insets = {
    left: box.left * size.width,
    top: box.top * size.height,
    right: (1 - box.right) * size.width,
    bottom: (1 - box.bottom) * size.height,
  };
  const shade = {
    borderLeftWidth: insets.left,
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
  };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, shade, { borderColor: colors.backdrop }]} />
      <View style={[styles.frame, insets, { borderColor: colors.onHeader }]}>
        <CornerMarks />
      </View>
      {CORNERS.map((corner, index) => (
        <CropHandle key={index} box={box} size={size} corner={corner} onChange={onChange} />
      ))}
    </>
  );
}

interface CropStepProps {
  image: LocalImage;
  isBusy: boolean;
  onRotate: () => void;
  onRetake: () => void;
  onConfirm: (area: CropArea) => void;
}

export function CropStep({ image, isBusy, onRotate, onRetake, onConfirm }: CropStepProps) {
  const { t } = useTranslation();
  const [box, setBox] = useState(WHOLE_IMAGE);
  return (
    <Screen
      header={
        <Header
          title={t('scan.crop')}
          actions={<HeaderButton label={t('scan.rotate')} icon="refresh" onPress={onRotate} />}
        />
      }
    >
      <Viewport aspectRatio={image.width / image.height} hint={t('scan.cropHint')}>
        {(size) => (
          <>
            <Image aria-label={t('scan.photo')} source={{ uri: image.uri }} style={size} />
            <CropFrame box={box} size={size} onChange={setBox} />
          </>
        )}
      </Viewport>
      <Footer>
        <Row align="stretch">
          <Button variant="outline" label={t('scan.retake')} onPress={onRetake} />
          <Button
            grow
            needsConnection
            label={t('scan.readDetails')}
            isLoading={isBusy}
            onPress={() => onConfirm(toCropArea(box, image))}
          />
        </Row>
      </Footer>
    </Screen>
  );
}

const HANDLE_SIZE = 64;

const styles = StyleSheet.create({
  frame: { position: 'absolute', borderWidth: 1 },
  handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE, margin: -HANDLE_SIZE / 2 },
});
