import { createCompany, type ApiUser } from '../../../support/api-user';
import type { AppPage } from '../../support/app-page';
import { locateRecord, pressInOrder, type Scene } from '../scene';

async function createCompanyWithLeads(): Promise<ApiUser> {
  const user = await createCompany();
  for (const [index, source] of ['facebook', 'facebook', 'facebook', 'directory', 'directory', 'manual'].entries()) {
    const { id } = await user.post('leads', {
      name: `Lead ${index}`,
      phone: `900000000${index}`,
      source,
      value: '25000',
    });
    if (index % 3 === 0) await user.post(`leads/${id}/convert`, {});
  }
  return user;
}

async function openFilter(app: AppPage, fieldLabel: string) {
  await app.press('Add filter');
  await app.press(fieldLabel, 'radio');
  await app.expectText('Apply');
}

export const scenes: Scene[] = [
  { name: 'report-list', path: '/reports', hasDataStates: true },
  { name: 'report-months', path: '/reports/sales_by_month', hasDataStates: true },
  { name: 'report-rate', path: '/reports/conversion_by_source' },
  { name: 'report-saved', path: locateRecord('saved-reports', '/reports/:id') },
  { name: 'report-menu', path: locateRecord('saved-reports', '/reports/:id'), prepare: pressInOrder('More actions') },
  { name: 'report-missing', path: '/reports/unknown' },
  { name: 'report-records', path: '/reports/rent_by_category', prepare: pressInOrder(/^Laptop/) },
  { name: 'report-new', path: '/reports/new' },
  { name: 'report-edit', path: locateRecord('saved-reports', '/reports/:id/edit') },
  { name: 'report-copy', path: '/reports/sales_by_month/copy' },
  {
    name: 'report-period-sheet',
    path: '/reports/new',
    async prepare(app) {
      await app.press(/^Period/);
      await app.press('Choose dates', 'radio');
    },
  },
  { name: 'report-grouping-sheet', path: '/reports/new', prepare: pressInOrder(/^Group by/) },
  { name: 'report-filter-field-sheet', path: '/reports/new', prepare: pressInOrder('Add filter') },
  { name: 'report-value-filter', path: '/reports/new', prepare: (app) => openFilter(app, 'Source') },
  { name: 'report-range-filter', path: '/reports/new', prepare: (app) => openFilter(app, 'Expected value') },
  { name: 'home-layout', path: '/home-layout' },
  {
    name: 'home-setup',
    path: '/',
    mode: 'insurance',
    getUser: () => createCompany({ modes: ['sales', 'insurance', 'rental'] }),
    prepare: (app) => app.expectText('1 of 4'),
  },
  {
    name: 'home-pinned-report',
    path: '/home-layout',
    getUser: createCompanyWithLeads,
    async prepare(app) {
      for (const label of ['Set up your business', 'Today', 'Pipeline', 'Customers and expenses'])
        await app.press(`Hide ${label}`);
      await app.press('Show Conversion by source');
      await app.press('Save');
      await app.expectText('Facebook');
    },
  },
  { name: 'export-sheet', path: '/leads', prepare: pressInOrder('Export to Excel') },
  {
    name: 'export-sheet-ready',
    path: '/leads',
    getUser: createCompanyWithLeads,
    async prepare(app) {
      await app.press('Export to Excel');
      await Promise.all([app.page.waitForEvent('download'), app.press('Create Excel file')]);
    },
  },
  { name: 'export-list', path: '/exports', hasDataStates: true },
  {
    name: 'export-company',
    path: '/exports',
    getUser: createCompanyWithLeads,
    async prepare(app) {
      await app.press('Export everything');
      await app.expectText('Save or share');
    },
  },
];
