import { clamp } from "@taptrail/core/geometry/rect";
import { getThumbnailCoverage } from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type LayoutRectangle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FloatingLayer } from "@/ui/overlays/floating-layer";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { FramedThumbnail } from "./framed-thumbnail";

const MAX_IMAGE_SIZE = { width: 440, height: 540 };
const PADDING = 8;
const MARGIN = 12;
const NAME_HEIGHT = 68;

interface EnlargedScreenProps {
  image: ScreenImage;
  name: string;
  /** The picker's rectangle in the window. */
  anchor: LayoutRectangle;
}

/** A screen at a readable size with its full name: beside `anchor`, or centred if there is no room. */
export function EnlargedScreen({ image, name, anchor }: EnlargedScreenProps): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minTop = insets.top + MARGIN;
  const maxBottom = window.height - insets.bottom - MARGIN - NAME_HEIGHT - 2 * PADDING;
  const ratio = (image.height * getThumbnailCoverage(image)) / image.width;
  const width = Math.floor(
    Math.min(
      MAX_IMAGE_SIZE.width,
      window.width - 2 * (MARGIN + PADDING),
      Math.min(MAX_IMAGE_SIZE.height, maxBottom - minTop) / ratio,
    ),
  );
  const height = Math.floor(width * ratio);
  const cardWidth = width + 2 * PADDING;
  const sideLeft = [anchor.x - MARGIN - cardWidth, anchor.x + anchor.width + MARGIN].find(
    (left) => left >= MARGIN && left + cardWidth <= window.width - MARGIN,
  );
  const position =
    sideLeft === undefined
      ? { left: (window.width - cardWidth) / 2, top: minTop }
      : {
          left: sideLeft,
          top: clamp(anchor.y + (anchor.height - height) / 2, minTop, maxBottom - height),
        };
  return (
    <FloatingLayer>
      <PlainView style={{ position: "absolute", width: cardWidth, ...position }}>
        <View testID="enlarged-screen" style={styles.card}>
          <FramedThumbnail image={image} width={width} height={height} />
          <Text size="label" font="medium" isCentered numberOfLines={3}>
            {name}
          </Text>
        </View>
      </PlainView>
    </FloatingLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: PADDING,
    padding: PADDING - 1,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.card,
    boxShadow: theme.overlayShadow,
  },
}));
