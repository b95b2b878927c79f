import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card, Column, Row } from '../layout';
import { useTheme } from '../theme';

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  return (
    <View
      style={{ width, height, borderRadius: Math.min(height / 2, 14), backgroundColor: useTheme().colors.border }}
    />
  );
}

/** Pulses its children. Reanimated skips the animation when the system asks for reduced motion. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[{ gap: 8 }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={44} height={44} />
            <Column grow gap={8}>
              <SkeletonBlock width="65%" height={14} />
              <SkeletonBlock width="40%" height={12} />
            </Column>
            <SkeletonBlock width={56} height={16} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
