import {
  findScreen,
  type Prototype,
  type PrototypeHotspot,
  type PrototypeScreen,
} from "./prototype";

/** Accessible names. A tester's prototype has no screen names, so each has a fallback. */
export function getScreenLabel(screen: PrototypeScreen): string {
  return screen.name || "Prototype screen";
}

export function getHotspotLabel(
  prototype: Prototype,
  { target, label }: PrototypeHotspot,
  index: number,
): string {
  if (label) return label;
  if (target.type === "back") return "Go back";
  if (target.type === "url") return `Open ${target.url}`;
  if (target.type === "toggle") return `Switch ${index + 1}`;
  if (target.type === "input") return `Text field ${index + 1}`;
  const name = target.type === "screen" && findScreen(prototype, target.screenId)?.name;
  return name ? `Go to ${name}` : `Link ${index + 1}`;
}

/** Null for a text field, which has an element of its own, and for a hotspot that does nothing. */
export function getHotspotRole({ target }: PrototypeHotspot): "button" | "switch" | null {
  if (target.type === "input" || target.type === "none") return null;
  return target.type === "toggle" ? "switch" : "button";
}
