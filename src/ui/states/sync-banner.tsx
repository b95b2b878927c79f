import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncCount } from '@/offline/queue-store';
import { useIsSyncDelayed } from '@/offline/use-is-sync-delayed';
import { useIsOnline } from '@/stores/connection';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { PAGE_GUTTER, useTheme, type Tone } from '../theme';
import { Touchable } from '../touchable';

function Banner({ text, icon, tone }: { text: string; icon: IconName; tone: Tone }) {
  const { tints } = useTheme();
  const isOnSyncScreen = usePathname() === '/sync';
  return (
    <Touchable
      label={text}
      aria-live="polite"
      disabled={isOnSyncScreen}
      onPress={() => router.navigate('/sync')}
      style={[styles.banner, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} color={tone} size={18} />
      <Text grow size={14} weight="medium" color={tone}>
        {text}
      </Text>
      {!isOnSyncScreen && <Icon name="chevron-forward" color={tone} size={16} />}
    </Touchable>
  );
}

export function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingCount = useSyncCount('pending');
  const refusedCount = useSyncCount('needsAttention');
  const isSyncDelayed = useIsSyncDelayed(pendingCount > 0);
  if (!isOnline) {
    const text = pendingCount > 0 ? t('sync.offlineWithChanges', { count: pendingCount }) : t('sync.offline');
    return <Banner text={text} icon="cloud-offline-outline" tone="warning" />;
  }
  if (refusedCount > 0)
    return (
      <Banner text={t('sync.attentionCount', { count: refusedCount })} icon="alert-circle-outline" tone="danger" />
    );
  if (isSyncDelayed)
    return <Banner text={t('sync.syncingCount', { count: pendingCount })} icon="cloud-upload-outline" tone="info" />;
  return null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: PAGE_GUTTER },
});
