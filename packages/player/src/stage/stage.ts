import type { Size } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import type { PlayEvent } from "@taptrail/core/play/events";
import { createElement } from "../ui/dom";
import { showRipple } from "./effects";
import { createLayerStack } from "./layers";
import type { GetImageUrl } from "./picture";
import { listenToPointer } from "./pointer-input";
import { createPreloader } from "./preloader";
import "./stage.css";

export interface Stage {
  /** Removes the stage and stops the engine's timers. */
  destroy(): void;
}

/** Draws `engine` so that it fills `container`, which must be positioned. */
export function mountStage(
  container: HTMLElement,
  engine: PlayEngine,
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
  let isUsingKeyboard = false;

  function renderScene(): void {
    const { phase } = engine.getScene();
    layers.render(viewport);
    const isLoadingScreen = engine.getCurrentScreen()?.isLoading === true;
    indicator.hidden = !isLoadingScreen && phase !== "loading";
    indicator.classList.toggle("delayed", !isLoadingScreen);
    element.setAttribute("aria-busy", String(phase !== "idle"));
    if (phase === "idle") setTimeout(() => preloadScreens(viewport));
  }

  function handleEvent(event: PlayEvent): void {
    switch (event.type) {
      case "scene":
        return renderScene();
      case "navigate":
        if (isUsingKeyboard) layers.findScreenView(engine.getScene().activeLayerKey)?.focus();
        return;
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
  const listeners = new AbortController();
  const { signal } = listeners;
  const pauseWhileHidden = (): void => engine.setPaused(document.hidden);
  const trackFocus = (): void => {
    isUsingKeyboard = element.querySelector(":focus-visible") !== null;
  };
  document.addEventListener("visibilitychange", pauseWhileHidden, { signal });
  document.addEventListener("focusin", trackFocus, { signal });
  if (!engine.isPassive) {
    listenToPointer(element, {
      onDrag: engine.handleDrag,
      onTap: (point) =>
        engine.handleTap(
          point,
          layers.findScreenView(engine.getScene().activeLayerKey)?.getPixels(),
        ),
    });
  }
  const unsubscribe = engine.subscribe(handleEvent);
  pauseWhileHidden();
  engine.setReducedMotion(matchMedia("(prefers-reduced-motion: reduce)").matches);
  element.classList.toggle("with-hints", engine.showHints);
  container.append(element);
  resizeObserver.observe(element);

  return {
    destroy() {
      unsubscribe();
      listeners.abort();
      resizeObserver.disconnect();
      engine.setPaused(true);
      element.remove();
    },
  };
}
