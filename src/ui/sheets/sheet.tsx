import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../button';
import { FormContent } from '../form/form-content';
import { IsInSheetContext } from '../form/input';
import { Icon, type IconName } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { PAGE_GUTTER, RADII, useTheme, type Tone } from '../theme';
import { useSheetFrame } from './sheet-frame';

const MAX_HEIGHT_FRACTION = 0.9;
const FULL_HEIGHT_SNAP_POINTS = ['90%'];

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'collapse' }) {
  const { t } = useTranslation();
  const style = [props.style, { backgroundColor: useTheme().colors.backdrop }];
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
      style={style}
    />
  );
}

/** Collapsing a sheet that has one snap point leaves it open. */
function NonClosingBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="collapse" />;
}

function Background({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, styles.topCorners, { backgroundColor: useTheme().colors.card }]} />;
}

function TitleBand({ title, subtitle, icon, tone = 'info', onClose }: SheetProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  return (
    <Row style={[styles.band, styles.topCorners, { backgroundColor: tints[tone] }]}>
      <Column align="center" justify="center" style={[styles.bandIcon, { backgroundColor: colors.card }]}>
        <Icon name={icon} color={tone} size={22} />
      </Column>
      <Column grow>
        <Text role="heading" size={18} weight="bold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size={13} color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton label={t('common.close')} icon="close" color="text" onPress={onClose} />
    </Row>
  );
}

interface SheetContentProps {
  /** Keeps the height fixed while the content changes, as search results do. */
  isFullHeight?: boolean;
  /** Leaves only the close and back buttons, whose `onClose` can then ask before it unmounts the sheet. */
  isSwipeDisabled?: boolean;
  /** Buttons that stay in view, above the keyboard, while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ isFullHeight, isSwipeDisabled, footer, children, ...band }: SheetProps & SheetContentProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { modalProps, footerHeight } = useSheetFrame({ title: band.title, footer });
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // Replaces `enableFooterMarginAdjustment`, whose padding the dynamic sizing sometimes misses in a browser.
  const paddingBottom = PAGE_GUTTER + footerHeight + insets.bottom;
  // The system scrolls a focused input into the scroll view's bounds, so those must end above the footer.
  const marginBottom = isKeyboardVisible ? footerHeight : 0;

  const handleBackPress = useEffectEvent(() => {
    band.onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  function handleDismiss() {
    // After an unmount the library still reports the end of its closing animation, when another sheet may be open.
    if (modalRef.current) band.onClose();
  }

  return (
    <BottomSheetModal
      {...modalProps}
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      enablePanDownToClose={!isSwipeDisabled}
      backdropComponent={isSwipeDisabled ? NonClosingBackdrop : Backdrop}
      backgroundComponent={Background}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        style={{ marginBottom }}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
      >
        <View>
          <TitleBand {...band} />
        </View>
        <FormContent scrollRef={scrollRef} style={[styles.content, { paddingBottom }]}>
          <IsInSheetContext value={true}>{children}</IsInSheetContext>
        </FormContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  topCorners: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  band: { padding: PAGE_GUTTER, paddingRight: 8 },
  content: { padding: PAGE_GUTTER, gap: 14 },
  bandIcon: { width: 44, height: 44, borderRadius: RADII.button },
});
