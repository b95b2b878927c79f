import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toListState } from '@/offline/read-state';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { DATASET_STYLES } from '../datasets/dataset-styles';
import { describeScope } from './formatting';
import { useIsPinned } from './pin-button';
import { useReports, type Report } from './queries';

function ReportRow({ report }: { report: Report }) {
  const { t } = useTranslation();
  return (
    <ListRow
      hasChevron
      leading={<IconTile {...DATASET_STYLES[report.dataset.name]} />}
      title={report.name}
      subtitle={describeScope(report)}
      trailing={useIsPinned(report) && <Badge icon="pin" tone="info" label={t('home.title')} />}
      onPress={() => router.push(`/reports/${report.id}`)}
    />
  );
}

export function ReportListScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('customReports.title')}
      subtitle={t('customReports.subtitle')}
      list={toListState(useReports())}
      sections={{ getTitle: (report) => t(report.isPreset ? 'customReports.readyMade' : 'customReports.saved') }}
      renderItem={(report) => <ReportRow report={report} />}
      // Every role has a ready-made report.
      emptyState={null}
      footer={<Button icon="add" label={t('customReports.build')} onPress={() => router.push('/reports/new')} />}
    />
  );
}
