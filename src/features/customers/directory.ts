/** The customers' working set, which is refreshed by downloading only what changed. */
import { readCustomerDirectory, type CustomerRead, type DirectoryPage } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { getWorkingSetKey, WORKING_SET_STALE_TIME_MS } from '@/offline/working-set';
import { isLimitedAgent, type Member } from '@/stores/membership';
import { customerEntity } from './queries';

const MAX_CUSTOMER_COUNT = 20_000;

interface Directory {
  /** Sorted by name. */
  items: CustomerRead[];
  nextSince: string;
}

async function fetchChanges(companyId: string, since: string | undefined): Promise<DirectoryPage> {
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
  const baseDirectory = changes.isIncremental ? directory : undefined;
  const changedIds = new Set([...changes.items.map((customer) => customer.id), ...changes.removedIds]);
  // Returning the same object spares writing megabytes to storage again.
  if (baseDirectory && changedIds.size === 0) return baseDirectory;
  const unchangedCustomers = baseDirectory?.items.filter((customer) => !changedIds.has(customer.id)) ?? [];
  return {
    items: sortByName([...changes.items, ...unchangedCustomers].slice(0, MAX_CUSTOMER_COUNT)),
    nextSince: changes.nextSince,
  };
}

export async function prefetchCustomerDirectory(member: Member): Promise<void> {
  const { companyId } = member;
  const queryKey = getWorkingSetKey(customerEntity.name, companyId);
  await queryClient.query({
    queryKey,
    queryFn: () => refreshDirectory(companyId, queryClient.getQueryData(queryKey)),
    // A limited agent gets the whole directory each time.
    staleTime: isLimitedAgent(member) ? WORKING_SET_STALE_TIME_MS : 0,
    structuralSharing: false,
  });
}
