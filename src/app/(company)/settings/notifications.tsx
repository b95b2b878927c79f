export { NotificationPreferencesScreen as default } from '@/features/notifications/preferences-screen';
