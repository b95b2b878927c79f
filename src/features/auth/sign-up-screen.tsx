import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signUp } from '@/api/generated';
import { startSession } from '@/api/session';
import { Button, LinkButton } from '@/ui/button';
import { email, newPassword, requiredText } from '@/ui/form/schemas';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { AuthScreen } from './auth-screen';

const signUpSchema = z.object({ name: requiredText, email, password: newPassword });

export function SignUpScreen() {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(signUpSchema, { name: '', email: '', password: '' });
  const createAccount = createSubmitHandler(async (body) => startSession((await signUp({ body })).data));
  return (
    <AuthScreen
      title={t('auth.createFreeAccount')}
      footer={<LinkButton label={t('auth.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />}
    >
      <TextField control={control} name="name" label={t('auth.yourName')} kind="name" autoComplete="name" />
      <TextField control={control} name="email" label={t('fields.email')} kind="email" autoComplete="email" />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        kind="password"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={createAccount}
      />
      <FormError control={control} />
      <SubmitButton control={control} submitLabel={t('auth.createAccount')} onSubmit={createAccount} />
      <Button
        variant="outline"
        icon="keypad-outline"
        label={t('auth.signUpWithCode')}
        onPress={() => router.push('/one-time-code')}
      />
    </AuthScreen>
  );
}
