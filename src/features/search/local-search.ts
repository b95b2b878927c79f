/** Searches the records that are on the phone. */
import type { RecordType, SearchResult } from '@/api/generated';
import { removeFalsy } from '@/lib/collections';
import { createTextMatcher, joinDetails } from '@/lib/text';
import { findLocalRecord, listRecordSources } from '@/offline/cached-records';
import type { Entity, Identified } from '@/offline/entity';
import { createOverlay } from '@/offline/overlay';
import { useQueueStore } from '@/offline/queue-store';
import { buildSearchText, findNewestCopy, searchSources } from '@/offline/record-sources';
import type { Member } from '@/stores/membership';
import { assetEntity } from '../assets/queries';
import { invoiceEntity } from '../billing/entities';
import { challanEntity } from '../challans/queries';
import { customerEntity } from '../customers/queries';
import { claimEntity } from '../insurance/claims/queries';
import { policyEntity } from '../insurance/queries';
import { leadEntity } from '../leads/queries';
import type { RecordReference } from '../records/record-types';
import { taskEntity } from '../tasks/queries';
import { ticketEntity } from '../tickets/queries';

interface LocalSource {
  type: RecordType;
  findResult: (member: Member, id: string) => SearchResult | undefined;
  listMatches: (member: Member, searchText: string) => SearchResult[];
}

function searchEntity<Item extends Identified>(entity: Entity<Item>, member: Member, searchText: string): Item[] {
  const overlay = createOverlay(entity, member, useQueueStore.getState());
  const sources = listRecordSources(entity, member.companyId);
  const matchesText = createTextMatcher(searchText);
  const createdRecords = overlay.listCreatedRecords(0).filter((record) => matchesText(buildSearchText(entity, record)));
  const ids = new Set([...createdRecords.map((record) => record.id), ...searchSources(entity, sources, searchText)]);
  return removeFalsy(
    [...ids].map((id) => {
      const copy = findNewestCopy(sources, id);
      return overlay.applyToRecord(id, copy?.record, copy?.fetchedAt ?? 0);
    }),
  );
}

function createSource<Item extends Identified>(
  type: RecordType,
  entity: Entity<Item>,
  describeRecord: (record: Item) => Pick<SearchResult, 'title' | 'detail'>,
): LocalSource {
  const buildResult = (record: Item) => ({ type, id: record.id, ...describeRecord(record) });
  return {
    type,
    listMatches: (member, searchText) => searchEntity(entity, member, searchText).map(buildResult),
    findResult(member, id) {
      const record = findLocalRecord(entity, member, id);
      return record && buildResult(record);
    },
  };
}

// In the order of the results.
const LOCAL_SOURCES = [
  createSource('customer', customerEntity, ({ name, phone, email }) => ({ title: name, detail: phone ?? email })),
  createSource('lead', leadEntity, ({ name, phone, email }) => ({ title: name, detail: phone ?? email })),
  createSource('policy', policyEntity, (policy) => ({
    title: policy.policyNo,
    detail: joinDetails(policy.customerName, policy.vehicleNo ?? policy.insurer),
  })),
  createSource('claim', claimEntity, (claim) => ({
    title: claim.claimNo,
    detail: joinDetails(claim.customerName, claim.policyNo),
  })),
  createSource('asset', assetEntity, ({ serial, model }) => ({ title: serial, detail: model })),
  createSource('challan', challanEntity, ({ number, customerName }) => ({ title: number, detail: customerName })),
  createSource('invoice', invoiceEntity, ({ number, customerName }) => ({
    title: number ?? customerName,
    detail: number && customerName,
  })),
  createSource('ticket', ticketEntity, (ticket) => ({
    title: ticket.subject,
    detail: joinDetails(ticket.number, ticket.customerName),
  })),
  createSource('task', taskEntity, ({ title, contactName }) => ({ title, detail: contactName })),
];

export function searchLocalRecords(member: Member, searchText: string): SearchResult[] {
  return LOCAL_SOURCES.flatMap((source) => source.listMatches(member, searchText));
}

export function findLocalTitle(member: Member, { recordType, recordId }: RecordReference): string | undefined {
  return LOCAL_SOURCES.find((source) => source.type === recordType)?.findResult(member, recordId)?.title;
}
