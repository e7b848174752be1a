import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getOrgsQueryOptions } from "@taptrail/client/orgs-query";
import type { Org } from "@taptrail/protocol/accounts";
import { useBackend } from "./account";

export function useOrgs(): UseQueryResult<Org[]> {
  return useQuery(getOrgsQueryOptions(useBackend()));
}
