import type { SessionEvent } from "@taptrail/protocol/sessions";
import {
  flipToggle,
  INITIAL_CONTROL_VALUES,
  setFieldText,
  type ControlValues,
} from "../play/controls";
import {
  createHistory,
  createLink,
  createVisit,
  dismissOverlay,
  followLink,
  getActiveVisit,
  listVisibleVisits,
  omitModeless,
  popHistory,
  TIMER_LINK,
  type Navigation,
  type PlayHistory,
} from "../play/history";
import { findScreen, type Prototype, type PrototypeHotspot } from "../play/prototype";
import { NO_MOTION } from "../play/transitions";
import { compareEvents } from "./chapters";

/** Stands for whatever a tester typed. */
const MASKED_TEXT = "••••••";

/** An event with the play state just after it, so that a seek needs no earlier step. */
export interface ReplayStep extends Navigation {
  event: SessionEvent;
  controlValues: ControlValues;
}

/** Looks for the hotspot of `event` on the screens `screenIds`, in order. */
export function findEventHotspot(
  prototype: Prototype,
  { hotspotId }: SessionEvent,
  screenIds: string[],
): PrototypeHotspot | undefined {
  if (hotspotId === null) return undefined;
  return screenIds
    .flatMap((screenId) => findScreen(prototype, screenId)?.hotspots ?? [])
    .find(({ id }) => id === hotspotId);
}

function repeatNavigation(
  prototype: Prototype,
  history: PlayHistory,
  { screenId, cause, hotspotId }: SessionEvent,
  hotspot: PrototypeHotspot | undefined,
): Navigation | null {
  if (cause === "restart")
    return { history: createHistory(prototype, screenId), motion: NO_MOTION };
  if (cause === "timer") return followLink(prototype, history, { ...TIMER_LINK, screenId });
  if (cause === "dismiss") return dismissOverlay(history, hotspotId ?? undefined);
  const remainingLength = history.map((visit) => visit.screenId).lastIndexOf(screenId) + 1;
  if (cause === "back" && remainingLength > 0) return popHistory(history, remainingLength);
  const link = hotspot
    ? createLink(hotspot, screenId, cause === "hover")
    : { ...createVisit(screenId), keepScroll: false };
  return followLink(prototype, history, link);
}

/** Forward returns to the history with which `screenId` was last active. */
function repeatForward(earlierSteps: ReplayStep[], screenId: string): Navigation | null {
  const step = [...earlierSteps]
    .reverse()
    .find(({ history }) => getActiveVisit(history)?.screenId === screenId);
  return step ? { history: omitModeless(step.history), motion: NO_MOTION } : null;
}

function repeatScroll(history: PlayHistory, { screenId, y }: SessionEvent): PlayHistory {
  const activeVisit = getActiveVisit(history);
  if (activeVisit?.screenId !== screenId) return history;
  return history.map((visit) => (visit === activeVisit ? { ...visit, scrollY: y ?? 0 } : visit));
}

function repeatControlChange(
  values: ControlValues,
  { type, cause }: SessionEvent,
  hotspot: PrototypeHotspot | undefined,
): ControlValues {
  if (cause === "restart") return INITIAL_CONTROL_VALUES;
  if (!hotspot || type === "navigate") return values;
  return type === "input"
    ? setFieldText(values, hotspot, MASKED_TEXT)
    : flipToggle(values, hotspot);
}

/** Runs `events` through the play engine's rules. */
export function listReplaySteps(prototype: Prototype, events: SessionEvent[]): ReplayStep[] {
  const steps: ReplayStep[] = [];
  let history = createHistory(prototype);
  let controlValues = INITIAL_CONTROL_VALUES;
  for (const event of [...events].sort(compareEvents)) {
    const visibleScreenIds = listVisibleVisits(history).map((visit) => visit.screenId);
    const hotspot = findEventHotspot(prototype, event, visibleScreenIds.reverse());
    let navigation: Navigation | null = null;
    if (event.cause === "forward") navigation = repeatForward(steps, event.screenId);
    else if (event.type === "navigate")
      navigation = repeatNavigation(prototype, history, event, hotspot);
    if (navigation) history = navigation.history;
    if (event.type === "scroll") history = repeatScroll(history, event);
    controlValues = repeatControlChange(controlValues, event, hotspot);
    steps.push({ event, history, controlValues, motion: navigation?.motion ?? NO_MOTION });
  }
  return steps;
}
