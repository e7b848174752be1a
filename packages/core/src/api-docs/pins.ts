import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Pin } from "@taptrail/protocol/entities/pin";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { findLiveRow, listLiveRows, type Tables } from "../documents/document";
import { getHotspotTargetName, isUnlinked, type ProjectView } from "../documents/project-view";
import { sortInReadingOrder } from "../geometry/rect-math";

/** What an endpoint is pinned to: a hotspot or, when `hotspot` is null, the screen itself. */
export interface PinTarget {
  screenId: string;
  hotspot: Hotspot | null;
}

/** One endpoint on one target. A shared hotspot's call has a pin for each of its rows. */
export interface Call {
  endpoint: Endpoint;
  pins: Pin[];
}

export interface ScreenUsage {
  screen: Screen;
  targets: PinTarget[];
}

type CallIndex = Map<string, Map<string, Call>>;

/** The rows of a shared hotspot have the same key, so a pin on one shows on all. */
function getTargetKey({ screenId, hotspot }: PinTarget): string {
  if (!hotspot) return `screen:${screenId}`;
  return hotspot.sharedId ? `shared:${hotspot.sharedId}` : `hotspot:${hotspot.id}`;
}

function createCallIndex(tables: Tables): CallIndex {
  const index: CallIndex = new Map();
  const pins = listLiveRows(tables.pin).sort(
    (first, second) => first.sequence - second.sequence || (first.id < second.id ? -1 : 1),
  );
  for (const pin of pins) {
    const endpoint = findLiveRow(tables.endpoint, pin.endpointId);
    const hotspot = pin.hotspotId === null ? null : tables.hotspot.get(pin.hotspotId);
    if (!endpoint || hotspot === undefined) continue;
    const targetKey = getTargetKey({ screenId: pin.screenId, hotspot });
    const calls = index.get(targetKey) ?? new Map<string, Call>();
    const call = calls.get(endpoint.id) ?? { endpoint, pins: [] };
    call.pins.push(pin);
    index.set(targetKey, calls.set(endpoint.id, call));
  }
  return index;
}

const callIndexCache = new WeakMap<Tables, CallIndex>();

/** The calls of `target`, in sequence. */
export function listCalls({ tables }: ProjectView, target: PinTarget): Call[] {
  const index = callIndexCache.get(tables) ?? createCallIndex(tables);
  callIndexCache.set(tables, index);
  return [...(index.get(getTargetKey(target))?.values() ?? [])];
}

/** The screen itself, then its live hotspots in reading order. */
export function listScreenTargets(view: ProjectView, screenId: string): PinTarget[] {
  const hotspots = sortInReadingOrder(view.hotspotsByScreenId.get(screenId) ?? []);
  return [null, ...hotspots].map((hotspot) => ({ screenId, hotspot }));
}

export function findCall(
  view: ProjectView,
  target: PinTarget,
  endpointId: string,
): Call | undefined {
  return listCalls(view, target).find((call) => call.endpoint.id === endpointId);
}

/** The live screens that use an endpoint, in project order. */
export function listUsages(view: ProjectView, endpointId: string): ScreenUsage[] {
  return view.screens.flatMap((screen) => {
    const targets = listScreenTargets(view, screen.id).filter((target) =>
      findCall(view, target, endpointId),
    );
    return targets.length > 0 ? { screen, targets } : [];
  });
}

/** The endpoints with a pin on a live screen or hotspot. */
export function collectPinnedEndpointIds(view: ProjectView): Set<string> {
  return new Set(
    view.screens
      .flatMap((screen) => listScreenTargets(view, screen.id))
      .flatMap((target) => listCalls(view, target))
      .map((call) => call.endpoint.id),
  );
}

/** What triggers the calls of `target`, in the user's words. */
export function describeTarget(view: ProjectView, { hotspot }: PinTarget): string {
  if (!hotspot) return "Whole screen";
  if (isUnlinked(hotspot, view.screensById)) return "Unlinked hotspot";
  if (hotspot.targetType === "toggle") return "Toggle";
  if (hotspot.targetType === "input") return "Text field";
  return hotspot.targetType === "back"
    ? "Back hotspot"
    : `Hotspot to ${getHotspotTargetName(view, hotspot)}`;
}
