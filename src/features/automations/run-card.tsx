import { useTranslation } from 'react-i18next';
import type { AutomationRunRead, RunStepRead, StepStatus } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useCompany, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Icon, type IconName } from '@/ui/icon';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { openRecord } from '../records/open-record';
import { capitalizeClause, describeAction, describeCondition, type RuleLookup } from './wording';

const STATUS_STYLES: Record<StepStatus, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'alert-circle', tone: 'danger' },
  waiting: { icon: 'time', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  skipped: { icon: 'remove-circle', tone: 'muted' },
};
// A run shows the first of these that any of its steps has.
const STATUS_PRECEDENCE: StepStatus[] = ['failed', 'waiting', 'done'];

function getStepStatus(step: RunStepRead): StepStatus {
  return step.messageStatus === 'failed' ? 'failed' : step.status;
}

function StepRow({ step, lookup }: { step: RunStepRead; lookup: RuleLookup }) {
  const { t } = useTranslation();
  const time = formatInstant(step.at, useCompany().timeZone, useToday());
  const { icon, tone } = STATUS_STYLES[getStepStatus(step)];

  function describeOutcome() {
    if (step.unmetCondition)
      return t('automations.unmetCondition', { condition: describeCondition(step.unmetCondition, lookup) });
    if (step.reason) return t(`automations.reasons.${step.reason}`);
    return joinDetails(
      step.messageStatus ? t(`messaging.statuses.${step.messageStatus}`) : t(`automations.statuses.${step.status}`),
      time,
    );
  }

  return (
    <Row accessible gap={8} align="flex-start">
      <Icon name={icon} color={tone} size={18} />
      <Column grow>
        <Text size={14}>{capitalizeClause(describeAction(step.action, lookup))}</Text>
        <Text size={13} color={tone === 'danger' ? tone : 'muted'}>
          {describeOutcome()}
        </Text>
      </Column>
    </Row>
  );
}

export function RunCard({ run, lookup }: { run: AutomationRunRead; lookup: RuleLookup }) {
  const { t } = useTranslation();
  const stepStatuses = run.steps.map(getStepStatus);
  const status = STATUS_PRECEDENCE.find((candidate) => stepStatuses.includes(candidate)) ?? 'skipped';
  return (
    <Card gap={10}>
      <ListRow
        hasChevron
        title={run.recordTitle}
        subtitle={formatInstant(run.createdAt, useCompany().timeZone, useToday())}
        trailing={<Badge label={t(`automations.statuses.${status}`)} tone={STATUS_STYLES[status].tone} />}
        onPress={() => openRecord(run)}
      />
      <Divider />
      {run.steps.map((step, index) => (
        <StepRow key={index} step={step} lookup={lookup} />
      ))}
    </Card>
  );
}
