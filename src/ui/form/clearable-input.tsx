import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../button';
import { Column, Row } from '../layout';

interface ClearableInputProps {
  label: string;
  canClear: boolean;
  onClear: () => void;
  children: ReactNode;
}

/** Puts a Clear button beside a picker, which has no text to delete. */
export function ClearableInput({ label, canClear, onClear, children }: ClearableInputProps) {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <Column grow>{children}</Column>
      {canClear && (
        <IconButton label={t('common.clearField', { label })} icon="close-circle-outline" onPress={onClear} />
      )}
    </Row>
  );
}
