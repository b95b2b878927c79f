import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { groupItems } from '@/lib/collections';
import { formatRelativeDay, getZonedDate } from '@/lib/dates';
import { useCompany, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { MessageBubble } from './message-bubble';
import { useThreadMessages, type Recipient } from './queries';

const MAX_MESSAGE_COUNT = 5;

/** The end of a thread, for a lead's or customer's screen. */
export function RecentMessages({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const messages = useThreadMessages(recipient);
  const openAction = {
    label: t('customers.openChat'),
    onPress: () => router.push(`/chats/${recipient.type}/${recipient.id}`),
  };

  if (!messages.data) return <ReadFallback state={messages} skeleton={<ListSkeleton rowCount={2} />} />;
  if (messages.data.length === 0)
    return <EmptyState icon="chatbubbles" tone="success" message={t('customers.noMessages')} action={openAction} />;

  const recentMessages = messages.data.slice(0, MAX_MESSAGE_COUNT).reverse();
  return (
    <>
      {[...groupItems(recentMessages, (message) => getZonedDate(message.at, timeZone))].map(([date, dayMessages]) => (
        <Column key={date} gap={8}>
          <Text size={13} weight="medium" color="muted" align="center">
            {formatRelativeDay(date, today)}
          </Text>
          {dayMessages.map((message) => (
            <MessageBubble key={message.id} message={message} />
          ))}
        </Column>
      ))}
      <Button variant="tinted" icon="chatbubble-outline" {...openAction} />
    </>
  );
}
