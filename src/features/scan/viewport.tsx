import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { PAGE_GUTTER, RADII, useTheme } from '@/ui/theme';
import { fitSize, type Size } from './crop-box';

interface ViewportProps {
  aspectRatio: number;
  /** Fills the whole dark area, behind the content. */
  background?: ReactNode;
  hint: string;
  children: (size: Size) => ReactNode;
}

/** A dark area that centres content of a fixed aspect ratio above a hint. */
export function Viewport({ aspectRatio, background, hint, children }: ViewportProps) {
  const { colors } = useTheme();
  const [container, setContainer] = useState<Size>({ width: 0, height: 0 });
  const size = fitSize(aspectRatio, container);
  return (
    <Column grow style={[styles.viewport, { backgroundColor: colors.header }]}>
      {background}
      <Column
        grow
        align="center"
        justify="center"
        style={styles.area}
        onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
      >
        <View style={size}>{children(size)}</View>
      </Column>
      <Text
        aria-live="polite"
        size={14}
        weight="medium"
        color="onHeader"
        align="center"
        style={[styles.hint, { backgroundColor: colors.header }]}
      >
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  area: { margin: 24 },
  hint: {
    alignSelf: 'center',
    borderRadius: RADII.card,
    marginHorizontal: PAGE_GUTTER,
    marginBottom: 14,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
});
