import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from '../form/discard-guard';
import { FormActions, type FormActionProps } from '../form/submit-button';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps<Values extends FieldValues, Output> extends SheetProps, FormActionProps {
  control: Control<Values, unknown, Output>;
  children: ReactNode;
}

/** A short form in a sheet. Closing it with unsaved input asks first. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  subtitle,
  icon,
  tone,
  onClose,
  control,
  children,
  ...actionProps
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        icon={icon}
        tone={tone}
        footer={<FormActions control={control} {...actionProps} />}
        isSwipeDisabled={isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        {children}
      </Sheet>
      {isConfirming && <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
