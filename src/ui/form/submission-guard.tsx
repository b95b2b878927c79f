import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { BackHandler, StyleSheet, View } from 'react-native';

/** Keeps the user on a form while it is being saved, so that a refusal is seen and loses no input. */
export function SubmissionGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const navigation = useNavigation();
  const { isSubmitting } = useFormState({ control });

  useEffect(() => {
    if (!isSubmitting) return;
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      subscription.remove();
    };
  }, [isSubmitting, navigation]);

  // The view covers the screen and takes its touches.
  return isSubmitting && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
