import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { joinDetails } from '@/lib/text';
import { useServices } from '@/services/device-services';
import { Icon, type IconName } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { MAX_FONT_SCALE, RADII, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';

/** True inside a sheet, where a text input must be the sheet's own to stay above the keyboard. */
export const IsInSheetContext = createContext(false);

function useBoxStyle(tone: Tone | undefined, isFocused: boolean): ViewStyle[] {
  const { colors, tints } = useTheme();
  if (tone) return [styles.box, { backgroundColor: tints[tone], borderColor: colors[tone] }];
  return [styles.box, { backgroundColor: colors.inset, borderColor: isFocused ? colors.info : colors.border }];
}

export interface InputProps extends TextInputProps {
  label: string;
  /** Marks the box: `danger` for an error, `warning` for a value to check. */
  tone?: Tone;
  prefix?: string;
  /** Makes a multiline input start one line high, as in a chat. */
  growsFromOneLine?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, tone, prefix, trailing, growsFromOneLine, onBlur, ...props }: InputProps) {
  const { colors, colorScheme } = useTheme();
  const { SheetTextInput } = useServices();
  const InputComponent = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap={4} style={useBoxStyle(tone, isFocused)}>
      {prefix ? (
        <Text aria-hidden size={16} color="muted">
          {prefix}
        </Text>
      ) : null}
      <InputComponent
        aria-label={label}
        placeholderTextColor={colors.muted}
        numberOfLines={growsFromOneLine && !props.value ? 1 : undefined}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          growsFromOneLine && styles.growing,
          { color: colors.text },
        ]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

/** The search box above a list in a sheet or card. */
export function SearchInput(props: Pick<InputProps, 'label' | 'onChangeText' | 'autoCapitalize'>) {
  return <Input {...props} placeholder={props.label} autoCorrect={false} maxLength={200} />;
}

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  /** Null leaves the whole width to the text. */
  icon?: IconName | null;
  /** Replaces the icon. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  trailing,
  tone,
  onPress,
}: PickerBoxProps) {
  return (
    <Touchable label={joinDetails(label, text)} onPress={onPress} style={[useBoxStyle(tone, false), styles.picker]}>
      <Text grow size={16} color={text ? 'text' : 'muted'} numberOfLines={1}>
        {text || placeholder}
      </Text>
      {trailing ?? (icon && <Icon name={icon} size={18} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 50, borderWidth: 1, borderRadius: RADII.input, paddingLeft: 12 },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, paddingVertical: 12, textAlignVertical: 'top' },
  growing: { minHeight: 48, maxHeight: 132 },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 12 },
});
