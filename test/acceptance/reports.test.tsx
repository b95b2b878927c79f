import { screen, waitFor } from '@testing-library/react-native';
import { read, utils } from 'xlsx';
import type { ReportCatalog } from '@/api/generated';
import { getFieldLabel } from '@/features/datasets/labels';
import { i18n } from '@/i18n';
import { addMember, createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pressControl,
  runBesideApp,
} from '../support/app-driver';
import { createFakeServices } from '../support/fake-services';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany();
  await user.post('leads', { name: 'Rohan Mehta', phone: '9000000001', source: 'facebook', value: '3000' });
  await user.post('leads', { name: 'Neha Shah', phone: '9000000002', value: '1000' });
});

function readRows(content: Uint8Array) {
  return utils.sheet_to_json<unknown[]>(Object.values(read(content).Sheets)[0]!, { header: 1 });
}

test('every built-in field has a label', async () => {
  const { datasets }: ReportCatalog = await user.get('report-catalog');

  expect(datasets.flatMap(({ fields }) => fields).filter((field) => getFieldLabel(field) === field.key)).toEqual([]);
});

test('a built report is saved with its measure, grouping and filter', async () => {
  await launchApp({ user, path: '/reports/new' });

  await pressControl(/^Show/);
  await pressControl('Expected value (total)', 'radio');
  await pressControl(/^Group by/);
  await pressControl('Source', 'radio');
  await pressControl('Add filter');
  await expectText('Filter by');
  await pressControl('Stage', 'radio');
  await pressControl('New', 'checkbox');
  await pressControl('Apply');
  await pressControl('Save report');

  await expectText('Leads by Source', '1 record · 75% of total');
  await expectOnServer(
    () => user.listItems('saved-reports'),
    [{ definition: { groupBy: 'source', aggregate: 'sum', valueField: 'value', filters: ['stage:is:new'] } }],
  );
});

test.each(['A&B 50%25 / #1?', null])('the group of the custom value %s opens only its own records', async (value) => {
  const field = await user.post('custom-fields', { entity: 'lead', label: 'Tier', type: 'text' });
  await user.post('leads', { name: 'Imran Khan', phone: '9000000003', custom: { [field.id]: value ?? 'Gold' } });
  const report = await user.post('saved-reports', {
    name: 'Tiers',
    definition: { dataset: 'leads', groupBy: field.id, aggregate: 'count' },
  });
  await launchApp({ user, path: `/reports/${report.id}` });

  await pressControl(value ? /^A&B/ : /^Not filled in/);

  await expectText(value ? 'Imran Khan' : 'Neha Shah');
  await expectNoText(value ? 'Neha Shah' : 'Imran Khan');
});

test('a pinned report appears on Home', async () => {
  await launchApp({ user, path: '/reports/conversion_by_source' });

  await pressControl('Pin to Home');
  await expectText('Remove from Home');
  await pressControl('Back');

  await expectText('Conversion rate · Last 12 months');
});

test('a report is exported with its groups and total', async () => {
  const services = createFakeServices();
  await launchApp({ user, services, path: '/reports/conversion_by_source' });

  await pressControl('Excel');

  await waitFor(() => expect(services.files.shareContent).toHaveBeenCalled());
  expect(readRows(services.files.shareContent.mock.calls[0][0].content).slice(4)).toEqual([
    ['Source', 'Records', 'Conversion rate %'],
    ['Facebook', 1, 0],
    ['Direct', 1, 0],
    ['Overall', 2, 0],
  ]);
});

test('a list is exported with its search and translated labels', async () => {
  const services = createFakeServices();
  await launchApp({ user, services, path: '/leads' });
  await expectText('Neha Shah');
  await fillFields({ [i18n.t('customers.searchPlaceholder')]: 'neha' });
  await expectNoText('Rohan Mehta');

  await pressControl('Export to Excel');
  await pressControl('Create Excel file');

  await waitFor(() => expect(services.files.shareDownload).toHaveBeenCalled());
  const { url, headers } = services.files.shareDownload.mock.calls[0][0];
  const content = await runBesideApp(fetch(url, { headers }).then((response) => response.arrayBuffer()));
  expect(readRows(new Uint8Array(content)).map((row) => [row[0], row[4]])).toEqual([
    ['Name', 'Source'],
    ['Neha Shah', 'Direct'],
  ]);
});

test('an agent is not offered the export', async () => {
  await launchApp({ user: await addMember(user, 'agent'), path: '/leads' });

  await expectText('New lead');

  expect(screen.queryByRole('button', { name: 'Export to Excel' })).toBeNull();
});
