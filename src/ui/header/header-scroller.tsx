import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_GUTTER } from '../theme';

interface HeaderScrollerProps {
  gap: number;
  /** The scroll position that the row takes once it has been laid out. */
  initialOffset?: number;
  children: ReactNode;
}

/** A row of choices that scrolls sideways from edge to edge. */
export function HeaderScroller({ gap, initialOffset = 0, children }: HeaderScrollerProps) {
  const scrollRef = useRef<ScrollView>(null);
  function scrollToInitialOffset() {
    if (initialOffset > 0) scrollRef.current?.scrollTo({ x: initialOffset, animated: false });
  }
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToInitialOffset}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -PAGE_GUTTER, flexGrow: 0 },
  content: { paddingHorizontal: PAGE_GUTTER },
});
