import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from './device-services';

function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  // An effect event, because opening again on a re-render would reset what the user has selected so far.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ mode, value, onValueChange: (_, date) => onConfirm(date), onDismiss: onCancel }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** The iOS picker is an inline view, so it needs a dialog around it. */
function IosDatePicker({ mode, value, colorScheme, colors, onConfirm, onCancel }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={`${i18n.language}-IN`}
            themeVariant={colorScheme}
            value={selectedValue}
            onValueChange={(_, date) => setSelectedValue(date)}
          />
          <View style={styles.buttons}>
            <Button title={t('common.cancel')} color={colors.info} onPress={onCancel} />
            <Button title={t('common.done')} color={colors.info} onPress={() => onConfirm(selectedValue)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: 24, padding: 12 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
