import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ControlledProps } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Pick<ControlledProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      kind="password"
      autoComplete="new-password"
    />
  );
}
