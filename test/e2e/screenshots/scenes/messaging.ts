import { locateRecord, type Scene } from '../scene';

const threadPath = locateRecord('customers?q=sunita', '/chats/customer/:id');

export const scenes: Scene[] = [
  { name: 'chat-list', path: '/chats', hasDataStates: true },
  {
    name: 'chat-thread',
    path: threadPath,
    async prepare(app) {
      await app.expectText(/Yes please/);
      await app.page.context().setOffline(true);
      await app.fillFields({ Message: 'I’ll call you at 4 pm.' });
      await app.press('Send');
    },
  },
  { name: 'chat-failed', path: locateRecord('customers?q=patel', '/chats/customer/:id') },
  { name: 'chat-no-consent', path: locateRecord('customers?q=anand', '/chats/customer/:id') },
  {
    name: 'chat-template-sheet',
    path: locateRecord('leads?q=priya', '/chats/lead/:id'),
    async prepare(app) {
      await app.press('Templates');
      await app.press(/^Greeting/);
    },
  },
  { name: 'chat-template-list', path: '/templates' },
  { name: 'chat-template-form', path: locateRecord('templates', '/templates/:id') },
  { name: 'settings-integrations', path: '/settings/integrations' },
  { name: 'settings-notifications', path: '/settings/notifications' },
  { name: 'notifications', path: '/notifications', hasDataStates: true },
];
