import { QueryObserver, type QueryClient } from "@tanstack/query-core";
import type { Org } from "@taptrail/protocol/accounts";
import { listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import type { Backend } from "./transport/backend";

export const ORGS_QUERY_KEY = ["orgs"];

interface OrgsQueryOptions {
  queryKey: string[];
  queryFn(): Promise<Org[]>;
  meta: { persist: true };
}

export function getOrgsQueryOptions(backend: Backend): OrgsQueryOptions {
  return {
    queryKey: ORGS_QUERY_KEY,
    queryFn: async () => (await backend.call(listOrgsRoute, {})).items,
    meta: { persist: true },
  };
}

/** Keeps the org list fresh, and reports each org that disappears from it. */
export function watchOrgs(
  queryClient: QueryClient,
  backend: Backend,
  onRemoved: (orgId: string) => void,
): () => void {
  const observer = new QueryObserver(queryClient, getOrgsQueryOptions(backend));
  let knownOrgs = observer.getCurrentResult().data ?? [];
  return observer.subscribe(({ data: orgs }) => {
    if (!orgs) return;
    const removedOrgs = knownOrgs.filter((knownOrg) => !orgs.some((org) => org.id === knownOrg.id));
    knownOrgs = orgs;
    for (const org of removedOrgs) onRemoved(org.id);
  });
}
