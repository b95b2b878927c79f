import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_GUTTER } from '../theme';

/** A row of choices that scrolls sideways from edge to edge. */
export function HeaderScroller({ gap, children }: { gap: number; children: ReactNode }) {
  return (
    <ScrollView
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
