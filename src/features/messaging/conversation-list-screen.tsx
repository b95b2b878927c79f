import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listConversationsInfiniteOptions, type ConversationRead } from '@/api/generated';
import { formatTimeOrDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { usePagedList } from '@/offline/read-state';
import { useCompany, useCompanyPath, useToday } from '@/stores/membership';
import { appendUnreadCount, CountBadge } from '@/ui/count-badge';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { Avatar } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { CustomerPickerSheet } from '../customers/customer-picker-sheet';
import { StatusTick } from './message-bubble';
import { getThreadPath } from './queries';

const VIEWS = ['all', 'unread'] as const;

function ConversationCard({ conversation }: { conversation: ConversationRead }) {
  const { timeZone } = useCompany();
  const today = useToday();
  const { contactName, lastMessage, unreadCount } = conversation;
  const preview = lastMessage.body || lastMessage.attachment?.fileName;
  return (
    <Touchable
      label={appendUnreadCount(joinDetails(contactName, preview), unreadCount)}
      onPress={() => router.push(getThreadPath(conversation))}
    >
      <Card>
        <Row>
          <Avatar name={contactName} />
          <Column grow gap={2}>
            <Row>
              <Text grow weight={unreadCount > 0 ? 'bold' : 'medium'} numberOfLines={1}>
                {contactName}
              </Text>
              <Text size={12} color="muted">
                {formatTimeOrDate(lastMessage.at, timeZone, today)}
              </Text>
            </Row>
            <Row gap={4}>
              {lastMessage.direction === 'out' && (
                <StatusTick status={lastMessage.status} color={lastMessage.status === 'failed' ? 'danger' : 'muted'} />
              )}
              <Text grow size={13} color={unreadCount > 0 ? 'text' : 'muted'} numberOfLines={1}>
                {preview}
              </Text>
              <CountBadge count={unreadCount} />
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

export function ConversationListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [isPicking, setIsPicking] = useState(false);
  const conversations = usePagedList(
    listConversationsInfiniteOptions({ path: useCompanyPath(), query: { q: search.query, unread: view === 'unread' } }),
  );
  const newChatAction = { label: t('messaging.newChat'), onPress: () => setIsPicking(true) };

  function clearFilters() {
    search.setText('');
    setView('all');
  }

  return (
    <ListScreen
      title={t('messaging.title')}
      actions={<HeaderButton isPrimary icon="add" {...newChatAction} />}
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('customers.searchPlaceholder')} />
          <HeaderPills
            options={VIEWS.map((value) => ({ value, label: t(`messaging.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={conversations}
      renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          tone="success"
          message={t('messaging.empty')}
          action={{ ...newChatAction, label: t('messaging.startChat') }}
        />
      }
      onClearFilters={(view !== 'all' || Boolean(search.query)) && clearFilters}
    >
      {isPicking && (
        <CustomerPickerSheet
          onPick={({ id }) => router.push(getThreadPath({ customerId: id }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ListScreen>
  );
}
