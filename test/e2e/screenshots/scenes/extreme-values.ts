/** A 60-character name and ₹99,99,99,999, with the usual text size and at 130%. */
import { createCompany, type ApiUser } from '../../../support/api-user';
import type { AppPage } from '../../support/app-page';
import { locateRecord, type Scene } from '../scene';

const LONG_NAME = 'Shri Venkateshwara Infrastructure and Engineering Co Pvt Ltd';
const LARGE_AMOUNT = '999999999';
const PAST_TIME = '2020-03-02T05:30:00Z';
const FONT_SIZES = [12, 13, 14, 15, 16, 18, 22, 28];

async function createExtremeCompany(): Promise<ApiUser> {
  const user = await createCompany({ name: LONG_NAME });
  const contact = { name: LONG_NAME, phone: '9000000001' };
  await user.post('leads', { ...contact, value: LARGE_AMOUNT, stage: 'proposal', nextFollowUp: PAST_TIME });
  const { id: customerId } = await user.post('customers', { ...contact, city: 'Chhatrapati Sambhajinagar' });
  const lines = [{ desc: 'Service', qty: '1', rate: LARGE_AMOUNT, gstPct: '0' }];
  await user.post(`invoices/${(await user.post('invoices', { customerId, lines })).id}/issue`);
  return user;
}

/** A browser has no system font scale, so this overrides each size of `Text`, which alone sets a line height. */
async function enlargeText({ page }: AppPage) {
  const rules = FONT_SIZES.map(
    (size) =>
      `[style*="font-size: ${size}px"][style*="line-height"]:not([role=tab] *) { font-size: ${size * 1.3}px !important; line-height: 1.36 !important }`,
  );
  await page.addStyleTag({ content: rules.join('\n') });
}

const screens: Scene[] = [
  { name: 'home', path: '/' },
  { name: 'lead-list', path: '/main' },
  { name: 'lead-detail', path: locateRecord('leads', '/leads/:id') },
  { name: 'lead-form', path: locateRecord('leads', '/leads/:id/edit') },
  { name: 'customer-list', path: '/customers' },
  { name: 'customer-detail', path: locateRecord('customers', '/customers/:id') },
  { name: 'invoice-list', path: '/invoices' },
  { name: 'invoice-detail', path: locateRecord('invoices', '/invoices/:id') },
];

export const scenes = screens.flatMap(({ name, path }): Scene[] => [
  { name: `extreme-${name}`, path, getUser: createExtremeCompany },
  { name: `extreme-${name}-large-text`, path, getUser: createExtremeCompany, prepare: enlargeText },
]);
