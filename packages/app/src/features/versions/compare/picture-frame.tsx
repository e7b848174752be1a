import type { Size } from "@taptrail/core/geometry/rect";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicture } from "@/features/images/screen-picture";
import { RADIUS } from "@/ui/theme/tokens";

export interface PictureLayout {
  width: number;
  /** Roughly how far the page has scrolled. Tiles far from it are not mounted. */
  scrollY: number;
}

export function getPictureSize(screen: Size, width: number): Size {
  return { width, height: (width * screen.height) / screen.width };
}

interface PictureFrameProps extends PictureLayout {
  screen: Screen;
  /** The title of the version that `screen` is from. */
  title: string;
}

export function PictureFrame({ screen, title, width, scrollY }: PictureFrameProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const { height } = getPictureSize(screen, width);
  const h = Math.min((2 * windowHeight) / height, 1);
  const y = Math.min(Math.max(scrollY - windowHeight / 2, 0) / height, 1 - h);
  return (
    <View role="img" accessible aria-label={`${screen.name}: ${title}`} style={styles.frame}>
      <ScreenPicture image={screen} width={width} visibleRange={{ y, h }} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS.dialog,
    backgroundColor: theme.colors.field,
    boxShadow: `0 0 0 1px ${theme.colors.outline}`,
  },
}));
