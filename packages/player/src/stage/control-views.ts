import {
  FLOATING_SHADOW,
  getFloatingRegion,
  measureFloatingElement,
  type StretchedCover,
} from "@taptrail/core/play/appearance/floating-element";
import { getFieldRegion, measureField } from "@taptrail/core/play/appearance/text-field";
import { findToggleCrop, type ScreenCrop } from "@taptrail/core/play/appearance/toggle";
import { drawImages, encodePixels, readPixels } from "@taptrail/core/play/browser/read-pixels";
import { getFieldText, isToggled } from "@taptrail/core/play/controls";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getHotspotLabel } from "@taptrail/core/play/labels";
import type { HotspotBox } from "@taptrail/core/play/layout";
import { WHOLE_IMAGE } from "@taptrail/core/play/overlay-shape";
import type { PixelRegion, Pixels } from "@taptrail/core/play/pixels";
import { isControl, type PrototypeHotspot } from "@taptrail/core/play/prototype";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { createElement } from "../ui/dom";
import { createPicture, placeImages, type GetImageUrl } from "./picture";

/** Keeps the browser from storing the text or sending it to a spelling service. */
const INPUT_ATTRIBUTES = {
  autocomplete: "off",
  autocorrect: "off",
  autocapitalize: "off",
  spellcheck: "false",
};

/** A screen's toggles, text fields and floating elements. */
interface ControlViews {
  /** Resolves when every control is ready to be shown. */
  update(layer: ScreenLayer, boxes: HotspotBox[]): Promise<unknown>;
  renderValues(): void;
}

export interface ControlHost {
  engine: PlayEngine;
  getImageUrl: GetImageUrl;
  scrollContent: HTMLElement;
  findHotspotElement(hotspotId: string): HTMLElement | undefined;
}

interface ControlOptions extends ControlHost {
  layer: ScreenLayer;
  hotspot: PrototypeHotspot;
  /** Fills the hotspot. */
  element: HTMLElement;
}

interface ControlPart {
  ready: Promise<unknown>;
  renderValue?(): void;
  remove?(): void;
}

/** Positions `element` at `rect` in a parent that covers `parentRect`. */
function placeElement(element: HTMLElement, rect: Rect, parentRect: Rect = WHOLE_IMAGE): void {
  Object.assign(element.style, {
    position: "absolute",
    left: `${(100 * (rect.x - parentRect.x)) / parentRect.w}%`,
    top: `${(100 * (rect.y - parentRect.y)) / parentRect.h}%`,
    width: `${(100 * rect.w) / parentRect.w}%`,
    height: `${(100 * rect.h) / parentRect.h}%`,
  });
}

async function readRegion(
  { layer: { screen }, getImageUrl }: ControlOptions,
  region: PixelRegion,
): Promise<Pixels | null> {
  if (screen.placeholder === null) return null;
  return readPixels(placeImages(screen, region, getImageUrl), region).catch(() => null);
}

/** Shows `crop` in `frame`. Resolves when its tiles are decoded. */
function drawCrop(
  frame: HTMLElement,
  { screen, rect }: ScreenCrop,
  getImageUrl: GetImageUrl,
): Promise<unknown> {
  const picture = createPicture(screen, getImageUrl);
  placeElement(picture.element, WHOLE_IMAGE, rect);
  frame.style.overflow = "clip";
  frame.prepend(picture.element);
  return Promise.all(picture.showRange(rect));
}

/** A canvas can be displayed even where it cannot be read. */
async function drawCover(
  frame: HTMLElement,
  { rect, sourceRect }: StretchedCover,
  { layer: { screen }, getImageUrl }: ControlOptions,
): Promise<void> {
  const column = { rect: sourceRect, width: 1, height: Math.ceil(sourceRect.h * screen.height) };
  const { canvas } = await drawImages(placeImages(screen, column, getImageUrl), column);
  placeElement(frame.appendChild(canvas), rect);
}

/** `content`, which fills the hotspot, is clipped to the element's outline too. */
function mountFloatingElement(options: ControlOptions, content: HTMLElement): ControlPart {
  const { layer, hotspot, element, scrollContent, getImageUrl } = options;
  const frame = element.appendChild(
    createElement("span", { "data-testid": "floating-element" }, content),
  );
  const patchImage = createElement("img", { alt: "", hidden: "" });
  const patchStyle = `z-index:1;aspect-ratio:${layer.screen.width / layer.screen.height}`;
  const patchFrame = createElement("div", { class: "picture", style: patchStyle }, patchImage);
  scrollContent.prepend(patchFrame);

  async function drawElement(): Promise<void> {
    const region = getFloatingRegion(layer, hotspot);
    const { rect, radius, hasShadow, patch, cover } = measureFloatingElement(
      hotspot,
      region,
      await readRegion(options, region),
    );
    if (patch) Object.assign(patchImage, { src: encodePixels(patch), hidden: false });
    placeElement(patchImage, region.rect);
    placeElement(frame, rect, hotspot);
    placeElement(content, hotspot, rect);
    frame.style.borderRadius = `${(100 * radius * rect.w) / hotspot.w}cqw`;
    if (hasShadow) frame.style.boxShadow = FLOATING_SHADOW;
    await Promise.allSettled([
      drawCrop(frame, { screen: layer.screen, rect }, getImageUrl),
      cover ? drawCover(patchFrame, cover, options) : patchImage.decode(),
    ]);
  }

  return { ready: drawElement(), remove: () => patchFrame.remove() };
}

