import { createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  openPath,
  pressControl,
} from '../support/app-driver';

const TIER_FIELD = { entity: 'lead', label: 'Tier', type: 'select', options: ['Gold', 'Silver'] };

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
});

test("a new field appears in the record's form and details", async () => {
  await launchApp({ user, path: '/settings/custom-fields' });
  await pressControl('Add a field');
  await fillFields({ Label: 'Staff count' });
  await pressControl('Number', 'radio');
  await pressControl('Save');
  await expectText('Staff count');

  openPath('/leads/new');
  await fillFields({ Name: 'Rohan Mehta', Phone: '9000000001' });
  await pressControl('More details');
  await fillFields({ 'Staff count': '1,200' });
  await pressControl('Save lead');

  await expectText('Convert to customer', 'Staff count', '1200');
});

test('a required field stops a new record with an inline message', async () => {
  await user.post('custom-fields', { ...TIER_FIELD, required: true });
  await launchApp({ user, path: '/leads/new' });

  await fillFields({ Name: 'Rohan Mehta', Phone: '9000000001' });
  await pressControl('Save lead');

  await expectText('Tier', 'This is required.');
});

test('a required field is visible when the form opens', async () => {
  await user.post('custom-fields', { ...TIER_FIELD, required: true });
  await launchApp({ user, path: '/settings/custom-fields' });
  await expectText('Tier');

  openPath('/leads/new');

  await expectText('Gold', 'Silver');
});

test('a newly required field does not stop an edit of an older record', async () => {
  const lead = await user.post('leads', { name: 'Rohan', phone: '9000000001' });
  await user.post('custom-fields', { ...TIER_FIELD, required: true });
  await launchApp({ user, path: `/leads/${lead.id}/edit` });
  await expectText('Tier');

  await fillFields({ Name: 'Rohan Mehta' });
  await pressControl('Save lead');

  await expectOnServer(() => user.listItems('leads'), [{ name: 'Rohan Mehta' }]);
});

test('a list is filtered by a custom field', async () => {
  const field = await user.post('custom-fields', TIER_FIELD);
  await user.post('leads', { name: 'Gold Lead', phone: '9000000001', custom: { [field.id]: 'Gold' } });
  await user.post('leads', { name: 'Plain Lead', phone: '9000000002' });
  await launchApp({ user, path: '/leads' });

  await pressControl('Filters');
  await pressControl('Gold', 'radio');
  await pressControl('Apply');

  await expectText('Gold Lead');
  await expectNoText('Plain Lead');
});
