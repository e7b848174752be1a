import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { clamp, type Point, type Size } from "@taptrail/core/geometry/rect";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicture } from "@/features/images/screen-picture";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";

const DOT_SIZE = 10;
/** The least length at which an image's shorter side is drawn, so that its controls can be made out. */
const MIN_SHORTER_SIDE = 190;

interface SpotProps {
  image: ScreenImage;
  point: Point;
}

function getPictureSize(image: Size, cropWidth: number): Size {
  const ratio = image.height / image.width;
  const width = Math.max(cropWidth, MIN_SHORTER_SIDE / Math.min(ratio, 1));
  return { width, height: width * ratio };
}

/** The part of `image` around `point`. */
export function SpotCrop({ image, point, width, height }: SpotProps & Size): ReactNode {
  const { width: pictureWidth, height: pictureHeight } = getPictureSize(image, width);
  const x = point.x * pictureWidth;
  const y = point.y * pictureHeight;
  const left = clamp(x - width / 2, 0, pictureWidth - width);
  const top = clamp(y - height / 2, 0, pictureHeight - height);
  return (
    <PlainView
      aria-hidden
      pointerEvents="none"
      style={{ width, height, overflow: "hidden", borderRadius: RADIUS.card }}
    >
      <PlainView style={{ position: "absolute", left: -left, top: -top }}>
        <ScreenPicture
          image={image}
          width={pictureWidth}
          visibleRange={{ y: top / pictureHeight, h: height / pictureHeight }}
        />
        <PlainView style={{ position: "absolute", left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }}>
          <View style={styles.dot} />
        </PlainView>
      </PlainView>
      <View style={styles.border} />
    </PlainView>
  );
}

/** A crop as wide as its parent. */
export function SpotBanner({
  image,
  point,
  maxHeight,
}: SpotProps & { maxHeight: number }): ReactNode {
  const [width, setWidth] = useState(0);
  const height = Math.min(maxHeight, getPictureSize(image, width).height);
  return (
    <PlainView
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <SpotCrop image={image} point={point} width={width} height={height} />}
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: MARK_COLORS.comment,
    boxShadow: `0 0 0 2px ${MARK_COLORS.halo}, 0 1px 5px 2px #00000055`,
  },
  border: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
  },
}));
