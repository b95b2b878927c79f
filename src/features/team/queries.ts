import { queryOptions } from '@tanstack/react-query';
import { listMembers, listMembersQueryKey, type MemberRead } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { useRead, type ReadState } from '@/offline/read-state';
import { fetchAllPages } from '@/offline/working-set';
import { useMember, type Member } from '@/stores/membership';

const MEMBERS_STALE_TIME_MS = 10 * 60_000;

function getMembersOptions({ companyId }: Member) {
  return queryOptions({
    queryKey: listMembersQueryKey({ path: { companyId } }),
    queryFn: () => fetchAllPages((query) => listMembers({ path: { companyId }, query })),
  });
}

/** Every member of the company, including deactivated ones. */
export function useMembers(): ReadState<MemberRead[]> {
  return useRead(getMembersOptions(useMember()));
}

export async function prefetchMembers(member: Member): Promise<void> {
  await queryClient.query({ ...getMembersOptions(member), staleTime: MEMBERS_STALE_TIME_MS });
}

export function findCachedMemberName(member: Member, userId: string | null | undefined): string | undefined {
  if (userId === member.userId) return member.account.name;
  return queryClient.getQueryData(getMembersOptions(member).queryKey)?.find((other) => other.userId === userId)?.user
    .name;
}
