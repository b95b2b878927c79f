import { waitFor } from '@testing-library/react-native';
import { client } from '@/api/generated/client.gen';
import { help } from '@/i18n/en';
import { addMember, type ApiUser } from '../support/api-user';
import {
  delaySocket,
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pickDate,
  pressControl,
  runBesideApp,
} from '../support/app-driver';
import { addAsset, addCustomer, createRentalCompany, rentOut } from '../support/rentals';

async function openJuneBilling() {
  openPath('/pending-billing');
  await pressControl(/^Up to/);
  await pickDate(/^Last day to bill/, '2026-06-30');
}

async function openLineSheet(user: ApiUser) {
  const services = await launchApp({ user, path: `/challans/${(await rentOut(user)).id}` });
  await pressControl(/PF3K92/);
  return services;
}

test('check 7: Asset rented monthly at ₹3,000 from 1 June, returned 16 June → billed 3,000×15/30 = ₹1,500', async () => {
  const user = await createRentalCompany();
  await openLineSheet(user);

  await pickDate(/^Date/, '2026-06-16');
  await expectText('PF3K92 · 15 days', '₹1,500 less');
  await pressControl('Return asset');
  await expectText('Returned');
  await openJuneBilling();
  await expectText(/15 of 30 days at ₹3,000 · returned/, '₹1,500');
  await pressControl('Generate invoice');

  await expectText(/^INV\//, '₹1,500.00');
  await expectOnServer(() => user.listItems('invoices'), [{ taxable: '1500.00', total: '1770.00' }]);
});

test('check 8: Add an asset that is already on an open challan to a new challan → blocked with "Asset already rented"', async () => {
  const user = await createRentalCompany();
  await rentOut(user);
  await launchApp({ user });

  await pressControl('Add new');
  await pressControl('Challan');
  await pressControl('Choose assets');
  await fillFields({ 'Search serial or model': 'pf3k' });
  await pressControl(/PF3K92/, 'checkbox');

  await expectText('Asset already rented: PF3K92', '0 selected');
});

test('check 9: Replace an asset on day 10 → old line ends and a new line starts; pending billing shows both for the month', async () => {
  const user = await createRentalCompany();
  await addAsset(user, 'PF4A17');
  await openLineSheet(user);

  await pressControl('Replace', 'radio');
  await pickDate(/^Date/, '2026-06-10');
  await pressControl('New asset');
  await pressControl(/PF4A17/);
  await expectText('PF4A17 · 21 days', 'No change');
  await pressControl('Replace asset');
  await expectText('Replaced', /^Since 10 Jun/);
  await openJuneBilling();

  await expectText('ThinkPad E14 · PF3K92', '₹900', 'ThinkPad E14 · PF4A17', '₹2,100');
});

test('an asset that someone else rents while the form is open is named on saving', async () => {
  const user = await createRentalCompany();
  const [asset, customer] = [await addAsset(user, 'PF3K92'), await addCustomer(user)];
  await launchApp({ user, path: `/challans/new?customerId=${customer.id}` });
  await pressControl('Choose assets');
  await pressControl(/PF3K92/, 'checkbox');
  await pressControl('Done');
  await runBesideApp(
    user.post('challans', {
      customerId: customer.id,
      date: '2026-06-01',
      basis: 'daily',
      lines: [{ assetId: asset.id }],
    }),
  );

  await pressControl('Save challan');

  await expectText('Asset already rented: PF3K92');
});

test('one rate and accessory set applies to every asset of a new challan', async () => {
  const user = await createRentalCompany();
  for (const serial of ['A1', 'A2']) await addAsset(user, serial);
  await launchApp({ user, path: `/challans/new?customerId=${(await addCustomer(user)).id}` });

  await pressControl('Choose assets');
  await pressControl('Select all 2');
  await pressControl('Done');
  await pressControl('Rate and accessories (2)');
  await fillFields({ 'Rent a month': '2500' });
  await pressControl('Charger', 'checkbox');
  await pressControl('Apply');
  await expectText('2 assets · ₹5,000 a month');
  await pressControl('Save challan');

  const expectedLine = { rate: '2500.00', accessories: ['Charger'] };
  await expectText(/^DC\//);
  await expectOnServer(() => user.listItems('challans'), [{ lines: [expectedLine, expectedLine] }]);
});

test('assets scanned one after another reach the PDF of the saved challan', async () => {
  const user = await createRentalCompany();
  for (const serial of ['SN-1', 'SN-2']) await addAsset(user, serial);
  const { sharePdf } = await launchApp({ user, path: `/challans/new?customerId=${(await addCustomer(user)).id}` });

  await pressControl('Scan');
  await fillFields({ 'Barcode scanner': 'sn-1' });
  await expectText('1 selected');
  await fillFields({ 'Barcode scanner': 'SN-2' });
  await expectText('2 selected');
  await pressControl('Done');
  await pressControl('Save challan');

  await waitFor(() => expect(sharePdf.mock.lastCall[0].html).toMatch(/Delivery Challan.*SN-1.*SN-2/s));
});

test('an upgrade previews its edited rate', async () => {
  await openLineSheet(await createRentalCompany());

  await pressControl('Upgrade', 'radio');
  await pickDate(/^Date/, '2026-06-16');
  await fillFields({ 'Rent a month': '5000' });

  await expectText('₹1,000 more', '₹4,000');
});

test('a return of many assets records the missing accessory', async () => {
  const user = await createRentalCompany();
  const challan = await rentOut(user, ['A1', 'A2']);
  await launchApp({ user, path: `/challans/${challan.id}` });

  await pressControl('Return assets');
  await pressControl('Select all 2');
  await pressControl('Bag', 'checkbox');
  await pressControl('Return 2 assets');

  await expectText('Not returned: Bag', '0 assets');
});

test('a saved return does not request its bill preview again', async () => {
  delaySocket();
  await openLineSheet(await createRentalCompany());
  await expectText(/less$|^No change$/);
  const postSpy = jest.spyOn(client, 'post').mockClear();

  await pressControl('Return asset');

  await expectText('0 assets');
  expect(postSpy.mock.calls.map(([{ url }]) => url)).toEqual([expect.stringMatching(/\/return$/)]);
});

test('a mistaken return is undone from the history', async () => {
  await openLineSheet(await createRentalCompany());
  await pressControl('Return asset');
  await expectText('0 assets');

  await pressControl('History', 'tab');
  await pressControl('Undo');
  await pressControl('Undo change');

  await expectText('1 asset');
});

test('a return offers its printable note', async () => {
  const { sharePdf } = await openLineSheet(await createRentalCompany());
  await pressControl('Return asset');

  await pressControl('Print note');

  await waitFor(() => expect(sharePdf.mock.lastCall[0].html).toContain('Return Note'));
});

test('a contract past its end is flagged and can be extended', async () => {
  const user = await createRentalCompany();
  await rentOut(user, ['A1'], { basis: 'contract', contractEnd: '2026-06-30', contractAmount: '2000' });
  await launchApp({ user });

  await pressControl(/^Contracts ending · 1/);
  await pressControl(/^Nimbus Labs/);
  await pressControl('Extend');
  await pickDate(/^Last day/, '2026-08-31');
  await fillFields({ 'Total before GST': '5000' });
  await pressControl('Extend contract');

  await expectText('₹7,000');
});

test('a selection of customers is billed as a job', async () => {
  const user = await createRentalCompany();
  await rentOut(user, ['A1']);
  await rentOut(user, ['A2'], { customerId: (await addCustomer(user, 'Orbit Events')).id });
  await launchApp({ user });
  await openJuneBilling();

  await pressControl('Select several');
  await pressControl(/^Orbit Events/, 'checkbox');
  await pressControl('Bill 1 customer');
  await pressControl('Generate invoices');

  await expectText('1 of 1 billed');
  await expectOnServer(() => user.listItems('invoices'), [{ customerName: 'Orbit Events', taxable: '3000.00' }]);
});

describe('a return during billed days', () => {
  let admin: ApiUser;

  beforeEach(async () => {
    admin = await createRentalCompany();
    const { customerId, lines } = await rentOut(admin);
    await admin.post('pending-billing/invoices', { customerId, periodEnd: '2026-06-30' });
    await admin.post(`challan-lines/${lines[0].id}/return`, { date: '2026-06-11' });
  });

  test('is settled with a credit note', async () => {
    await launchApp({ user: admin, path: '/pending-billing' });

    await expectText('−₹2,000');
    await pressControl('Issue credit note');

    await expectText(/CN\//);
  });

  test('tells an agent who can issue its credit note', async () => {
    await launchApp({ user: await addMember(admin, 'agent'), path: '/pending-billing' });

    await expectText('An admin, manager or accountant can issue this credit note.');
  });
});

test('an invoiced challan offers no cancellation', async () => {
  const user = await createRentalCompany();
  const { id, customerId } = await rentOut(user);
  await user.post('pending-billing/invoices', { customerId, periodEnd: '2026-06-30' });
  await launchApp({ user, path: `/challans/${id}` });

  await pressControl('More actions');

  await expectText('Edit');
  await expectNoText('Cancel challan');
});

test("a challan's Invoices tab opens its invoice", async () => {
  const user = await createRentalCompany();
  const { id, customerId } = await rentOut(user);
  await user.post('pending-billing/invoices', { customerId, periodEnd: '2026-06-30' });
  await launchApp({ user, path: `/challans/${id}` });

  await pressControl('Invoices', 'tab');
  await pressControl(/INV\//);

  await expectText(/^Rent: ThinkPad E14/);
});

test('a rental invoice opens its challan', async () => {
  const user = await createRentalCompany();
  const { customerId } = await rentOut(user);
  const invoice = await user.post('pending-billing/invoices', { customerId, periodEnd: '2026-06-30' });
  await launchApp({ user, path: `/invoices/${invoice.id}` });

  await pressControl(/^DC\//);

  await expectText('Return assets');
});

test('an agent exports the equipment report after choosing a customer', async () => {
  const admin = await createRentalCompany();
  await rentOut(admin);
  const { sharePdf } = await launchApp({ user: await addMember(admin, 'agent'), path: '/equipment/report' });

  await pressControl('Choose a customer to export');
  await pressControl(/^Nimbus Labs/);
  await pressControl('PDF');

  await waitFor(() => expect(sharePdf.mock.lastCall[0].html).toContain('PF3K92'));
});

test('a call from a challan is logged on it', async () => {
  const user = await createRentalCompany();
  const { id } = await rentOut(user);
  await launchApp({ user, path: `/challans/${id}` });

  await pressControl('More actions');
  await pressControl('Call');
  await pressControl('Spoke', 'radio');
  await pressControl('Save call');

  await expectOnServer(() => user.listItems(`notes?recordType=challan&recordId=${id}`), [{ callOutcome: 'spoke' }]);
});

test("the equipment report goes from one customer's assets back to everyone's", async () => {
  const user = await createRentalCompany();
  await rentOut(user);
  await launchApp({ user, path: `/equipment/report?customerId=${(await addCustomer(user, 'Orbit Events')).id}` });

  await pressControl('Show all customers');

  await expectText(/PF3K92/);
});

test.each([
  [help.guides.asset.title, 'Add your first asset'],
  [help.guides.challan.title, 'New challan'],
  [help.guides.assetReturn.title, /^Nothing is on rent/],
  [help.guides.rentalBilling.title, /^There is no rent to bill/],
])('the guide "%s" opens its screen', async (guideTitle, expectedText) => {
  await launchApp({ user: await createRentalCompany(), path: '/help' });

  await pressControl(guideTitle);
  await pressControl(help.openScreen);

  await expectText(expectedText);
});
