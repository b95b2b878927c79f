import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  fillColor?: string;
  trackColor?: ColorName;
}

/** Decorative: the text beside it must state the figure. */
export function ProgressBar({ fraction, fillColor, trackColor = 'track' }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: fillColor ?? colors.progress },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
