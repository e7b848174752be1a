import type { Size } from "../geometry/rect";
import { createCountdown } from "./countdown";
import type { NavigationCause, PlayListener } from "./events";
import {
  getActiveVisit,
  listVisibleVisits,
  migrateHistory,
  type Navigation,
  type PlayHistory,
} from "./history";
import { findScreen, type Prototype, type PrototypeScreen } from "./prototype";
import {
  getLayerKey,
  isModelessLayer,
  listLayers,
  listTransitionLayers,
  refreshLayers,
  seekLayers,
  type Layer,
  type OverlayGeometry,
  type Scene,
} from "./scene";
import { createTimers } from "./timers";
import { NO_MOTION, reduceMotion } from "./transitions";

/** A navigation that has not joined the history. `progress` is how far a finger has moved it. */
interface PendingState {
  phase: "loading" | "dragging";
  navigation: Navigation;
  cause: NavigationCause;
  progress: number;
}

type State = { phase: "idle" } | PendingState | { phase: "animating"; layers: Layer[] };

/** Takes each navigation through loading and animating, and runs the screens' timers. */
export interface PlayNavigator {
  getPrototype(): Prototype;
  /** The history of what is on show. A navigation joins it once its images are decoded. */
  getHistory(): PlayHistory;
  /** The screen that takes input, which is never a toast or a hovered overlay. */
  getCurrentScreen(): PrototypeScreen | undefined;
  /** Keeps its identity between `scene` events. */
  getScene(): Scene;
  /** Swaps in a new version, keeping the history, the scroll offsets and a running timer. */
  updatePrototype(prototype: Prototype): void;
  /** Reports that a layer's visible tiles are decoded, or have failed to load. */
  markLayerReady(layerKey: string): void;
  /** Reports whether a layer shows a notice in place of its image. It takes no input meanwhile. */
  setLayerFailed(layerKey: string, hasFailed: boolean): void;
  /** Holds the timers. */
  setPaused(isPaused: boolean): void;
  setReducedMotion(isReduced: boolean): void;
}

/** The part that only the engine's input handlers call. */
export interface NavigatorCommands {
  /** False while the active screen is unseen, or animating so that a double tap would act on two. */
  acceptsInput(): boolean;
  /** The history that will be on show once the loading navigation, if any, has joined it. */
  getPendingHistory(): PlayHistory;
  navigate(navigation: Navigation, cause: NavigationCause): void;
  /** Mounts the layers of `navigation`, for `moveDrag` to move. */
  beginDrag(navigation: Navigation, cause: NavigationCause): void;
  moveDrag(getProgress: (movingLayers: Layer[]) => number): void;
  /** Completes the dragged navigation, or moves its layers back. */
  endDrag(isCompleted: boolean): void;
  storeScroll(scrollY: number): void;
  overlayGeometry: OverlayGeometry;
  /** Redraws the scene after a change to `overlayGeometry`. */
  refreshScene(): void;
}

interface NavigatorOptions {
  prototype: Prototype;
  history: PlayHistory;
  hasTimers: boolean;
  getViewport(): Size;
  emit: PlayListener;
}

