import { StyleSheet } from 'react-native';
import { removeFalsy } from '@/lib/collections';
import { IconTile, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import type { Tone } from './theme';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** A falsy entry is an action that the role or the record's state does not allow. */
export type ActionList = readonly (Action | false | null | undefined | '')[];

export function ActionGrid({ actions }: { actions: ActionList }) {
  return (
    <Row wrap gap={0} rowGap={14} align="flex-start" style={styles.grid}>
      {removeFalsy(actions).map(({ label, icon, tone, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.cell}>
          <IconTile icon={icon} tone={tone} size={48} />
          <Text size={12} weight="medium" align="center" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -6 },
  cell: { width: '25%', alignItems: 'center', gap: 6 },
});
