import { createCompany } from '../../../support/api-user';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const leadPath = locateRecord('leads?q=rohan', '/leads/:id');

async function createLeadWithSharedPhone() {
  const user = await createCompany();
  for (const name of ['Rohan Mehta', 'Anita Mehta']) await user.post('customers', { name, phone: '9000000001' });
  await user.post('leads', { name: 'R. Mehta', phone: '9000000001' });
  return user;
}

export const scenes: Scene[] = [
  { name: 'lead-list', path: '/main', hasDataStates: true },
  { name: 'lead-filter-sheet', path: '/leads', prepare: pressInOrder('Filters') },
  { name: 'lead-sort-sheet', path: '/leads', prepare: pressInOrder('Sort') },
  { name: 'lead-stage-list', path: '/', prepare: pressInOrder(/^Won · /) },
  { name: 'lead-detail', path: leadPath },
  { name: 'lead-activity', path: leadPath, prepare: (app) => app.press('Activity', 'tab') },
  { name: 'lead-menu', path: leadPath, prepare: pressInOrder('More actions') },
  { name: 'lead-assign-sheet', path: leadPath, prepare: pressInOrder('Assign') },
  {
    name: 'lead-bulk-assign-sheet',
    path: '/main',
    prepare: pressInOrder('Select several', 'Select all', /^Assign \d/),
  },
  {
    name: 'lead-match-sheet',
    path: locateRecord('leads', '/leads/:id'),
    getUser: createLeadWithSharedPhone,
    prepare: pressInOrder('Convert to customer'),
  },
  { name: 'lead-new', path: '/leads/new' },
  {
    name: 'lead-contact-number-sheet',
    path: '/leads/new',
    async prepare(app) {
      app.page.once('dialog', (dialog) => dialog.accept('Anil Kapoor, 90000 00077, 90000 00078'));
      await app.press('Fill from contacts');
    },
  },
  { name: 'lead-follow-up-sheet', path: leadPath, prepare: pressInOrder('Follow-up') },
  { name: 'lead-lost-sheet', path: leadPath, prepare: (app) => app.press('Lost', 'radio') },
  {
    name: 'lead-call-sheet',
    path: leadPath,
    async prepare(app) {
      await app.press('Call');
      await app.expectText('How did the call go?');
    },
  },
  {
    name: 'lead-selection',
    path: '/main',
    async prepare(app) {
      await app.press('Select several');
      await app.press(/^Mahesh Pawar/, 'checkbox');
    },
  },
  { name: 'lead-duplicate', path: '/leads/new', prepare: (app) => app.fillFields({ Phone: '9000000051' }) },
  { name: 'lead-form', path: locateRecord('leads?q=rohan', '/leads/:id/edit') },
];
