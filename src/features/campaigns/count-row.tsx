import { formatCount, joinDetails } from '@/lib/text';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

/** A count that opens the people behind it. */
export function CountRow({ label, count, onPress }: { label: string; count: number; onPress: () => void }) {
  return (
    <Touchable label={joinDetails(label, formatCount(count))} onPress={onPress}>
      <Row gap={6}>
        <Text grow size={14} color="muted">
          {label}
        </Text>
        <Text size={14} weight="bold">
          {formatCount(count)}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Touchable>
  );
}
