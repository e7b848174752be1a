import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Invitation } from "@taptrail/protocol/accounts";
import { listInvitationsRoute } from "@taptrail/protocol/routes/memberships";
import { useBackend } from "@/data/account";

export const INVITATIONS_QUERY_KEY = ["invitations"];

/** Stays live: an invitation reconnects the recipient's socket, which refetches every query. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: INVITATIONS_QUERY_KEY,
    queryFn: async () => (await backend.call(listInvitationsRoute, {})).items,
  });
}
