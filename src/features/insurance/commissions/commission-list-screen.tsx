import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listCommissionsInfiniteOptions, type CommissionRead, type ListCommissionsData } from '@/api/generated';
import { formatDate, formatMonth } from '@/lib/dates';
import { formatMoney, isZero } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { usePagedList } from '@/offline/read-state';
import { useCompanyPath, useMember, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { Avatar } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { SelectableCard, SelectionBar, SelectionButton, useRowSelection } from '@/ui/row-selection';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { findCachedMemberName } from '../../team/queries';
import { useAddPolicyAction } from '../use-add-policy-action';
import { CommissionBadge } from './commission-badge';
import { CommissionSheet } from './commission-sheet';
import { ReceiptSheet } from './receipt-sheet';

const VIEWS = ['all', 'outstanding', 'received', 'short'] as const;
type CommissionView = (typeof VIEWS)[number];

const VIEW_QUERIES: Record<CommissionView, ListCommissionsData['query']> = {
  all: {},
  outstanding: { received: false },
  received: { received: true },
  short: { hasShortfall: true },
};

function isReceivable({ received, shortfall }: CommissionRead): boolean {
  return !received || !isZero(shortfall);
}

/** The commissions of one insurer, or of one agent in one month. */
export function CommissionListScreen() {
  const { t } = useTranslation();
  const { insurer, agentId, month, ...params } = useLocalSearchParams<{
    insurer?: string;
    agentId?: string;
    month?: string;
    view?: string;
  }>();
  const search = useSearch();
  const canManage = usePermission('commission_manage');
  const addAction = useAddPolicyAction();
  const agentName = findCachedMemberName(useMember(), agentId);
  const [view, setView] = useState<CommissionView>(VIEWS.find((value) => value === params.view) ?? 'all');
  const commissions = usePagedList(
    listCommissionsInfiniteOptions({
      path: useCompanyPath(),
      query: { insurer, agentId, month, q: search.query, ...VIEW_QUERIES[view] },
    }),
  );
  const receivableCommissions = commissions.data?.filter(isReceivable) ?? [];
  const selection = useRowSelection(receivableCommissions);
  const [openCommission, setOpenCommission] = useState<CommissionRead | null>(null);
  const [isRecording, setIsRecording] = useState(false);

  function renderCommission(commission: CommissionRead) {
    const row = {
      title: commission.customerName,
      subtitle: joinDetails(insurer ? commission.policyNo : commission.insurer, formatDate(commission.date)),
      amount: formatMoney(commission.amount),
      trailing: <CommissionBadge commission={commission} />,
    };
    if (selection.isActive && isReceivable(commission))
      return <SelectableCard {...row} selection={selection} item={commission} />;
    return (
      <ListCard
        {...row}
        leading={<Avatar name={commission.customerName} />}
        onPress={() => setOpenCommission(commission)}
      />
    );
  }

  function clearFilters() {
    search.setText('');
    setView('all');
  }

  function finishRecording() {
    setIsRecording(false);
    selection.toggleMode();
  }

  return (
    <ListScreen
      title={insurer ?? agentName ?? t('commissions.title')}
      subtitle={month && commissions.data ? formatMonth(month) : undefined}
      actions={
        canManage &&
        (receivableCommissions.length > 0 || selection.isActive) && <SelectionButton selection={selection} />
      }
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('insurance.searchPlaceholder')} />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`commissions.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={commissions}
      renderItem={renderCommission}
      emptyState={<EmptyState icon="ribbon" tone="insurance" message={t('commissions.emptyList')} action={addAction} />}
      onClearFilters={(view !== 'all' || Boolean(search.query)) && clearFilters}
      footer={
        selection.isActive && (
          <SelectionBar selection={selection}>
            <Button
              grow
              label={t('commissions.recordSeveral', { selectedCount: selection.items.length })}
              isDisabled={selection.items.length === 0}
              onPress={() => setIsRecording(true)}
            />
          </SelectionBar>
        )
      }
    >
      {openCommission && (
        <CommissionSheet hasPolicyLink commission={openCommission} onClose={() => setOpenCommission(null)} />
      )}
      {isRecording && (
        <ReceiptSheet
          commissions={selection.items}
          onRecorded={finishRecording}
          onClose={() => setIsRecording(false)}
        />
      )}
    </ListScreen>
  );
}
