import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError, getErrorBody, isRequestError } from '@/api/errors';
import { isSameJson } from '@/lib/collections';
import { createId } from '@/lib/ids';
import { useServices } from '@/services/device-services';

export interface AppForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  /** Returns a handler that validates, runs `action` once at a time, and shows a refusal beside its field. */
  createSubmitHandler: (action: (values: Output) => unknown) => () => Promise<void>;
  /** Keeps the fields that the user changed, so that an update does not overwrite someone else's edit. */
  pickChangedFields: <Payload extends object>(payload: Payload) => Partial<Payload>;
}

export function useAppForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): AppForm<Values, Output> {
  const { crashReporter } = useServices();
  const [initialValues] = useState(defaultValues);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const isSubmittingRef = useRef(false);

  function showFailure(error: unknown) {
    if (error instanceof Error && !isRequestError(error)) crashReporter.recordError(error);
    const fieldErrors = Object.entries(getErrorBody(error)?.fields ?? {}).filter(
      ([path]) => path.startsWith('custom.') || get(form.getValues(), path) !== undefined,
    );
    fieldErrors.forEach(([path, code], index) =>
      form.setError(path as FieldPath<Values>, { type: 'server', message: code }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) form.setError('root', { type: 'server', message: describeError(error) });
  }

  function createSubmitHandler(action: (values: Output) => unknown) {
    async function runAction(values: Output) {
      try {
        await action(values);
      } catch (error) {
        showFailure(error);
      }
    }
    return async () => {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      try {
        await form.handleSubmit(runAction)();
      } finally {
        isSubmittingRef.current = false;
      }
    };
  }

  function pickChangedFields<Payload extends object>(payload: Payload): Partial<Payload> {
    const values = form.getValues();
    const changedEntries = Object.entries(payload).filter(([name]) => !isSameJson(values[name], initialValues[name]));
    return Object.fromEntries(changedEntries) as Partial<Payload>;
  }

  return { ...form, createSubmitHandler, pickChangedFields };
}

/** The id of the record that a form edits or will create. It is stable, so submitting twice creates one record. */
export function useRecordId(existingId?: string): string {
  const [newId] = useState(createId);
  return existingId ?? newId;
}
