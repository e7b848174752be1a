import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { listCalls, type PinTarget } from "./pins";

/**
 * Gives the copies of `screens` and `hotspots` the calls that their originals show in `view`. An
 * endpoint that has no entry in `copyIds` is pinned itself.
 */
export function buildPinCopyEdits(
  view: ProjectView,
  { screens, hotspots }: { screens: readonly Screen[]; hotspots: readonly Hotspot[] },
  copyIds: ReadonlyMap<string | null, string>,
  generateId: () => string,
): Edit[] {
  const targets: PinTarget[] = [
    ...screens.map(({ id }) => ({ screenId: id, hotspot: null })),
    ...hotspots.map((hotspot) => ({ screenId: hotspot.screenId, hotspot })),
  ];
  const mapId = (id: string): string => copyIds.get(id) ?? id;
  return targets.flatMap((target) =>
    listCalls(view, target).map(({ endpoint, pins }, index): Edit => ({
      op: "create",
      entity: "pin",
      id: generateId(),
      payload: {
        endpointId: mapId(endpoint.id),
        screenId: mapId(target.screenId),
        hotspotId: target.hotspot && mapId(target.hotspot.id),
        sequence: pins[0]?.sequence ?? index,
      },
    })),
  );
}
