import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createTextMatcher } from '@/lib/text';
import { playSelectionHaptic } from '@/services/haptics';
import type { SingleChoiceProps } from '../chips';
import { SearchInput } from '../form/input';
import { Icon } from '../icon';
import { Column } from '../layout';
import { NoResults } from '../states/empty-state';
import { Text } from '../text';
import { RADII, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { Sheet, type SheetProps } from './sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

/** Picks one option and closes. A long list gets a search box. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: SheetProps & SingleChoiceProps<Value>) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchesText = createTextMatcher(searchText);
  const matchingOptions = options.filter((option) => matchesText(option.label.toLowerCase()));

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    sheet.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheet} isFullHeight={isSearchable}>
      {isSearchable && <SearchInput label={t('common.search')} onChangeText={setSearchText} />}
      {matchingOptions.length === 0 && <NoResults />}
      <Column role="radiogroup">
        {matchingOptions.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'info' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              onPress={() => selectValue(option.value)}
              style={[styles.option, isSelected && { backgroundColor: tints.info }]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <Text grow weight={isSelected ? 'bold' : 'regular'} color={color}>
                {option.label}
              </Text>
              {isSelected && <Icon name="checkmark" color="info" />}
            </Touchable>
          );
        })}
      </Column>
    </Sheet>
  );
}

export function SortSheet<Value extends string>(props: SingleChoiceProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  return <OptionSheet title={t('common.sort')} icon="swap-vertical" {...props} />;
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
  },
});
