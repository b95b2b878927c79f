import { Picker } from '@react-native-picker/picker';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../theme';
import type { ChoiceFieldProps } from './choice-fields';
import { Field } from './field';

/** The system's picker, for an enum that is too long for chips and too short for a search. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error} focusRef={ref}>
      <View style={[styles.box, { backgroundColor: colors.inset, borderColor: colors.border }]}>
        <Picker
          accessibilityLabel={fieldProps.label}
          prompt={fieldProps.label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.muted}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.inset }]}
          itemStyle={[styles.wheel, { color: colors.text }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADII.input, overflow: 'hidden', paddingHorizontal: 8 },
  picker: { minHeight: 48, borderWidth: 0, fontSize: 16 },
  wheel: { height: 120, fontSize: 16 },
});
