import { clamp, type Point, type Size } from "../geometry/rect";
import type { NavigationCause, PlayListener } from "./events";
import {
  createHistory,
  createVisit,
  followLink,
  getActiveVisit,
  migrateHistory,
  popHistory,
  type PlayHistory,
} from "./history";
import { listInputScreens, type InputContext } from "./input-context";
import { createNavigator, type PlayNavigator } from "./navigator";
import type { Prototype, PrototypeHotspot } from "./prototype";
import { createTapHandlers, type TapHandlers } from "./taps";
import { NO_MOTION, type Motion } from "./transitions";

export interface PlayOptions {
  /** Defaults to the prototype's start screen. */
  startScreenId?: string | null;
  /** Resumes from an earlier `getHistory()`. */
  history?: PlayHistory;
  /** Whether a missed tap reveals the hotspots. Defaults to true. */
  showHints?: boolean;
  /** For replay: timers do not run, and surfaces take no input. */
  isPassive?: boolean;
}

export interface BasicEngine extends PlayNavigator {
  /** For `extendEngine` alone. */
  readonly internals: InputContext & TapHandlers;
  readonly isPassive: boolean;
  readonly showHints: boolean;
  subscribe(listener: PlayListener): () => void;
  /** Clears the history, the toggles and the text fields, and shows the first screen. */
  restart(): void;
  /** Returns false when there is nothing to go back to. `motion` replaces the reversed transition. */
  goBack(motion?: Motion): boolean;
  /** Opens a screen as if by a link with no transition. */
  jumpTo(screenId: string): void;
  /** Replaces the history, as a replay or the browser's Forward does. */
  showHistory(history: PlayHistory, motion?: Motion, cause?: NavigationCause): void;
  scrollTo(scrollY: number): void;

  setViewport(viewport: Size): void;
  /** `point` is in viewport points. */
  handleTap(point: Point): void;
  /** While set, `handler` gets every tap. The screens still scroll, but hotspots and timers wait. */
  interceptTaps(handler: ((point: Point) => void) | null): void;
  /** Activation by keyboard or screen reader. */
  handleHotspotPress(hotspot: PrototypeHotspot): void;
  handleScroll(layerKey: string, scrollY: number): void;
  /** A mouse drags the body as a finger would. `distance` is in points, downwards. */
  handleDrag(distance: number): void;
}

/**
 * Plays taps, transitions, scrolling and timers, which is all that most links load. Nothing runs
 * until a surface reports the first screen ready, so subscribers miss no event.
 */
export function createBasicEngine(prototype: Prototype, options: PlayOptions = {}): BasicEngine {
  const { startScreenId, showHints = true, isPassive = false } = options;
  const listeners = new Set<PlayListener>();
  const emit: PlayListener = (event) => listeners.forEach((listener) => listener(event));
  let viewport: Size = prototype.viewport;
  const getViewport = (): Size => viewport;
  const { navigator, commands } = createNavigator({
    prototype,
    history: options.history?.length
      ? migrateHistory(options.history, prototype, prototype)
      : createHistory(prototype, startScreenId),
    hasTimers: !isPassive,
    getViewport,
    emit,
  });
  const { getPrototype, getHistory, getScene } = navigator;
  const { navigate, storeScroll } = commands;
  let tapInterceptor: ((point: Point) => void) | null = null;
  let isPaused = false;
  const isInteractive = (): boolean => !isPassive && !tapInterceptor;
  const acceptsInput = (): boolean => isInteractive() && commands.acceptsInput();
  const context: InputContext = {
    ...navigator,
    ...commands,
    isInteractive,
    acceptsInput,
    getViewport,
    emit,
  };
  const tapHandlers = createTapHandlers(context, showHints);

  function setPaused(value: boolean): void {
    isPaused = value;
    navigator.setPaused(isPaused || tapInterceptor !== null);
  }

  function scrollTo(scrollY: number): void {
    const layerKey = getScene().activeLayerKey;
    if (layerKey === null) return;
    storeScroll(scrollY);
    emit({ type: "scroll-request", layerKey, scrollY, isAnimated: false });
  }

  function handleScroll(layerKey: string, scrollY: number): void {
    const visit = getActiveVisit(getHistory());
    const y = clamp(scrollY, 0, 1);
    if (!visit || layerKey !== getScene().activeLayerKey || y === visit.scrollY) return;
    storeScroll(y);
    emit({ type: "scroll", screenId: visit.screenId, y });
  }

  function showHistory(
    history: PlayHistory,
    motion = NO_MOTION,
    cause: NavigationCause = "jump",
  ): void {
    navigate({ history: migrateHistory(history, getPrototype(), getPrototype()), motion }, cause);
  }

  return {
    ...navigator,
    internals: { ...context, ...tapHandlers },
    isPassive,
    showHints,
    scrollTo,
    showHistory,
    setPaused,
    handleTap: (point) => (tapInterceptor ?? tapHandlers.handleTap)(point),
    interceptTaps(handler) {
      tapInterceptor = handler;
      setPaused(isPaused);
    },
    handleHotspotPress: tapHandlers.handleHotspotPress,
    handleScroll,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    restart() {
      emit({ type: "restart" });
      showHistory(createHistory(getPrototype(), startScreenId));
    },
    goBack(motion) {
      const navigation = popHistory(commands.getPendingHistory());
      if (navigation) navigate({ ...navigation, motion: motion ?? navigation.motion }, "back");
      return navigation !== null;
    },
    jumpTo(screenId) {
      const link = { ...createVisit(screenId), keepScroll: false };
      const navigation = followLink(getPrototype(), getHistory(), link);
      if (navigation) navigate(navigation, "jump");
    },
    setViewport(size) {
      viewport = size;
    },
    handleDrag(distance) {
      const screen = listInputScreens(context).at(-1);
      if (!screen || isPassive || !commands.acceptsInput()) return;
      const { layer, layout, scrollOffset } = screen;
      const scrollY =
        clamp(scrollOffset - distance, 0, layout.maxScrollOffset) / layout.imageHeight;
      handleScroll(layer.key, scrollY);
      scrollTo(scrollY);
    },
  };
}
