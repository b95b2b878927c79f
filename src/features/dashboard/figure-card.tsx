import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@/lib/text';
import { IconTile, type IconName } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { Skeleton, SkeletonBlock } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface FigureCardProps {
  label: string;
  icon: IconName;
  tone: Tone;
  figure: string;
  footnote: string;
  footnoteTone?: Tone;
  /** The filtered list behind the figure. */
  path: string;
  /** Replaces the footnote and the path while the company has no such record. */
  prompt?: { label: string; path: string } | false;
}

/** One cell of Home's two-column grid. */
export function FigureCard({
  label,
  icon,
  tone,
  figure,
  footnote,
  footnoteTone = 'muted',
  path,
  prompt,
}: FigureCardProps) {
  const note = prompt ? prompt.label : footnote;
  return (
    <Touchable
      label={joinDetails(label, figure, note)}
      onPress={() => router.navigate(prompt ? prompt.path : path)}
      style={styles.cell}
    >
      <Card gap={6} style={styles.card}>
        <Row gap={8}>
          <IconTile icon={icon} tone={tone} size={32} />
          <Text grow size={13} color="muted">
            {label}
          </Text>
        </Row>
        <Column>
          <Text size={figure.length > 9 ? 18 : 22} weight="bold" numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
          <Text size={13} weight="medium" color={prompt ? 'info' : footnoteTone}>
            {note}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function FigureCardSkeleton() {
  return (
    <Card style={styles.cell}>
      <Skeleton>
        <SkeletonBlock width={32} height={32} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="85%" height={14} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1 },
});
