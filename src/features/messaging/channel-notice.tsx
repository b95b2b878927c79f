import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { recordConsent, type Channel } from '@/api/generated';
import { useCompanyPath } from '@/stores/membership';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useCommand } from '@/ui/use-command';
import { getRecipientFields, type Recipient } from './queries';
import { useChannelStatus } from './sending';

/** Says why the channel cannot be used, with the remedy, or that the phone's own app will be used. */
export function ChannelNotice({ recipient, channel }: { recipient: Recipient; channel: Channel }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const { consent, isConnected } = useChannelStatus(recipient, channel);
  const consentRecording = useCommand(() =>
    recordConsent({ path, body: { ...getRecipientFields(recipient), channel } }),
  );
  const values = { name: recipient.name, channel: t(`common.channels.${channel}`) };
  if (consent === 'granted') return isConnected ? null : <Notice text={t('messaging.opensPhoneApp', values)} />;
  return (
    <Notice tone="warning" text={t(`messaging.consentStates.${consent}`, values)}>
      {consent === 'no_address' ? (
        <LinkButton
          label={t(`${recipient.type}s.edit`)}
          onPress={() => router.push(`/${recipient.type}s/${recipient.id}/edit`)}
        />
      ) : (
        <LinkButton
          label={t('messaging.recordConsent')}
          isDisabled={consentRecording.isRunning}
          onPress={consentRecording.run}
        />
      )}
    </Notice>
  );
}
