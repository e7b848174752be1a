import { createCountdown } from "./countdown";
import type { NavigationCause, PlayListener } from "./events";
import {
  followLink,
  listVisibleVisits,
  migrateHistory,
  popHistory,
  TIMER_LINK,
  type Navigation,
  type PlayHistory,
} from "./history";
import { findScreen, type Prototype, type PrototypeScreen } from "./prototype";
import {
  getLayerKey,
  listLayers,
  listTransitionLayers,
  refreshLayers,
  type Layer,
  type Scene,
} from "./scene";
import { NO_MOTION, reduceMotion } from "./transitions";

type State =
  | { phase: "idle" }
  | { phase: "loading"; navigation: Navigation; cause: NavigationCause }
  | { phase: "animating"; navigation: Navigation; originLayers: Layer[] };

/** Takes each navigation through loading and animating, and runs the screens' timers. */
export interface PlayNavigator {
  getPrototype(): Prototype;
  /** The history of what is on show. A navigation joins it once its images are decoded. */
  getHistory(): PlayHistory;
  getCurrentScreen(): PrototypeScreen | undefined;
  /** Keeps its identity between `scene` events. */
  getScene(): Scene;
  navigate(navigation: Navigation, cause: NavigationCause): void;
  /** Returns false when there is nothing to go back to. */
  goBack(): boolean;
  /** Swaps in a new version, keeping the history, the scroll offsets and a running timer. */
  updatePrototype(prototype: Prototype): void;
  /** Reports that a layer's visible tiles are decoded, or have failed to load. */
  markLayerReady(layerKey: string): void;
  storeScroll(scrollY: number): void;
  /** Holds the current screen's timer. */
  setPaused(isPaused: boolean): void;
  setReducedMotion(isReduced: boolean): void;
}

interface NavigatorOptions {
  prototype: Prototype;
  history: PlayHistory;
  hasTimers: boolean;
  emit: PlayListener;
}

export function createNavigator({ hasTimers, emit, ...initial }: NavigatorOptions): PlayNavigator {
  const screenTimer = createCountdown();
  const transitionTimer = createCountdown();
  let { prototype, history } = initial;
  let state: State = {
    phase: "loading",
    navigation: { history, motion: NO_MOTION },
    cause: "start",
  };
  /** The layers of `history` at rest. A deleted screen stays here until its successor is decoded. */
  let shownLayers = listLayers(prototype, history);
  let scene = createScene();
  let readyLayerKeys: string[] = [];
  let isMotionReduced = false;

  function getCurrentScreen(): PrototypeScreen | undefined {
    return findScreen(prototype, history.at(-1)?.screenId);
  }

  function listSceneLayers(): Layer[] {
    if (state.phase === "idle") return shownLayers;
    const { motion } = state.navigation;
    if (state.phase === "animating")
      return listTransitionLayers(state.originLayers, shownLayers, motion);
    const targetLayers = listLayers(prototype, state.navigation.history);
    return listTransitionLayers(shownLayers, targetLayers, motion).map((layer) => ({
      ...layer,
      animation: null,
    }));
  }

  function createScene(): Scene {
    return {
      phase: state.phase,
      layers: listSceneLayers(),
      activeLayerKey: shownLayers.at(-1)?.key ?? null,
    };
  }

  function setState(nextState: State): void {
    state = nextState;
    scene = createScene();
    readyLayerKeys = readyLayerKeys.filter((key) =>
      scene.layers.some((layer) => layer.key === key),
    );
    emit({ type: "scene" });
  }

  function startScreenTimer(): void {
    const timer = getCurrentScreen()?.timer;
    if (!timer || !hasTimers) return screenTimer.cancel();
    screenTimer.start(timer.durationMs, () => {
      const navigation = followLink(prototype, history, {
        ...TIMER_LINK,
        screenId: timer.targetId,
      });
      if (navigation) navigate(navigation, "timer");
    });
  }

  function finishTransition(): void {
    startScreenTimer();
    setState({ phase: "idle" });
  }

  function commitWhenReady(): void {
    if (state.phase !== "loading") return;
    const { navigation, cause } = state;
    const layerKeys = listVisibleVisits(navigation.history).map(getLayerKey);
    if (!layerKeys.every((key) => readyLayerKeys.includes(key))) return;
    const originLayers = shownLayers;
    history = navigation.history;
    shownLayers = listLayers(prototype, history);
    if (navigation.motion.transition === "none") finishTransition();
    else {
      transitionTimer.start(navigation.motion.durationMs, finishTransition);
      setState({ phase: "animating", navigation, originLayers });
    }
    const visit = history.at(-1);
    if (!visit) return;
    const { screenId, scrollY } = visit;
    emit({ type: "scroll-request", layerKey: getLayerKey(visit), scrollY, isAnimated: false });
    emit({ type: "navigate", screenId, cause, ...navigation });
  }

  function navigate(navigation: Navigation, cause: NavigationCause): void {
    screenTimer.cancel();
    transitionTimer.cancel();
    const motion = isMotionReduced ? reduceMotion(navigation.motion) : navigation.motion;
    setState({ phase: "loading", navigation: { ...navigation, motion }, cause });
    commitWhenReady();
  }

  function describeTimer(): string {
    const timer = getCurrentScreen()?.timer;
    return `${timer?.durationMs}:${findScreen(prototype, timer?.targetId)?.id}`;
  }

  function updatePrototype(nextPrototype: Prototype): void {
    const previous = { prototype, timer: describeTimer() };
    prototype = nextPrototype;
    const isStillShown = listVisibleVisits(history).every(({ screenId }) =>
      findScreen(prototype, screenId),
    );
    shownLayers = refreshLayers(shownLayers, prototype);
    history = migrateHistory(history, previous.prototype, prototype);
    if (state.phase === "loading") {
      const target = migrateHistory(state.navigation.history, previous.prototype, prototype);
      navigate({ ...state.navigation, history: target }, state.cause);
    } else if (isStillShown) {
      if (state.phase === "idle" && describeTimer() !== previous.timer) startScreenTimer();
      setState(state);
    } else navigate({ history, motion: NO_MOTION }, "jump");
  }

  return {
    getPrototype: () => prototype,
    getHistory: () => history,
    getScene: () => scene,
    getCurrentScreen,
    navigate,
    updatePrototype,
    setPaused: screenTimer.setPaused,
    goBack() {
      const navigation = popHistory(state.phase === "loading" ? state.navigation.history : history);
      if (navigation) navigate(navigation, "back");
      return navigation !== null;
    },
    markLayerReady(layerKey) {
      if (!readyLayerKeys.includes(layerKey)) readyLayerKeys.push(layerKey);
      commitWhenReady();
    },
    storeScroll(scrollY) {
      const currentVisit = history.at(-1);
      if (!currentVisit) return;
      const scrolledVisit = { ...currentVisit, scrollY };
      const updateVisits = (visits: PlayHistory): PlayHistory =>
        visits.map((visit) => (visit === currentVisit ? scrolledVisit : visit));
      history = updateVisits(history);
      // The screen on show can still be scrolled while the next one loads.
      if (state.phase === "loading")
        state.navigation.history = updateVisits(state.navigation.history);
    },
    setReducedMotion(isReduced) {
      isMotionReduced = isReduced;
    },
  };
}
