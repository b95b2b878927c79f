import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updateBookLock, type BookLock } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { useCompanyPath } from '@/stores/membership';
import { DateField } from '@/ui/form/date-fields';
import { optionalText } from '@/ui/form/schemas';
import { useAppForm } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { Text } from '@/ui/text';

const lockSchema = z.object({ lockedThroughDate: optionalText });

export function LockSheet({ lock, onClose }: { lock: BookLock; onClose: () => void }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const { control, createSubmitHandler } = useAppForm(lockSchema, { lockedThroughDate: lock.lockedThroughDate ?? '' });
  const saveLock = createSubmitHandler(async (body) => {
    await updateBookLock({ path, body });
    void invalidateServerData();
    onClose();
  });
  return (
    <FormSheet
      needsConnection
      control={control}
      title={t('books.lock')}
      icon="lock-closed-outline"
      tone="warning"
      submitLabel={t('common.save')}
      onSubmit={saveLock}
      onClose={onClose}
    >
      <Text>{t('books.lockExplanation')}</Text>
      <DateField isClearable control={control} name="lockedThroughDate" label={t('fields.lockedThroughDate')} />
    </FormSheet>
  );
}
