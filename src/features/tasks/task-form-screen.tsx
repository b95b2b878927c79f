import { differenceInMinutes, subMinutes } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Priority, RecordType, type TaskRead, type TaskUpdate } from '@/api/generated';
import { i18n } from '@/i18n';
import { showToast } from '@/lib/toast';
import { useSave } from '@/offline/use-save';
import { useMember } from '@/stores/membership';
import { ChipField, SelectField } from '@/ui/form/choice-fields';
import { optionalLongText, optionalText, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { DueTimeField } from '../reminders/due-time-field';
import { useMemberOptions } from '../team/queries';
import { LinkInput } from './link-input';
import { listPriorityOptions } from './priority';
import { useProjectOptions } from './projects/queries';
import { useTask } from './queries';

const taskSchema = z.object({
  title: requiredText,
  dueAt: optionalText,
  // How long before `dueAt` the reminder comes.
  reminderMinutes: optionalText,
  priority: z.enum(Priority),
  assigneeId: requiredText,
  projectId: optionalText,
  link: z.object({ recordType: z.enum(RecordType).nullish(), recordId: z.string().nullish() }),
  note: optionalLongText,
});

function listReminderOptions() {
  return [
    { value: '0', label: i18n.t('tasks.reminders.onTime') },
    { value: '60', label: i18n.t('tasks.reminders.hourBefore') },
    { value: '1440', label: i18n.t('tasks.reminders.dayBefore') },
    { value: '', label: i18n.t('tasks.reminders.none') },
  ];
}

function getReminderMinutes(task: TaskRead | undefined): string {
  if (!task?.dueAt) return '0';
  return task.remindAt ? String(differenceInMinutes(task.dueAt, task.remindAt)) : '';
}

export function TaskFormScreen({ task }: { task?: TaskRead }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ projectId?: string; recordType?: RecordType; recordId?: string }>();
  const { userId } = useMember();
  const save = useSave();
  const recordId = useRecordId(task?.id);
  const parent = task ?? params;
  const initialLink = { recordType: parent.recordType, recordId: parent.recordId, recordTitle: task?.recordTitle };
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(taskSchema, {
    title: task?.title ?? '',
    dueAt: task?.dueAt ?? '',
    reminderMinutes: getReminderMinutes(task),
    priority: task?.priority ?? 'medium',
    assigneeId: task?.assigneeId ?? userId,
    projectId: parent.projectId ?? '',
    link: initialLink,
    note: task?.note ?? '',
  });
  const linkField = useController({ control, name: 'link' }).field;
  const hasDueTime = Boolean(useWatch({ control, name: 'dueAt' }));

  const saveTask = createSubmitHandler(async ({ link, reminderMinutes, ...fields }) => {
    const { dueAt } = fields;
    const remindAt = dueAt && reminderMinutes && subMinutes(dueAt, Number(reminderMinutes)).toISOString();
    const options = { title: fields.title, isFullEdit: true };
    if (task) {
      const payload: TaskUpdate = { ...pickChangedFields(fields), ...pickChangedFields({ link }).link };
      if (Object.keys(pickChangedFields({ dueAt, reminderMinutes })).length > 0) payload.remindAt = remindAt;
      await save({ type: 'task.update', recordId, payload }, options);
    } else {
      const result = await save({ type: 'task.create', recordId, payload: { ...fields, ...link, remindAt } }, options);
      // Home and Today list only the user's own tasks that are due soon, so the previous screen may not change.
      if (result === 'applied')
        showToast('success', t('tasks.added'), {
          label: t('tasks.view'),
          onPress: () => router.push(`/tasks/${recordId}`),
        });
    }
    goBack();
  });

  return (
    <FormScreen
      control={control}
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      submitLabel={t('tasks.save')}
      onSubmit={saveTask}
    >
      <Card gap={14}>
        <TextField control={control} name="title" label={t('fields.title')} />
        <DueTimeField control={control} name="dueAt" label={t('fields.dueAt')} />
        {hasDueTime && (
          <ChipField
            control={control}
            name="reminderMinutes"
            label={t('fields.remindAt')}
            options={listReminderOptions()}
          />
        )}
        <ChipField control={control} name="priority" label={t('fields.priority')} options={listPriorityOptions()} />
      </Card>
      <Card gap={14}>
        <SelectField control={control} name="assigneeId" label={t('fields.assigneeId')} options={useMemberOptions()} />
        <LinkInput link={linkField.value} onChange={linkField.onChange} />
        <SelectField
          control={control}
          name="projectId"
          label={t('fields.projectId')}
          options={[{ value: '', label: t('projects.none') }, ...useProjectOptions()]}
        />
        <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
      </Card>
    </FormScreen>
  );
}

export function EditTaskScreen() {
  const { t } = useTranslation();
  const task = useTask(useRouteId());
  return task.data ? <TaskFormScreen task={task.data} /> : <FallbackScreen title={t('tasks.edit')} state={task} />;
}
