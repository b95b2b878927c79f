import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatContactAddress } from '@/lib/phone';
import { useMember } from '@/stores/membership';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/form/field';
import { Avatar, IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { DividedList, ListCard, ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { LanguageChips } from '../auth/language-chips';
import { SignOutButton } from '../auth/sign-out-button';
import { AppLockSwitch } from './app-lock';
import { BackupRow } from './backup-row';
import { SETTINGS_LINKS } from './links';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { account, company, permissions } = useMember();
  const theme = usePreferences((preferences) => preferences.theme);
  const links = SETTINGS_LINKS.filter(({ permission }) => !permission || permissions.includes(permission));
  return (
    <ScrollScreen title={t('settings.title')}>
      <ListCard
        hasChevron
        leading={<Avatar name={account.name} />}
        title={account.name}
        subtitle={formatContactAddress(account)}
        onPress={() => router.push('/settings/profile')}
      />
      <SectionLabel title={company.name} />
      <Card>
        <DividedList>
          {links.map(({ titleKey, hintKey, icon, tone, path }) => (
            <ListRow
              key={path}
              hasChevron
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(titleKey)}
              subtitle={t(hintKey)}
              onPress={() => router.push(path)}
            />
          ))}
          {permissions.includes('company_manage') && <BackupRow />}
        </DividedList>
      </Card>
      <SectionLabel title={t('settings.thisPhone')} />
      <Card gap={14}>
        <Field label={t('fields.language')}>
          <LanguageChips />
        </Field>
        <Field label={t('settings.theme')}>
          <ChipGroup
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => setPreferences({ theme: value })}
          />
        </Field>
        <AppLockSwitch />
      </Card>
      <SignOutButton />
    </ScrollScreen>
  );
}
