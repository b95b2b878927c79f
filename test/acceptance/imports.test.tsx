import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { read, utils } from 'xlsx';
import { ImportEntity, Role } from '@/api/generated';
import { canImport } from '@/features/help/import-action';
import { buildSampleSheet } from '@/features/imports/sample-sheets';
import { buildWorkbookFile } from '@/lib/spreadsheet';
import { addMember, createCompany, type ApiUser } from '../support/api-user';
import { expectOnServer, expectText, launchApp, pressControl, setSwitch } from '../support/app-driver';
import { createLocalFile } from '../support/fake-files';
import { POLICY_SHEET, uploadSheet } from '../support/imports';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany({ modes: ['sales', 'insurance', 'rental'] });
});

async function pickSheet(kind: string, content: string) {
  const { files } = await launchApp({ user, path: `/imports/new?kind=${kind}` });
  files.pickFile.mockResolvedValue(createLocalFile('Register.csv', content));
  await pressControl('Choose a file');
}

test('a policy sheet is mapped, completed, imported with consent, and its reminders are started', async () => {
  await pickSheet('policies', POLICY_SHEET);
  await pressControl('Broker · Left out');
  await pressControl('Agent', 'radio');
  await pressControl('Continue');
  // The commission input is found by its value, because the closing sheet has an option with the same label.
  fireEvent.changeText(await screen.findByDisplayValue('0'), '15');
  await pressControl('See the preview');
  await expectText('₹12,050', '2 rows need fixing');
  await pressControl('Start the import');
  await pressControl('Chat', 'checkbox');
  await pressControl('Confirm and import');
  await expectText('4 policies added', '2 messages go to customers now');

  await pressControl('Start reminders');

  await expectText('Reminders are on for these records.');
  await expectOnServer(
    () => user.listItems('policies?q=D104582231'),
    [{ premium: '12050.00', commissionPct: '15.00', remindersPaused: false }],
  );
});

test('a required column that is not matched is named', async () => {
  await pickSheet('invoices', 'Party,Date,Balance\nNimbus Labs,10/03/2026,5000');

  await pressControl('Continue');

  await expectText('Choose the column for: Invoice number');
});

test('dates that fit both orders are read as the user says', async () => {
  await pickSheet('customers', 'Name,Mobile,DOB\nRohan Mehta,9000000001,03/04/1985');
  await pressControl('Continue');

  await setSwitch('Dates have the month first', true);
  await pressControl('See the preview');

  await expectText('4 Mar 1985', /a date like 05\/07 is read as 7 May/);
});

test('a file that is not a spreadsheet is refused with what to do', async () => {
  await pickSheet('customers', '<html></html>');

  await expectText(/Open it in Excel and save it as \.xlsx/);
});

test('refused rows come back as a spreadsheet with row numbers, reasons and their own columns', async () => {
  const { id } = await uploadSheet(user, 'customers', 'List.csv', 'Name,Mobile\nMeera Iyer,9.87654E+09');
  await user.post(`imports/${id}/commit`);
  const { files } = await launchApp({ user, path: `/imports/${id}` });

  await pressControl('Get them as a spreadsheet');

  await waitFor(() => expect(files.shareContent).toHaveBeenCalled());
  const workbook = read(files.shareContent.mock.calls[0][0].content);
  expect(utils.sheet_to_json(workbook.Sheets.Refused!, { header: 1 })).toEqual([
    ['Row in your file', 'Why it was not imported', 'Name', 'Mobile'],
    [2, expect.stringMatching(/^Phone “9.87654E\+09”: Excel shortened/), 'Meera Iyer', '9.87654E+09'],
  ]);
});

test.each(Object.values(ImportEntity))('every column and row of the %s sample is accepted', async (entity) => {
  const { name, content } = buildWorkbookFile('Sample', [buildSampleSheet(entity, '2026-06-15')]);

  const { id, mapping, columns } = await uploadSheet(user, entity, name, content);

  expect(Object.keys(mapping)).toHaveLength(columns.length);
  expect(await user.get(`imports/${id}/preview`)).toMatchObject({ checkedCount: 2, createdCount: 2 });
});

test.each([
  ['/customers', 'Customers'],
  ['/leads', 'Leads'],
  ['/policies', 'Policies'],
  ['/equipment', 'Assets'],
  ['/challans', 'Running rentals'],
  ['/invoices', 'Unpaid invoices'],
])('the empty list at %s opens the import of %s', async (path, name) => {
  await launchApp({ user, path });

  await pressControl('Import from Excel');

  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test('the set-up checklist opens the import of customers', async () => {
  await launchApp({ user });

  await pressControl('Import customers from Excel');

  expect(await screen.findByRole('radio', { name: 'Customers' })).toBeChecked();
});

test.each(Object.values(Role))('role %s is offered exactly the imports that the server accepts', async (role) => {
  const member = role === 'admin' ? user : await addMember(user, role);
  const [membership] = (await member.get('/me')).memberships;

  for (const entity of Object.values(ImportEntity)) {
    const upload = uploadSheet(member, entity, 'Register.csv', POLICY_SHEET);
    const outcome = await upload.then(({ status }) => status, String);

    expect(outcome).toMatch(canImport(membership, entity) ? 'preview' : 'permission_denied');
  }
});

test('the reminder counts include what an automation would send', async () => {
  const templates = await user.listItems('templates');
  const { id } = templates.find(({ purpose }: { purpose: string }) => purpose === 'general');
  await user.post('automations', {
    name: 'Due',
    trigger: 'policy_due',
    actions: [{ type: 'send_template', templateId: id }],
  });
  const record = await uploadSheet(user, 'policies', 'Register.csv', POLICY_SHEET);
  await user.post(`imports/${record.id}/commit`, {});

  await launchApp({ user, path: `/imports/${record.id}` });

  await expectText('Your automations send up to 2 messages to customers', 'Your automations run up to 2 times now');
  expect(screen.queryByText('No message goes to customers now')).toBeNull();
});
