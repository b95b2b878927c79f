import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { type MessageRead } from '@/api/generated';
import { formatRelativeDay, getZonedDate } from '@/lib/dates';
import type { Synced } from '@/offline/entity';
import type { ListState } from '@/offline/read-state';
import { useCompany, useToday } from '@/stores/membership';
import { Column } from '@/ui/layout';
import { ScrollBody } from '@/ui/screens/screen';
import { EmptyState } from '@/ui/states/empty-state';
import { ReadFallback } from '@/ui/states/read-fallback';
import { Text } from '@/ui/text';
import { PAGE_GUTTER } from '@/ui/theme';
import { MessageBubble } from './message-bubble';
import { MessageFailure } from './message-failure';

export function MessageList({
  list,
  onChooseTemplate,
}: {
  list: ListState<Synced<MessageRead>>;
  onChooseTemplate: () => void;
}) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const messages = list.data ?? [];

  function renderMessage({ item: message, index }: { item: Synced<MessageRead>; index: number }) {
    const date = getZonedDate(message.at, timeZone);
    const olderMessage = messages[index + 1];
    const startsDay = !olderMessage || getZonedDate(olderMessage.at, timeZone) !== date;
    return (
      <Column gap={8}>
        {startsDay && (
          <Text size={13} weight="medium" color="muted" align="center">
            {formatRelativeDay(date, today)}
          </Text>
        )}
        <MessageBubble message={message} />
        {(message.status === 'failed' || message.syncStatus === 'needsAttention') && (
          <MessageFailure message={message} onChooseTemplate={onChooseTemplate} />
        )}
      </Column>
    );
  }

  if (messages.length === 0) {
    return (
      <ScrollBody>
        {list.data ? (
          <EmptyState icon="chatbubbles" tone="success" message={t('messaging.emptyThread')} />
        ) : (
          <ReadFallback state={list} />
        )}
      </ScrollBody>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      renderItem={renderMessage}
      onEndReached={list.fetchNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

const styles = StyleSheet.create({
  messages: { padding: PAGE_GUTTER, gap: 10 },
});
