import { getThumbnailCoverage, type Tile } from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { PlainView } from "@/ui/plain-view";
import { LayeredImage } from "./layered-image";

interface ScreenThumbnailProps {
  image: ScreenImage;
  width: number;
  height: number;
}

/** The top of a screen's image, fitted to `width` and cropped to `height`. */
export function ScreenThumbnail({ image, width, height }: ScreenThumbnailProps): ReactNode {
  const tiles: Tile[] = [{ name: "thumbnail", y: 0, h: getThumbnailCoverage(image) }];
  return (
    <PlainView pointerEvents="none" style={{ width, height, overflow: "hidden" }}>
      <LayeredImage
        key={image.imageKey}
        image={image}
        width={width}
        visibleRange={{ y: 0, h: (height * image.width) / (width * image.height) }}
        visibleTiles={tiles}
        mountedTiles={tiles}
      />
    </PlainView>
  );
}
