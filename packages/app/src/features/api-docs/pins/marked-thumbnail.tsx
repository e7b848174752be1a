import { clamp, type Size } from "@taptrail/core/geometry/rect";
import { getThumbnailCoverage } from "@taptrail/core/images/renditions";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { ScreenPicture } from "@/features/images/screen-picture";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { PlainView } from "@/ui/plain-view";
import { HotspotMark } from "./hotspot-mark";
import { PictureFrame } from "./picture-frame";

interface MarkedThumbnailProps extends Size {
  screen: Screen;
  hotspots: readonly Hotspot[];
}

/** A screen with `hotspots` marked, cropped around the first of them. */
export function MarkedThumbnail({
  screen,
  hotspots,
  width,
  height,
}: MarkedThumbnailProps): ReactNode {
  const imageHeight = (width * screen.height) / screen.width;
  const centerY = hotspots[0] ? hotspots[0].y + hotspots[0].h / 2 : 0;
  const h = Math.min(height / imageHeight, 1);
  const y = clamp(centerY - h / 2, 0, 1 - h);
  return (
    <PictureFrame aria-hidden width={width} height={height}>
      <PlainView
        style={{ position: "absolute", top: -y * imageHeight, width, height: imageHeight }}
      >
        {y + h <= getThumbnailCoverage(screen) ? (
          <ScreenThumbnail image={screen} width={width} height={(y + h) * imageHeight} />
        ) : (
          <ScreenPicture image={screen} width={width} visibleRange={{ y, h }} />
        )}
        {hotspots.map((hotspot) => (
          <HotspotMark key={hotspot.id} hotspot={hotspot} />
        ))}
      </PlainView>
    </PictureFrame>
  );
}
