import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CallOutcome, type LeadUpdate } from '@/api/generated';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { useSave } from '@/offline/use-save';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { optionalLongText, optionalText, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { FormSheet } from '@/ui/sheets/form-sheet';
import { useLead } from '../leads/queries';
import { DueTimeField, useGetMorning } from '../reminders/due-time-field';
import { FOLLOW_UP_DAY_COUNTS, listOutcomes, UNREACHED_OUTCOMES } from './outcomes';
import { clearCall, useCallStore, type Call } from './start-call';

const MAX_TASK_TITLE_LENGTH = 200;

const callSchema = z.object({
  callOutcome: requiredText.pipe(z.enum(CallOutcome)),
  body: optionalLongText,
  nextFollowUp: optionalText,
});

/** A lead has its own follow-up time. For any other record, the follow-up is a task. */
function useLogCall({ recordType, recordId, name }: Call): (values: z.output<typeof callSchema>) => Promise<void> {
  const { t } = useTranslation();
  const save = useSave();
  const noteId = useRecordId();
  const taskId = useRecordId();
  const lead = useLead(recordType === 'lead' ? recordId : '').data;

  return async ({ nextFollowUp, ...note }) => {
    await save({ type: 'note.create', recordId: noteId, payload: { recordType, recordId, ...note } }, { title: name });
    if (recordType === 'lead') {
      const payload: LeadUpdate = { nextFollowUp };
      if (lead?.stage === 'new' && !UNREACHED_OUTCOMES.includes(note.callOutcome)) payload.stage = 'contacted';
      await save({ type: 'lead.update', recordId, payload }, { title: name });
    } else if (nextFollowUp) {
      const title = t('common.callName', { name }).slice(0, MAX_TASK_TITLE_LENGTH);
      const payload = { title, recordType, recordId, isFollowUp: true, dueAt: nextFollowUp, remindAt: nextFollowUp };
      await save({ type: 'task.create', recordId: taskId, payload }, { title });
    }
  };
}

function CallOutcomeSheet({ call }: { call: Call }) {
  const { t } = useTranslation();
  const logCall = useLogCall(call);
  const getMorning = useGetMorning();
  const { control, getValues, setValue, createSubmitHandler } = useAppForm(callSchema, {
    callOutcome: '',
    body: '',
    nextFollowUp: '',
  });
  const { field, fieldState } = useController({ control, name: 'callOutcome' });
  const outcomes = listOutcomes(call.recordType);
  const selectedOutcome = outcomes.find((outcome) => outcome === field.value);

  function suggestFollowUp(outcome: CallOutcome | undefined): string {
    const dayCount = outcome && FOLLOW_UP_DAY_COUNTS[outcome];
    return dayCount ? getMorning(dayCount) : '';
  }

  function selectOutcome(outcome: CallOutcome) {
    const hasOwnTime = getValues('nextFollowUp') !== suggestFollowUp(selectedOutcome);
    if (!hasOwnTime) setValue('nextFollowUp', suggestFollowUp(outcome));
    field.onChange(outcome);
  }

  const saveCall = createSubmitHandler(async (values) => {
    await logCall(values);
    clearCall();
  });

  return (
    <FormSheet
      control={control}
      title={t('calls.title')}
      subtitle={joinDetails(call.name, formatPhone(call.phone))}
      icon="call-outline"
      submitLabel={t('calls.save')}
      onSubmit={saveCall}
      onClose={clearCall}
    >
      <Field label={t('fields.callOutcome')} error={fieldState.error}>
        <ChipGroup
          options={outcomes.map((value) => ({ value, label: t(`calls.outcomes.${value}`) }))}
          value={selectedOutcome}
          onChange={selectOutcome}
        />
      </Field>
      <TextField control={control} name="body" label={t('fields.note')} kind="multiline" growsFromOneLine />
      <DueTimeField control={control} name="nextFollowUp" label={t('fields.nextFollowUp')} />
    </FormSheet>
  );
}

/** Shows the sheet over whichever screen started the call. A call does not outlive its company's screens. */
export function CallOutcomeHost() {
  const call = useCallStore((state) => state.call);
  useEffect(() => clearCall, []);
  return call && <CallOutcomeSheet key={call.recordId} call={call} />;
}