export function createNavigator(options: NavigatorOptions): {
  navigator: PlayNavigator;
  commands: NavigatorCommands;
} {
  const { getViewport, emit } = options;
  const overlayGeometry: OverlayGeometry = { shapesByImageKey: new Map() };
  const transitionTimer = createCountdown();
  let { prototype, history } = options;
  let state: State = {
    phase: "loading",
    navigation: { history, motion: NO_MOTION },
    cause: "start",
    progress: 0,
  };
  /** The layers of `history` at rest. A deleted screen stays here until its successor is decoded. */
  let shownLayers = listLayers(prototype, history, overlayGeometry);
  let scene = createScene();
  let readyLayerKeys: string[] = [];
  let failedLayerKeys: string[] = [];
  let isMotionReduced = false;
  /** False while only a modeless overlay opens or closes, which holds neither input nor the timer. */
  let isChangingScreen = true;
  const getPrototype = (): Prototype => prototype;
  const getHistory = (): PlayHistory => history;
  const isIdle = (): boolean => state.phase === "idle";
  const timers = createTimers({ getPrototype, getHistory, isIdle, navigate }, options.hasTimers);

  function getCurrentScreen(): PrototypeScreen | undefined {
    return findScreen(prototype, getActiveVisit(history)?.screenId);
  }

  function listMovingLayers(navigation: Navigation): Layer[] {
    const targetLayers = listLayers(prototype, navigation.history, overlayGeometry);
    return listTransitionLayers(shownLayers, targetLayers, navigation.motion, getViewport());
  }

  function listSceneLayers(): Layer[] {
    if (state.phase === "idle") return shownLayers;
    if (state.phase === "animating") return state.layers;
    return seekLayers(listMovingLayers(state.navigation), state.progress);
  }

  function createScene(): Scene {
    const inputLayers = shownLayers.filter(
      (layer) => layer.type === "screen" && !isModelessLayer(layer),
    );
    return {
      phase: state.phase,
      layers: listSceneLayers(),
      activeLayerKey: inputLayers.at(-1)?.key ?? null,
    };
  }

  function setState(nextState: State): void {
    state = nextState;
    scene = createScene();
    const isMounted = (key: string): boolean => scene.layers.some((layer) => layer.key === key);
    readyLayerKeys = readyLayerKeys.filter(isMounted);
    failedLayerKeys = failedLayerKeys.filter(isMounted);
    emit({ type: "scene" });
  }

  function finishTransition(): void {
    if (isChangingScreen) timers.startScreenTimer();
    isChangingScreen = false;
    timers.startToastTimer();
    setState({ phase: "idle" });
  }

  function animateLayers(layers: Layer[], { motion }: Navigation): void {
    if (motion.transition === "none") return finishTransition();
    transitionTimer.start(motion.durationMs, finishTransition);
    setState({ phase: "animating", layers });
  }

  function isReady(navigation: Navigation): boolean {
    return listVisibleVisits(navigation.history).every((visit) =>
      readyLayerKeys.includes(getLayerKey(visit)),
    );
  }

  function commitWhenReady(): void {
    if (state.phase !== "loading" || !isReady(state.navigation)) return;
    const { navigation, cause, progress } = state;
    const layers = seekLayers(listMovingLayers(navigation), progress, "end");
    const activeVisit = isChangingScreen && getActiveVisit(navigation.history);
    history = navigation.history;
    shownLayers = listLayers(prototype, history, overlayGeometry);
    animateLayers(layers, navigation);
    if (activeVisit) {
      const { scrollY } = activeVisit;
      emit({
        type: "scroll-request",
        layerKey: getLayerKey(activeVisit),
        scrollY,
        isAnimated: false,
      });
    }
    const screenId = navigation.history.at(-1)?.screenId;
    if (screenId) emit({ type: "navigate", screenId, cause, ...navigation });
  }

  function setPendingState(pendingState: PendingState): void {
    const { navigation, cause } = pendingState;
    isChangingScreen ||=
      cause === "jump" || getActiveVisit(navigation.history) !== getActiveVisit(history);
    if (isChangingScreen) timers.cancelScreenTimer();
    transitionTimer.cancel();
    setState(pendingState);
    commitWhenReady();
  }

  function navigate(navigation: Navigation, cause: NavigationCause): void {
    const motion = isMotionReduced ? reduceMotion(navigation.motion) : navigation.motion;
    setPendingState({
      phase: "loading",
      navigation: { ...navigation, motion },
      cause,
      progress: 0,
    });
  }

  function moveDrag(getProgress: (movingLayers: Layer[]) => number): void {
    if (state.phase !== "dragging" || !isReady(state.navigation)) return;
    const layers = listMovingLayers(state.navigation);
    state.progress = getProgress(layers);
    emit({ type: "drag", layers: seekLayers(layers, state.progress) });
  }

  function endDrag(isCompleted: boolean): void {
    if (state.phase !== "dragging") return;
    const { navigation, progress } = state;
    if (isCompleted && progress === 0) navigate(navigation, state.cause);
    else if (isCompleted) setPendingState({ ...state, phase: "loading" });
    else animateLayers(seekLayers(listMovingLayers(navigation), progress, "start"), navigation);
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
    shownLayers = refreshLayers(shownLayers, prototype, overlayGeometry);
    history = migrateHistory(history, previous.prototype, prototype);
    if (state.phase === "loading" || (state.phase === "dragging" && isStillShown)) {
      const target = migrateHistory(state.navigation.history, previous.prototype, prototype);
      setPendingState({ ...state, navigation: { ...state.navigation, history: target } });
    } else if (isStillShown) {
      if (!isChangingScreen && describeTimer() !== previous.timer) timers.startScreenTimer();
      setState(state);
    } else navigate({ history, motion: NO_MOTION }, "jump");
  }

  function acceptsInput(): boolean {
    if (failedLayerKeys.some((key) => key === scene.activeLayerKey)) return false;
    if (state.phase === "loading") return state.cause !== "start";
    return state.phase !== "dragging" && !(state.phase === "animating" && isChangingScreen);
  }

  function storeScroll(scrollY: number): void {
    const currentVisit = getActiveVisit(history);
    if (!currentVisit) return;
    const scrolledVisit = { ...currentVisit, scrollY };
    const updateVisits = (visits: PlayHistory): PlayHistory =>
      visits.map((visit) => (visit === currentVisit ? scrolledVisit : visit));
    history = updateVisits(history);
    // The screen on show can still be scrolled while the next one loads.
    if ("navigation" in state) state.navigation.history = updateVisits(state.navigation.history);
  }

  return {
    navigator: {
      getPrototype,
      getHistory,
      getScene: () => scene,
      getCurrentScreen,
      updatePrototype,
      setPaused: timers.setPaused,
      markLayerReady(layerKey) {
        if (!readyLayerKeys.includes(layerKey)) readyLayerKeys.push(layerKey);
        commitWhenReady();
      },
      setLayerFailed(layerKey, hasFailed) {
        failedLayerKeys = failedLayerKeys.filter((key) => key !== layerKey);
        if (hasFailed) failedLayerKeys.push(layerKey);
      },
      setReducedMotion(isReduced) {
        isMotionReduced = isReduced;
      },
    },
    commands: {
      acceptsInput,
      getPendingHistory: () => (state.phase === "loading" ? state.navigation.history : history),
      navigate,
      beginDrag: (navigation, cause) =>
        setPendingState({ phase: "dragging", navigation, cause, progress: 0 }),
      moveDrag,
      endDrag,
      storeScroll,
      overlayGeometry,
      refreshScene() {
        shownLayers = refreshLayers(shownLayers, prototype, overlayGeometry);
        setState(state);
      },
    },
  };
}
