import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { isUnlinked, type ProjectView } from "../../documents/project-view";
import { isShared } from "../sharing";

/** Each kind has a colour in `MARK_COLORS`. */
export const MARK_KINDS = ["hotspot", "shared", "unlinked", "needsCheck"] as const;

export type MarkKind = (typeof MARK_KINDS)[number];

export type MarkKindsById = Partial<Record<string, MarkKind>>;

export function getMarkKind(view: ProjectView, hotspot: Hotspot): MarkKind {
  if (isUnlinked(hotspot, view.screensById)) return "unlinked";
  if (hotspot.needsCheck) return "needsCheck";
  return isShared(view, hotspot) ? "shared" : "hotspot";
}

export function getMarkKindsById(view: ProjectView, hotspots: readonly Hotspot[]): MarkKindsById {
  return Object.fromEntries(hotspots.map((hotspot) => [hotspot.id, getMarkKind(view, hotspot)]));
}
