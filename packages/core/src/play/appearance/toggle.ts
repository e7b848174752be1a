import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getRectRegion, transferRect } from "../../geometry/anchor";
import {
  findScreen,
  type Prototype,
  type PrototypeHotspot,
  type PrototypeScreen,
} from "../prototype";

/** A rectangle of a screen, in fractions of its image. */
export interface ScreenCrop {
  screen: PrototypeScreen;
  rect: Rect;
}

/** What a toggle shows in its other state. Null for any other hotspot. */
export function findToggleCrop(
  prototype: Prototype,
  source: PrototypeScreen,
  hotspot: PrototypeHotspot,
): ScreenCrop | null {
  const target = hotspot.target.type === "toggle" && findScreen(prototype, hotspot.target.screenId);
  if (!target) return null;
  const anchor = getRectRegion(hotspot, source) === "footer" ? "bottom" : "top";
  return { screen: target, rect: transferRect(hotspot, { source, target, anchor }) };
}
