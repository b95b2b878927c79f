import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/lib/text';
import { useMember, useMode } from '@/stores/membership';
import { ActionGrid } from '@/ui/action-grid';
import { HeaderButton } from '@/ui/header/header';
import { Card } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { listMenuSections } from './menu';

export function MoreScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const sections = listMenuSections(member, useMode());
  return (
    <ScrollScreen
      actions={
        <HeaderButton label={t('settings.title')} icon="settings-outline" onPress={() => router.push('/settings')} />
      }
      title={t('more.title')}
      subtitle={joinDetails(member.company.name, t(`team.roles.${member.role}`))}
    >
      {sections.map(({ titleKey, tone, entries }) => (
        <Card key={titleKey}>
          <SectionLabel title={t(titleKey)} />
          <ActionGrid
            actions={entries.map(({ labelKey, icon, path }) => ({
              label: t(labelKey),
              icon,
              tone,
              onPress: () => router.push(path),
            }))}
          />
        </Card>
      ))}
    </ScrollScreen>
  );
}
