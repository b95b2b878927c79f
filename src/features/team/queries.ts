import { queryOptions } from '@tanstack/react-query';
import { listMembers, listMembersQueryKey, type MemberRead, type Permission } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { useRead, type ReadState } from '@/offline/read-state';
import { fetchAllPages, prefetchRead } from '@/offline/working-set';
import { useMember, type Member } from '@/stores/membership';
import type { Option } from '@/ui/chips';

async function fetchSortedMembers(companyId: string): Promise<MemberRead[]> {
  const members = await fetchAllPages((query) => listMembers({ path: { companyId }, query }));
  return members.sort((left, right) => left.user.name.localeCompare(right.user.name));
}

function getMembersOptions({ companyId }: Member) {
  return queryOptions({
    queryKey: listMembersQueryKey({ path: { companyId } }),
    queryFn: () => fetchSortedMembers(companyId),
  });
}

/** Every member of the company, including deactivated ones. */
export function useMembers(): ReadState<MemberRead[]> {
  return useRead(getMembersOptions(useMember()));
}

/** The active members, with `permission` if one is given. Each option's value is a user id. */
export function useMemberOptions(permission?: Permission): Option<string>[] {
  const members = useMembers().data?.filter(
    ({ active, permissions }) => active && (!permission || permissions.includes(permission)),
  );
  return members?.map((member) => ({ value: member.userId, label: member.user.name })) ?? [];
}

export function prefetchMembers(member: Member): Promise<void> {
  return prefetchRead(getMembersOptions(member));
}

export function findCachedMemberName(member: Member, userId: string | null | undefined): string | undefined {
  if (userId === member.userId) return member.account.name;
  return queryClient.getQueryData(getMembersOptions(member).queryKey)?.find((other) => other.userId === userId)?.user
    .name;
}
