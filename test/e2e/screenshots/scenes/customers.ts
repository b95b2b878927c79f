import { locateRecord, pressInOrder, type Scene } from '../scene';

const customerPath = locateRecord('customers?q=sunita', '/customers/:id');

export const scenes: Scene[] = [
  { name: 'customer-list', path: '/customers', hasDataStates: true },
  { name: 'customer-filter-sheet', path: '/customers', prepare: pressInOrder('Filters') },
  { name: 'customer-detail', path: customerPath },
  { name: 'customer-add-sheet', path: customerPath, prepare: pressInOrder('Add') },
  { name: 'customer-payments', path: customerPath, prepare: (app) => app.press('Payments', 'tab') },
  { name: 'customer-tickets', path: customerPath, prepare: (app) => app.press(/^Tickets/, 'tab') },
  { name: 'customer-chats', path: customerPath, prepare: (app) => app.press('Chats', 'tab') },
  { name: 'customer-tasks', path: customerPath, prepare: (app) => app.press(/^Tasks/, 'tab') },
  { name: 'customer-facts', path: customerPath, prepare: (app) => app.press('Details', 'tab') },
  { name: 'customer-menu', path: customerPath, prepare: pressInOrder('More actions') },
  { name: 'customer-sort-sheet', path: '/customers', prepare: pressInOrder('Sort') },
  { name: 'customer-new-sheet', path: '/invoices/new', prepare: pressInOrder('Choose customer', 'New customer') },
  {
    name: 'customer-form',
    path: '/customers/new',
    async prepare(app) {
      await app.fillFields({ Phone: '9000000100' });
      await app.expectText(/has this number too/);
    },
  },
];
