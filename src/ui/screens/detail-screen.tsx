import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Header, HeaderDisc, type HeaderProps } from '../header/header';
import { Column } from '../layout';
import { SyncBanner } from '../states/sync-banner';
import { useBottomPadding } from '../tab-bar';
import { PAGE_GUTTER, useTheme } from '../theme';
import { Footer, useRefreshControl } from './screen';

const TITLE_SCROLL_THRESHOLD = 44;

interface DetailScreenProps extends HeaderProps {
  /** The lower part of the header, which scrolls away. */
  summary: ReactNode;
  /** Set when `summary` shows the title: the bar then shows it only after that has scrolled away. */
  isTitleInSummary?: boolean;
  /** `UnderlineTabs`, which stay under the bar. */
  tabs?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailScreen({
  title,
  summary,
  isTitleInSummary,
  tabs,
  footer,
  children,
  ...header
}: DetailScreenProps) {
  const { colors } = useTheme();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [barHeight, setBarHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.setValue(nativeEvent.contentOffset.y);
    setIsCollapsed(nativeEvent.contentOffset.y > TITLE_SCROLL_THRESHOLD);
  }

  return (
    <Column grow style={{ backgroundColor: colors.page }}>
      <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
        <Header title={isTitleInSummary && !isCollapsed ? '' : title} {...header} />
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        stickyHeaderIndices={[1]}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl()}
      >
        <Column gap={12} style={[styles.summary, { backgroundColor: colors.header }]}>
          {/* Continues the bar's disc, and stays still while the summary scrolls. */}
          <Animated.View style={[styles.discAnchor, { top: -barHeight, transform: [{ translateY: scrollOffset }] }]}>
            <HeaderDisc />
          </Animated.View>
          {summary}
        </Column>
        <View>
          <SyncBanner />
          {tabs}
        </View>
        <Column gap={12} style={{ padding: PAGE_GUTTER, paddingBottom: useBottomPadding() }}>
          {children}
        </Column>
      </Animated.ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: PAGE_GUTTER, paddingBottom: 14, overflow: 'hidden' },
  discAnchor: { position: 'absolute', right: 0 },
});
