import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionList } from '../action-grid';
import { ActionSheet } from '../sheets/action-sheet';
import type { SheetProps } from '../sheets/sheet';
import { HeaderButton } from './header';

/** The three-dot button and its sheet. It renders nothing when no action is available. */
export function HeaderMenu(props: Omit<SheetProps, 'onClose'> & { actions: ActionList }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.actions.some(Boolean)) return null;
  return (
    <>
      <HeaderButton label={t('common.moreActions')} icon="ellipsis-vertical" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
