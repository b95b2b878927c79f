import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/ui/theme';
import type { Corner } from './crop-box';

export const CORNERS: Corner[] = [
  { verticalEdge: 'top', horizontalEdge: 'left' },
  { verticalEdge: 'top', horizontalEdge: 'right' },
  { verticalEdge: 'bottom', horizontalEdge: 'left' },
  { verticalEdge: 'bottom', horizontalEdge: 'right' },
];
const MARK_SIZE = 30;
const MARK_WIDTH = 4;

/** The brackets at the corners of the parent view. */
export function CornerMarks() {
  const { colors } = useTheme();
  return CORNERS.map(({ verticalEdge, horizontalEdge }) => (
    <View
      key={verticalEdge + horizontalEdge}
      style={[
        styles.mark,
        {
          borderColor: colors.progress,
          [verticalEdge]: -MARK_WIDTH,
          [horizontalEdge]: -MARK_WIDTH,
          transform: [{ scaleX: horizontalEdge === 'left' ? 1 : -1 }, { scaleY: verticalEdge === 'top' ? 1 : -1 }],
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderTopWidth: MARK_WIDTH,
    borderLeftWidth: MARK_WIDTH,
    borderTopLeftRadius: 8,
  },
});
