import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { IsTabScreenContext, TabBar, type Tab } from '@/ui/tab-bar';
import { useUnreadConversationCount } from '../messaging/queries';
import { useMainList } from './main-list';

export function TabsLayout() {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: 'index', label: t('home.title'), icon: 'home-outline', activeIcon: 'home' },
    { name: 'main', ...useMainList() },
    { name: 'customers', label: t('customers.title'), icon: 'people-outline', activeIcon: 'people' },
    {
      name: 'chats',
      label: t('messaging.title'),
      icon: 'chatbubbles-outline',
      activeIcon: 'chatbubbles',
      unreadCount: useUnreadConversationCount(),
    },
    { name: 'more', label: t('more.title'), icon: 'grid-outline', activeIcon: 'grid' },
  ];
  return (
    <IsTabScreenContext value={true}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs}
            activeName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </IsTabScreenContext>
  );
}
