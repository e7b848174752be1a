import { buildLink, buildPrototype } from "./prototypes";

const homeLink = buildLink("home", { x: 0.5 });

/** home → basket → paying, whose timer leads to paid. home also opens menu as an overlay. */
export const STUDY_PROTOTYPE = buildPrototype({
  home: {
    height: 2000,
    hotspots: [
      buildLink("basket", { transition: "push", keepScroll: true }),
      buildLink("menu", { x: 0.5, isOverlay: true, transition: "slide-up" }),
    ],
  },
  menu: { height: 300, hotspots: [buildLink("basket"), homeLink] },
  basket: { height: 2000, hotspots: [buildLink("paying"), homeLink] },
  paying: { timer: { durationMs: 1000, targetId: "paid" } },
  paid: {},
});

/** Stands in for a surface whose images are decoded at once. */
export function attachInstantSurface(engine) {
  const markLayersReady = () =>
    engine.getScene().layers.forEach(({ key }) => engine.markLayerReady(key));
  engine.subscribe((event) => event.type === "scene" && markLayersReady());
  markLayersReady();
}
