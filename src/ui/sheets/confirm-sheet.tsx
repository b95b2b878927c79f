import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast } from '@/lib/toast';
import { Button } from '../button';
import { Row } from '../layout';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Only for what cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  // An earlier toast would cover the message.
  useEffect(hideToast, []);
  return (
    <Sheet title={title} icon="alert-circle-outline" tone="danger" onClose={onClose}>
      <Text>{message}</Text>
      <Row align="stretch">
        <Button grow variant="outline" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
        <Button grow variant="destructive" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      </Row>
    </Sheet>
  );
}
