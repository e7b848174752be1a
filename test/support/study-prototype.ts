import type { Prototype } from "@taptrail/core/play/prototype";

function buildLink(screenId: string, fields = {}) {
  return {
    id: `to-${screenId}`,
    x: 0,
    y: 0,
    w: 0.5,
    h: 0.05,
    target: { type: "screen", screenId },
    transition: "none",
    durationMs: 300,
    keepScroll: false,
    isOverlay: false,
    isShared: false,
    ...fields,
  };
}

function buildPrototypeScreen(id: string, hotspots = [], fields = {}) {
  return {
    id,
    name: id,
    sectionName: null,
    imageKey: id,
    width: 400,
    height: 2000,
    placeholder: "data:,",
    headerPx: 0,
    footerPx: 0,
    timer: null,
    isLoading: false,
    hotspots,
    ...fields,
  };
}

/** home → basket → paying, whose timer leads to paid. home also opens menu as an overlay. */
export const STUDY_PROTOTYPE: Prototype = {
  name: "",
  viewport: { kind: "phone", width: 400, height: 800 },
  startScreenId: "home",
  screens: [
    buildPrototypeScreen("home", [
      buildLink("basket", { transition: "push", keepScroll: true }),
      buildLink("menu", { x: 0.5, isOverlay: true, transition: "slide-up" }),
    ]),
    buildPrototypeScreen("menu", [buildLink("basket"), buildLink("home", { x: 0.5 })], {
      height: 300,
    }),
    buildPrototypeScreen("basket", [buildLink("paying"), buildLink("home", { x: 0.5 })]),
    buildPrototypeScreen("paying", [], { timer: { durationMs: 1000, targetId: "paid" } }),
    buildPrototypeScreen("paid"),
  ],
};

/** Stands in for a surface whose images are decoded at once. */
export function attachInstantSurface(engine) {
  const markLayersReady = () =>
    engine.getScene().layers.forEach(({ key }) => engine.markLayerReady(key));
  engine.subscribe((event) => event.type === "scene" && markLayersReady());
  markLayersReady();
}
