import type { CallOutcome, RecordType } from '@/api/generated';

const ANSWERED_OUTCOMES: Partial<Record<RecordType, CallOutcome[]>> = {
  lead: ['interested', 'not_interested'],
  policy: ['will_renew', 'will_pay', 'not_interested'],
  invoice: ['will_pay', 'spoke'],
};

export const UNREACHED_OUTCOMES: CallOutcome[] = ['no_answer', 'wrong_number'];

/** The days until the suggested next follow-up. The other outcomes suggest none. */
export const FOLLOW_UP_DAY_COUNTS: Partial<Record<CallOutcome, number>> = {
  interested: 3,
  will_renew: 3,
  will_pay: 3,
  call_back: 1,
  no_answer: 1,
};

export function listOutcomes(recordType: RecordType): CallOutcome[] {
  return [...(ANSWERED_OUTCOMES[recordType] ?? ['spoke']), 'call_back', ...UNREACHED_OUTCOMES];
}
