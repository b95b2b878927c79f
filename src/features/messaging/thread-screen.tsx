import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { markThreadRead, type Channel, type MessageRead } from '@/api/generated';
import { invalidateServerData } from '@/api/query-client';
import { formatContactAddress } from '@/lib/phone';
import { useIsOnline } from '@/stores/connection';
import { useCompanyPath } from '@/stores/membership';
import { Header, HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { useRouteId } from '@/ui/navigation';
import { FallbackScreen, Screen } from '@/ui/screens/screen';
import { startCall } from '../calls/start-call';
import { useCustomer } from '../customers/queries';
import { useLead } from '../leads/queries';
import { createTicketAction } from '../tickets/chat-action';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { getRecipientFields, useThreadMessages, type Recipient } from './queries';
import { getReplyChannel } from './sending';
import { TemplatePicker } from './template-picker';

/** Marks the thread as read whenever it is on screen with an unread message. */
function useReadMarker({ type, id }: Recipient, messages: MessageRead[]): void {
  const { companyId } = useCompanyPath();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestUnreadId = messages.find((message) => message.direction === 'in' && message.status !== 'read')?.id;
  useEffect(() => {
    if (!newestUnreadId || !isFocused || !isOnline) return;
    void Promise.allSettled([
      markThreadRead({ path: { companyId }, body: getRecipientFields({ type, id }) }).then(invalidateServerData),
    ]);
  }, [companyId, id, isFocused, isOnline, newestUnreadId, type]);
}

function Thread({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const messages = useThreadMessages(recipient);
  const [chosenChannel, setChosenChannel] = useState<Channel>();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const channel = chosenChannel ?? getReplyChannel(recipient, messages.data ?? []);
  const chooseTemplate = () => setIsChoosingTemplate(true);
  const { type, id, name, phone } = recipient;
  useReadMarker(recipient, messages.data ?? []);

  const actions = (
    <>
      {phone ? (
        <HeaderButton
          label={t('common.call')}
          icon="call-outline"
          onPress={() => startCall({ recordType: type, recordId: id, name, phone })}
        />
      ) : null}
      <HeaderMenu
        title={name}
        icon="chatbubble-outline"
        actions={[
          { label: t(`records.types.${type}`), icon: 'person', onPress: () => router.push(`/${type}s/${id}`) },
          createTicketAction(recipient, messages.data ?? []),
        ]}
      />
    </>
  );
  return (
    <Screen header={<Header title={name} subtitle={formatContactAddress(recipient)} actions={actions} />}>
      {/* The footer's own bottom inset is hidden by the keyboard, so it is taken off the padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.body}>
        <MessageList list={messages} onChooseTemplate={chooseTemplate} />
        <Composer
          recipient={recipient}
          channel={channel}
          onChangeChannel={setChosenChannel}
          onChooseTemplate={chooseTemplate}
        />
      </KeyboardAvoidingView>
      {isChoosingTemplate && (
        <TemplatePicker recipient={recipient} channel={channel} onClose={() => setIsChoosingTemplate(false)} />
      )}
    </Screen>
  );
}

export function CustomerThreadScreen() {
  const { t } = useTranslation();
  const customer = useCustomer(useRouteId());
  return customer.data ? (
    <Thread recipient={{ ...customer.data, type: 'customer' }} />
  ) : (
    <FallbackScreen title={t('messaging.title')} state={customer} />
  );
}

export function LeadThreadScreen() {
  const { t } = useTranslation();
  const lead = useLead(useRouteId());
  // A converted lead's messages continue in its customer's thread.
  const customer = useCustomer(lead.data?.customerId ?? '');
  if (customer.data) return <Thread recipient={{ ...customer.data, type: 'customer' }} />;
  return lead.data ? (
    <Thread recipient={{ ...lead.data, type: 'lead' }} />
  ) : (
    <FallbackScreen title={t('messaging.title')} state={lead} />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
