import { queryOptions } from '@tanstack/react-query';
import {
  countUnreadConversationsOptions,
  listChannelsOptions,
  listConversationsInfiniteOptions,
  listMessagesInfiniteOptions,
  listTemplates,
  listTemplatesQueryKey,
  listTemplateVariablesOptions,
  type MessageRead,
  type TemplatePurpose,
  type TemplateRead,
} from '@/api/generated';
import { findLocalRecord } from '@/offline/cached-records';
import type { Entity, Synced } from '@/offline/entity';
import { useRead, type ListState, type ReadState } from '@/offline/read-state';
import { useRecordList } from '@/offline/use-record-list';
import { fetchAllPages, prefetchFirstPage, prefetchRead } from '@/offline/working-set';
import { useCompany, useCompanyPath, type Member } from '@/stores/membership';
import { attachmentEntity } from '../attachments/queries';
import type { Contact } from '../customers/contact';

/** The lead or customer at the other end of a thread. */
export interface Recipient extends Contact {
  type: 'lead' | 'customer';
}

export function getRecipientFields({
  type,
  id,
}: Pick<Recipient, 'type' | 'id'>): { leadId: string } | { customerId: string } {
  return type === 'lead' ? { leadId: id } : { customerId: id };
}

export function getThreadPath({ customerId, leadId }: Pick<MessageRead, 'customerId' | 'leadId'>): string {
  return customerId ? `/chats/customer/${customerId}` : `/chats/lead/${leadId}`;
}

const messageEntity: Entity<MessageRead> = {
  name: 'message',
  operationIds: ['listMessages'],
  listSearchValues: (message) => [message.body],
  applyMutation(message, { mutation, queuedAt }, member) {
    if (mutation.type !== 'message.create') return message;
    const { attachmentId, body, ...fields } = mutation.payload;
    const attachment = attachmentId ? findLocalRecord(attachmentEntity, member, attachmentId) : undefined;
    return {
      ...fields,
      id: mutation.recordId,
      companyId: mutation.companyId,
      at: queuedAt,
      body: body ?? '',
      attachment,
      direction: 'out',
      status: 'queued',
    };
  },
};

/** Newest first. */
export function useThreadMessages(recipient: Recipient): ListState<Synced<MessageRead>> {
  return useRecordList(
    messageEntity,
    listMessagesInfiniteOptions({ path: useCompanyPath(), query: getRecipientFields(recipient) }),
    {
      parentId: recipient.id,
      includesCreated: (message) => (message.customerId ?? message.leadId) === recipient.id,
    },
  );
}

export function useUnreadConversationCount(): number | undefined {
  return useRead(countUnreadConversationsOptions({ path: useCompanyPath() })).data?.count;
}

function getTemplatesOptions(companyId: string) {
  return queryOptions({
    queryKey: listTemplatesQueryKey({ path: { companyId } }),
    queryFn: () => fetchAllPages((query) => listTemplates({ path: { companyId }, query })),
  });
}

export function useTemplates(): ReadState<TemplateRead[]> {
  return useRead(getTemplatesOptions(useCompanyPath().companyId));
}

export function useTemplatesFor(purposes: TemplatePurpose[]): ReadState<TemplateRead[]> {
  const templates = useTemplates();
  return { ...templates, data: templates.data?.filter(({ purpose }) => purposes.includes(purpose)) };
}

/** Maps each variable that a template with `purpose` can use to its example value. */
export function useTemplateVariables(purpose: TemplatePurpose): ReadState<Map<string, string>> {
  const company = useCompany();
  const state = useRead(listTemplateVariablesOptions({ path: { companyId: company.id } }));
  const variables = state.data?.items.filter((variable) => variable.purposes.includes(purpose));
  const examples = variables && new Map(variables.map(({ name, example }) => [name, example]));
  return { ...state, data: examples?.set('company', company.name) };
}

export async function prefetchMessaging({ companyId }: Member): Promise<void> {
  const path = { companyId };
  await Promise.all([
    prefetchRead(getTemplatesOptions(companyId)),
    prefetchRead(listChannelsOptions({ path })),
    prefetchFirstPage(listConversationsInfiniteOptions({ path, query: { unread: false } })),
  ]);
}
