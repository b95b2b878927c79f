import { useTranslation } from 'react-i18next';
import { getNotificationPreferencesOptions, setNotificationPreferences, type NotificationKind } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { toggleItem } from '@/lib/collections';
import { useRead } from '@/offline/read-state';
import { useIsOnline } from '@/stores/connection';
import { useCompanyPath, useMember } from '@/stores/membership';
import { SwitchRow } from '@/ui/form/switch-field';
import { IconTile } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { DividedList } from '@/ui/list-row';
import { FallbackScreen, ScrollScreen } from '@/ui/screens/screen';
import { useCommand } from '@/ui/use-command';
import { KIND_DETAILS, listReceivableKinds } from './kinds';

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
            <Row key={kind}>
              <IconTile {...KIND_DETAILS[kind].style} />
              <Column grow>
                <SwitchRow
                  label={t(`notifications.kinds.${kind}`)}
                  value={!mutedKinds.includes(kind)}
                  isDisabled={!isOnline}
                  onChange={() => toggle.run(kind)}
                />
              </Column>
            </Row>
          ))}
        </DividedList>
      </Card>
    </ScrollScreen>
  );
}
