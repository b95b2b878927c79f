/** Lookup and search over arrays of cached records. The indexes are built on first use and live as long as the array. */
import { createTextMatcher } from '@/lib/text';
import type { Entity, Identified } from './entity';

export interface RecordSource<Item> {
  records: Item[];
  fetchedAt: number;
}

export interface RecordCopy<Item> {
  record: Item;
  fetchedAt: number;
}

type Searchable<Item extends Identified> = Pick<Entity<Item>, 'listSearchValues'>;

const MAX_SEARCH_RESULT_COUNT = 200;

const idIndexes = new WeakMap<Identified[], Map<string, number>>();
const searchIndexes = new WeakMap<Identified[], string[]>();

export function findRecordIndex(records: Identified[], id: string): number | undefined {
  const idIndex = idIndexes.get(records) ?? new Map(records.map((record, index) => [record.id, index]));
  idIndexes.set(records, idIndex);
  return idIndex.get(id);
}

/** `sources` must be ordered newest first. */
export function findNewestCopy<Item extends Identified>(
  sources: RecordSource<Item>[],
  id: string,
): RecordCopy<Item> | undefined {
  for (const { records, fetchedAt } of sources) {
    const record = records[findRecordIndex(records, id) ?? -1];
    if (record) return { record, fetchedAt };
  }
  return undefined;
}

export function buildSearchText<Item extends Identified>(entity: Searchable<Item>, record: Item): string {
  return entity.listSearchValues(record).join(' ').toLowerCase();
}

/** Returns the ids of up to 200 matching records. */
export function searchSources<Item extends Identified>(
  entity: Searchable<Item>,
  sources: RecordSource<Item>[],
  searchText: string,
): string[] {
  const matchesText = createTextMatcher(searchText);
  const matchingIds = new Set<string>();
  for (const { records } of sources) {
    const texts = searchIndexes.get(records) ?? records.map((record) => buildSearchText(entity, record));
    searchIndexes.set(records, texts);
    for (const [index, record] of records.entries()) {
      if (matchingIds.size >= MAX_SEARCH_RESULT_COUNT) break;
      if (matchesText(texts[index] ?? '')) matchingIds.add(record.id);
    }
  }
  return [...matchingIds];
}
