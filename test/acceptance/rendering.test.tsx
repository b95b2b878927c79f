import { fireEvent, screen } from '@testing-library/react-native';
import { LineRow } from '@/features/billing/line-row';
import { createCompany, SERVICE_LINE } from '../support/api-user';
import { expectText, launchApp } from '../support/app-driver';

const mockEvaluateXlsx = jest.fn();
jest.mock('xlsx', () => mockEvaluateXlsx());
jest.mock('@/features/billing/line-row', () => ({
  LineRow: jest.fn(jest.requireActual('@/features/billing/line-row').LineRow),
}));

test('starting the app does not evaluate xlsx', async () => {
  await launchApp({ user: await createCompany() });

  await expectText('Add your first lead');
  expect(mockEvaluateXlsx).not.toHaveBeenCalled();
});

test('typing in one line of a 100-line invoice renders no other line', async () => {
  const user = await createCompany();
  const customer = await user.post('customers', { name: 'Nimbus Labs', phone: '9000000001' });
  const draft = await user.post('invoices', { customerId: customer.id, lines: Array(100).fill(SERVICE_LINE) });
  await launchApp({ user, path: `/invoices/${draft.id}/edit` });
  fireEvent.press(await screen.findByText('Add item'));
  const rateInput = await screen.findByLabelText('Rate before GST');
  expect(LineRow).toHaveBeenCalled();
  jest.mocked(LineRow).mockClear();

  fireEvent.changeText(rateInput, '12');

  expect(rateInput).toHaveDisplayValue('12');
  expect(LineRow).not.toHaveBeenCalled();
});
