import { locateRecord, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'customer-list', path: '/customers', hasDataStates: true },
  { name: 'customer-detail', path: locateRecord('customers?q=sunita', '/customers/:id') },
  { name: 'customer-form', path: '/customers/new', prepare: (app) => app.fillFields({ Phone: '9000000100' }) },
];
