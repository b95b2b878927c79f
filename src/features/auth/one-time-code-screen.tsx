import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyOtp } from '@/api/generated';
import { startSession } from '@/api/session';
import { LinkButton } from '@/ui/button';
import { AuthScreen } from './auth-screen';
import { describeSentCode, RequestCodeForm, VerifyCodeForm } from './code-forms';

/** Signs in, signs up or, with `purpose=reset`, sets a new password. */
export function OneTimeCodeScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ purpose?: string; identifier?: string }>();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const isReset = params.purpose === 'reset';
  const links = (
    <>
      {sentTo && <LinkButton label={t('auth.changeIdentifier')} onPress={() => setSentTo(null)} />}
      <LinkButton label={t('auth.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />
    </>
  );
  return (
    <AuthScreen
      title={t(isReset ? 'auth.resetPassword' : 'auth.getCode')}
      description={sentTo ? describeSentCode(sentTo) : t('auth.codeDescription')}
      footer={links}
    >
      {sentTo ? (
        <VerifyCodeForm
          identifier={sentTo}
          asksForPassword={isReset}
          onVerify={async (body) => startSession((await verifyOtp({ body })).data)}
        />
      ) : (
        <RequestCodeForm initialIdentifier={params.identifier ?? ''} onSent={setSentTo} />
      )}
    </AuthScreen>
  );
}
