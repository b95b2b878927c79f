import type { FieldValues } from 'react-hook-form';
import { i18n } from '@/i18n';
import { isStateCode, STATE_CODES } from '@/lib/gstin';
import type { Option } from '../chips';
import { SelectField } from './choice-fields';
import type { ControlledProps } from './field';

export function getStateName(stateCode: string): string {
  return isStateCode(stateCode) ? i18n.t(`states.${stateCode}`) : stateCode;
}

/** 27 Maharashtra */
export function formatState(stateCode: string): string {
  return `${stateCode} ${getStateName(stateCode)}`;
}

export function listStateOptions(): Option<string>[] {
  const sortedCodes = [...STATE_CODES].sort((left, right) => (getStateName(left) < getStateName(right) ? -1 : 1));
  return sortedCodes.map((code) => ({ value: code, label: `${getStateName(code)} (${code})` }));
}

export function StateField<Values extends FieldValues, Output>(props: ControlledProps<Values, Output>) {
  return <SelectField {...props} options={listStateOptions()} />;
}
