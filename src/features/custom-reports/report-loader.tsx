import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteId } from '@/ui/navigation';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useReports, type Report } from './queries';

/** Renders `children` with the report of the route's `[id]`, or the reason why it cannot be shown. */
export function ReportLoader({ children }: { children: (report: Report) => ReactNode }) {
  const { t } = useTranslation();
  const reportId = useRouteId();
  const reports = useReports();
  if (!reports.data) return <FallbackScreen title={t('customReports.title')} state={reports} />;
  const report = reports.data.find(({ id }) => id === reportId);
  if (report) return children(report);
  return (
    <ScrollScreen title={t('customReports.title')}>
      <EmptyState
        icon="bar-chart"
        tone="muted"
        message={t('customReports.notFound')}
        action={{ label: t('customReports.viewAll'), onPress: () => router.dismissTo('/reports') }}
      />
    </ScrollScreen>
  );
}
