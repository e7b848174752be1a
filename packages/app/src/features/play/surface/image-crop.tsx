import type { ScreenCrop } from "@taptrail/core/play/appearance/toggle";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import { ScreenPicture } from "@/features/images/screen-picture";
import { PlainView } from "@/ui/plain-view";

interface RectStyle {
  position: "absolute";
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getRectStyle({ x, y, w, h }: Rect): RectStyle {
  return { position: "absolute", left: x, top: y, width: w, height: h };
}

interface ImageCropProps {
  crop: ScreenCrop;
  /** The displayed width of the whole image. */
  imageWidth: number;
  onReady?(): void;
}

/** Puts the corner of `crop` at the corner of its parent, which must clip. */
export function ImageCrop({
  crop: { screen, rect },
  imageWidth,
  onReady,
}: ImageCropProps): ReactNode {
  const top = (-rect.y * imageWidth * screen.height) / screen.width;
  return (
    <PlainView
      pointerEvents="none"
      style={{ position: "absolute", left: -rect.x * imageWidth, top }}
    >
      <ScreenPicture image={screen} width={imageWidth} visibleRange={rect} onReady={onReady} />
    </PlainView>
  );
}
