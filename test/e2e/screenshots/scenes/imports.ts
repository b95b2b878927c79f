import { utils, write } from 'xlsx';
import { createCompany, type ApiUser } from '../../../support/api-user';
import { POLICY_SHEET, uploadSheet } from '../../../support/imports';
import type { AppPage } from '../../support/app-page';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const getUser = () => createCompany({ modes: ['sales', 'insurance', 'rental'] });

function locateUpload(step: string, entity = 'policies', content = POLICY_SHEET) {
  return async (user: ApiUser) =>
    `/imports/${(await uploadSheet(user, entity, 'Register 2026.csv', content)).id}${step}`;
}

async function uploadMonthlySheets(user: ApiUser) {
  const workbook = utils.book_new();
  for (const name of ['April', 'May', 'June'])
    utils.book_append_sheet(workbook, utils.json_to_sheet([{ Name: 'Rohan Mehta', Mobile: 9000000001 }]), name);
  return `/imports/${(await uploadSheet(user, 'leads', 'Enquiries.xlsx', write(workbook, { type: 'buffer' }))).id}`;
}

async function importPolicies(user: ApiUser) {
  const path = await locateUpload('')(user);
  await user.post(`${path.slice(1)}/commit`, { options: { consentChannels: ['chat'] } });
  return path;
}

/** Holds the screen in a state that a real import passes in a moment. */
function overrideImport(changes: object, expectedText: string) {
  return async (app: AppPage) => {
    // Fetched once: the screen polls, and a fetch that is in flight when the page closes fails the test.
    let storedImport: object | undefined;
    await app.page.route('**/companies/*/imports/*', async (route) => {
      storedImport ??= await (await route.fetch()).json();
      const counts = { rowCount: 12_480, createdCount: 7912, skippedCount: 88 };
      await route.fulfill({ json: { ...storedImport, ...counts, ...changes } });
    });
    await app.page.reload();
    await app.expectText(expectedText);
  };
}

async function pickWebPage(app: AppPage) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Choose a file');
  await (await fileChooser).setFiles({ name: 'Report.xls', mimeType: 'text/html', buffer: Buffer.from('<html>') });
  await app.expectText(/save it as \.xlsx/);
}

export const scenes: Scene[] = [
  { name: 'import-list', path: '/imports', hasDataStates: true },
  { name: 'import-new', path: '/imports/new?kind=policies' },
  { name: 'import-file-refused', path: '/imports/new?kind=invoices', getUser, prepare: pickWebPage },
  { name: 'import-mapping', path: locateUpload(''), getUser },
  { name: 'import-field-sheet', path: locateUpload(''), getUser, prepare: pressInOrder(/^Mobile No/) },
  { name: 'import-sheet-choice', path: uploadMonthlySheets, getUser, prepare: pressInOrder('Other sheets') },
  { name: 'import-policy-defaults', path: locateUpload('/defaults'), getUser },
  { name: 'import-lead-defaults', path: locateUpload('/defaults', 'leads', 'Name,Mobile\nRohan,9000000001'), getUser },
  {
    name: 'import-rental-defaults',
    path: locateUpload('/defaults', 'rentals', 'Customer,Serial No,Start Date\nNimbus Labs,PF3K92,01/04/2026'),
    getUser,
  },
  { name: 'import-preview', path: locateUpload('/preview'), getUser },
  {
    name: 'import-consent-sheet',
    path: locateUpload('/preview'),
    getUser,
    async prepare(app) {
      await app.press('Start the import');
      await app.press('Chat', 'checkbox');
    },
  },
  { name: 'import-progress', path: locateUpload(''), getUser, prepare: overrideImport({ status: 'running' }, '64%') },
  {
    name: 'import-failed',
    path: locateUpload(''),
    getUser,
    prepare: overrideImport({ status: 'failed', failureCode: 'internal_error' }, 'Import stopped'),
  },
  { name: 'import-result', path: importPolicies, getUser, prepare: (app) => app.expectText('Start reminders') },
  { name: 'import-result-refused', path: locateRecord('imports', '/imports/:id') },
  { name: 'import-rows', path: locateRecord('imports', '/imports/:id/rows') },
];
