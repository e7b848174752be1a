import type { Size } from "@taptrail/core/geometry/rect";
import { bindKeyboard } from "@taptrail/core/play/browser/keyboard";
import { bindPointer } from "@taptrail/core/play/browser/pointer";
import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import type { PlayEvent } from "@taptrail/core/play/events";
import { needsExtension, type Prototype } from "@taptrail/core/play/prototype";
import { createElement } from "../ui/dom";
import { showRipple } from "./effects";
import { createLayerStack } from "./layers";
import type { GetImageUrl } from "./picture";
import { createPreloader } from "./preloader";
import "./stage.css";

/** Lets a new screen be painted before its neighbours compete for the processor. */
const PRELOAD_DELAY_MS = 50;

export interface Stage {
  /** Removes the stage and stops the engine's timers. */
  destroy(): void;
}

export async function preloadExtension({ screens }: Prototype): Promise<void> {
  const isNeeded = screens.some(({ hotspots }) => hotspots.some(needsExtension));
  // A screen that needs it imports it again.
  if (isNeeded) await Promise.allSettled([import("./extension.lazy")]);
}

/** Draws `engine` so that it fills `container`, which must be positioned. */
export function mountStage(
  container: HTMLElement,
  engine: ExtensibleEngine,
  getImageUrl: GetImageUrl,
): Stage {
  const indicator = createElement("div", {
    class: "activity-indicator",
    role: "progressbar",
    "aria-label": "Loading",
    hidden: "",
  });
  const element = createElement(
    "div",
    { class: "stage", "data-testid": "play-surface", "aria-busy": "true" },
    indicator,
  );
  const layers = createLayerStack(element, engine, getImageUrl);
  const preloadScreens = createPreloader(engine, getImageUrl);
  let viewport: Size = engine.getPrototype().viewport;

  function preloadAhead(): void {
    const isLoading = engine.getScene().phase === "loading";
    void preloadScreens(viewport, isLoading);
    if (!isLoading) void preloadExtension(engine.getPrototype());
  }

  function renderScene(): void {
    const { phase } = engine.getScene();
    layers.render(viewport);
    const isLoadingScreen = engine.getCurrentScreen()?.isLoading === true;
    indicator.hidden = !isLoadingScreen && phase !== "loading";
    indicator.classList.toggle("delayed", !isLoadingScreen);
    element.setAttribute("aria-busy", String(phase !== "idle"));
    setTimeout(preloadAhead, PRELOAD_DELAY_MS);
  }

  function handleEvent(event: PlayEvent): void {
    switch (event.type) {
      case "scene":
        return renderScene();
      case "drag":
        return layers.applyPoses(event.layers);
      case "controls":
        return layers.listScreenViews().forEach((view) => view.renderControlValues());
      case "control-press":
        return layers.listScreenViews().forEach((view) => view.focusTextField(event.hotspot.id));
      case "ripple":
        return showRipple(element, event.point);
      case "reveal":
        return layers.findScreenView(event.layerKey)?.reveal(event.glowingEdges);
      case "scroll-request":
        return layers.findScreenView(event.layerKey)?.scrollTo(event.scrollY, event.isAnimated);
      case "open-url":
        window.open(event.url, "_blank", "noopener,noreferrer");
    }
  }

  const resizeObserver = new ResizeObserver(([entry]) => {
    if (!entry || entry.contentRect.width === 0) return;
    viewport = entry.contentRect;
    engine.setViewport(viewport);
    renderScene();
  });
  const pauseWhileHidden = (): void => engine.setPaused(document.hidden);
  document.addEventListener("visibilitychange", pauseWhileHidden);
  const unbindPointer = bindPointer(element, engine);
  const unbindKeyboard = bindKeyboard(element, engine);
  const unsubscribe = engine.subscribe(handleEvent);
  pauseWhileHidden();
  engine.setReducedMotion(matchMedia("(prefers-reduced-motion: reduce)").matches);
  element.classList.toggle("with-hints", engine.showHints);
  container.append(element);
  resizeObserver.observe(element);

  return {
    destroy() {
      unsubscribe();
      unbindPointer();
      unbindKeyboard();
      document.removeEventListener("visibilitychange", pauseWhileHidden);
      resizeObserver.disconnect();
      engine.setPaused(true);
      element.remove();
    },
  };
}
