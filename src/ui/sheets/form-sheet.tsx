import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from '../form/discard-guard';
import { FormError, SubmitButton, type SubmitProps } from '../form/submit-button';
import { Column, Row } from '../layout';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps<Values extends FieldValues, Output> extends SheetProps, SubmitProps {
  control: Control<Values, unknown, Output>;
  /** A button to the left of the submit button. */
  secondaryButton?: ReactNode;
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
  secondaryButton,
  children,
  ...submit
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
        isSwipeDisabled={isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        {children}
        <FormError control={control} />
        <Row align="stretch">
          {secondaryButton}
          <Column grow>
            <SubmitButton control={control} {...submit} />
          </Column>
        </Row>
      </Sheet>
      {isConfirming && <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
