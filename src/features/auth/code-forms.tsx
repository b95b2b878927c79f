/** The two steps of verifying an email address or phone number. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestOtp } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatPhone } from '@/lib/phone';
import { usePreferences } from '@/stores/preferences';
import { LinkButton } from '@/ui/button';
import { createPatternSchema, identifier as identifierSchema, newPassword } from '@/ui/form/schemas';
import { FormError, SubmitButton } from '@/ui/form/submit-button';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { useCommand } from '@/ui/use-command';
import { NewPasswordField } from './new-password-field';

const RESEND_DELAY_SECONDS = 30;

const requestSchema = z.object({ identifier: identifierSchema });
const code = createPatternSchema(/^\d{6}$/, 'code_invalid');

async function sendCode(identifier: string): Promise<void> {
  await requestOtp({ body: { identifier, language: usePreferences.getState().language } });
}

export function describeSentCode(identifier: string): string {
  return i18n.t('auth.codeSent', { identifier: identifier.includes('@') ? identifier : formatPhone(identifier) });
}

export function RequestCodeForm({
  initialIdentifier,
  onSent,
}: {
  initialIdentifier: string;
  onSent: (identifier: string) => void;
}) {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(requestSchema, { identifier: initialIdentifier });
  const requestCode = createSubmitHandler(async ({ identifier }) => {
    await sendCode(identifier);
    onSent(identifier);
  });
  return (
    <>
      <TextField
        control={control}
        name="identifier"
        label={t('auth.identifier')}
        kind="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={requestCode}
      />
      <FormError control={control} />
      <SubmitButton needsConnection control={control} submitLabel={t('auth.sendCode')} onSubmit={requestCode} />
    </>
  );
}

function ResendLink({ identifier }: { identifier: string }) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;
  const resend = useCommand(async () => {
    await sendCode(identifier);
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  });
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);
  const label = isWaiting ? t('auth.resendIn', { seconds: remainingSeconds }) : t('auth.resend');
  return <LinkButton label={label} isDisabled={isWaiting || resend.isRunning} onPress={resend.run} />;
}

interface VerifyCodeFormProps {
  identifier: string;
  asksForPassword?: boolean;
  onVerify: (proof: { identifier: string; code: string; newPassword?: string }) => Promise<void>;
}

export function VerifyCodeForm({ identifier, asksForPassword, onVerify }: VerifyCodeFormProps) {
  const { t } = useTranslation();
  const schema = z.object({ code, newPassword: asksForPassword ? newPassword : z.string() });
  const { control, createSubmitHandler } = useAppForm(schema, { code: '', newPassword: '' });
  const verifyCode = createSubmitHandler((values) =>
    onVerify({ identifier, code: values.code, newPassword: values.newPassword || undefined }),
  );
  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('auth.code')}
        kind="digits"
        maxLength={6}
        autoComplete="one-time-code"
        autoFocus
      />
      {asksForPassword && <NewPasswordField control={control} name="newPassword" />}
      <FormError control={control} />
      <SubmitButton needsConnection control={control} submitLabel={t('auth.verify')} onSubmit={verifyCode} />
      <ResendLink identifier={identifier} />
    </>
  );
}
