import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { Column, Row } from '../layout';
import { Notice } from '../notice';

interface FormPartProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** A failure that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({ control }: FormPartProps<Values, Output>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" text={message} /> : null;
}

export interface SubmitProps {
  submitLabel: string;
  onSubmit: () => void;
  /** Set for a write that cannot be queued: without a network the button is disabled and says why. */
  needsConnection?: boolean;
  isDestructive?: boolean;
}

export function SubmitButton<Values extends FieldValues, Output>({
  control,
  submitLabel,
  onSubmit,
  needsConnection,
  isDestructive,
}: FormPartProps<Values, Output> & SubmitProps) {
  const { isSubmitting } = useFormState({ control });
  return (
    <Button
      variant={isDestructive ? 'destructive' : 'primary'}
      label={submitLabel}
      isLoading={isSubmitting}
      needsConnection={needsConnection}
      onPress={onSubmit}
    />
  );
}

export interface FormActionProps extends SubmitProps {
  /** A button to the left of the submit button. */
  secondaryButton?: ReactNode;
}

/** The content of a form's footer. */
export function FormActions<Values extends FieldValues, Output>({
  control,
  secondaryButton,
  ...submit
}: FormPartProps<Values, Output> & FormActionProps) {
  return (
    <>
      <FormError control={control} />
      <Row align="stretch">
        {secondaryButton}
        <Column grow>
          <SubmitButton control={control} {...submit} />
        </Column>
      </Row>
    </>
  );
}