function mountToggle(
  { engine, hotspot, element, getImageUrl }: ControlOptions,
  crop: ScreenCrop,
): ControlPart {
  const frame = element.appendChild(createElement("span"));
  placeElement(frame, WHOLE_IMAGE);
  const loaded = drawCrop(frame, crop, getImageUrl);
  const isOn = (): boolean => isToggled(engine.getControlValues(), hotspot);
  return {
    ready: isOn() ? loaded : Promise.resolve(),
    renderValue() {
      frame.style.opacity = isOn() ? "1" : "0";
      element.closest("button")?.setAttribute("aria-checked", String(isOn()));
    },
  };
}

function mountTextField(options: ControlOptions, label: string): ControlPart {
  const { engine, layer, hotspot, element } = options;
  const input = element.appendChild(
    createElement("input", {
      ...INPUT_ATTRIBUTES,
      "aria-label": label,
      style: "padding:0;border:0;border-radius:0;outline:0;-webkit-user-select:text",
    }),
  );
  input.addEventListener("input", () => engine.handleTextChange(hotspot, input.value));
  input.addEventListener("keydown", ({ key, isComposing }) => {
    if (key !== "Enter" || isComposing) return;
    input.blur();
    engine.handleTextSubmit(hotspot);
  });

  async function styleInput(): Promise<void> {
    const region = getFieldRegion(layer, hotspot);
    const { textRect, textColor, backgroundColor, fontSize } = measureField(
      region,
      await readRegion(options, region),
    );
    // iOS zooms the page in on a field whose text is under 16 px.
    const minFontSize = matchMedia("(pointer: coarse)").matches ? 16 : 0;
    placeElement(input, textRect);
    input.style.fontSize = `max(${minFontSize}px, ${100 * fontSize}cqh)`;
    input.style.color = textColor;
    input.style.setProperty("--background", backgroundColor);
  }

  return {
    ready: styleInput(),
    renderValue() {
      const text = getFieldText(engine.getControlValues(), hotspot);
      if (input.value !== text) input.value = text;
      input.style.background = text === "" ? "none" : "var(--background)";
    },
  };
}

export function createControlViews(host: ControlHost): ControlViews {
  const { engine } = host;
  /** A control is mounted anew only when its key changes, so a resize keeps the focus. */
  let partsByKey = new Map<string, ControlPart[]>();
  const listParts = (): ControlPart[] => [...partsByKey.values()].flat();
  const renderValues = (): void => listParts().forEach((part) => part.renderValue?.());

  function mountControl(
    layer: ScreenLayer,
    { hotspot, region }: HotspotBox,
    index: number,
  ): ControlPart[] {
    const content = createElement("span", { style: "position:absolute;inset:0" });
    const element = createElement(
      "span",
      { style: "position:absolute;inset:0;container-type:size" },
      content,
    );
    const options = { ...host, layer, hotspot, element: content };
    const toggleCrop = findToggleCrop(engine.getPrototype(), layer.screen, hotspot);
    const parts: ControlPart[] = [{ ready: Promise.resolve(), remove: () => element.remove() }];
    host.findHotspotElement(hotspot.id)?.prepend(element);
    if (region === "floating") parts.push(mountFloatingElement({ ...options, element }, content));
    if (toggleCrop) parts.push(mountToggle(options, toggleCrop));
    if (hotspot.target.type === "input")
      parts.push(mountTextField(options, getHotspotLabel(engine.getPrototype(), hotspot, index)));
    return parts;
  }

  function getControlKey({ screen }: ScreenLayer, { hotspot, region }: HotspotBox): string {
    const images = [screen, findToggleCrop(engine.getPrototype(), screen, hotspot)?.screen];
    return JSON.stringify([
      hotspot,
      region,
      images.map((image) => [image?.imageKey, image?.placeholder]),
    ]);
  }

  return {
    renderValues,
    update(layer, boxes) {
      const staleParts = partsByKey;
      partsByKey = new Map();
      boxes.forEach((box, index) => {
        if (!isControl(box.hotspot)) return;
        const key = getControlKey(layer, box);
        partsByKey.set(key, staleParts.get(key) ?? mountControl(layer, box, index));
        staleParts.delete(key);
      });
      for (const part of [...staleParts.values()].flat()) part.remove?.();
      renderValues();
      return Promise.all(listParts().map((part) => part.ready));
    },
  };
}
