import { useTranslation } from 'react-i18next';
import type { Permission } from '@/api/generated';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { useMemberOptions } from './queries';

interface AssigneeSheetProps {
  recordTitle: string;
  assigneeId: string | null | undefined;
  /** Lists only the members who have it. */
  permission?: Permission;
  onAssign: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({ recordTitle, assigneeId, permission, onAssign, onClose }: AssigneeSheetProps) {
  const { t } = useTranslation();
  const memberOptions = useMemberOptions(permission);
  return (
    <OptionSheet
      title={t('leads.assign')}
      subtitle={recordTitle}
      icon="person-circle-outline"
      options={[{ value: '', label: t('leads.unassigned') }, ...memberOptions]}
      value={assigneeId ?? ''}
      onChange={(selectedId) => onAssign(selectedId || null)}
      onClose={onClose}
    />
  );
}
