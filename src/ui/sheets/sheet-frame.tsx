import { BottomSheetFooter, type BottomSheetFooterProps, type BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { Column } from '../layout';
import { PAGE_GUTTER, useTheme } from '../theme';

const FOOTER_PADDING = 12;

interface FrameContent {
  title: string;
  footer: ReactNode;
}

interface SheetFrame {
  modalProps: Pick<BottomSheetModalProps, 'containerComponent' | 'footerComponent'>;
  /** Excludes the bottom inset, and is 0 without a footer. */
  footerHeight: number;
}

interface SheetFooterProps extends BottomSheetFooterProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

function SheetFooter({ onHeightChange, children, ...props }: SheetFooterProps) {
  const { colors } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  // Extends the background over `bottomInset`, where the scrolling content would otherwise show.
  const insetStyle = { paddingBottom: FOOTER_PADDING + bottomInset, marginBottom: -bottomInset };
  return (
    <BottomSheetFooter {...props} bottomInset={bottomInset}>
      <Column
        gap={8}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height - bottomInset)}
        style={[styles.footer, insetStyle, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        {children}
      </Column>
    </BottomSheetFooter>
  );
}

function createFrame(initialContent: FrameContent, onFooterHeightChange: (height: number) => void) {
  const store = createStore(() => initialContent);

  function Container({ children }: PropsWithChildren) {
    const title = useStore(store, (content) => content.title);
    return (
      <View role="dialog" aria-label={title} style={[StyleSheet.absoluteFill, styles.container]}>
        {children}
      </View>
    );
  }

  function Footer(props: BottomSheetFooterProps) {
    const footer = useStore(store, (content) => content.footer);
    return (
      <SheetFooter {...props} onHeightChange={onFooterHeightChange}>
        {footer}
      </SheetFooter>
    );
  }

  return { store, Container, Footer };
}

/**
 * Gives a `BottomSheetModal` a fixed footer, and a dialog role around content and footer.
 *
 * The library takes component types and renders them in a portal, outside the caller's contexts. A new type on each
 * render would remount a button during a press, so the types are created once and read their content from a store.
 */
export function useSheetFrame({ title, footer }: FrameContent): SheetFrame {
  const [footerHeight, setFooterHeight] = useState(0);
  const [{ store, Container, Footer }] = useState(() => createFrame({ title, footer }, setFooterHeight));
  useLayoutEffect(() => store.setState({ title, footer }), [store, title, footer]);
  if (!footer) return { modalProps: { containerComponent: Container }, footerHeight: 0 };
  return { modalProps: { containerComponent: Container, footerComponent: Footer }, footerHeight };
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, paddingHorizontal: PAGE_GUTTER, paddingTop: FOOTER_PADDING },
});
