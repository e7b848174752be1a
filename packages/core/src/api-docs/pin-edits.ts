import type { Edit } from "@taptrail/protocol/edits";
import type { ProjectView } from "../documents/project-view";
import { listCalls, type Call, type PinTarget } from "./pins";

/** Each row of a shared hotspot gets a pin, so the others keep the call if one is detached. */
function expandSharedTarget(view: ProjectView, target: PinTarget): PinTarget[] {
  const sharedId = target.hotspot?.sharedId;
  if (!sharedId) return [target];
  return [...view.hotspotsByScreenId.values()]
    .flat()
    .filter((hotspot) => hotspot.sharedId === sharedId)
    .map((hotspot) => ({ screenId: hotspot.screenId, hotspot }));
}

/** Appends the endpoint to the calls of `target`. */
export function buildPinEdits(
  view: ProjectView,
  target: PinTarget,
  endpointId: string,
  generateId: () => string,
): Edit[] {
  const sequence = listCalls(view, target)
    .flatMap((call) => call.pins)
    .reduce((nextSequence, pin) => Math.max(nextSequence, pin.sequence + 1), 0);
  return expandSharedTarget(view, target).map(({ screenId, hotspot }) => ({
    op: "create",
    entity: "pin",
    id: generateId(),
    payload: { endpointId, screenId, hotspotId: hotspot?.id ?? null, sequence },
  }));
}

export function buildUnpinEdits(call: Call): Edit[] {
  return call.pins.map(({ id }) => ({ op: "delete", entity: "pin", id }));
}

/** Moves `call` to `index` among `calls`. */
export function buildMoveCallEdits(calls: readonly Call[], call: Call, index: number): Edit[] {
  const reorderedCalls = calls.filter((other) => other !== call);
  reorderedCalls.splice(index, 0, call);
  return reorderedCalls.flatMap(({ pins }, sequence) =>
    pins
      .filter((pin) => pin.sequence !== sequence)
      .map(({ id }): Edit => ({ op: "update", entity: "pin", id, payload: { sequence } })),
  );
}
