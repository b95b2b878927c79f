import { locateRecord, pressInOrder, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'books', path: '/books' },
  { name: 'books-lock-sheet', path: '/books', prepare: pressInOrder(/^Lock the books/) },
  { name: 'books-balance-sheet', path: '/books/balance-sheet', hasDataStates: true },
  { name: 'books-profit-and-loss', path: '/books/profit-and-loss' },
  { name: 'books-trial-balance', path: '/books/trial-balance' },
  { name: 'books-ledger', path: '/books/ledger' },
  { name: 'books-account-sheet', path: '/books/ledger', prepare: pressInOrder('Choose account') },
  { name: 'books-period-sheet', path: '/books/ledger', prepare: pressInOrder('Change period') },
  { name: 'books-payments', path: '/books/payments' },
  { name: 'books-expenses', path: '/books/expenses' },
  { name: 'books-gst', path: '/books/gst' },
  { name: 'books-statement', path: locateRecord('customers?q=nimbus', '/customers/:id/statement') },
  { name: 'dues', path: '/dues', hasDataStates: true },
  { name: 'dues-export-sheet', path: '/dues', prepare: pressInOrder('Export') },
  { name: 'dues-remind-sheet', path: '/dues', prepare: pressInOrder('Remind all overdue') },
  { name: 'journal-list', path: '/journals', hasDataStates: true },
  { name: 'journal-detail', path: locateRecord('journals', '/journals/:id') },
  {
    name: 'journal-reverse-sheet',
    path: locateRecord('journals', '/journals/:id'),
    prepare: pressInOrder('Reverse entry'),
  },
  { name: 'journal-form', path: '/journals/new' },
  { name: 'journal-opening-form', path: '/journals/new?kind=opening' },
];
