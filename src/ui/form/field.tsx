import { createContext, use, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldErrorCode } from '@/api/generated';
import { Text } from '../text';

/** Scrolls the enclosing form to a view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The props of every field that is bound to a form. */
export interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

/** A field error's message is a key of the `fieldErrors` catalog, from the form's schema or from the server. */
export function FieldErrorText({ error }: { error: Pick<FieldError, 'message'> | undefined }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" size={13} color="danger">
      {t([`fieldErrors.${error.message as FieldErrorCode}`, 'fieldErrors.invalid'])}
    </Text>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
  grow?: boolean;
  /** Takes the form's field ref where there is no text input to focus, so that an error scrolls into view. */
  focusRef?: Ref<{ focus: () => void }>;
  /** Set for a field that the form cannot focus, because it is one of several inside a single form value. */
  scrollsToError?: boolean;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, grow, focusRef, scrollsToError, children }: FieldProps) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }));
  const needsScroll = scrollsToError && error !== undefined;
  useEffect(() => {
    if (needsScroll && viewRef.current) scrollToView?.(viewRef.current);
  }, [needsScroll, scrollToView]);
  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, grow && styles.grow]}>
      <Text size={13} weight="medium" color="muted">
        {label}
      </Text>
      {children}
      <FieldErrorText error={error} />
      {hint && !error ? (
        <Text size={13} color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  grow: { flex: 1, minWidth: 0 },
});
