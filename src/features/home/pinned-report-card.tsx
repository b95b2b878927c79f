import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/ui/button';
import { TitledCard } from '@/ui/sections';
import { useReports } from '../custom-reports/queries';
import { ReportSummary } from '../custom-reports/report-summary';
import { getReportCardKey } from '../dashboard/home-layout';

/** It renders nothing for a report that was deleted, or that the member can no longer see. */
export function PinnedReportCard({ cardKey }: { cardKey: string }) {
  const { t } = useTranslation();
  const report = useReports().data?.find((other) => getReportCardKey(other) === cardKey);
  if (!report) return null;
  return (
    <TitledCard
      title={report.name}
      action={<LinkButton label={t('home.viewReport')} onPress={() => router.push(`/reports/${report.id}`)} />}
    >
      <ReportSummary spec={report} />
    </TitledCard>
  );
}
