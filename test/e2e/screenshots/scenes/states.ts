/** The states and sheets that every feature shares. */
import { randomUUID } from 'node:crypto';
import { createCompany, signInToDemo } from '../../../support/api-user';
import type { AppPage } from '../../support/app-page';
import { pressInOrder, type Scene } from '../scene';

/** Starts and ends on Home. */
async function addTaskOffline(app: AppPage) {
  await app.expectText('Customise Home');
  await app.page.context().setOffline(true);
  await pressInOrder('Add new', 'Task')(app);
  await app.fillFields({ Title: 'Send the contract' });
  await app.press('Save task');
  await app.expectText(/leave out your changes/);
}

async function openRefusedChange(app: AppPage) {
  await addTaskOffline(app);
  await app.page.route('**/sync', (route) => {
    const [{ id }] = route.request().postDataJSON().mutations;
    return route.fulfill({ json: { results: [{ id, status: 404, error: { code: 'not_found', message: '' } }] } });
  });
  await app.page.context().setOffline(false);
  await app.press('1 change needs attention');
}

export const scenes: Scene[] = [
  { name: 'state-deleted-record', path: `/leads/${randomUUID()}` },
  { name: 'state-no-permission', path: '/settings/audit-log', getUser: () => signInToDemo('agent') },
  {
    name: 'state-no-results',
    path: '/customers',
    async prepare(app) {
      await app.fillFields({ 'Name or phone': 'zzz' });
      await app.expectText('Clear filters');
    },
  },
  {
    name: 'state-discard-sheet',
    path: '/leads/new',
    async prepare(app) {
      await app.fillFields({ Name: 'Anil Kapoor' });
      await app.press('Back');
    },
  },
  { name: 'state-unsynced-home', path: '/', getUser: createCompany, prepare: addTaskOffline },
  {
    name: 'state-unsynced-sign-out',
    path: '/',
    getUser: createCompany,
    async prepare(app) {
      await addTaskOffline(app);
      await app.press('More', 'tab');
      await pressInOrder('Settings', 'Sign out')(app);
    },
  },
  { name: 'state-needs-attention', path: '/', getUser: createCompany, prepare: openRefusedChange },
  {
    name: 'state-discard-change',
    path: '/',
    getUser: createCompany,
    async prepare(app) {
      await openRefusedChange(app);
      await app.press('Discard');
    },
  },
  {
    name: 'state-app-lock',
    path: '/',
    async prepare(app) {
      // Playwright dismisses the dialog that stands in for the fingerprint prompt.
      await app.page.evaluate('setPreferences({ isAppLockEnabled: true })');
      await app.page.reload();
      await app.expectText('Triveni is locked');
    },
  },
];
