import { createPlayEngine } from "@taptrail/core/play/engine";

export const VIEWPORT = { kind: "phone", width: 400, height: 800 };

export function buildLink(screenId: string, fields = {}) {
  return {
    id: `to-${screenId}`,
    x: 0,
    y: 0,
    w: 0.5,
    h: 0.1,
    target: { type: "screen", screenId },
    transition: "none",
    durationMs: 300,
    keepScroll: false,
    isOverlay: false,
    isShared: false,
    ...fields,
  };
}

export function buildOverlayLink(screenId: string, overlayKind: string, fields = {}) {
  return buildLink(screenId, { isOverlay: true, overlayKind, ...fields });
}

export function buildScreenSwipe(screenId: string, trigger: string, fields = {}) {
  return buildLink(screenId, { trigger, w: 1, h: 1, ...fields });
}

export function buildToggle(screenId: string, { id = "toggle", ...fields } = {}) {
  return buildLink(screenId, {
    id,
    target: { type: "toggle", controlId: id, screenId },
    ...fields,
  });
}

export function buildField(screenId: string | null, fields = {}) {
  return buildLink("", {
    id: "field",
    target: { type: "input", controlId: "field", screenId },
    ...fields,
  });
}

export function buildPrototypeScreen(id: string, fields = {}) {
  return {
    id,
    name: id,
    sectionName: null,
    imageKey: `image-${id}`,
    width: VIEWPORT.width,
    height: VIEWPORT.height,
    placeholder: "data:,",
    headerPx: 0,
    footerPx: 0,
    timer: null,
    isLoading: false,
    hotspots: [],
    ...fields,
  };
}

/** The first screen is the start screen. */
export function buildPrototype(fieldsByScreenId) {
  const screens = Object.entries(fieldsByScreenId).map(([id, fields]) =>
    buildPrototypeScreen(id, fields),
  );
  return { name: "Prototype", viewport: VIEWPORT, startScreenId: screens[0]?.id ?? null, screens };
}

/** An engine whose images decode at once, except those of `slowScreenIds`. */
export function startEngine(fieldsByScreenId, { slowScreenIds = [], ...options } = {}) {
  const engine = createPlayEngine(buildPrototype(fieldsByScreenId), options);
  const events = [];

  function decodeImages() {
    for (const { key, screen } of engine.getScene().layers)
      if (!slowScreenIds.includes(screen?.id)) engine.markLayerReady(key);
  }

  engine.subscribe((event) => (event.type === "scene" ? decodeImages() : events.push(event)));
  decodeImages();
  return {
    ...engine,
    listEvents: (type: string) => events.filter((event) => event.type === type),
    listScreenIds: () => engine.getHistory().map((visit) => visit.screenId),
    pressLink: (screenId: string, fields = {}) =>
      engine.handleHotspotPress(buildLink(screenId, fields)),
  };
}
