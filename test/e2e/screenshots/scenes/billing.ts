import { locateRecord, type Scene } from '../scene';

const invoicePath = locateRecord('invoices?q=sunita&status=partial', '/invoices/:id');

export const scenes: Scene[] = [
  { name: 'invoice-list', path: '/invoices', hasDataStates: true },
  { name: 'invoice-detail', path: invoicePath },
  { name: 'invoice-menu', path: invoicePath, prepare: (app) => app.press('More actions') },
  { name: 'invoice-form', path: locateRecord('invoices?status=draft', '/invoices/:id/edit') },
  { name: 'invoice-line-sheet', path: '/invoices/new', prepare: (app) => app.press('Add item') },
  { name: 'invoice-customer-sheet', path: '/invoices/new', prepare: (app) => app.press('Choose customer') },
  { name: 'payment-list', path: '/payments', hasDataStates: true },
  { name: 'payment-detail', path: locateRecord('payments?q=sunita', '/payments/:id') },
  { name: 'payment-form', path: locateRecord('invoices?q=sunita&status=partial', '/payments/new?invoiceId=:id') },
];
