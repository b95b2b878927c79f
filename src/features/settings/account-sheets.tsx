import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changePassword, deleteAccount, updateProfile, verifyIdentifier } from '@/api/generated';
import { reloadAccount } from '@/api/session';
import { showToast } from '@/lib/toast';
import { discardQueue } from '@/offline/queue-actions';
import { useMember } from '@/stores/membership';
import { clearSession } from '@/stores/session';
import { newPassword, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { describeSentCode, RequestCodeForm, VerifyCodeForm } from '../auth/code-forms';
import { NewPasswordField } from '../auth/new-password-field';

interface AccountSheetProps {
  onClose: () => void;
}

export function NameSheet({ onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const { control, createSubmitHandler } = useAppForm(z.object({ name: requiredText }), {
    name: useMember().account.name,
  });
  const saveName = createSubmitHandler(async (body) => {
    await updateProfile({ body });
    await reloadAccount();
    onClose();
  });
  return (
    <FormSheet
      needsConnection
      control={control}
      title={t('settings.profile')}
      icon="person-outline"
      submitLabel={t('common.save')}
      onSubmit={saveName}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('auth.yourName')} kind="name" autoComplete="name" />
    </FormSheet>
  );
}

/** Verifies the user's email address or phone number, or changes it to a newly verified one. */
export function IdentifierSheet({ currentIdentifier, onClose }: AccountSheetProps & { currentIdentifier: string }) {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  async function verifyCode(body: { identifier: string; code: string }) {
    await verifyIdentifier({ body });
    await reloadAccount();
    onClose();
  }
  return (
    <Sheet
      title={t('auth.verify')}
      subtitle={sentTo ? describeSentCode(sentTo) : t('auth.codeDescription')}
      icon="shield-checkmark-outline"
      onClose={onClose}
    >
      {sentTo ? (
        <VerifyCodeForm identifier={sentTo} onVerify={verifyCode} />
      ) : (
        <RequestCodeForm initialIdentifier={currentIdentifier} onSent={setSentTo} />
      )}
    </Sheet>
  );
}

export function PasswordSheet({ onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const { hasPassword } = useMember().account;
  const { control, createSubmitHandler } = useAppForm(z.object({ currentPassword: z.string(), newPassword }), {
    currentPassword: '',
    newPassword: '',
  });
  const savePassword = createSubmitHandler(async (body) => {
    await changePassword({ body });
    await reloadAccount();
    showToast('success', t('settings.passwordChanged'));
    onClose();
  });
  return (
    <FormSheet
      needsConnection
      control={control}
      title={t('auth.chooseNewPassword')}
      icon="key-outline"
      submitLabel={t('auth.savePassword')}
      onSubmit={savePassword}
      onClose={onClose}
    >
      {hasPassword && (
        <TextField
          control={control}
          name="currentPassword"
          label={t('settings.currentPassword')}
          kind="password"
          autoComplete="current-password"
        />
      )}
      <NewPasswordField control={control} name="newPassword" />
    </FormSheet>
  );
}

export function DeleteAccountSheet({ onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const { hasPassword } = useMember().account;
  const { control, createSubmitHandler } = useAppForm(z.object({ currentPassword: z.string() }), {
    currentPassword: '',
  });
  const confirmDeletion = createSubmitHandler(async (body) => {
    await deleteAccount({ body });
    await discardQueue();
    clearSession();
  });
  return (
    <FormSheet
      needsConnection
      isDestructive
      control={control}
      title={t('settings.deleteAccount')}
      icon="alert-circle-outline"
      tone="danger"
      submitLabel={t('settings.deleteForever')}
      onSubmit={confirmDeletion}
      onClose={onClose}
    >
      <Text>{t('settings.deleteAccountMessage')}</Text>
      {hasPassword && (
        <TextField
          control={control}
          name="currentPassword"
          label={t('settings.currentPassword')}
          kind="password"
          autoComplete="current-password"
        />
      )}
    </FormSheet>
  );
}
