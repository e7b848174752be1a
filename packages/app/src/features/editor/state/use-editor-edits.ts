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

/** Each call is one undo step. The `commit` forms return a refusal's message for a field to show. */
interface EditorEdits {
  createHotspot(rect: Rect): void;
  createCopies(hotspots: readonly Hotspot[]): void;
  updateRects(hotspots: readonly Hotspot[]): void;
  updateSelection(patch: Patch<"hotspot">): void;
  commitSelection(patch: Patch<"hotspot">): string | undefined;
  updateScreen(patch: Patch<"screen">): void;
  commitScreen(patch: Patch<"screen">): string | undefined;
}

export function useEditorEdits(): EditorEdits {
  const view = useProjectView();
  const { screen, selection, store } = useEditor();
  const applyEdits = useApplyEdits();

  function applyAndSelect(edits: Edit[]): void {
    if (applyEdits(edits)) store.selectHotspots(listIds(edits));
  }

  function commitEdits(edits: Edit[]): string | undefined {
    let message: string | undefined;
    applyEdits(edits, { onRefused: (error) => (message = error.message) });
    return message;
  }

  function buildScreenEdits(payload: Patch<"screen">): Edit[] {
    return [{ op: "update", entity: "screen", id: screen.id, payload }];
  }

  return {
    createHotspot: (rect) =>
      applyAndSelect([buildCreateEdit(generateId(), { ...rect, screenId: screen.id })]),
    createCopies: (hotspots) =>
      applyAndSelect(buildCopyEdits(view, hotspots, screen.id, generateId)),
    updateRects: (hotspots) => applyAndSelect(buildRectEdits(hotspots)),
    updateSelection: (patch) => applyEdits(buildUpdateEdits(selection, patch)),
    commitSelection: (patch) => commitEdits(buildUpdateEdits(selection, patch)),
    updateScreen: (patch) => applyEdits(buildScreenEdits(patch)),
    commitScreen: (patch) => commitEdits(buildScreenEdits(patch)),
  };
}
