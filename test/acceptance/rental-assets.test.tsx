import { screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../support/api-user';
import {
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pressControl,
  setAirplaneMode,
} from '../support/app-driver';
import { DENY_CAMERA } from '../support/fake-barcode-scanner';
import { addAsset, createRentalCompany, rentOut } from '../support/rentals';

const MODEL_FIELDS = { Model: 'ThinkPad E14', 'Rent a month': '3000', 'Rent a day': '150' };

test('many serials of one model are added at once', async () => {
  await launchApp({ user: await createRentalCompany(), path: '/equipment' });

  await pressControl('Add your first asset');
  await fillFields({ ...MODEL_FIELDS, 'Serial numbers': 'A1\nA2, A3' });
  await pressControl('Save 3 assets');

  await expectText('Available 3');
});

test('a batch names the serial that is already in use', async () => {
  const user = await createRentalCompany();
  await addAsset(user, 'A2');
  await launchApp({ user, path: '/equipment/new' });

  await fillFields({ ...MODEL_FIELDS, 'Serial numbers': 'A1\nA2' });
  await pressControl('Save 2 assets');

  await expectText(/already in use: A2$/);
});

test('an asset added offline syncs after reconnecting', async () => {
  const user = await createRentalCompany();
  await launchApp({ user, path: '/equipment' });
  await pressControl('Add your first asset');

  setAirplaneMode(true);
  await fillFields({ ...MODEL_FIELDS, 'Serial numbers': 'A1' });
  await pressControl('Save asset');
  await expectText('Pending sync');
  setAirplaneMode(false);

  await expectOnServer(() => user.listItems('assets'), [{ serial: 'A1' }]);
});

test("scanning a barcode opens the asset with its customer's challan", async () => {
  const user = await createRentalCompany();
  await rentOut(user);
  await launchApp({ user, path: '/equipment' });

  await pressControl('Scan barcode');
  await fillFields({ 'Barcode scanner': 'PF3K92' });

  await expectText('Rent earned', /^DC\/26-27\/0001/);
});

test('without the camera a serial can be typed', async () => {
  await launchApp({ user: await createRentalCompany(), path: '/equipment' });
  await pressControl('Scan barcode');

  await fillFields({ 'Barcode scanner': DENY_CAMERA, 'Or type the serial': 'ZZ9' });
  await pressControl('Use this serial');

  await expectText(/cannot use the camera/, 'No asset has the serial ZZ9.');
});

test('an asset is sent to repair', async () => {
  const user = await createRentalCompany();
  await launchApp({ user, path: `/equipment/${(await addAsset(user, 'A1')).id}` });

  await pressControl('Send to repair');

  await expectOnServer(() => user.listItems('assets'), [{ status: 'repair' }]);
});

test("a customer's equipment report is exported as a spreadsheet", async () => {
  const user = await createRentalCompany();
  const { files } = await launchApp({ user, path: `/customers/${(await rentOut(user)).customerId}` });

  await pressControl('Rentals', 'tab');
  await pressControl('Equipment report');
  await expectText('ThinkPad E14 · PF3K92');
  await pressControl('Excel');

  await waitFor(() => expect(files.shareContent.mock.lastCall[0].name).toMatch(/^Equipment report.*\.xlsx$/));
});

test('support staff see a challan without its actions', async () => {
  const admin = await createRentalCompany();
  await launchApp({ user: await addMember(admin, 'support'), path: `/challans/${(await rentOut(admin)).id}` });

  await expectText('ThinkPad E14');

  expect(screen.queryByText('Return assets')).toBeNull();
});
