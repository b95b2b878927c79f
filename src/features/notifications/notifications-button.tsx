import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { countUnreadNotificationsOptions } from '@/api/generated';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';

export function NotificationsButton() {
  const { t } = useTranslation();
  const unreadCount = useRead(countUnreadNotificationsOptions({ path: useCompanyPath() })).data?.count;
  return (
    <HeaderButton
      label={t('notifications.title')}
      icon="notifications-outline"
      unreadCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
