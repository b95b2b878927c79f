import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/ui/screens/screen';
import { LeadSourcesCard } from '../lead-sources/lead-sources-card';
import { ChannelsCard } from '../messaging/channels-card';
import { SenderCard } from '../messaging/sender-card';

export function IntegrationsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.integrations')}>
      <LeadSourcesCard />
      <ChannelsCard />
      <SenderCard />
    </ScrollScreen>
  );
}
