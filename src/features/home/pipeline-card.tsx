import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Pipeline } from '@/api/generated';
import { joinDetails } from '@/lib/text';
import { LinkButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { CHART_COLORS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function PipelineCard({ pipeline }: { pipeline: Pipeline }) {
  const { t } = useTranslation();
  const stages = pipeline.stages.filter(({ stage }) => stage !== 'lost');
  const maxCount = Math.max(...stages.map(({ count }) => count));
  if (maxCount === 0) return null;
  return (
    <TitledCard
      title={t('home.pipeline')}
      action={<LinkButton label={t('home.viewLeads')} onPress={() => router.push('/leads')} />}
    >
      <Column style={styles.bars}>
        {stages.map(({ stage, count }, index) => (
          <Touchable
            key={stage}
            label={joinDetails(t(`leads.stages.${stage}`), String(count))}
            onPress={() => router.push(`/leads?stage=${stage}`)}
            style={styles.bar}
          >
            <Text size={13} color="muted" style={styles.stageName}>
              {t(`leads.stages.${stage}`)}
            </Text>
            <Column grow>
              <ProgressBar fraction={count / maxCount} fillColor={CHART_COLORS[index]} />
            </Column>
            <Text size={14} weight="medium" align="right" style={{ minWidth: 8 + 10 * String(maxCount).length }}>
              {count}
            </Text>
            <Icon name="chevron-forward" size={16} />
          </Touchable>
        ))}
      </Column>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  // Each bar sits in a 44-point target, which also spaces the rows.
  bars: { marginVertical: -8 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stageName: { width: '28%' },
});
