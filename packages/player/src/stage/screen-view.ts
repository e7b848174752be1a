import type { ScreenRegion } from "@taptrail/core/geometry/anchor";
import type { Size } from "@taptrail/core/geometry/rect";
import { decodePixels } from "@taptrail/core/play/browser/decode-pixels";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getScreenLabel } from "@taptrail/core/play/labels";
import {
  getScrollOffset,
  getVisibleRanges,
  layOutScreen,
  listRegions,
} from "@taptrail/core/play/layout";
import { getFillColor, needsPixels } from "@taptrail/core/play/pixels";
import type { Edge } from "@taptrail/core/play/reveal";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { createElement } from "../ui/dom";
import { flashEdge } from "./effects";
import { createHotspotButtons } from "./hotspot-buttons";
import { createPicture, type GetImageUrl, type Picture } from "./picture";

/** One screen: a scrolling body between its fixed bars. */
export interface ScreenView {
  /** Redraws in place, so the scroll offset and the focus survive a live update. */
  update(layer: ScreenLayer, viewport: Size): void;
  /** Mounts the tiles in view, and returns a promise for each one that has yet to load. */
  loadTiles(): Promise<void>[];
  scrollTo(scrollY: number, isAnimated: boolean): void;
  reveal(glowingEdges: Edge[]): void;
  focus(): void;
}

interface ScreenViewOptions {
  engine: PlayEngine;
  getImageUrl: GetImageUrl;
  layer: ScreenLayer;
  viewport: Size;
}

export function mountScreenView(parent: HTMLElement, options: ScreenViewOptions): ScreenView {
  const { engine, getImageUrl } = options;
  const regionElements = {
    header: createElement("div", { class: "screen-header" }),
    body: createElement("div", { class: "screen-content" }),
    footer: createElement("div", { class: "screen-footer" }),
  };
  const scrollerAttributes = { class: "screen-body", role: "group", tabindex: "0" };
  const scroller = createElement("div", scrollerAttributes, regionElements.body);
  const frame = createElement(
    "div",
    { class: "screen" },
    createElement("p", { class: "screen-notice uploading-notice" }, "Uploading"),
    createElement(
      "p",
      { class: "screen-notice failure-notice" },
      "Couldn't load this screen. Retrying…",
    ),
    scroller,
    regionElements.header,
    regionElements.footer,
  );
  const hotspotButtons = createHotspotButtons(engine, frame, regionElements.body);
  const pictures = new Map<ScreenRegion, Picture>();
  let { layer } = options;
  let layout = layOutScreen(layer.screen, options.viewport, layer.alignment);
  let scrollOffset = 0;

  function mountPicture(region: ScreenRegion): Picture {
    const picture = createPicture(layer.screen, getImageUrl);
    pictures.set(region, picture);
    regionElements[region].append(picture.element);
    return picture;
  }

  function loadTiles(): Promise<void>[] {
    const ranges = getVisibleRanges(layout, scrollOffset);
    return listRegions(layout).flatMap((region) =>
      (pictures.get(region) ?? mountPicture(region)).showRange(ranges[region]),
    );
  }

  /** The previous image stays beneath its replacement until that is decoded. */
  async function replacePictures(): Promise<void> {
    const previousPictures = [...pictures.values()];
    pictures.clear();
    await Promise.all(loadTiles());
    for (const picture of previousPictures) picture.element.remove();
  }

  async function updatePixels(): Promise<void> {
    const { key, screen, alignment } = layer;
    if (screen.placeholder === null || !needsPixels(layout, alignment)) return;
    const pixels = await decodePixels(screen.placeholder);
    if (alignment === "fill") frame.style.background = getFillColor(pixels, screen);
    else engine.setOverlayPixels(key, pixels);
  }

  function setScrollOffset(offset: number): void {
    if (offset === scrollOffset) return;
    scrollOffset = offset;
    scroller.scrollTop = offset;
  }

  function update(nextLayer: ScreenLayer, viewport: Size): void {
    const previous = { screen: layer.screen, width: layout.width };
    layer = nextLayer;
    const { screen, alignment } = layer;
    layout = layOutScreen(screen, viewport, alignment);
    frame.style.top = `${layout.frameTop}px`;
    frame.style.height = `${layout.frameHeight}px`;
    frame.classList.toggle("base", alignment === "fill");
    frame.classList.toggle("uploading", screen.placeholder === null);
    regionElements.header.style.height = `${layout.headerHeight}px`;
    regionElements.body.style.height = `${layout.contentHeight}px`;
    regionElements.footer.style.height = `${layout.footerHeight}px`;
    scroller.style.scrollPaddingBlock = `${layout.headerHeight}px ${layout.footerHeight}px`;
    scroller.setAttribute("aria-label", getScreenLabel(screen));
    hotspotButtons.update(layout.boxes);
    setScrollOffset(scrollOffset * (layout.width / previous.width));
    const isNewImage =
      screen.imageKey !== previous.screen.imageKey ||
      screen.placeholder !== previous.screen.placeholder;
    if (isNewImage) void replacePictures();
    void updatePixels();
  }

  scroller.addEventListener("scroll", () => {
    scrollOffset = scroller.scrollTop;
    engine.handleScroll(layer.key, scrollOffset / layout.imageHeight);
    loadTiles();
  });
  parent.append(frame);
  update(layer, options.viewport);
  setScrollOffset(getScrollOffset(layout, layer.initialScrollY));

  return {
    update,
    loadTiles,
    scrollTo(scrollY, isAnimated) {
      const top = getScrollOffset(layout, scrollY);
      if (isAnimated) scroller.scrollTo({ top, behavior: "smooth" });
      else setScrollOffset(top);
    },
    reveal(glowingEdges) {
      hotspotButtons.flash();
      for (const edge of glowingEdges) flashEdge(frame, layout, edge);
    },
    focus: () => scroller.focus({ preventScroll: true }),
  };
}
