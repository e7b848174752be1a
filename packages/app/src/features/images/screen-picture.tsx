import { listTilesInRange, type VerticalRange } from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { PlainView } from "@/ui/plain-view";
import { LayeredImage } from "./layered-image";

const WHOLE_IMAGE: VerticalRange = { y: 0, h: 1 };

interface ScreenPictureProps {
  image: ScreenImage;
  /** The height follows from the image's aspect ratio. */
  width: number;
  /** Only tiles within one such range's height of it are mounted. */
  visibleRange?: VerticalRange;
  /** Called when `visibleRange` can be shown: decoded, or replaced by a notice that says why not. */
  onReady?(hasFailed: boolean): void;
}

/** A screen's image at full resolution. */
export function ScreenPicture(props: ScreenPictureProps): ReactNode {
  const { image, width, visibleRange = WHOLE_IMAGE, onReady } = props;
  const mountedRange = { y: visibleRange.y - visibleRange.h, h: 3 * visibleRange.h };
  return (
    <PlainView pointerEvents="none" style={{ width, height: (width * image.height) / image.width }}>
      <LayeredImage
        key={image.imageKey}
        image={image}
        width={width}
        visibleRange={visibleRange}
        visibleTiles={listTilesInRange(image, visibleRange)}
        mountedTiles={listTilesInRange(image, mountedRange)}
        onReady={onReady}
      />
    </PlainView>
  );
}
