import type { VerticalRange } from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { useState, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { ScreenPicture } from "@/features/images/screen-picture";
import { PlainView } from "@/ui/plain-view";

interface PictureSliceProps {
  image: ScreenImage;
  width: number;
  /** The edge of the image that lines up with the same edge of the slice. */
  edge: "top" | "bottom";
  visibleRange: VerticalRange;
  style: ViewStyle;
  /** Stops short of the edges, where rounding would show it as a hairline. */
  backgroundColor?: string;
  onReady(hasFailed: boolean): void;
  children?: ReactNode;
}

/** A window onto a screen's image. A replaced image stays beneath the new one until that is ready. */
export function PictureSlice(props: PictureSliceProps): ReactNode {
  const { image, width, edge, visibleRange, style, backgroundColor, onReady, children } = props;
  const [shownImage, setShownImage] = useState(image);
  const images = shownImage.imageKey === image.imageKey ? [image] : [shownImage, image];

  function handleReady(hasFailed: boolean): void {
    setShownImage(image);
    onReady(hasFailed);
  }

  return (
    <PlainView style={{ width, overflow: "hidden", ...style }}>
      {backgroundColor ? (
        <PlainView style={{ position: "absolute", inset: 1, backgroundColor }} />
      ) : null}
      {images.map((layerImage) => (
        <PlainView key={layerImage.imageKey} style={{ position: "absolute", [edge]: 0 }}>
          <ScreenPicture
            image={layerImage}
            width={width}
            visibleRange={visibleRange}
            onReady={layerImage === image ? handleReady : undefined}
          />
        </PlainView>
      ))}
      {children}
    </PlainView>
  );
}
