import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderKind, type PolicyRead } from '@/api/generated';
import { isSameJson } from '@/lib/collections';
import { usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header/header';
import { SelectionBar, SelectionButton, useRowSelection, type RowSelection } from '@/ui/row-selection';
import { ListScreen } from '@/ui/screens/list-screen';
import { ListExportButton } from '../../exports/list-export-button';
import { NO_POLICY_FILTERS, PolicyFilterSheet, type PolicyFilters } from '../policy-filters';
import { DuePolicyCard } from './due-policy-card';
import { DuePolicySheet } from './due-policy-sheet';
import { useSendReminders } from './reminders';
import { SendNextSheet, usePhoneReminderCount } from './send-next';

type ListProps = Pick<
  ComponentProps<typeof ListScreen<PolicyRead>>,
  'title' | 'subtitle' | 'headerContent' | 'list' | 'sections' | 'emptyState'
>;

interface DueListScreenProps extends ListProps {
  kind: ReminderKind;
  /** The query of `list`, for its export. */
  query: Record<string, unknown>;
  filters: PolicyFilters;
  onFilter: (filters: PolicyFilters) => void;
}

function BulkReminderBar({ kind, selection }: { kind: ReminderKind; selection: RowSelection<PolicyRead> }) {
  const { t } = useTranslation();
  const reminding = useSendReminders(kind, selection.toggleMode);
  const policyIds = selection.items.map((policy) => policy.id);
  return (
    <SelectionBar selection={selection}>
      <Button
        grow
        needsConnection
        label={t('renewals.sendSeveral', { count: policyIds.length })}
        isDisabled={policyIds.length === 0}
        isLoading={reminding.isRunning}
        onPress={() => reminding.run(policyIds)}
      />
    </SelectionBar>
  );
}

/** What Renewals and Premiums due share: filters, and reminders sent singly, in bulk or from the phone. */
export function DueListScreen({ kind, query, filters, onFilter, ...listProps }: DueListScreenProps) {
  const { t } = useTranslation();
  const canWrite = usePermission('policy_write');
  const policies = listProps.list.data ?? [];
  const selection = useRowSelection(policies);
  const phoneReminderCount = usePhoneReminderCount(kind);
  const [openSheet, setOpenSheet] = useState<'filter' | 'sendNext' | null>(null);
  const [openPolicy, setOpenPolicy] = useState<PolicyRead | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const sendNextButton = phoneReminderCount > 0 && (
    <Button
      icon="send"
      label={t('renewals.sendFromPhone', { count: phoneReminderCount })}
      onPress={() => setOpenSheet('sendNext')}
    />
  );

  return (
    <ListScreen
      {...listProps}
      actions={
        <>
          <ListExportButton kind={kind === 'expiry' ? 'renewals' : 'premiums_due'} query={query} />
          {canWrite && (policies.length > 0 || selection.isActive) && <SelectionButton selection={selection} />}
          <HeaderButton
            label={t('common.filters')}
            icon={isSameJson(filters, NO_POLICY_FILTERS) ? 'funnel-outline' : 'funnel'}
            onPress={() => setOpenSheet('filter')}
          />
        </>
      }
      renderItem={(policy) => (
        <DuePolicyCard
          policy={policy}
          kind={kind}
          selection={selection}
          onPress={() => (canWrite ? setOpenPolicy(policy) : router.push(`/policies/${policy.id}`))}
        />
      )}
      onClearFilters={!isSameJson(filters, NO_POLICY_FILTERS) && (() => onFilter(NO_POLICY_FILTERS))}
      footer={selection.isActive ? <BulkReminderBar kind={kind} selection={selection} /> : sendNextButton}
    >
      {openSheet === 'filter' && <PolicyFilterSheet filters={filters} onApply={onFilter} onClose={closeSheet} />}
      {openSheet === 'sendNext' && <SendNextSheet kind={kind} onClose={closeSheet} />}
      {openPolicy && <DuePolicySheet policy={openPolicy} kind={kind} onClose={() => setOpenPolicy(null)} />}
    </ListScreen>
  );
}
