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
  { target }: PrototypeHotspot,
  index: number,
): string {
  if (target.type === "back") return "Go back";
  if (target.type === "url") return `Open ${target.url}`;
  const name = findScreen(prototype, target.screenId)?.name;
  return name ? `Go to ${name}` : `Link ${index + 1}`;
}
