import { useTranslation } from 'react-i18next';
import { getNotificationPreferencesOptions, NotificationKind, setNotificationPreferences } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { toggleItem } from '@/lib/collections';
import { useRead } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { useCompanyPath, useMember, type Member } from '@/stores/membership';
import { SwitchRow } from '@/ui/form/switch-field';
import { Card } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { useCommand } from '@/ui/use-command';

const LEAD_KINDS: NotificationKind[] = ['lead_assigned', 'follow_up_due'];
const POLICY_KINDS: NotificationKind[] = ['policy_expiring', 'premium_due'];

function listReceivableKinds({ company, permissions }: Member): NotificationKind[] {
  return Object.values(NotificationKind).filter((kind) => {
    if (LEAD_KINDS.includes(kind)) return permissions.includes('lead_access');
    if (POLICY_KINDS.includes(kind)) return company.modes.includes('insurance') && permissions.includes('policy_write');
    return true;
  });
}

export function NotificationPreferencesScreen() {
  const { t } = useTranslation();
  const kinds = listReceivableKinds(useMember());
  const path = useCompanyPath();
  const options = getNotificationPreferencesOptions({ path });
  const preferences = useRead(options);
  const mutedKinds = preferences.data?.mutedKinds;
  const toggle = useCommand((kind: NotificationKind) => {
    const body = { mutedKinds: toggleItem(mutedKinds ?? [], kind) };
    // The switch moves at once. The refetch after the request moves it back if that failed.
    queryClient.setQueryData(options.queryKey, body);
    return setNotificationPreferences({ path, body });
  });
  const isOnline = useIsOnline();
  if (!mutedKinds) return <FallbackScreen title={t('notifications.preferences')} state={preferences} />;
  return (
    <ScrollScreen title={t('notifications.preferences')} subtitle={t('notifications.preferencesHint')}>
      <Card>
        <DividedList>
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              label={t(`notifications.kinds.${kind}`)}
              value={!mutedKinds.includes(kind)}
              isDisabled={!isOnline}
              onChange={() => toggle.run(kind)}
            />
          ))}
        </DividedList>
      </Card>
    </ScrollScreen>
  );
}
