import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import { PlainView } from "@/ui/plain-view";

interface HotspotMarkProps {
  hotspot: Hotspot;
  isFilled?: boolean;
  children?: ReactNode;
}

/** Outlines `hotspot` in a parent that has the size of the whole image. */
export function HotspotMark({ hotspot, isFilled = true, children }: HotspotMarkProps): ReactNode {
  const color = hotspot.sharedId ? MARK_COLORS.shared : MARK_COLORS.hotspot;
  return (
    <PlainView
      style={{
        position: "absolute",
        left: `${100 * hotspot.x}%`,
        top: `${100 * hotspot.y}%`,
        width: `${100 * hotspot.w}%`,
        height: `${100 * hotspot.h}%`,
        borderWidth: isFilled ? 2 : 1,
        borderRadius: 3,
        borderColor: color,
        backgroundColor: isFilled ? `${color}55` : undefined,
        boxShadow: `0 0 0 1px ${MARK_COLORS.halo}`,
      }}
    >
      {children}
    </PlainView>
  );
}
