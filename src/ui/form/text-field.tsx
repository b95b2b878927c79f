import { useImperativeHandle, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../button';
import { Field, type ControlledProps } from './field';
import { useFocusOrder } from './focus-order';
import { Input, type InputProps } from './input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and capitalization for each kind of value. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true, enterKeyHint: 'enter', submitBehavior: 'newline', onSubmitEditing: undefined },
  phone: { inputMode: 'tel' },
  email: { ...VERBATIM, inputMode: 'email' },
  verbatim: VERBATIM,
  password: VERBATIM,
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  money: { inputMode: 'decimal', prefix: '₹' },
} satisfies Record<string, Partial<InputProps>>;

type TextFieldProps<Values extends FieldValues, Output> = ControlledProps<Values, Output> &
  Omit<InputProps, 'ref'> & { kind?: keyof typeof INPUT_PROPS_BY_KIND };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  grow,
  kind = 'text',
  tone,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref: focusRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const focusNextInput = useFocusOrder(inputRef);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle(focusRef, () => ({ focus: () => inputRef.current?.focus() }));

  function handleChangeText(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  const revealButton = (
    <IconButton
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Input
        ref={inputRef}
        label={label}
        value={value}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        tone={error ? 'danger' : tone}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusNextInput}
        secureTextEntry={kind === 'password' && !isRevealed}
        trailing={kind === 'password' && revealButton}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </Field>
  );
}
