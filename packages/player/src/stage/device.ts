import { getDeviceStyle } from "@taptrail/core/play/device-frame";
import type { Viewport } from "@taptrail/core/play/viewport";
import { createElement } from "../ui/dom";
import "./device.css";

export interface Device {
  /** The dark area. It takes the remaining space of a flex parent. */
  element: HTMLElement;
  /** The container for `mountStage`: edge to edge on a phone, and framed in a wide window. */
  screen: HTMLElement;
  setViewport(viewport: Viewport): void;
}

export function createDevice(viewport: Viewport): Device {
  const screen = createElement("div", { class: "device", style: getDeviceStyle(viewport) });
  return {
    element: createElement("main", { class: "device-area" }, screen),
    screen,
    setViewport: (nextViewport) => screen.setAttribute("style", getDeviceStyle(nextViewport)),
  };
}
