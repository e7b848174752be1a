import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Membership } from "@taptrail/protocol/accounts";
import { listMembershipsRoute } from "@taptrail/protocol/routes/memberships";
import { useBackend } from "@/data/account";

export function getMembersQueryKey(orgId: string): string[] {
  return ["members", orgId];
}

/** Members and invitations. The server invalidates this query on every change. */
export function useMembers(orgId: string): UseQueryResult<Membership[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: getMembersQueryKey(orgId),
    queryFn: async () =>
      (await backend.call(listMembershipsRoute, { params: { id: orgId } })).items,
    meta: { persist: true },
  });
}
