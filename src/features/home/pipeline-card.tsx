import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Pipeline } from '@/api/generated';
import { LinkButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { CHART_COLORS } from '@/ui/theme';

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
      <Column gap={10}>
        {stages.map(({ stage, count }, index) => (
          <Row key={stage} accessible gap={8}>
            <Text size={13} color="muted" style={styles.stageName}>
              {t(`leads.stages.${stage}`)}
            </Text>
            <Column grow>
              <ProgressBar fraction={count / maxCount} fillColor={CHART_COLORS[index]} />
            </Column>
            <Text size={14} weight="medium" align="right" style={{ minWidth: 8 + 10 * String(maxCount).length }}>
              {count}
            </Text>
          </Row>
        ))}
      </Column>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  stageName: { width: '26%' },
});
