import { createCompany, type ApiUser } from '../../../support/api-user';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const invoicePath = locateRecord('invoices?q=sunita&status=partial', '/invoices/:id');

const creditedInvoiceQuery = 'invoices?q=nimbus&status=partial';
const advancePath = locateRecord('advances?q=nimbus', '/advances/:id');
const creditNotePath = locateRecord('credit-notes', '/credit-notes/:id');
const paymentPath = locateRecord('payments?q=sunita', '/payments/:id');

async function issueInvoice(user: ApiUser) {
  return `/invoices/${(await user.issueInvoice()).id}`;
}

export const scenes: Scene[] = [
  { name: 'invoice-list', path: '/invoices', hasDataStates: true },
  { name: 'invoice-sort-sheet', path: '/invoices', prepare: pressInOrder('Sort') },
  { name: 'invoice-detail', path: invoicePath },
  { name: 'invoice-menu', path: invoicePath, prepare: pressInOrder('More actions') },
  { name: 'invoice-form', path: locateRecord('invoices?status=draft', '/invoices/:id/edit') },
  {
    name: 'invoice-preview-sheet',
    path: locateRecord('invoices?status=draft', '/invoices/:id/edit'),
    prepare: pressInOrder('Preview'),
  },
  { name: 'invoice-line-sheet', path: '/invoices/new', prepare: pressInOrder('Add item') },
  { name: 'invoice-customer-sheet', path: '/invoices/new', prepare: pressInOrder('Choose customer') },
  { name: 'invoice-state-sheet', path: '/invoices/new', prepare: pressInOrder(/^Place of supply/) },
  { name: 'invoice-remind-sheet', path: invoicePath, prepare: pressInOrder('Remind') },
  { name: 'invoice-link-sheet', path: invoicePath, prepare: pressInOrder('More actions', 'Public link') },
  {
    name: 'invoice-revoke-sheet',
    path: invoicePath,
    prepare: pressInOrder('More actions', 'Public link', 'Revoke link'),
  },
  {
    name: 'invoice-cancel-sheet',
    path: issueInvoice,
    getUser: createCompany,
    prepare: pressInOrder('More actions', 'Cancel invoice'),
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
  { name: 'credit-note-detail', path: creditNotePath },
  { name: 'credit-note-menu', path: creditNotePath, prepare: pressInOrder('More actions') },
  {
    name: 'credit-note-cancel-sheet',
    path: creditNotePath,
    prepare: pressInOrder('More actions', 'Cancel credit note'),
  },
  { name: 'credit-note-form', path: locateRecord(creditedInvoiceQuery, '/credit-notes/new?invoiceId=:id') },
  { name: 'advance-list', path: '/advances', hasDataStates: true },
  { name: 'advance-detail', path: advancePath },
  { name: 'advance-menu', path: advancePath, prepare: pressInOrder('More actions') },
  { name: 'advance-reverse-sheet', path: advancePath, prepare: pressInOrder('Reverse') },
  { name: 'advance-form', path: '/advances/new' },
  { name: 'advance-refund-sheet', path: advancePath, prepare: pressInOrder('Refund') },
  { name: 'advance-invoice-sheet', path: advancePath, prepare: pressInOrder('Apply to invoice') },
  {
    name: 'advance-apply-sheet',
    path: locateRecord(creditedInvoiceQuery, '/invoices/:id'),
    prepare: pressInOrder('Apply'),
  },
  { name: 'payment-list', path: '/payments', hasDataStates: true },
  { name: 'payment-detail', path: paymentPath },
  { name: 'payment-reverse-sheet', path: paymentPath, prepare: pressInOrder('Reverse payment') },
  { name: 'payment-form', path: locateRecord('invoices?q=sunita&status=partial', '/payments/new?invoiceId=:id') },
];
