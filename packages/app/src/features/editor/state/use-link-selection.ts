import { buildUpdateEdits } from "@taptrail/core/editor/hotspot-edits";
import { acceptsLinkDefaults, isOnTab, TAB_DEFAULTS } from "@taptrail/core/editor/link-defaults";
import {
  buildPresentationPatch,
  hasTransparency,
  suggestOverlayKind,
} from "@taptrail/core/editor/overlay-kind";
import { measureOverlayShape } from "@taptrail/core/play/overlay-shape";
import { resolveViewport } from "@taptrail/core/play/viewport";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useProjectStore } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { readPixels } from "@/features/play/surface/read-pixels";
import { useEditor } from "./editor-context";
import { useStateDefaults } from "./use-state-defaults";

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
  const { screen, selection, elements } = useEditor();
  const projectStore = useProjectStore();
  const applyEdits = useApplyEdits();
  const applyStateDefaults = useStateDefaults();

  return async (targetId, targetType = "screen") => {
    const view = projectStore.getView();
    const target = view.screensById.get(targetId);
    if (!target) return;
    const bounds = hasTransparency(target)
      ? await readSolidBounds(target).catch(() => undefined)
      : undefined;
    const isDesktop = resolveViewport(view.project.viewport, view.screens).kind === "desktop";
    const plainLinks = selection.filter(
      (hotspot) =>
        acceptsLinkDefaults(hotspot) && !suggestOverlayKind(view, hotspot, target, bounds),
    );
    const tabs = plainLinks.filter((hotspot) => isOnTab(screen, elements, hotspot, isDesktop));
    const edits = selection.flatMap((hotspot) => {
      const presentation = buildPresentationPatch(
        hotspot,
        suggestOverlayKind(view, hotspot, target, bounds),
      );
      return buildUpdateEdits([hotspot], {
        targetType,
        targetId,
        ...(tabs.includes(hotspot) && TAB_DEFAULTS),
        ...presentation,
      });
    });
    if (applyEdits(edits)) void applyStateDefaults(plainLinks, screen, target);
  };
}
