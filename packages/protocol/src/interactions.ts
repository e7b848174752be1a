export const TARGET_TYPES = ["screen", "back", "url", "toggle", "input"] as const;

export const TRIGGERS = ["tap", "swipe-left", "swipe-right", "hover"] as const;

export const OVERLAY_KINDS = [
  "dialog",
  "sheet",
  "drawer-left",
  "drawer-right",
  "menu",
  "toast",
  "full",
] as const;

export type TargetType = (typeof TARGET_TYPES)[number];
export type Trigger = (typeof TRIGGERS)[number];
export type OverlayKind = (typeof OVERLAY_KINDS)[number];
export type SwipeTrigger = "swipe-left" | "swipe-right";

export function isSwipeTrigger(trigger: string | undefined): trigger is SwipeTrigger {
  return trigger === "swipe-left" || trigger === "swipe-right";
}
