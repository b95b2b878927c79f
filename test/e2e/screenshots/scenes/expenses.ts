import type { AppPage } from '../../support/app-page';
import { locateRecord, pressInOrder, type Scene } from '../scene';

async function addExpenseOffline(app: AppPage) {
  await app.expectText('Printer paper and toner');
  await app.page.context().setOffline(true);
  await app.press('Add expense');
  await app.fillFields({ 'Amount paid': '240', Note: 'Lunch with a client' });
  await app.press('Food', 'radio');
  await app.press('Save expense');
  await app.expectText('Pending sync');
}

export const scenes: Scene[] = [
  { name: 'expense-list', path: '/expenses', hasDataStates: true },
  { name: 'expense-sort-sheet', path: '/expenses', prepare: pressInOrder('Sort') },
  { name: 'expense-filter-sheet', path: '/expenses', prepare: pressInOrder('Filters') },
  { name: 'expense-pending', path: '/expenses', prepare: addExpenseOffline },
  { name: 'expense-detail', path: locateRecord('expenses?q=broadband', '/expenses/:id') },
  {
    name: 'expense-menu',
    path: locateRecord('expenses?q=broadband', '/expenses/:id'),
    prepare: pressInOrder('More actions'),
  },
  { name: 'expense-form', path: '/expenses/new' },
  {
    name: 'sync',
    path: '/expenses',
    async prepare(app) {
      await addExpenseOffline(app);
      await app.press(/You’re offline/);
    },
  },
];
