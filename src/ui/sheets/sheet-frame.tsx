import { BottomSheetFooter, type BottomSheetFooterProps, type BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useId, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, createStore, useStore } from 'zustand';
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

/** The open sheets, topmost last. A sheet leaves this list before its closing animation. */
const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns the function that removes the sheet again. */
function pushSheet(sheetId: string): () => void {
  useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () => useSheetStack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}

/** Hides the screens from a screen reader while a sheet covers them. Android ignores `aria-modal`. */
export function SheetUnderlay({ children }: PropsWithChildren) {
  const hasOpenSheet = useSheetStack(({ sheetIds }) => sheetIds.length > 0);
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

function createFrame(sheetId: string, initialContent: FrameContent, onFooterHeightChange: (height: number) => void) {
  const store = createStore(() => initialContent);

  function Container({ children }: PropsWithChildren) {
    const title = useStore(store, (content) => content.title);
    const isTopmost = useSheetStack(({ sheetIds }) => sheetIds.at(-1) === sheetId);
    return (
      <View
        role="dialog"
        aria-label={title}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        style={[StyleSheet.absoluteFill, styles.container]}
      >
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
  const sheetId = useId();
  const [{ store, Container, Footer }] = useState(() => createFrame(sheetId, { title, footer }, setFooterHeight));
  useLayoutEffect(() => pushSheet(sheetId), [sheetId]);
  useLayoutEffect(() => store.setState({ title, footer }), [store, title, footer]);
  if (!footer) return { modalProps: { containerComponent: Container }, footerHeight: 0 };
  return { modalProps: { containerComponent: Container, footerComponent: Footer }, footerHeight };
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
  container: { pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, paddingHorizontal: PAGE_GUTTER, paddingTop: FOOTER_PADDING },
});
