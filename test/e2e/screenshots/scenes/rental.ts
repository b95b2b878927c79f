import { signInToDemo, type ApiUser } from '../../../support/api-user';
import { addCustomer, createRentalCompany, rentOut } from '../../../support/rentals';
import type { AppPage } from '../../support/app-page';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const challanPath = locateRecord('challans?q=sahyadri', '/challans/:id');
const contractPath = locateRecord('challans?isEnding=true', '/challans/:id');

async function fillChallan(app: AppPage) {
  await app.press('Choose assets');
  await app.press(/^Select all \d+/);
  await app.press('Done');
}

async function startBillingRun(user: ApiUser) {
  for (const name of ['Nimbus Labs', 'Orbit Events', 'Sahyadri Tools'])
    await rentOut(user, [name], { customerId: (await addCustomer(user, name)).id });
  return `/billing-runs/${(await user.post('billing-runs', { periodEnd: '2026-06-30' })).id}`;
}

export const scenes: Scene[] = [
  { name: 'rental-home', path: '/', mode: 'rental', hasDataStates: true },
  { name: 'rental-asset-list', path: '/main', mode: 'rental', hasDataStates: true },
  { name: 'rental-asset-filters', path: '/equipment', prepare: pressInOrder('Filters') },
  { name: 'rental-scanner', path: '/equipment', prepare: pressInOrder('Scan barcode') },
  { name: 'rental-asset-detail', path: locateRecord('assets?serial=PF3K14', '/equipment/:id') },
  {
    name: 'rental-asset-menu',
    path: locateRecord('assets?status=available', '/equipment/:id'),
    prepare: pressInOrder('More actions'),
  },
  { name: 'rental-asset-in-repair', path: locateRecord('assets?status=repair', '/equipment/:id') },
  { name: 'rental-asset-edit', path: locateRecord('assets?serial=PF3K14', '/equipment/:id/edit') },
  { name: 'rental-asset-form', path: '/equipment/new' },
  { name: 'rental-challan-list', path: '/challans', hasDataStates: true },
  {
    name: 'rental-challan-form',
    path: locateRecord('customers?q=nimbus', '/challans/new?customerId=:id'),
    prepare: fillChallan,
  },
  { name: 'rental-asset-picker', path: '/challans/new', prepare: pressInOrder('Choose assets') },
  {
    name: 'rental-line-terms-sheet',
    path: '/challans/new',
    async prepare(app) {
      await fillChallan(app);
      await app.press(/^Rate and accessories/);
    },
  },
  {
    name: 'rental-asset-already-rented',
    path: '/challans/new',
    async prepare(app) {
      await app.press('Choose assets');
      await app.fillFields({ 'Search serial or model': 'PF3K1' });
      await app.expectText('Repair');
      await app.press(/PF3K14/, 'checkbox');
    },
  },
  { name: 'rental-challan-detail', path: challanPath },
  {
    name: 'rental-challan-cancel-sheet',
    path: locateRecord('challans', '/challans/:id'),
    async getUser() {
      const user = await createRentalCompany();
      await rentOut(user);
      return user;
    },
    prepare: pressInOrder('More actions', 'Cancel challan'),
  },
  { name: 'rental-challan-menu', path: challanPath, prepare: pressInOrder('More actions') },
  { name: 'rental-challan-invoices', path: challanPath, prepare: (app) => app.press('Invoices', 'tab') },
  {
    name: 'rental-challan-no-invoices',
    path: locateRecord('challans?q=orbit', '/challans/:id'),
    prepare: (app) => app.press('Invoices', 'tab'),
  },
  { name: 'rental-challan-history', path: challanPath, prepare: (app) => app.press('History', 'tab') },
  {
    name: 'rental-challan-undo-sheet',
    path: challanPath,
    async prepare(app) {
      await app.press('History', 'tab');
      await app.press('Undo');
    },
  },
  { name: 'rental-challan-facts', path: challanPath, prepare: (app) => app.press('Details', 'tab') },
  { name: 'rental-challan-edit-sheet', path: challanPath, prepare: pressInOrder('More actions', 'Edit') },
  {
    name: 'rental-replace-sheet',
    path: challanPath,
    async prepare(app) {
      await app.press(/PF3K14/);
      await app.press('Replace', 'radio');
      await app.press('New asset');
      await app.press(/PF3K23/);
    },
  },
  {
    name: 'rental-return',
    path: locateRecord('challans?q=konkan', '/challans/:id/return'),
    prepare: (app) => app.press(/7HXQ/, 'checkbox'),
  },
  { name: 'rental-contract', path: contractPath },
  { name: 'rental-extend-sheet', path: contractPath, prepare: pressInOrder('Extend') },
  { name: 'rental-pending-billing', path: '/pending-billing', hasDataStates: true },
  { name: 'rental-period-sheet', path: '/pending-billing', prepare: pressInOrder(/^Up to/) },
  { name: 'rental-export-sheet', path: '/pending-billing', prepare: pressInOrder('Export') },
  { name: 'rental-billing-selection', path: '/pending-billing', prepare: pressInOrder('Select several') },
  { name: 'rental-run-sheet', path: '/pending-billing', prepare: pressInOrder(/^Bill \d+ customers/) },
  { name: 'rental-billing-run', path: startBillingRun, getUser: createRentalCompany },
  { name: 'rental-equipment-report', path: '/equipment/report', hasDataStates: true },
  { name: 'rental-equipment-report-agent', path: '/equipment/report', getUser: () => signInToDemo('agent') },
  {
    name: 'rental-invoice-challans',
    path: challanPath,
    async prepare(app) {
      await app.press('Invoices', 'tab');
      await app.press(/INV\//);
      await app.findControl(/^DC\//).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'rental-customer-tab',
    path: locateRecord('customers?q=sahyadri', '/customers/:id'),
    prepare: (app) => app.press('Rentals', 'tab'),
  },
];
