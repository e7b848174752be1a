import type { ScreenRegion } from "@taptrail/core/geometry/anchor";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getHotspotLabel } from "@taptrail/core/play/labels";
import type { HotspotBox } from "@taptrail/core/play/layout";
import type { ReactNode } from "react";
import { PlainView } from "@/ui/plain-view";
import { HotspotFlash } from "./effects";
import { getActivationProps } from "./use-gestures";

interface HotspotButtonsProps {
  engine: PlayEngine;
  boxes: HotspotBox[];
  /** Only the boxes of this region are drawn. */
  region: ScreenRegion;
  /** Set during a reveal. */
  flashKey?: number;
}

export function HotspotButtons({
  engine,
  boxes,
  region,
  flashKey,
}: HotspotButtonsProps): ReactNode {
  return boxes.map(
    ({ hotspot, rect, region: boxRegion }, index) =>
      boxRegion === region && (
        <PlainView
          key={hotspot.id}
          {...(!engine.isPassive && {
            role: "button",
            "aria-label": getHotspotLabel(engine.getPrototype(), hotspot, index),
            ...getActivationProps(() => engine.handleHotspotPress(hotspot)),
          })}
          style={{
            position: "absolute",
            zIndex: 1,
            left: rect.x,
            top: rect.y,
            width: rect.w,
            height: rect.h,
            cursor: engine.showHints ? "pointer" : "auto",
          }}
        >
          {flashKey !== undefined && <HotspotFlash key={flashKey} />}
        </PlainView>
      ),
  );
}
