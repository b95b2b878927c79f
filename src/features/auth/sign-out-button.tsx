import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/session';
import { useQueueStore } from '@/offline/queue-store';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheets/confirm-sheet';

export function SignOutButton() {
  const { t } = useTranslation();
  const unsyncedCount = useQueueStore((state) => state.statuses.size);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={unsyncedCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.unsyncedCount', { count: unsyncedCount })}
          message={t('sync.signOutMessage')}
          confirmLabel={t('sync.signOutAnyway')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
