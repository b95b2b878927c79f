import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CampaignCounts, CampaignRead, RecipientGroup } from '@/api/generated';
import { formatCount, joinDetails } from '@/lib/text';
import { Icon, type IconName } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useTheme, type Tone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CountRow } from './count-row';
import { countAddressed } from './display';

const TILE_STYLES = {
  sent: { icon: 'paper-plane', tone: 'info' },
  delivered: { icon: 'checkmark-done', tone: 'success' },
  read: { icon: 'eye', tone: 'insurance' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface ResultsProps {
  campaign: CampaignRead;
  counts: CampaignCounts;
}

function openRecipients(campaign: CampaignRead, group: RecipientGroup) {
  router.push(`/campaigns/${campaign.id}/recipients?group=${group}`);
}

function CountTile({ campaign, counts, group }: ResultsProps & { group: keyof typeof TILE_STYLES }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = TILE_STYLES[group];
  const label = t(`campaigns.groups.${group}`);
  const count = counts[group];
  const heading = (
    <Row gap={6}>
      <Icon name={icon} color={count === null ? 'muted' : tone} size={16} />
      <Text grow size={13} weight="medium" color="muted">
        {label}
      </Text>
      {count !== null && <Icon name="chevron-forward" size={16} />}
    </Row>
  );
  if (count === null) {
    return (
      <Column grow>
        <Card accessible gap={6} style={styles.tile}>
          {heading}
          <Text size={16} weight="bold" color="muted">
            {t('campaigns.unavailable')}
          </Text>
          <Text size={12} color="muted">
            {t('campaigns.notReported', { channel: t(`common.channels.${campaign.channel}`) })}
          </Text>
        </Card>
      </Column>
    );
  }
  const fraction = count / (countAddressed(counts) || 1);
  return (
    <Touchable
      label={joinDetails(label, formatCount(count))}
      style={styles.target}
      onPress={() => openRecipients(campaign, group)}
    >
      <Card gap={6} justify="space-between" style={styles.tile}>
        {heading}
        <Row wrap gap={4} align="baseline" justify="space-between">
          <Text size={28} weight="bold">
            {formatCount(count)}
          </Text>
          <Text size={13} color="muted">{`${Math.round(fraction * 100)}%`}</Text>
        </Row>
        <ProgressBar fraction={fraction} fillColor={colors[tone]} />
      </Card>
    </Touchable>
  );
}

export function CampaignResults(props: ResultsProps) {
  const { t } = useTranslation();
  const { campaign, counts } = props;
  const otherGroups = (['waiting', 'skipped'] as const).filter((group) => counts[group] > 0);
  return (
    <>
      <Row align="stretch">
        <CountTile {...props} group="sent" />
        <CountTile {...props} group="delivered" />
      </Row>
      <Row align="stretch">
        <CountTile {...props} group="read" />
        <CountTile {...props} group="failed" />
      </Row>
      {otherGroups.length > 0 && (
        <Card gap={0} style={styles.rows}>
          {otherGroups.map((group) => (
            <CountRow
              key={group}
              label={t(`campaigns.groups.${group}`)}
              count={counts[group]}
              onPress={() => openRecipients(campaign, group)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: { flexGrow: 1 },
  rows: { paddingVertical: 2 },
});
