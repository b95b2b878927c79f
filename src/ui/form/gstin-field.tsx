import type { FieldValues } from 'react-hook-form';
import { normalizeGstin } from '@/lib/gstin';
import type { ControlledProps } from './field';
import { TextField } from './text-field';

interface GstinFieldProps<Values extends FieldValues, Output> extends ControlledProps<Values, Output> {
  /** Called with the state of a GSTIN once it has been typed in full. */
  onStateCode: (stateCode: string) => void;
}

export function GstinField<Values extends FieldValues, Output>({
  onStateCode,
  ...props
}: GstinFieldProps<Values, Output>) {
  function reportStateCode(text: string) {
    const gstin = normalizeGstin(text);
    if (gstin) onStateCode(gstin.slice(0, 2));
  }
  return <TextField {...props} kind="code" onChangeText={reportStateCode} />;
}
