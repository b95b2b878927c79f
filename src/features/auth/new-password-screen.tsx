import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changePassword } from '@/api/generated';
import { reloadAccount, signOut } from '@/api/session';
import { LinkButton } from '@/ui/button';
import { newPassword } from '@/ui/form/schemas';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { useAppForm } from '@/ui/form/use-app-form';
import { AuthScreen } from './auth-screen';
import { NewPasswordField } from './new-password-field';

const newPasswordSchema = z.object({ newPassword });

/** Shown after the first verification of an email address erased the password that was set before it. */
export function NewPasswordScreen() {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(newPasswordSchema, { newPassword: '' });
  const savePassword = createSubmitHandler(async (body) => {
    await changePassword({ body });
    await reloadAccount();
  });
  return (
    <AuthScreen
      title={t('auth.chooseNewPassword')}
      description={t('auth.newPasswordReason')}
      footer={<LinkButton label={t('auth.signOut')} onPress={signOut} />}
    >
      <NewPasswordField control={control} name="newPassword" />
      <FormError control={control} />
      <SubmitButton needsConnection control={control} submitLabel={t('auth.savePassword')} onSubmit={savePassword} />
    </AuthScreen>
  );
}
