import { buildUpdateEdits } from "@taptrail/core/editor/hotspot-edits";
import {
  buildPresentationPatch,
  hasTransparency,
  suggestOverlayKind,
} from "@taptrail/core/editor/overlay-kind";
import { measureOverlayShape } from "@taptrail/core/play/overlay-shape";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useProjectStore } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { readPixels } from "@/features/play/surface/read-pixels";
import { useEditor } from "./editor-context";

const SAMPLE_SIZE = { width: 96, height: 96 };

/** Reads the placeholder, so that a pick never waits for the network. */
async function readSolidBounds(screen: Screen): Promise<Rect> {
  const image = {
    uri: screen.placeholder ?? "",
    x: 0,
    y: 0,
    w: SAMPLE_SIZE.width,
    h: SAMPLE_SIZE.height,
  };
  return measureOverlayShape(screen, await readPixels([image], SAMPLE_SIZE)).bounds;
}

/** Returns the function that links the selection to a screen, as an overlay if its image is one. */
export function useLinkSelection(): (
  targetId: string,
  targetType?: "screen" | "input",
) => Promise<void> {
  const { selection } = useEditor();
  const projectStore = useProjectStore();
  const applyEdits = useApplyEdits();

  return async (targetId, targetType = "screen") => {
    const view = projectStore.getView();
    const target = view.screensById.get(targetId);
    if (!target) return;
    const bounds = hasTransparency(target)
      ? await readSolidBounds(target).catch(() => undefined)
      : undefined;
    const edits = selection.flatMap((hotspot) => {
      const presentation = buildPresentationPatch(
        hotspot,
        suggestOverlayKind(view, hotspot, target, bounds),
      );
      return buildUpdateEdits([hotspot], { targetType, targetId, ...presentation });
    });
    applyEdits(edits);
  };
}
