import type { CustomerRead } from '@/api/generated';

/** The values that offline search looks in. This module imports no native code, so that a benchmark can run it. */
export function listCustomerSearchValues(customer: CustomerRead): (string | null | undefined)[] {
  return [customer.name, customer.phone, customer.email, customer.gstin];
}
