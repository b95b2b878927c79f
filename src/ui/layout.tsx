import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { RADII, useTheme } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  /** The gap between wrapped lines, when it differs from `gap`. */
  rowGap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, rowGap = gap, align, justify, grow, style, ...props }: BoxProps) {
  return (
    <View
      style={[{ columnGap: gap, rowGap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Row({ gap = 12, align = 'center', wrap, style, ...props }: BoxProps & { wrap?: boolean }) {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Card({ gap = 12, style, ...props }: BoxProps) {
  const { colors } = useTheme();
  return (
    <Column
      gap={gap}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

/** A filled strip inside a card. */
export function Inset({ style, ...props }: BoxProps) {
  const { colors } = useTheme();
  return <Row gap={6} style={[styles.inset, { backgroundColor: colors.inset }, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  card: { borderRadius: RADII.card, borderWidth: 1, padding: 14 },
  inset: { borderRadius: RADII.chip, paddingHorizontal: 10, paddingVertical: 8 },
});
