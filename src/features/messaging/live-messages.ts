/** Writes message events into the cached threads, so that an open thread changes without a refetch. */
import type { InfiniteData } from '@tanstack/react-query';
import {
  listMessages,
  listMessagesInfiniteQueryKey,
  type MessageRead,
  type MessageStatusEvent,
  type PageMessageRead,
} from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { fetchAllPages } from '@/offline/working-set';

type Thread = InfiniteData<PageMessageRead>;

const MAX_CATCH_UP_COUNT = 400;

function hasMessage(thread: Thread | undefined, id: string): thread is Thread {
  return thread?.pages.some((page) => page.items.some((message) => message.id === id)) ?? false;
}

function updateCachedMessage(id: string, changes: Partial<MessageRead>): void {
  const updatePage = (page: PageMessageRead) => ({
    ...page,
    items: page.items.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  });
  queryClient.setQueriesData<Thread>({ queryKey: [{ _id: 'listMessages' }] }, (thread) =>
    hasMessage(thread, id) ? { ...thread, pages: thread.pages.map(updatePage) } : undefined,
  );
}

export function applyMessageStatus({ messageId, status, failureReason }: MessageStatusEvent): void {
  updateCachedMessage(messageId, { status, failureReason });
}

export function applyNewMessage(message: MessageRead): void {
  const { companyId, customerId, leadId } = message;
  const queryKey = listMessagesInfiniteQueryKey({
    path: { companyId },
    query: customerId ? { customerId } : { leadId },
  });
  queryClient.setQueryData<Thread>(queryKey, (thread) => {
    const [firstPage, ...olderPages] = thread?.pages ?? [];
    const isOlderThanThread = Date.parse(message.at) < Date.parse(firstPage?.items[0]?.at ?? message.at);
    if (!firstPage || isOlderThanThread || firstPage.items.some(({ id }) => id === message.id)) return undefined;
    return {
      pageParams: thread?.pageParams ?? [],
      pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages],
    };
  });
}

/** Fetches the messages that arrived or changed status while the socket was down. */
export async function catchUpMessages(companyId: string, since: string): Promise<void> {
  const newestFirst = await fetchAllPages(
    (page) => listMessages({ path: { companyId }, query: { since, ...page } }),
    MAX_CATCH_UP_COUNT,
  );
  for (const message of newestFirst.reverse()) {
    applyNewMessage(message);
    updateCachedMessage(message.id, message);
  }
}
