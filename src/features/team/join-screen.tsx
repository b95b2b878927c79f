import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { acceptInvitation } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useSessionStore } from '@/stores/session';
import { LinkButton } from '@/ui/button';
import { requiredText } from '@/ui/form/schemas';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { AuthScreen } from '../auth/auth-screen';
import { openNewCompany } from '../companies/switching';
import { requestJoin, useJoinRequest } from './join-request';

// A pasted link ends with the code.
const joinSchema = z.object({ code: requiredText.transform((text) => text.slice(text.lastIndexOf('/') + 1)) });

export function JoinScreen() {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(joinSchema, {
    code: useJoinRequest((request) => request.code) ?? '',
  });
  const joinTeam = createSubmitHandler(async (body) => {
    const { company } = (await acceptInvitation({ body })).data;
    await openNewCompany(company.id);
    showToast('success', t('team.joined', { company: company.name }));
    requestJoin(null);
  });
  return (
    <AuthScreen
      title={t('team.join')}
      description={t('team.joinHint')}
      footer={<LinkButton label={t('common.notNow')} onPress={() => requestJoin(null)} />}
    >
      <TextField
        control={control}
        name="code"
        label={t('team.code')}
        kind="code"
        enterKeyHint="go"
        onSubmitEditing={joinTeam}
      />
      <FormError control={control} />
      <SubmitButton needsConnection control={control} submitLabel={t('team.acceptInvitation')} onSubmit={joinTeam} />
    </AuthScreen>
  );
}

/** The target of an invitation link. It keeps the code through sign-in or sign-up. */
export function JoinLinkScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const isRequested = useJoinRequest((request) => request.code === code);
  useEffect(() => requestJoin(code), [code]);
  return isRequested ? <Redirect href={isSignedIn ? '/join-team' : '/sign-up'} /> : null;
}
