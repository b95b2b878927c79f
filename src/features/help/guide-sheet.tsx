import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { getGuideTone, STEP_KEYS, type Guide } from './guides';

export function GuideSheet({ guide, onClose }: { guide: Guide; onClose: () => void }) {
  const { t } = useTranslation();
  const tone = getGuideTone(guide);
  const backgroundColor = useTheme().tints[tone];

  function openScreen() {
    onClose();
    router.push(guide.path);
  }

  return (
    <Sheet title={t(`help.guides.${guide.id}.title`)} icon={guide.icon} tone={tone} onClose={onClose}>
      {STEP_KEYS.map((stepKey, index) => (
        <Row key={stepKey} accessible align="flex-start">
          <Column align="center" justify="center" style={[styles.stepNumber, { backgroundColor }]}>
            <Text size={14} weight="bold" color={tone}>
              {index + 1}
            </Text>
          </Column>
          <Text grow style={styles.stepText}>
            {t(`help.guides.${guide.id}.${stepKey}`)}
          </Text>
        </Row>
      ))}
      <Button icon="arrow-forward" label={t('help.openScreen')} onPress={openScreen} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: 30, minHeight: 30, borderRadius: 15 },
  stepText: { paddingTop: 4 },
});
