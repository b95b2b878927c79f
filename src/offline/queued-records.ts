import { removeFalsy } from '@/lib/collections';
import type { Member } from '@/stores/membership';
import { findLocalRecord } from './cached-records';
import type { Entity, Identified } from './entity';
import type { Mutation, QueueItem } from './queue-item';

/** The company's queued mutations that data fetched at `fetchedAt` does not reflect. */
export function listNewerMutations(items: QueueItem[], companyId: string, fetchedAt: number): Mutation[] {
  return items
    .filter(({ mutation, appliedAt = Infinity }) => mutation.companyId === companyId && appliedAt >= fetchedAt)
    .map((item) => item.mutation);
}

/** The entity's records that `mutations` write, as this phone knows them. */
export function listWrittenRecords<Item extends Identified>(
  entity: Entity<Item>,
  member: Member,
  mutations: Mutation[],
): Item[] {
  const ids = mutations.filter(({ type }) => type.startsWith(`${entity.name}.`)).map(({ recordId }) => recordId);
  return removeFalsy([...new Set(ids)].map((id) => findLocalRecord(entity, member, id)));
}
