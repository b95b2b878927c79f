import { StyleSheet } from 'react-native';
import { toggleItem } from '@/lib/collections';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  option: Option<string>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  hasCheckmark?: boolean;
  onPress: () => void;
}

function Chip({ option, role, isSelected, hasCheckmark, onPress }: ChipProps) {
  const { colors, tints } = useTheme();
  const color = isSelected ? 'info' : 'muted';
  const icon = hasCheckmark && isSelected ? 'checkmark' : option.icon;
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable role={role} aria-checked={isSelected} label={option.label} onPress={handlePress} style={styles.target}>
      <Row
        gap={6}
        justify="center"
        style={[
          styles.chip,
          {
            borderColor: isSelected ? colors.info : colors.border,
            backgroundColor: isSelected ? tints.info : colors.card,
          },
        ]}
      >
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text size={13} weight={isSelected ? 'bold' : 'medium'} color={color} numberOfLines={1} style={styles.label}>
          {option.label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChipGroup<Value extends string>({ options, value, onChange }: SingleChoiceProps<Value>) {
  return (
    <Row wrap role="radiogroup" gap={8} rowGap={0} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface MultiChipGroupProps<Value> {
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Leaves out the checkmarks, so that a full row does not wrap when a chip is chosen. */
  isCompact?: boolean;
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string>({
  options,
  values,
  isCompact,
  onChange,
}: MultiChipGroupProps<Value>) {
  return (
    <Row wrap gap={8} rowGap={0} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          option={option}
          isSelected={values.includes(option.value)}
          hasCheckmark={!isCompact}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each 36-point chip sits in a 44-point target, which also spaces the rows.
  group: { marginVertical: -4 },
  target: { maxWidth: '100%' },
  chip: { minHeight: 36, borderWidth: 1, borderRadius: RADII.chip, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
