import { useTranslation } from 'react-i18next';
import type { ProjectRead } from '@/api/generated';
import { formatShortDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useToday } from '@/stores/membership';

export function useProjectProgress({ taskCount, doneCount, dueDate }: ProjectRead): { fraction: number; text: string } {
  const { t } = useTranslation();
  const today = useToday();
  return {
    fraction: taskCount === 0 ? 0 : doneCount / taskCount,
    text: joinDetails(
      taskCount === 0 ? t('projects.noTasks') : t('projects.progress', { doneCount, taskCount }),
      dueDate && t('projects.dueOn', { date: formatShortDate(dueDate, today) }),
    ),
  };
}
