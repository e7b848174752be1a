import type { Change } from "@taptrail/protocol/changes";
import type { EntityName, Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import type { RouteResponse } from "@taptrail/protocol/route";
import type { getProjectRoute } from "@taptrail/protocol/routes/content";
import { sortByOrder } from "./document";
import type { ProjectView } from "./project-view";

export function createProjectResponse(view: ProjectView): RouteResponse<typeof getProjectRoute> {
  const hotspots = [...view.hotspotsByScreenId.values()].flat();
  return {
    project: view.project,
    sections: view.sections,
    screens: sortByOrder(view.screens),
    hotspots,
  };
}

/** The response to a REST write: the written row, with the whole change beside its fields. */
export function createWriteResponse<E extends EntityName>(
  change: Change,
  entity: E,
  id: string,
): Row<E> & { change: Change } {
  const rows: Row<E>[] | undefined = change.rows[entity];
  const row = rows?.find((candidate) => candidate.id === id);
  if (!row) throw new ApiError("invalid", "This Idempotency-Key was used for another request");
  return { ...row, change };
}
