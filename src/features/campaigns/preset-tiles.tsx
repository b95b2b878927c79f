import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@/lib/text';
import { useCompany } from '@/stores/membership';
import { IconTile } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { SectionLabel } from '@/ui/sections';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { PRESETS, type Preset } from './presets';

function PresetTile({ preset: { key, icon, tone } }: { preset: Preset }) {
  const { t } = useTranslation();
  const title = t(`campaigns.presets.${key}.title`);
  const hint = t(`campaigns.presets.${key}.hint`);
  return (
    <Touchable
      label={joinDetails(title, hint)}
      style={styles.target}
      onPress={() => router.push(`/campaigns/new?preset=${key}`)}
    >
      <Card gap={8} style={styles.tile}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Column>
          <Text size={14} weight="bold">
            {title}
          </Text>
          <Text size={12} color="muted">
            {hint}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function PresetTiles() {
  const { t } = useTranslation();
  const { modes } = useCompany();
  return (
    <>
      <SectionLabel title={t('campaigns.readyMade')} />
      <Row gap={8} align="stretch">
        {PRESETS.filter(({ mode }) => !mode || modes.includes(mode)).map((preset) => (
          <PresetTile key={preset.key} preset={preset} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: { flexGrow: 1, padding: 12 },
});
