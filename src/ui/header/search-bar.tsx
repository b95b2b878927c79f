import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDebounce } from 'use-debounce';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { Row } from '../layout';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, useTheme } from '../theme';

const DEBOUNCE_DELAY_MS = 250;

export interface Search {
  text: string;
  setText: (text: string) => void;
  /** The `q` parameter: the text once typing has paused, or undefined if it is blank. */
  query: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  return { text, setText, query: (text && debouncedText) || undefined };
}

interface SearchBarProps {
  search: Search;
  placeholder: string;
  autoFocus?: boolean;
  onSort?: () => void;
  onFilter?: () => void;
  isFiltered?: boolean;
}

export function SearchBar({ search, placeholder, autoFocus, onSort, onFilter, isFiltered }: SearchBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap={0} style={[styles.bar, { backgroundColor: colors.headerFill, borderColor: colors.headerBorder }]}>
      <Icon name="search" color="headerMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.headerMuted}
        value={search.text}
        onChangeText={search.setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.onHeader }]}
      />
      {search.text ? (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          color="headerMuted"
          onPress={() => search.setText('')}
        />
      ) : null}
      {onSort && <IconButton label={t('common.sort')} icon="swap-vertical" color="onHeader" onPress={onSort} />}
      {onFilter && (
        <IconButton
          label={t('common.filters')}
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color="onHeader"
          onPress={onFilter}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.input, borderWidth: 1, paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
