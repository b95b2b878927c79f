import { addMonths, format, parseISO, startOfMonth } from 'date-fns';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPerformanceReportOptions, listInsurerBalancesOptions } from '@/api/generated';
import { formatMonth, toIsoDate } from '@/lib/dates';
import { formatCompactMoney, formatMoney, isZero, sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, useMember, usePermission, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderDropdown } from '@/ui/header/header-dropdown';
import { HeaderFigures } from '@/ui/header/header-parts';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { useAddPolicyAction } from '../use-add-policy-action';
import { AgentCard } from './agent-card';
import { useCommissionExport } from './export';
import { TrendCard } from './trend-card';

// Renewals are written ahead of their start, so the list begins in the future.
const FUTURE_MONTH_COUNT = 2;
const MONTH_OPTION_COUNT = 39;

function getMonthStart(date: string, monthOffset = 0): string {
  return toIsoDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

function MonthButton({ month, onChange }: { month: string; onChange: (month: string) => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
    getMonthStart(today, FUTURE_MONTH_COUNT - index),
  );
  return (
    <>
      <HeaderDropdown
        text={format(parseISO(month), 'LLL yyyy')}
        label={joinDetails(t('commissions.month'), formatMonth(month))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('commissions.month')}
          icon="calendar-outline"
          options={months.map((value) => ({ value, label: formatMonth(value) }))}
          value={month}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function InsurerBalances() {
  const { t } = useTranslation();
  const state = useRead(listInsurerBalancesOptions({ path: useCompanyPath() }));
  if (!state.data) return <ReadFallback state={state} skeleton={<ListSkeleton rowCount={1} />} />;
  const balances = state.data.items;
  if (balances.length === 0) return null;
  return (
    <>
      <SectionLabel
        title={t('commissions.byInsurer')}
        detail={joinDetails(
          t('commissions.allMonths'),
          formatMoney(sumAmounts(balances.flatMap((balance) => [balance.outstanding, balance.shortfall]))),
        )}
      />
      <Card>
        <DividedList>
          {balances.map(({ insurer, outstanding, outstandingCount, shortfall }) => (
            <ListRow
              key={insurer}
              hasChevron
              title={insurer}
              subtitle={joinDetails(
                outstandingCount > 0 && t('commissions.unpaidCount', { outstandingCount }),
                !isZero(shortfall) && t('commissions.short', { amount: formatMoney(shortfall) }),
              )}
              amount={formatMoney(sumAmounts([outstanding, shortfall]))}
              onPress={() =>
                router.push({
                  pathname: '/commissions/list',
                  params: { insurer, view: outstandingCount > 0 ? 'outstanding' : 'short' },
                })
              }
            />
          ))}
        </DividedList>
      </Card>
    </>
  );
}

export function CommissionsScreen() {
  const { t } = useTranslation();
  const { account } = useMember();
  const [month, setMonth] = useState(getMonthStart(useToday()));
  const report = useRead(getPerformanceReportOptions({ path: useCompanyPath(), query: { month } }));
  const exporting = useCommissionExport(month);
  const canManage = usePermission('commission_manage');
  const addAction = useAddPolicyAction();
  const total = report.data?.total;
  return (
    <ScrollScreen
      title={t('commissions.title')}
      subtitle={canManage ? t('commissions.allAgents') : account.name}
      actions={<MonthButton month={month} onChange={setMonth} />}
      headerContent={
        <HeaderFigures
          figures={[
            { label: t('insurance.premium'), value: total && formatCompactMoney(total.premium) },
            { label: t('commissions.earned'), value: total && formatCompactMoney(total.earned) },
            { label: t('commissions.views.received'), value: total && formatCompactMoney(total.received) },
          ]}
        />
      }
    >
      {report.data ? (
        <>
          {report.data.trend.some(({ earned }) => !isZero(earned)) && (
            <TrendCard trend={report.data.trend} onSelect={setMonth} />
          )}
          {report.data.agents.length > 0 ? (
            <SectionLabel title={t('commissions.byAgent')} />
          ) : (
            <EmptyState
              icon="ribbon"
              tone="insurance"
              message={t('commissions.empty', { month: formatMonth(month) })}
              action={addAction}
            />
          )}
          {report.data.agents.map((agent) => (
            <AgentCard key={agent.agentId} agent={agent} month={month} />
          ))}
          <InsurerBalances />
          {canManage && report.data.agents.length > 0 && (
            <Button
              needsConnection
              variant="tinted"
              icon="download-outline"
              label={t('commissions.export')}
              isLoading={exporting.isRunning}
              onPress={exporting.run}
            />
          )}
        </>
      ) : (
        <ReadFallback state={report} />
      )}
    </ScrollScreen>
  );
}
