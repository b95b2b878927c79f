import { createCompany, type ApiUser } from './api-user';

export function createRentalCompany() {
  return createCompany({ modes: ['rental'] });
}

export function addAsset(user: ApiUser, serial: string, fields = {}) {
  const defaults = { category: 'laptop', model: 'ThinkPad E14', monthlyRate: '3000', dailyRate: '150' };
  return user.post('assets', { ...defaults, serial, ...fields });
}

export function addCustomer(user: ApiUser, name = 'Nimbus Labs') {
  return user.post('customers', { name, phone: '9000000005' });
}

/** Rents new assets with a charger and a bag to a new customer, at ₹3,000 a month from 1 June 2026. */
export async function rentOut(user: ApiUser, serials = ['PF3K92'], fields = {}) {
  const lines = [];
  for (const serial of serials)
    lines.push({ assetId: (await addAsset(user, serial)).id, accessories: ['Charger', 'Bag'] });
  const customerId = (await addCustomer(user)).id;
  return user.post('challans', { customerId, date: '2026-06-01', basis: 'monthly', lines, ...fields });
}
