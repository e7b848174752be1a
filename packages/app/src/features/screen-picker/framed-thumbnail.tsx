import type { Size } from "@taptrail/core/geometry/rect";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { RADIUS } from "@/ui/theme/tokens";

/** The selection ring extends this far outside the thumbnail. */
export const RING_OUTSET = 4;

const SMALL_WIDTH = 48;

interface FramedThumbnailProps extends Size {
  image: ScreenImage;
  isSelected?: boolean;
  /** Overlays, clipped to the frame. */
  children?: ReactNode;
}

export const FramedThumbnail = memo(function FramedThumbnail({
  image,
  width,
  height,
  isSelected,
  children,
}: FramedThumbnailProps): ReactNode {
  const radius = width <= SMALL_WIDTH ? 4 : RADIUS.card;
  return (
    <View style={styles.container}>
      <View style={styles.frame(radius)}>
        <ScreenThumbnail image={image} width={width} height={height} />
        <View pointerEvents="none" style={styles.border(radius)} />
        {children}
      </View>
      {isSelected && <View pointerEvents="none" style={styles.ring(radius)} />}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  container: { alignSelf: "center" },
  frame: (borderRadius: number) => ({
    overflow: "hidden",
    borderRadius,
    backgroundColor: theme.colors.field,
  }),
  border: (borderRadius: number) => ({
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderRadius,
    borderColor: "rgba(128, 128, 128, 0.28)",
  }),
  ring: (radius: number) => ({
    position: "absolute",
    inset: -RING_OUTSET,
    borderWidth: 2,
    borderRadius: radius + RING_OUTSET,
    borderColor: theme.colors.accent,
  }),
}));
