import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignLeads, type LeadRead } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { SelectionBar, type RowSelection } from '@/ui/row-selection';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { useCommand } from '@/ui/use-command';
import { useAssigneeOptions } from './options';

export function AssignBar({ selection }: { selection: RowSelection<LeadRead> }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const options = useAssigneeOptions(t('leads.unassigned'));
  const [isChoosing, setIsChoosing] = useState(false);
  const ids = selection.items.map((lead) => lead.id);
  const label = t('leads.assignCount', { count: ids.length });

  const assignment = useCommand(async (assigneeId: string) => {
    await assignLeads({ path, body: { ids, assigneeId: assigneeId || null } });
    showToast('success', t('leads.assigned', { count: ids.length }));
    selection.toggleMode();
  });

  return (
    <SelectionBar selection={selection}>
      <Button
        grow
        needsConnection
        label={label}
        isDisabled={ids.length === 0}
        isLoading={assignment.isRunning}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={label}
          icon="person-circle-outline"
          options={options}
          value={undefined}
          onChange={assignment.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </SelectionBar>
  );
}
