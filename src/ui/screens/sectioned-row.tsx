import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../layout';
import { SectionLabel } from '../sections';
import { RADII, useTheme } from '../theme';

export interface Sections<Item> {
  /** Neighbouring items with the same title form a section. */
  getTitle: (item: Item) => string;
  getDetail?: (item: Item) => string | undefined;
  /** Set when each item is its own card. Otherwise a section's rows share one. */
  hasSeparateCards?: boolean;
}

interface SectionedRowProps<Item> {
  sections: Sections<Item>;
  item: Item;
  previousItem: Item | undefined;
  nextItem: Item | undefined;
  children: ReactNode;
}

/** Each row draws its own slice of the section's card, so that the list stays virtualized by row. */
export function SectionedRow<Item>({ sections, item, previousItem, nextItem, children }: SectionedRowProps<Item>) {
  const { colors } = useTheme();
  const title = sections.getTitle(item);
  const isFirst = !previousItem || sections.getTitle(previousItem) !== title;
  const isLast = !nextItem || sections.getTitle(nextItem) !== title;
  return (
    <View style={isLast && styles.sectionEnd}>
      {isFirst && (
        <View style={styles.label}>
          <SectionLabel title={title} detail={sections.getDetail?.(item)} />
        </View>
      )}
      {sections.hasSeparateCards ? (
        <View style={!isLast && styles.separateCard}>{children}</View>
      ) : (
        <View
          style={[
            styles.slice,
            { backgroundColor: colors.card, borderColor: colors.border },
            isFirst && styles.firstSlice,
            isLast && styles.lastSlice,
          ]}
        >
          {!isFirst && <Divider />}
          <View style={styles.content}>{children}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: 14 },
  label: { paddingBottom: 10 },
  separateCard: { paddingBottom: 8 },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: 14 },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, paddingTop: 4 },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    paddingBottom: 4,
  },
  content: { paddingVertical: 10 },
});
