import { locateRecord, type Scene } from '../scene';

const leadPath = locateRecord('leads?q=rohan', '/leads/:id');

export const scenes: Scene[] = [
  { name: 'lead-list', path: '/main', hasDataStates: true },
  { name: 'lead-filter-sheet', path: '/leads', prepare: (app) => app.press('Filters') },
  { name: 'lead-detail', path: leadPath },
  { name: 'lead-follow-up-sheet', path: leadPath, prepare: (app) => app.press('Follow-up') },
  { name: 'lead-form', path: locateRecord('leads?q=rohan', '/leads/:id/edit') },
];
