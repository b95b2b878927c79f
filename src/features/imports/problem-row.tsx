import { useTranslation } from 'react-i18next';
import type { ImportRead, ImportRowRead } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { describeProblem } from './formatting';

const TITLE_KEYS = ['name', 'firstName', 'policyNo', 'serial', 'number'];

/** A refused or skipped row with its reasons. */
export function ProblemRow({ record, row }: { record: ImportRead; row: ImportRowRead }) {
  const { t } = useTranslation();
  const title = joinDetails(...TITLE_KEYS.map((key) => row.cells[record.mapping[key] ?? -1]));
  return (
    <Column accessible gap={4}>
      <Row gap={8}>
        <Text grow weight="medium" numberOfLines={1}>
          {title || joinDetails(...row.cells)}
        </Text>
        <Badge
          label={t('imports.rowNumber', { number: row.rowNumber })}
          tone={row.outcome === 'refused' ? 'danger' : 'muted'}
        />
      </Row>
      {row.problems.map((problem, index) => (
        <Text key={index} size={13} color="muted">
          {describeProblem(record, row, problem)}
        </Text>
      ))}
    </Column>
  );
}
