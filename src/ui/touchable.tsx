import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, a label, a 44-point target and a pressed state. */
export function Touchable({ label, role = 'button', onPress, style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
