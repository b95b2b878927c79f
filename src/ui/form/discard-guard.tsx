import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/confirm-sheet';

export function DiscardSheet({ onConfirm, onClose }: { onConfirm: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

/** Asks before the back button or gesture leaves a form that has unsaved input. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return <DiscardSheet onConfirm={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />;
}
