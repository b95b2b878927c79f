import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListState } from '@/offline/read-state';
import { Header, type HeaderProps } from '../header/header';
import { NoResults } from '../states/empty-state';
import { ReadFallback } from '../states/read-fallback';
import { ListSkeleton } from '../states/skeleton';
import { useBottomPadding } from '../tab-bar';
import { PAGE_GUTTER } from '../theme';
import { Footer, Screen, ScrollBody, useRefreshControl } from './screen';
import { SectionedRow, type Sections } from './sectioned-row';

interface ListScreenProps<Item> extends HeaderProps {
  /** Search, pills or figures inside the header. */
  headerContent?: ReactNode;
  list: ListState<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Groups neighbouring rows under a label. */
  sections?: Sections<Item>;
  emptyState: ReactNode;
  /** Given while a search or filter is set: an empty list then offers to clear it. */
  onClearFilters?: (() => void) | false;
  footer?: ReactNode;
  /** The screen's sheets. */
  children?: ReactNode;
}

export function ListScreen<Item extends { id: string | number }>({
  headerContent,
  list,
  renderItem,
  sections,
  emptyState,
  onClearFilters,
  footer,
  children,
  ...header
}: ListScreenProps<Item>) {
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();
  const items = list.data ?? [];

  function renderRow({ item, index }: { item: Item; index: number }) {
    if (!sections) return <View style={styles.card}>{renderItem(item)}</View>;
    return (
      <SectionedRow sections={sections} item={item} previousItem={items[index - 1]} nextItem={items[index + 1]}>
        {renderItem(item)}
      </SectionedRow>
    );
  }

  function renderPlaceholder() {
    if (!list.data) return <ReadFallback state={list} />;
    return onClearFilters ? <NoResults onClear={onClearFilters} /> : emptyState;
  }

  return (
    <Screen header={<Header {...header}>{headerContent}</Header>}>
      {items.length === 0 ? (
        <ScrollBody>{renderPlaceholder()}</ScrollBody>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => String(item.id)}
          renderItem={renderRow}
          onEndReached={list.fetchNextPage}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // A new first row must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={list.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
          contentContainerStyle={{ padding: PAGE_GUTTER, paddingBottom }}
        />
      )}
      {footer && <Footer>{footer}</Footer>}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
});
