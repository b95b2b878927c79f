import { createContext, use, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { appendUnreadCount, CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { PAGE_GUTTER, useTheme } from './theme';
import { Touchable } from './touchable';

const TAB_BAR_HEIGHT = 66;
const TAB_BAR_MARGIN = 12;

/** True inside a screen that is a tab: it has the tab bar under it and no back button. */
export const IsTabScreenContext = createContext(false);

/** The space that content leaves at its end to clear the tab bar or the system's navigation bar by `gap`. */
export function useBottomPadding(gap = PAGE_GUTTER): number {
  const tabBarSpace = use(IsTabScreenContext) ? TAB_BAR_HEIGHT + TAB_BAR_MARGIN : 0;
  return useSafeAreaInsets().bottom + tabBarSpace + gap;
}

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  unreadCount?: number;
}

interface TabBarProps {
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

/** Fades scrolling content into the page, so that no cut-off text shows around and under the bar. */
function Scrim({ height }: { height: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.4} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function TabBar({ tabs, activeName, onSelect }: TabBarProps) {
  const { colors, tints } = useTheme();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_MARGIN;
  const barStyle = {
    bottom,
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: `0 8px 18px ${colors.shadow}`,
  };
  return (
    <>
      <Scrim height={bottom + TAB_BAR_HEIGHT + PAGE_GUTTER} />
      <Row role="tablist" gap={0} align="stretch" style={[styles.bar, barStyle]}>
        {tabs.map(({ name, label, icon, activeIcon, unreadCount }) => {
          const isActive = name === activeName;
          const color = isActive ? 'info' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              label={appendUnreadCount(label, unreadCount)}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              {isActive && <View style={[styles.mark, { backgroundColor: colors.info }]} />}
              <Column
                align="center"
                justify="center"
                style={[styles.iconBox, isActive && { backgroundColor: tints.info }]}
              >
                <Icon name={isActive ? activeIcon : icon} color={color} size={22} />
                <CountBadge isOnIcon count={unreadCount} />
              </Column>
              <Text
                size={12}
                weight={isActive ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: TAB_BAR_MARGIN,
    right: TAB_BAR_MARGIN,
    height: TAB_BAR_HEIGHT,
    borderRadius: 20,
    borderWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  mark: { position: 'absolute', top: 0, width: 24, height: 3, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  iconBox: { width: 40, height: 32, borderRadius: 10 },
});
