import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { SwipeTrigger } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import { buildCreateEdit } from "../editor/hotspot-edits";
import { WHOLE_IMAGE } from "../play/overlay-shape";
import { isScreenSwipe } from "../play/prototype";

/** The hotspots that are drawn as rectangles. */
export function omitScreenSwipes(hotspots: readonly Hotspot[]): Hotspot[] {
  return hotspots.filter((hotspot) => !isScreenSwipe(hotspot));
}

/** Links neighbours among `screens` both ways. A screen's existing swipe is redirected. */
export function buildCarouselEdits(
  view: ProjectView,
  screens: readonly Screen[],
  generateId: () => string,
): Edit[] {
  function buildSwipeEdit(screen: Screen, trigger: SwipeTrigger, target: Screen): Edit {
    const link = {
      targetType: "screen",
      targetId: target.id,
      isOverlay: false,
      keepScroll: true,
      sharedId: null,
    } as const;
    const existingSwipe = view.hotspotsByScreenId
      .get(screen.id)
      ?.find((hotspot) => isScreenSwipe(hotspot) && hotspot.trigger === trigger);
    return existingSwipe
      ? { op: "update", entity: "hotspot", id: existingSwipe.id, payload: link }
      : buildCreateEdit(generateId(), { ...WHOLE_IMAGE, ...link, trigger, screenId: screen.id });
  }

  return screens.flatMap((screen, index) => {
    const nextScreen = screens[index + 1];
    return nextScreen
      ? [
          buildSwipeEdit(screen, "swipe-left", nextScreen),
          buildSwipeEdit(nextScreen, "swipe-right", screen),
        ]
      : [];
  });
}
