import type { ScreenRegion } from "@taptrail/core/geometry/anchor";
import type { Size } from "@taptrail/core/geometry/rect";
import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import { getScreenLabel } from "@taptrail/core/play/labels";
import { layOutLayer } from "@taptrail/core/play/layer-layout";
import { getScrollOffset, getVisibleRanges, listRegions } from "@taptrail/core/play/layout";
import { isControl } from "@taptrail/core/play/prototype";
import type { Edge } from "@taptrail/core/play/reveal";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { createElement } from "../ui/dom";
import { flashEdge, flashHotspot } from "./effects";
import type { ScreenExtension } from "./extension.lazy";
import { drawFill } from "./fill";
import { createHotspotButtons } from "./hotspot-buttons";
import { createPicture, formatRectStyle, type GetImageUrl, type Picture } from "./picture";

/** One screen: a scrolling body between its fixed bars. */
export interface ScreenView {
  /** Redraws in place, so the scroll offset and the focus survive a live update. */
  update(layer: ScreenLayer, viewport: Size): void;
  /** Settles when the tiles in view and the controls can be shown, or have failed to load. */
  ready: Promise<unknown>;
  scrollTo(scrollY: number, isAnimated: boolean): void;
  reveal(glowingEdges: Edge[]): void;
  renderControlValues(): void;
  focusTextField(hotspotId: string): void;
}

interface ScreenViewOptions {
  engine: ExtensibleEngine;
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
  const fill = createElement("div", { class: "screen-fill" });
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
    fill,
    regionElements.header,
    regionElements.footer,
  );
  const hotspotButtons = createHotspotButtons(engine, frame, regionElements.body);
  const pictures = new Map<ScreenRegion, Picture>();
  let { layer } = options;
  let layout = layOutLayer(layer, options.viewport);
  let extension: ScreenExtension | undefined;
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

  async function updateExtension(): Promise<void> {
    const isNeeded =
      layer.overlay ||
      layer.screen.hotspots.some((hotspot) => hotspot.trigger || isControl(hotspot));
    if (!extension && !isNeeded) return;
    const { extendScreen } = await import("./extension.lazy");
    extension ??= extendScreen(engine, {
      getImageUrl,
      scrollContent: regionElements.body,
      findHotspotElement: hotspotButtons.findElement,
    });
    await extension.update(layer, layout);
  }

  function setScrollOffset(offset: number): void {
    if (offset === scrollOffset) return;
    scrollOffset = offset;
    scroller.scrollTop = offset;
  }

  function update(nextLayer: ScreenLayer, viewport: Size): Promise<unknown> {
    const previous = { screen: layer.screen, width: layout.width };
    layer = nextLayer;
    const { screen, overlay } = layer;
    layout = layOutLayer(layer, viewport);
    const { frameLeft: x, frameTop: y, width: w, frameHeight: h } = layout;
    frame.style.cssText = formatRectStyle({ x, y, w, h });
    frame.classList.toggle("base", !overlay);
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
    return Promise.allSettled([drawFill(fill, layer, layout, getImageUrl), updateExtension()]);
  }

  scroller.addEventListener("scroll", () => {
    scrollOffset = scroller.scrollTop;
    engine.handleScroll(layer.key, scrollOffset / layout.imageHeight);
    loadTiles();
  });
  parent.append(frame);
  const updated = update(layer, options.viewport);
  setScrollOffset(getScrollOffset(layout, layer.initialScrollY));

  return {
    update,
    ready: Promise.all([updated, ...loadTiles()]),
    scrollTo(scrollY, isAnimated) {
      const top = getScrollOffset(layout, scrollY);
      if (isAnimated) scroller.scrollTo({ top, behavior: "smooth" });
      else setScrollOffset(top);
    },
    reveal(glowingEdges) {
      for (const box of layout.boxes) {
        const element = hotspotButtons.findElement(box.hotspot.id);
        if (!element || box.hotspot.target.type === "none") continue;
        const flash = flashHotspot(element, box.hotspot);
        extension?.drawSwipeArrow(flash, box, layout, scrollOffset);
      }
      for (const edge of glowingEdges) flashEdge(frame, layout, edge);
    },
    renderControlValues: () => extension?.renderControlValues(),
    focusTextField: (hotspotId) =>
      hotspotButtons.findElement(hotspotId)?.querySelector("input")?.focus(),
  };
}
