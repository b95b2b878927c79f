import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBookLockOptions, ReportName, type BookLock } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, usePermission } from '@/stores/membership';
import { ActionGrid } from '@/ui/action-grid';
import { IconTile, type IconName } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screens/screen';
import { TitledCard } from '@/ui/sections';
import { EmptyState } from '@/ui/states/empty-state';
import type { Tone } from '@/ui/theme';
import { LockSheet } from './lock-sheet';

const REPORT_LINKS: { name: ReportName; icon: IconName; tone: Tone; path: string }[] = [
  { name: 'profit_and_loss', icon: 'trending-up', tone: 'success', path: '/books/profit-and-loss' },
  { name: 'balance_sheet', icon: 'pie-chart', tone: 'info', path: '/books/balance-sheet' },
  { name: 'trial_balance', icon: 'git-compare', tone: 'insurance', path: '/books/trial-balance' },
  { name: 'ledger', icon: 'book', tone: 'rental', path: '/books/ledger' },
  { name: 'payments', icon: 'wallet', tone: 'success', path: '/books/payments' },
  { name: 'expenses', icon: 'card', tone: 'insurance', path: '/books/expenses' },
  { name: 'dues', icon: 'hourglass', tone: 'warning', path: '/dues' },
  { name: 'gst_summary', icon: 'calculator', tone: 'info', path: '/books/gst' },
];

function LockCard({ lock }: { lock: BookLock }) {
  const { t } = useTranslation();
  const canLock = usePermission('books_lock');
  const [isEditing, setIsEditing] = useState(false);
  const date = lock.lockedThroughDate;
  return (
    <Card>
      <ListRow
        hasChevron={canLock}
        leading={<IconTile icon={date ? 'lock-closed' : 'lock-open'} tone={date ? 'warning' : 'muted'} />}
        title={t('books.lock')}
        subtitle={date ? t('books.lockedThrough', { date: formatDate(date) }) : t('books.notLocked')}
        onPress={canLock ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <LockSheet lock={lock} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

export function BooksScreen() {
  const { t } = useTranslation();
  const lock = useRead(getBookLockOptions({ path: useCompanyPath() })).data;
  if (!usePermission('books_manage'))
    return (
      <ScrollScreen title={t('books.title')}>
        <EmptyState icon="lock-closed" tone="muted" message={t('errors.permission_denied')} />
      </ScrollScreen>
    );
  return (
    <ScrollScreen title={t('books.title')} subtitle={t('books.subtitle')}>
      <TitledCard title={t('books.reports')}>
        <ActionGrid
          actions={REPORT_LINKS.map(({ name, path, ...style }) => ({
            ...style,
            label: t(`reports.names.${name}`),
            onPress: () => router.push(path),
          }))}
        />
      </TitledCard>
      <TitledCard title={t('books.entries')}>
        <DividedList>
          <ListRow
            hasChevron
            leading={<IconTile icon="create" />}
            title={t('books.journals')}
            subtitle={t('books.journalsHint')}
            onPress={() => router.push('/journals')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon="flag" tone="rental" />}
            title={t('books.kinds.opening')}
            subtitle={t('books.openingHint')}
            onPress={() => router.push('/journals/new?kind=opening')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon="receipt" tone="warning" />}
            title={t('billing.opening.title')}
            subtitle={t('books.openingInvoiceHint')}
            onPress={() => router.push('/invoices/opening')}
          />
        </DividedList>
      </TitledCard>
      {lock && <LockCard lock={lock} />}
    </ScrollScreen>
  );
}
