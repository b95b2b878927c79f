import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme, type ColorName } from './theme';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;
// Leaves room for Devanagari vowel signs.
const LINE_HEIGHT_RATIO = 1.36;

interface TextProps extends NativeTextProps {
  size?: 12 | 13 | 14 | 15 | 16 | 18 | 22 | 28;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free space of its row. */
  grow?: boolean;
}

export function Text({ size = 15, weight = 'regular', color = 'text', align, grow, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
          fontWeight: FONT_WEIGHTS[weight],
          fontVariant: ['tabular-nums'],
          color: colors[color],
          textAlign: align,
        },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
