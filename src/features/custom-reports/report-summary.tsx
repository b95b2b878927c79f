import { useTranslation } from 'react-i18next';
import { getErrorStatus } from '@/api/errors';
import { joinDetails } from '@/lib/text';
import type { ReadState } from '@/offline/read-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Skeleton, SkeletonBlock } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { formatMeasure, formatPeriod, formatValue } from './formatting';
import { useReportResult, type ReportSpec } from './queries';
import { ReportChart } from './report-chart';

/** A saved definition becomes invalid when a custom field is removed, or for a role that cannot see a field. */
export function isDefinitionRefused({ error }: ReadState<unknown>): boolean {
  return getErrorStatus(error) === 422;
}

function SummarySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={28} />
      <SkeletonBlock width="100%" height={20} />
      <SkeletonBlock width="75%" height={20} />
      <SkeletonBlock width="50%" height={20} />
    </Skeleton>
  );
}

/** A report's total and chart, inside a card on Home or in the builder. */
export function ReportSummary({ spec }: { spec: ReportSpec }) {
  const { t } = useTranslation();
  const result = useReportResult(spec.definition);
  if (isDefinitionRefused(result)) return <Notice tone="warning" text={t('customReports.refused')} />;
  if (!result.data) return <ReadFallback state={result} skeleton={<SummarySkeleton />} />;
  if (result.data.recordCount === 0) return <Notice tone="muted" text={t('customReports.noRecords')} />;
  return (
    <>
      <Column accessible>
        <Text size={22} weight="bold">
          {formatValue(spec, result.data.value)}
        </Text>
        <Text size={13} color="muted">
          {joinDetails(formatMeasure(spec.dataset, spec.definition), formatPeriod(spec.definition))}
        </Text>
      </Column>
      <ReportChart spec={spec} result={result.data} />
    </>
  );
}
