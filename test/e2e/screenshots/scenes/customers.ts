import { locateRecord, type Scene } from '../scene';

const customerPath = locateRecord('customers?q=sunita', '/customers/:id');

export const scenes: Scene[] = [
  { name: 'customer-list', path: '/customers', hasDataStates: true },
  { name: 'customer-filter-sheet', path: '/customers', prepare: (app) => app.press('Filters') },
  { name: 'customer-detail', path: customerPath },
  { name: 'customer-add-sheet', path: customerPath, prepare: (app) => app.press('Add') },
  { name: 'customer-payments', path: customerPath, prepare: (app) => app.press('Payments', 'tab') },
  { name: 'customer-tickets', path: customerPath, prepare: (app) => app.press(/^Tickets/, 'tab') },
  { name: 'customer-chats', path: customerPath, prepare: (app) => app.press('Chats', 'tab') },
  { name: 'customer-tasks', path: customerPath, prepare: (app) => app.press(/^Tasks/, 'tab') },
  { name: 'customer-form', path: '/customers/new', prepare: (app) => app.fillFields({ Phone: '9000000100' }) },
];
