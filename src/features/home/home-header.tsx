import { toZonedTime } from 'date-fns-tz';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName, joinDetails } from '@/lib/text';
import { useMember, useMode } from '@/stores/membership';
import { setPreferences } from '@/stores/preferences';
import { HeaderButton, HeaderSurface } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { CompanySwitcherSheet } from '../companies/company-switcher-sheet';
import { listModeOptions } from '../companies/modes';
import { NotificationsButton } from '../notifications/notifications-button';
import { QuickAddSheet } from './quick-add-sheet';

function getDayPeriod(timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const hour = toZonedTime(new Date(), timeZone).getHours();
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { account, company } = useMember();
  const mode = useMode();
  const [isAdding, setIsAdding] = useState(false);
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <HeaderSurface>
      <Row gap={8}>
        <Touchable
          label={joinDetails(t('companies.switch'), company.name)}
          onPress={() => setIsSwitching(true)}
          style={{ flex: 1 }}
        >
          <Text size={13} color="headerMuted" numberOfLines={1}>
            {t(`home.greetings.${getDayPeriod(company.timeZone)}`, { name: getFirstName(account.name) })}
          </Text>
          <Row gap={4}>
            <Text size={18} weight="bold" color="onHeader" numberOfLines={1} style={{ flexShrink: 1 }}>
              {company.name}
            </Text>
            <Icon name="chevron-down" color="onHeader" size={16} />
          </Row>
        </Touchable>
        <HeaderButton label={t('common.search')} icon="search" onPress={() => router.push('/search')} />
        <NotificationsButton />
        <HeaderButton isPrimary label={t('home.addNew')} icon="add" onPress={() => setIsAdding(true)} />
      </Row>
      {company.modes.length > 1 && (
        <HeaderPills
          options={listModeOptions(company.modes)}
          value={mode}
          onChange={(value) => setPreferences({ mode: value })}
        />
      )}
      {isAdding && <QuickAddSheet onClose={() => setIsAdding(false)} />}
      {isSwitching && <CompanySwitcherSheet onClose={() => setIsSwitching(false)} />}
    </HeaderSurface>
  );
}
