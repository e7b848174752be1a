import { QueryObserver, type QueryClient } from "@tanstack/query-core";
import type { Org } from "@taptrail/protocol/accounts";
import { ROLES } from "@taptrail/protocol/roles";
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

interface OrgListener {
  onRemoved(orgId: string): void;
  onDemoted(orgId: string): void;
}

/** Keeps the org list fresh, and reports each org that disappears from it or lowers the user's role. */
export function watchOrgs(
  queryClient: QueryClient,
  backend: Backend,
  listener: OrgListener,
): () => void {
  const observer = new QueryObserver(queryClient, getOrgsQueryOptions(backend));
  let knownOrgs = observer.getCurrentResult().data ?? [];
  return observer.subscribe(({ data: orgs }) => {
    if (!orgs) return;
    const previousOrgs = knownOrgs;
    knownOrgs = orgs;
    for (const { id, role: previousRole } of previousOrgs) {
      const role = orgs.find((org) => org.id === id)?.role;
      if (!role) listener.onRemoved(id);
      else if (ROLES.indexOf(role) > ROLES.indexOf(previousRole)) listener.onDemoted(id);
    }
  });
}
