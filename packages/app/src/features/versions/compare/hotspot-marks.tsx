import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { getHotspotTargetName, type ProjectView } from "@taptrail/core/documents/project-view";
import type { Size } from "@taptrail/core/geometry/rect";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import type { Comparison } from "./comparison";
import { DraggableMark, Mark } from "./marks";

interface HotspotMarksProps extends Pick<Comparison, "editHotspots"> {
  view: ProjectView;
  hotspots: Hotspot[];
  picture: Size;
}

/** With `editHotspots`, a hotspot whose control was not found can be dragged. */
export function HotspotMarks({
  view,
  hotspots,
  picture,
  editHotspots,
}: HotspotMarksProps): ReactNode {
  return hotspots.map((hotspot) => {
    const { id, x, y, needsCheck } = hotspot;
    const markProps = {
      rect: hotspot,
      picture,
      color: needsCheck ? MARK_COLORS.needsCheck : MARK_COLORS.hotspot,
      isDashed: needsCheck,
    };
    if (!needsCheck || !editHotspots) return <Mark key={id} {...markProps} />;
    // The other screens of a shared hotspot have their own images, so their rows stay.
    const moveHotspot = (rect: Rect): void =>
      editHotspots(
        [
          {
            op: "update",
            entity: "hotspot",
            id,
            payload: { ...rect, needsCheck: false, origin: null },
            propagate: false,
          },
        ],
        "Moved the hotspot",
      );
    return (
      <DraggableMark
        key={`${id} ${x} ${y}`}
        {...markProps}
        testID="flagged-hotspot"
        label={getHotspotTargetName(view, hotspot)}
        onMove={moveHotspot}
      />
    );
  });
}
