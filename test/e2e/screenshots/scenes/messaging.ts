import { randomUUID } from 'node:crypto';
import type { TemplateRead } from '@/api/generated';
import { createCompany, type ApiUser } from '../../../support/api-user';
import { locateRecord, pressInOrder, type Scene } from '../scene';

/** The demo company's threads end in whichever reminders the time of day has sent. */
async function createThread(user: ApiUser) {
  const { id: recordId, customerId } = await user.issueInvoice();
  const templates: TemplateRead[] = await user.listItems('templates');
  const templateId = templates.find(({ name }) => name === 'Invoice')!.id;
  const target = { customerId, channel: 'chat' };
  await user.post('consents', target);
  await user.post('messages', { ...target, body: 'Hello Sunita, your motor policy ends soon. Shall we renew it?' });
  await user.post('/dev/inbound', {
    type: 'inbound',
    companyId: user.companyId,
    providerId: randomUUID(),
    channel: 'chat',
    from: '+919000000005',
    body: 'Yes please. Send last month’s bill too.',
  });
  await user.post('messages', { ...target, templateId, recordType: 'invoice', recordId });
  return `/chats/customer/${customerId}`;
}

export const scenes: Scene[] = [
  { name: 'chat-list', path: '/chats', hasDataStates: true },
  {
    name: 'chat-thread',
    getUser: createCompany,
    path: createThread,
    async prepare(app) {
      await app.expectText(/Yes please/);
      await app.page.context().setOffline(true);
      await app.fillFields({ Message: 'I’ll call you at 4 pm.' });
      await app.press('Send');
    },
  },
  { name: 'chat-failed', path: locateRecord('customers?q=patel', '/chats/customer/:id') },
  {
    name: 'chat-menu',
    path: locateRecord('customers?q=patel', '/chats/customer/:id'),
    prepare: pressInOrder('More actions'),
  },
  { name: 'chat-no-consent', path: locateRecord('customers?q=anand', '/chats/customer/:id') },
  {
    name: 'chat-template-picker',
    path: locateRecord('leads?q=priya', '/chats/lead/:id'),
    prepare: pressInOrder('Templates'),
  },
  {
    name: 'chat-template-sheet',
    path: locateRecord('leads?q=priya', '/chats/lead/:id'),
    prepare: pressInOrder('Templates', /^Greeting/),
  },
  { name: 'chat-template-list', path: '/templates' },
  { name: 'chat-template-form', path: locateRecord('templates', '/templates/:id') },
  { name: 'settings-integrations', path: '/settings/integrations' },
  { name: 'settings-sender-sheet', path: '/settings/integrations', prepare: pressInOrder('Edit') },
  { name: 'settings-notifications', path: '/settings/notifications' },
  { name: 'notifications', path: '/notifications', hasDataStates: true },
];
