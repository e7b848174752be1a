import { buildCopyEdits } from "@taptrail/core/editor/clipboard";
import {
  buildCreateEdit,
  buildRectEdits,
  buildUpdateEdits,
} from "@taptrail/core/editor/hotspot-edits";
import { listIds } from "@taptrail/core/editor/scene";
import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Patch } from "@taptrail/protocol/entities/registry";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";
import { useEditor } from "./editor-context";

/** Each call is one undo step. */
interface EditorEdits {
  createHotspot(rect: Rect): void;
  createCopies(hotspots: readonly Hotspot[]): void;
  updateRects(hotspots: readonly Hotspot[]): void;
  updateSelection(patch: Patch<"hotspot">): void;
  updateScreen(patch: Patch<"screen">): void;
}

export function useEditorEdits(): EditorEdits {
  const view = useProjectView();
  const { screen, selection, store } = useEditor();
  const applyEdits = useApplyEdits();

  function applyAndSelect(edits: Edit[]): void {
    const hotspotEdits = edits.filter(({ entity }) => entity === "hotspot");
    if (applyEdits(edits)) store.selectHotspots(listIds(hotspotEdits));
  }

  return {
    createHotspot: (rect) =>
      applyAndSelect([buildCreateEdit(generateId(), { ...rect, screenId: screen.id })]),
    createCopies: (hotspots) =>
      applyAndSelect(buildCopyEdits(view, hotspots, screen.id, generateId)),
    updateRects: (hotspots) => applyAndSelect(buildRectEdits(hotspots)),
    updateSelection: (patch) => applyEdits(buildUpdateEdits(selection, patch)),
    updateScreen: (payload) =>
      applyEdits([{ op: "update", entity: "screen", id: screen.id, payload }]),
  };
}
