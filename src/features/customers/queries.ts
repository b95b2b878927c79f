import {
  getCustomerOptions,
  listCustomersInfiniteOptions,
  type CustomerRead,
  type ListCustomersData,
} from '@/api/generated';
import { findLocalRecord } from '@/offline/cached-records';
import type { Entity, Synced } from '@/offline/entity';
import type { ListState, ReadState } from '@/offline/read-state';
import { useRecord } from '@/offline/use-record';
import { useRecordList } from '@/offline/use-record-list';
import { useCompanyPath, useMember } from '@/stores/membership';
import { mergeCustomValues } from '../custom-fields/values';
import { listCustomerSearchValues } from './search-values';

export const customerEntity: Entity<CustomerRead> = {
  name: 'customer',
  operationIds: ['listCustomers', 'getCustomer'],
  listSearchValues: listCustomerSearchValues,
  applyMutation(customer, { mutation, queuedAt }, { company }) {
    if (mutation.type === 'customer.create') {
      const stateCode = mutation.payload.stateCode ?? company.stateCode;
      return {
        consentChannels: [],
        tags: [],
        ...mutation.payload,
        id: mutation.recordId,
        createdAt: queuedAt,
        stateCode,
        custom: mergeCustomValues({}, mutation.payload.custom),
      };
    }
    if (customer && mutation.type === 'customer.update') {
      return {
        ...customer,
        ...mutation.payload,
        stateCode: mutation.payload.stateCode ?? customer.stateCode,
        custom: mergeCustomValues(customer.custom, mutation.payload.custom),
      };
    }
    return customer;
  },
};

export function useCustomer(id: string): ReadState<Synced<CustomerRead>> {
  return useRecord(customerEntity, id, getCustomerOptions({ path: { ...useCompanyPath(), id } }));
}

export function useCustomerList(query: NonNullable<ListCustomersData['query']>): ListState<Synced<CustomerRead>> {
  const { q, sort = 'name', ...filters } = query;
  const isUnfiltered = Object.values(filters).every((value) => value === undefined);
  const options = listCustomersInfiniteOptions({ path: useCompanyPath(), query: { q, sort, ...filters } });
  return useRecordList(customerEntity, options, { isUnfiltered, matchesWorkingSet: isUnfiltered && sort === 'name' });
}

/** The customers with exactly this E.164 phone, oldest first. Undefined while that is not known. */
export function useCustomersWithPhone(phone: string | null | undefined): CustomerRead[] | undefined {
  const options = listCustomersInfiniteOptions({ path: useCompanyPath(), query: { q: phone } });
  const { data } = useRecordList(customerEntity, { ...options, enabled: Boolean(phone) }, { isUnfiltered: true });
  if (!phone) return [];
  return data
    ?.filter((customer) => customer.phone === phone)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}

/** Returns a lookup in what this phone already has, for naming a queued write. */
export function useFindCustomerName(): (id: string) => string {
  const member = useMember();
  return (id) => findLocalRecord(customerEntity, member, id)?.name ?? '';
}
