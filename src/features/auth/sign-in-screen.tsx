import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { logIn } from '@/api/generated';
import { startSession } from '@/api/session';
import { Button, LinkButton } from '@/ui/button';
import { email } from '@/ui/form/schemas';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { AuthScreen } from './auth-screen';

const signInSchema = z.object({ email, password: z.string().min(1, 'required') });

export function SignInScreen() {
  const { t } = useTranslation();
  const { control, createSubmitHandler, getValues } = useAppForm(signInSchema, { email: '', password: '' });
  const signIn = createSubmitHandler(async (body) => startSession((await logIn({ body })).data));

  function openCodeScreen(purpose: 'signIn' | 'reset') {
    router.push({ pathname: '/one-time-code', params: { purpose, identifier: getValues('email') } });
  }

  const signUpLink = (
    <Row wrap gap={4} justify="center">
      <Text size={14}>{t('auth.newHere')}</Text>
      <LinkButton label={t('auth.createFreeAccount')} onPress={() => router.push('/sign-up')} />
    </Row>
  );
  return (
    <AuthScreen title={t('auth.signIn')} footer={signUpLink}>
      <TextField control={control} name="email" label={t('fields.email')} kind="email" autoComplete="email" />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        kind="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Row justify="flex-end">
        <LinkButton label={t('auth.forgotPassword')} onPress={() => openCodeScreen('reset')} />
      </Row>
      <FormError control={control} />
      <SubmitButton control={control} submitLabel={t('auth.signIn')} onSubmit={signIn} />
      <Button
        variant="outline"
        icon="keypad-outline"
        label={t('auth.getCode')}
        onPress={() => openCodeScreen('signIn')}
      />
    </AuthScreen>
  );
}
