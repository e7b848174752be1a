import { getResultsQueryKey } from "@taptrail/protocol/results";
import type { ServerContext } from "../context";
import type { OwnedTest } from "./test-rows";

const PUBLISH_DELAY_MS = 400;

const pendingProjectIds = new Set<string>();

/** Tells the org's members to refetch. A burst of writes from many testers makes one event. */
export function publishResultsChanged(
  { eventBus }: ServerContext,
  { orgId, test }: OwnedTest,
): void {
  const { projectId } = test;
  if (pendingProjectIds.has(projectId)) return;
  pendingProjectIds.add(projectId);
  setTimeout(() => {
    pendingProjectIds.delete(projectId);
    eventBus.publish({ type: "invalidated", orgId, queryKey: getResultsQueryKey(projectId) });
  }, PUBLISH_DELAY_MS).unref();
}
