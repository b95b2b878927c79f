import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listNotificationsInfiniteOptions, markNotificationsRead, type NotificationRead } from '@/api/generated';
import { formatRelativeDay, formatTime, getZonedDate } from '@/lib/dates';
import { usePagedList } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { Badge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { IconTile } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { KIND_DETAILS } from './kinds';
import { getNotificationPath } from './links';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const path = useCompanyPath();
  const notifications = usePagedList(listNotificationsInfiniteOptions({ path }));
  const marking = useCommand((ids: string[] | undefined) => markNotificationsRead({ path, body: { ids } }));
  const isOnline = useIsOnline();
  const hasUnread = notifications.data?.some((notification) => !notification.readAt);

  function openNotification(notification: NotificationRead) {
    if (!notification.readAt && isOnline) marking.run([notification.id]);
    router.push(getNotificationPath(notification));
  }

  function renderNotification(notification: NotificationRead) {
    return (
      <ListRow
        leading={<IconTile {...KIND_DETAILS[notification.kind].style} />}
        title={t(`notifications.kinds.${notification.kind}`)}
        subtitle={notification.title}
        trailing={
          <>
            <Text size={12} color="muted">
              {formatTime(notification.createdAt, timeZone)}
            </Text>
            {!notification.readAt && <Badge label={t('notifications.unread')} tone="info" />}
          </>
        }
        onPress={() => openNotification(notification)}
      />
    );
  }

  return (
    <ListScreen
      title={t('notifications.title')}
      actions={
        <>
          {hasUnread && isOnline && (
            <HeaderButton
              label={t('notifications.markAllRead')}
              icon="checkmark-done"
              onPress={() => marking.run(undefined)}
            />
          )}
          <HeaderButton
            label={t('notifications.preferences')}
            icon="options-outline"
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      }
      list={notifications}
      sections={{
        getTitle: (notification) => formatRelativeDay(getZonedDate(notification.createdAt, timeZone), today),
      }}
      renderItem={renderNotification}
      emptyState={<EmptyState icon="notifications" message={t('notifications.empty')} />}
    />
  );
}
