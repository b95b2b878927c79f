/** The customers' working set, which is refreshed by downloading only what changed. */
import { readCustomerDirectory, type CustomerRead } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { getWorkingSetKey } from '@/offline/working-set';
import type { Member } from '@/stores/membership';
import { customerEntity } from './queries';

const MAX_CUSTOMER_COUNT = 20_000;

interface Directory {
  /** Sorted by name. */
  items: CustomerRead[];
  nextSince: string;
}

async function fetchChanges(companyId: string, since: string | undefined): Promise<Directory> {
  const fetchPage = async (cursor?: string) =>
    (await readCustomerDirectory({ path: { companyId }, query: { since, cursor } })).data;
  const changes = await fetchPage();
  while (changes.nextCursor && changes.items.length < MAX_CUSTOMER_COUNT) {
    const page = await fetchPage(changes.nextCursor);
    changes.items.push(...page.items);
    changes.nextCursor = page.nextCursor;
  }
  return changes;
}

function sortByName(customers: CustomerRead[]): CustomerRead[] {
  return customers
    .map((customer) => ({ customer, sortName: customer.name.toLowerCase() }))
    .sort((left, right) => (left.sortName < right.sortName ? -1 : 1))
    .map(({ customer }) => customer);
}

async function refreshDirectory(companyId: string, directory: Directory | undefined): Promise<Directory> {
  const changes = await fetchChanges(companyId, directory?.nextSince);
  // Returning the same object spares writing megabytes to storage again.
  if (directory && changes.items.length === 0) return directory;
  const changedIds = new Set(changes.items.map((customer) => customer.id));
  const unchangedCustomers = directory?.items.filter((customer) => !changedIds.has(customer.id)) ?? [];
  return {
    items: sortByName([...changes.items, ...unchangedCustomers].slice(0, MAX_CUSTOMER_COUNT)),
    nextSince: changes.nextSince,
  };
}

export async function prefetchCustomerDirectory({ companyId }: Pick<Member, 'companyId'>): Promise<void> {
  const queryKey = getWorkingSetKey(customerEntity.name, companyId);
  await queryClient.query({
    queryKey,
    queryFn: () => refreshDirectory(companyId, queryClient.getQueryData(queryKey)),
    staleTime: 0,
    structuralSharing: false,
  });
}
