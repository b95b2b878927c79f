import { useMemo } from 'react';
import {
  countAgendaOptions,
  listAgendaInfiniteOptions,
  type AgendaCounts,
  type AgendaItem,
  type AgendaKind,
  AgendaPeriod,
} from '@/api/generated';
import { useQueueStore } from '@/offline/queue-store';
import { listNewerMutations } from '@/offline/queued-records';
import { usePagedList, useRead, type ListState } from '@/offline/read-state';
import { prefetchFirstPage } from '@/offline/working-set';
import { useIsOnline } from '@/stores/connection';
import { useCompanyPath, useMember, useToday, type Member } from '@/stores/membership';
import { updateAgenda } from './overlay';

// The server stops counting a period here.
const MAX_COUNT = 100;

export function useAgenda({ kind, period }: { kind?: AgendaKind; period?: AgendaPeriod } = {}): ListState<AgendaItem> {
  const member = useMember();
  const today = useToday();
  const queueItems = useQueueStore((state) => state.items);
  // Lists by kind are not downloaded ahead of time, so offline the kind is filtered on the phone.
  const query = useIsOnline() ? { kind: kind && [kind], period } : { period };
  const list = usePagedList(listAgendaInfiniteOptions({ path: useCompanyPath(), query }));
  const { data, fetchedAt } = list;
  const items = useMemo(
    () => data && updateAgenda(data, member, listNewerMutations(queueItems, member.companyId, fetchedAt), today),
    [data, fetchedAt, member, queueItems, today],
  );
  return {
    ...list,
    data: items?.filter((item) => (!kind || item.kind === kind) && (!period || item.period === period)),
  };
}

export function useAgendaCounts(kind?: AgendaKind): AgendaCounts | undefined {
  return useRead(countAgendaOptions({ path: useCompanyPath(), query: { kind: kind && [kind] } })).data;
}

export function formatAgendaCount(count: number): string {
  return count >= MAX_COUNT ? `${MAX_COUNT - 1}+` : String(count);
}

export async function prefetchAgenda({ companyId }: Member): Promise<void> {
  const periods = [undefined, ...Object.values(AgendaPeriod)];
  await Promise.all(
    periods.map((period) => prefetchFirstPage(listAgendaInfiniteOptions({ path: { companyId }, query: { period } }))),
  );
}
