import { locateRecord, type Scene } from '../scene';

const leadPath = locateRecord('leads?q=rohan', '/leads/:id');

export const scenes: Scene[] = [
  { name: 'lead-list', path: '/main', hasDataStates: true },
  { name: 'lead-filter-sheet', path: '/leads', prepare: (app) => app.press('Filters') },
  { name: 'lead-detail', path: leadPath },
  { name: 'lead-follow-up-sheet', path: leadPath, prepare: (app) => app.press('Follow-up') },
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
