import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { SingleChoiceProps } from './chips';
import { Text } from './text';
import { PAGE_GUTTER, useTheme } from './theme';
import { Touchable } from './touchable';

const TAB_GAP = 22;
const SLIDE_TIMING = { duration: 180 };

export function UnderlineTabs<Value extends string>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const { colors } = useTheme();
  const [widths, setWidths] = useState<Record<string, number>>({});
  const width = widths[value ?? ''] ?? 0;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const x = options
    .slice(0, selectedIndex)
    .reduce((sum, option) => sum + (widths[option.value] ?? 0) + TAB_GAP, PAGE_GUTTER);
  const underlineStyle = useAnimatedStyle(() => ({
    left: withTiming(x, SLIDE_TIMING),
    width: withTiming(width, SLIDE_TIMING),
  }));

  const scrollRef = useRef<ScrollView>(null);
  const centeringOffset = Math.max(0, x + (width - useWindowDimensions().width) / 2);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: centeringOffset });
  }, [centeringOffset]);

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              label={option.label}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths((current) => ({ ...current, [option.value]: layout.width }))
              }
            >
              <Text
                size={14}
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'info' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
        <Animated.View style={[styles.underline, { backgroundColor: colors.info }, underlineStyle]} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { gap: TAB_GAP, paddingHorizontal: PAGE_GUTTER, minHeight: 46 },
  underline: { position: 'absolute', bottom: 0, height: 3 },
});
