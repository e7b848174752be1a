import type { SessionEvent } from "@taptrail/protocol/sessions";
import {
  createHistory,
  createVisit,
  followLink,
  popHistory,
  TIMER_LINK,
  type Navigation,
  type PlayHistory,
} from "../play/history";
import { findScreen, type Prototype } from "../play/prototype";
import { NO_MOTION } from "../play/transitions";

/** An event with the play history just after it, so that a seek needs no earlier step. */
export interface ReplayStep extends Navigation {
  event: SessionEvent;
}

function repeatNavigation(
  prototype: Prototype,
  history: PlayHistory,
  { screenId, cause, hotspotId }: SessionEvent,
): Navigation | null {
  if (cause === "restart") return { history: createHistory(prototype), motion: NO_MOTION };
  if (cause === "timer") return followLink(prototype, history, { ...TIMER_LINK, screenId });
  const remainingLength = history.map((visit) => visit.screenId).lastIndexOf(screenId) + 1;
  if (cause === "back" && remainingLength > 0) return popHistory(history, remainingLength);
  const origin = findScreen(prototype, history.at(-1)?.screenId);
  const hotspot = origin?.hotspots.find(({ id }) => id === hotspotId);
  const link = hotspot ?? { ...createVisit(screenId), keepScroll: false };
  return followLink(prototype, history, { ...link, screenId });
}

function repeatScroll(history: PlayHistory, { screenId, y }: SessionEvent): PlayHistory {
  const visit = history.at(-1);
  if (visit?.screenId !== screenId) return history;
  return [...history.slice(0, -1), { ...visit, scrollY: y ?? 0 }];
}

/** Runs `events` through the play engine's history rules. */
export function listReplaySteps(prototype: Prototype, events: SessionEvent[]): ReplayStep[] {
  let history = createHistory(prototype);
  return [...events]
    .sort((first, second) => first.t - second.t || first.seq - second.seq)
    .map((event) => {
      const navigation =
        event.type === "navigate" ? repeatNavigation(prototype, history, event) : null;
      if (navigation) history = navigation.history;
      if (event.type === "scroll") history = repeatScroll(history, event);
      return { event, history, motion: navigation?.motion ?? NO_MOTION };
    });
}
