import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SyncStatus } from '@/offline/queue-item';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, useTheme, type Tone } from './theme';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useTheme().tints[tone] }]}>
      {icon && <Icon name={icon} color={tone} size={13} />}
      <Text size={12} weight="bold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

export function SyncBadge({ status }: { status: SyncStatus | undefined }) {
  const { t } = useTranslation();
  if (status === 'pending') return <Badge label={t('sync.pending')} tone="warning" icon="cloud-upload-outline" />;
  if (status === 'needsAttention')
    return <Badge label={t('sync.needsAttention')} tone="danger" icon="alert-circle-outline" />;
  return null;
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.badge, paddingHorizontal: 7, paddingVertical: 3 },
});
