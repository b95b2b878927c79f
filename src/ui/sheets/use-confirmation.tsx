import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';
import { useCommand } from '../use-command';

interface ConfirmationText {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Runs `action` once the user confirms. The caller renders `sheet`. */
export function useConfirmation(
  text: ConfirmationText,
  action: () => Promise<unknown>,
): { openSheet: () => void; sheet: ReactNode } {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const command = useCommand(() => action().finally(closeSheet));
  return {
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <ConfirmSheet {...text} isLoading={command.isRunning} onConfirm={command.run} onClose={closeSheet} />
    ),
  };
}
