import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updateProfile } from '@/api/generated';
import { reloadAccount, signOut } from '@/api/session';
import { LinkButton } from '@/ui/button';
import { requiredText } from '@/ui/form/schemas';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { AuthScreen } from './auth-screen';

const nameSchema = z.object({ name: requiredText });

/** Shown after a sign-up by one-time code, which takes no name. */
export function YourNameScreen() {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(nameSchema, { name: '' });
  const saveName = createSubmitHandler(async (body) => {
    await updateProfile({ body });
    await reloadAccount();
  });
  return (
    <AuthScreen
      title={t('auth.welcome')}
      description={t('auth.nameReason')}
      footer={<LinkButton label={t('auth.signOut')} onPress={signOut} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('auth.yourName')}
        kind="name"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={saveName}
      />
      <FormError control={control} />
      <SubmitButton needsConnection control={control} submitLabel={t('common.continue')} onSubmit={saveName} />
    </AuthScreen>
  );
}
