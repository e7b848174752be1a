import { createCountdown } from "./countdown";
import type { NavigationCause } from "./events";
import {
  dismissOverlay,
  followLink,
  getActiveVisit,
  isToast,
  TIMER_LINK,
  type Navigation,
  type OverlaySource,
  type PlayHistory,
} from "./history";
import { findScreen, type Prototype } from "./prototype";

const TOAST_DURATION_MS = 3000;
/** A toast that is due during another navigation tries again after this long. */
const TOAST_RETRY_MS = 200;

interface TimerHost {
  getPrototype(): Prototype;
  getHistory(): PlayHistory;
  isIdle(): boolean;
  navigate(navigation: Navigation, cause: NavigationCause): void;
}

interface PlayTimers {
  /** Starts the active screen's timer from zero. */
  startScreenTimer(): void;
  cancelScreenTimer(): void;
  /** Starts the timeout of a toast that has just appeared. */
  startToastTimer(): void;
  setPaused(isPaused: boolean): void;
}

/** The navigations that happen by themselves. With `isEnabled` false there are none. */
export function createTimers(host: TimerHost, isEnabled: boolean): PlayTimers {
  const { getPrototype, getHistory, navigate } = host;
  const screenCountdown = createCountdown();
  const toastCountdown = createCountdown();
  let timedToastSource: OverlaySource | undefined;

  function followTimer(screenId: string): void {
    const navigation = followLink(getPrototype(), getHistory(), { ...TIMER_LINK, screenId });
    if (navigation) navigate(navigation, "timer");
  }

  function dismissToast(): void {
    const navigation = dismissOverlay(getHistory(), timedToastSource?.hotspotId);
    if (!navigation) return;
    if (host.isIdle()) navigate(navigation, "dismiss");
    else toastCountdown.start(TOAST_RETRY_MS, dismissToast);
  }

  return {
    cancelScreenTimer: screenCountdown.cancel,
    startScreenTimer() {
      const timer = findScreen(getPrototype(), getActiveVisit(getHistory())?.screenId)?.timer;
      if (timer && isEnabled)
        screenCountdown.start(timer.durationMs, () => followTimer(timer.targetId));
      else screenCountdown.cancel();
    },
    startToastTimer() {
      const toast = getHistory().find(isToast);
      if (!toast || !isEnabled || toast.source === timedToastSource) return;
      timedToastSource = toast.source;
      const timer = findScreen(getPrototype(), toast.screenId)?.timer;
      toastCountdown.start(timer?.durationMs ?? TOAST_DURATION_MS, dismissToast);
    },
    setPaused(isPaused) {
      screenCountdown.setPaused(isPaused);
      toastCountdown.setPaused(isPaused);
    },
  };
}
