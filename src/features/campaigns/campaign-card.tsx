import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { CampaignCounts, CampaignRead, CampaignStatus } from '@/api/generated';
import { formatInstant } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import { useCompany, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { Icon, IconTile } from '@/ui/icon';
import { Inset, Row } from '@/ui/layout';
import { ListCard } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { CHANNEL_STYLES } from '../messaging/channels-card';
import { countAddressed, describeSegment } from './display';

const STATUS_TONES: Record<CampaignStatus, Tone> = {
  draft: 'muted',
  scheduled: 'warning',
  running: 'info',
  done: 'success',
};

export function CampaignBadge({ campaign: { status, stopReason } }: { campaign: CampaignRead }) {
  const { t } = useTranslation();
  if (status === 'done' && stopReason) return <Badge label={t('campaigns.stopped')} tone="danger" />;
  return <Badge label={t(`campaigns.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function useCampaignSubtitle({ channel, scheduledAt }: CampaignRead): string {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  return joinDetails(t(`common.channels.${channel}`), scheduledAt && formatInstant(scheduledAt, timeZone, today));
}

function CountSummary({ counts }: { counts: CampaignCounts }) {
  const { t } = useTranslation();
  function describeCount(group: 'sent' | 'delivered' | 'read' | 'failed') {
    const count = counts[group];
    return count !== null && t(`campaigns.groupCounts.${group}`, { total: formatCount(count) });
  }
  return (
    <>
      <ProgressBar fraction={counts.sent / (countAddressed(counts) || 1)} />
      <Row align="flex-start">
        <Text grow size={13} color="muted">
          {joinDetails(describeCount('sent'), describeCount('delivered'), describeCount('read'))}
        </Text>
        {counts.failed > 0 && (
          <Text size={13} weight="medium" color="danger">
            {describeCount('failed')}
          </Text>
        )}
      </Row>
    </>
  );
}

export function CampaignCard({ campaign }: { campaign: CampaignRead }) {
  return (
    <ListCard
      leading={<IconTile {...CHANNEL_STYLES[campaign.channel]} size={44} />}
      title={campaign.name}
      subtitle={useCampaignSubtitle(campaign)}
      trailing={<CampaignBadge campaign={campaign} />}
      onPress={() => router.push(`/campaigns/${campaign.id}`)}
    >
      {campaign.counts ? (
        <CountSummary counts={campaign.counts} />
      ) : (
        <Inset>
          <Icon name="people-outline" size={16} />
          <Text grow size={13} color="muted" numberOfLines={2}>
            {describeSegment(campaign.segment)}
          </Text>
        </Inset>
      )}
    </ListCard>
  );
}
