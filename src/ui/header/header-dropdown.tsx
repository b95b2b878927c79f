import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useTheme } from '../theme';
import { Touchable } from '../touchable';

interface HeaderDropdownProps {
  text: string;
  /** What a screen reader announces, by default `text`. */
  label?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A pill that shows the current choice. `onPress` opens the sheet that changes it. */
export function HeaderDropdown({ text, label = text, icon, onPress }: HeaderDropdownProps) {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress}>
      <Row gap={6} style={[styles.pill, { backgroundColor: colors.headerFill, borderColor: colors.headerBorder }]}>
        {icon && <Icon name={icon} color="onHeader" size={15} />}
        <Text size={13} weight="medium" color="onHeader">
          {text}
        </Text>
        <Icon name="chevron-down" color="onHeader" size={15} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: 12, borderRadius: 18, borderWidth: 1 },
});
