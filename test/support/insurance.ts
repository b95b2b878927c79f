import path from 'node:path';
import { createCompany, type ApiUser } from './api-user';

const DAY_MS = 86_400_000;

export function getSamplePath(fileName: string) {
  return path.join(__dirname, '../../server/tests/ocr/samples', fileName);
}

/** Returns the date in India that is `dayCount` days from today. */
export function getRelativeDate(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
}

export function createAgency() {
  return createCompany({ modes: ['insurance'] });
}

/** Adds a customer with a motor policy that ends in 20 days and earns ₹1,500. */
export async function addPolicy(user: ApiUser, fields = {}, customerFields = {}) {
  const customer = await user.post('customers', {
    name: 'Sunita Deshpande',
    phone: '9000000005',
    consentChannels: ['chat'],
    ...customerFields,
  });
  return user.post('policies', {
    customerId: customer.id,
    type: 'motor',
    insurer: 'Go Digit',
    policyNo: 'D104582231',
    startDate: getRelativeDate(-344),
    endDate: getRelativeDate(20),
    premium: '10000',
    commissionPct: '15',
    ...fields,
  });
}

/** Adds the policy that `motor_photo.jpg` renews. */
export function addPredecessorOfSample(user: ApiUser) {
  return addPolicy(
    user,
    { vehicleNo: 'MH15ZC4109', startDate: '2025-04-05', endDate: '2026-04-04' },
    { name: 'Devendra Pavanade' },
  );
}
