import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '@/services/haptics';
import type { SingleChoiceProps } from '../chips';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useTheme } from '../theme';
import { Touchable } from '../touchable';
import { HeaderScroller } from './header-scroller';

export function HeaderPills<Value extends string>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.headerFill, borderColor: colors.headerBorder };
  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }
  return (
    <View style={styles.pills}>
      <HeaderScroller gap={8}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            onPress={() => selectValue(option.value)}
          >
            <Row gap={6} style={[styles.pill, option.value === value ? selectedStyle : unselectedStyle]}>
              {option.icon && <Icon name={option.icon} color="onHeader" size={15} />}
              <Text size={13} weight="medium" color="onHeader">
                {option.label}
              </Text>
            </Row>
          </Touchable>
        ))}
      </HeaderScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: -4, marginBottom: -2 },
  pill: { minHeight: 36, borderRadius: 18, borderWidth: 1, paddingHorizontal: 14 },
});
