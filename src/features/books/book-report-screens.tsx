import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/lib/text';
import { HeaderButton } from '@/ui/header/header';
import { OptionSheet } from '@/ui/sheets/option-sheet';
import { EmptyState } from '@/ui/states/empty-state';
import { useReportPeriod } from '../reports/queries';
import { ReportScreen } from '../reports/report-screen';
import { translateTerm } from '../reports/terms';
import { listAccountOptions } from './accounts';

export function BalanceSheetScreen() {
  const { t } = useTranslation();
  const openingAction = { label: t('books.kinds.opening'), onPress: () => router.push('/journals/new?kind=opening') };
  return (
    <ReportScreen
      name="balance_sheet"
      period={useReportPeriod('thisFinancialYear', { endsToday: true })}
      emptyState={<EmptyState icon="book" message={t('books.noBalances')} action={openingAction} />}
    />
  );
}

export function ProfitAndLossScreen() {
  return <ReportScreen name="profit_and_loss" period={useReportPeriod()} />;
}

export function TrialBalanceScreen() {
  return <ReportScreen name="trial_balance" period={useReportPeriod()} />;
}

export function PaymentReportScreen() {
  return <ReportScreen name="payments" period={useReportPeriod('thisMonth')} />;
}

export function ExpenseReportScreen() {
  return <ReportScreen name="expenses" period={useReportPeriod('thisMonth')} />;
}

export function LedgerScreen() {
  const { t } = useTranslation();
  const [account, setAccount] = useState(useLocalSearchParams<{ account?: string }>().account ?? 'bank');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ReportScreen
        name="ledger"
        title={joinDetails(t('reports.names.ledger'), translateTerm(account))}
        period={useReportPeriod()}
        filter={{ account }}
        actions={
          <HeaderButton label={t('books.chooseAccount')} icon="swap-horizontal" onPress={() => setIsChoosing(true)} />
        }
      />
      {isChoosing && (
        <OptionSheet
          title={t('books.chooseAccount')}
          icon="book-outline"
          options={listAccountOptions()}
          value={account}
          onChange={setAccount}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
