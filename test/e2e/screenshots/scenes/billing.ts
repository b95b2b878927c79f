import { locateRecord, type Scene } from '../scene';

const invoicePath = locateRecord('invoices?q=sunita&status=partial', '/invoices/:id');

const creditedInvoiceQuery = 'invoices?q=nimbus&status=partial';
const advancePath = locateRecord('advances?q=nimbus', '/advances/:id');

export const scenes: Scene[] = [
  { name: 'invoice-list', path: '/invoices', hasDataStates: true },
  { name: 'invoice-detail', path: invoicePath },
  { name: 'invoice-menu', path: invoicePath, prepare: (app) => app.press('More actions') },
  { name: 'invoice-form', path: locateRecord('invoices?status=draft', '/invoices/:id/edit') },
  {
    name: 'invoice-preview-sheet',
    path: locateRecord('invoices?status=draft', '/invoices/:id/edit'),
    prepare: (app) => app.press('Preview'),
  },
  { name: 'invoice-line-sheet', path: '/invoices/new', prepare: (app) => app.press('Add item') },
  { name: 'invoice-customer-sheet', path: '/invoices/new', prepare: (app) => app.press('Choose customer') },
  { name: 'invoice-remind-sheet', path: invoicePath, prepare: (app) => app.press('Remind') },
  {
    name: 'invoice-link-sheet',
    path: invoicePath,
    async prepare(app) {
      await app.press('More actions');
      await app.press('Public link');
    },
  },
  { name: 'invoice-adjusted', path: locateRecord(creditedInvoiceQuery, '/invoices/:id') },
  { name: 'invoice-opening-form', path: '/invoices/opening' },
  {
    name: 'invoice-numbering',
    path: '/settings/invoicing',
    prepare: (app) => app.fillFields({ 'Next challan': '42' }),
  },
  { name: 'quote-list', path: '/quotes', hasDataStates: true },
  { name: 'quote-detail', path: locateRecord('invoices?kind=quote', '/invoices/:id') },
  { name: 'quote-form', path: locateRecord('invoices?kind=quote', '/invoices/:id/duplicate') },
  { name: 'credit-note-list', path: '/credit-notes', hasDataStates: true },
  { name: 'credit-note-detail', path: locateRecord('credit-notes', '/credit-notes/:id') },
  { name: 'credit-note-form', path: locateRecord(creditedInvoiceQuery, '/credit-notes/new?invoiceId=:id') },
  { name: 'advance-list', path: '/advances', hasDataStates: true },
  { name: 'advance-detail', path: advancePath },
  { name: 'advance-form', path: '/advances/new' },
  { name: 'advance-refund-sheet', path: advancePath, prepare: (app) => app.press('Refund') },
  { name: 'advance-invoice-sheet', path: advancePath, prepare: (app) => app.press('Apply to invoice') },
  {
    name: 'advance-apply-sheet',
    path: locateRecord(creditedInvoiceQuery, '/invoices/:id'),
    prepare: (app) => app.press('Apply'),
  },
  { name: 'payment-list', path: '/payments', hasDataStates: true },
  { name: 'payment-detail', path: locateRecord('payments?q=sunita', '/payments/:id') },
  { name: 'payment-form', path: locateRecord('invoices?q=sunita&status=partial', '/payments/new?invoiceId=:id') },
];
