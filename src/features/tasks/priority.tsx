import { useTranslation } from 'react-i18next';
import { Priority } from '@/api/generated';
import { i18n } from '@/i18n';
import { Badge } from '@/ui/badge';
import type { Option } from '@/ui/chips';

export function listPriorityOptions(): Option<Priority>[] {
  return Object.values(Priority).map((value) => ({ value, label: i18n.t(`tasks.priorities.${value}`) }));
}

/** Only a high priority is marked, so that it stands out in a list. */
export function PriorityBadge({ priority }: { priority: Priority }) {
  const { t } = useTranslation();
  return priority === 'high' && <Badge label={t('tasks.priorities.high')} tone="danger" icon="flag" />;
}
