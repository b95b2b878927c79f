import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ProjectRead } from '@/api/generated';
import { useSave } from '@/offline/use-save';
import { DateField } from '@/ui/form/date-fields';
import { optionalLongText, optionalText, requiredText } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/text-field';
import { useAppForm, useRecordId } from '@/ui/form/use-app-form';
import { Card } from '@/ui/layout';
import { goBack, useRouteId } from '@/ui/navigation';
import { FormScreen } from '@/ui/screens/form-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { useProject } from './queries';

const projectSchema = z.object({ name: requiredText, dueDate: optionalText, note: optionalLongText });

export function ProjectFormScreen({ project }: { project?: ProjectRead }) {
  const { t } = useTranslation();
  const save = useSave();
  const recordId = useRecordId(project?.id);
  const { control, createSubmitHandler, pickChangedFields } = useAppForm(projectSchema, {
    name: project?.name ?? '',
    dueDate: project?.dueDate ?? '',
    note: project?.note ?? '',
  });

  const saveProject = createSubmitHandler(async (payload) => {
    const options = { title: payload.name, isFullEdit: true };
    if (project) {
      await save({ type: 'project.update', recordId, payload: pickChangedFields(payload) }, options);
      goBack();
    } else {
      await save({ type: 'project.create', recordId, payload }, options);
      router.replace(`/projects/${recordId}`);
    }
  });

  return (
    <FormScreen
      control={control}
      title={t(project ? 'projects.edit' : 'projects.new')}
      submitLabel={t('projects.save')}
      onSubmit={saveProject}
    >
      <Card gap={14}>
        <TextField control={control} name="name" label={t('fields.name')} />
        <DateField control={control} name="dueDate" label={t('fields.dueDate')} isClearable />
        <TextField control={control} name="note" label={t('fields.note')} kind="multiline" />
      </Card>
    </FormScreen>
  );
}

export function EditProjectScreen() {
  const { t } = useTranslation();
  const project = useProject(useRouteId());
  return project.data ? (
    <ProjectFormScreen project={project.data} />
  ) : (
    <FallbackScreen title={t('projects.edit')} state={project} />
  );
}
