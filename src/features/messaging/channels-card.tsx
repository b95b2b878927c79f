import { useTranslation } from 'react-i18next';
import { listChannelsOptions, sendTestMessage, type Channel, type ChannelState } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useRead } from '@/offline/read-state';
import { useCompanyPath } from '@/stores/membership';
import { Button } from '@/ui/button';
import { IconTile, type IconName } from '@/ui/icon';
import { DividedList, ListRow } from '@/ui/list-row';
import { TitledCard } from '@/ui/sections';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import type { Tone } from '@/ui/theme';
import { useCommand } from '@/ui/use-command';

export const CHANNEL_STYLES: Record<Channel, { icon: IconName; tone: Tone }> = {
  chat: { icon: 'chatbubble', tone: 'success' },
  email: { icon: 'mail', tone: 'info' },
  sms: { icon: 'chatbox', tone: 'warning' },
};

function ChannelRow({ state: { channel, isConnected } }: { state: ChannelState }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const test = useCommand(async () => {
    await sendTestMessage({ path, body: { channel } });
    showToast('success', t('messaging.testSent'));
  });
  return (
    <ListRow
      leading={<IconTile {...CHANNEL_STYLES[channel]} />}
      title={t(`common.channels.${channel}`)}
      subtitle={t(isConnected ? 'messaging.connected' : 'messaging.notConnected')}
      subtitleColor={isConnected ? 'success' : 'muted'}
      trailing={
        isConnected && (
          <Button variant="tinted" label={t('messaging.sendTest')} isLoading={test.isRunning} onPress={test.run} />
        )
      }
    />
  );
}

export function ChannelsCard() {
  const { t } = useTranslation();
  const channels = useRead(listChannelsOptions({ path: useCompanyPath() }));
  if (!channels.data) return <ReadFallback state={channels} skeleton={<ListSkeleton rowCount={3} />} />;
  return (
    <TitledCard title={t('messaging.channels')}>
      <DividedList>
        {channels.data.items.map((state) => (
          <ChannelRow key={state.channel} state={state} />
        ))}
      </DividedList>
    </TitledCard>
  );
}
