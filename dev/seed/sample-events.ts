import type { Point } from "@taptrail/core/geometry/rect";
import type { RecordedEvent } from "@taptrail/core/recording/event-recorder";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import type { PlantShopScreenName } from "./artwork/plant-shop/theme";
import type { SampleProject } from "./sample-project";
import { VISITED_SCREEN_NAMES, type SampleStep } from "./sample-sessions";

const DESIGN_WIDTH = 390;
const SCROLL_STEP_COUNT = 30;

export const SAMPLE_VIEWPORT = { width: DESIGN_WIDTH, height: 844 };

/** A Lehmer generator, so that every seeded database holds the same sessions. */
export function createRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 20_480_001;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function getDesignHeight(screen: Screen): number {
  return (DESIGN_WIDTH * screen.height) / screen.width;
}

/** Walks `steps` from Welcome, with pauses, a look down each long screen, and imprecise taps. */
export function generateEvents(
  sample: SampleProject,
  steps: SampleStep[],
  getRandom: () => number,
): SessionEvent[] {
  const events: SessionEvent[] = [];
  const pauseMs = 2000 + 3500 * getRandom();
  let screenName: PlantShopScreenName = "Welcome";
  let t = 0;

  function addEvent(
    delayMs: number,
    fields: Partial<RecordedEvent> & Pick<RecordedEvent, "type">,
  ): void {
    t += Math.round(delayMs);
    const defaults = { x: null, y: null, hotspotId: null, isMiss: false, cause: null };
    events.push({
      ...defaults,
      stepIndex: 0,
      seq: events.length,
      t,
      screenId: sample.getScreen(screenName).id,
      ...fields,
    });
  }

  function addTap({ x, y }: Point, hotspotId: string | null): void {
    const getError = (): number => 22 * (getRandom() - getRandom());
    addEvent(pauseMs * (0.4 + getRandom()), {
      type: "tap",
      x: (x + getError()) / DESIGN_WIDTH,
      y: (y + getError() / 2) / getDesignHeight(sample.getScreen(screenName)),
      hotspotId,
      isMiss: hotspotId === null,
    });
  }

  function addNavigation(delayMs: number, targetId: string | null, hotspotId: string | null): void {
    screenName =
      VISITED_SCREEN_NAMES.find((name) => sample.getScreen(name).id === targetId) ?? screenName;
    addEvent(delayMs, { type: "navigate", cause: hotspotId ? "hotspot" : "timer", hotspotId });
    const screen = sample.getScreen(screenName);
    const maxScrollY = 1 - SAMPLE_VIEWPORT.height / getDesignHeight(screen);
    for (let step = 1; maxScrollY > 0 && step <= SCROLL_STEP_COUNT; step++) {
      const y = maxScrollY * Math.sin((Math.PI * step) / SCROLL_STEP_COUNT) ** 2;
      addEvent(step === 1 ? 1200 : 80, { type: "scroll", y });
    }
    if (screen.timerMs) addNavigation(screen.timerMs, screen.timerTargetId, null);
  }

  for (const step of steps) {
    if (typeof step !== "string") {
      addTap(step, null);
      continue;
    }
    const { id, x, y, w, h, targetId } = sample.getHotspot(screenName, step);
    const height = getDesignHeight(sample.getScreen(screenName));
    addTap({ x: (x + w / 2) * DESIGN_WIDTH, y: (y + h / 2) * height }, id);
    addNavigation(20, targetId, id);
  }
  return events;
}
