import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Size } from "@taptrail/core/geometry/rect";
import type { PrototypeScreen } from "@taptrail/core/play/prototype";
import type { Heatmap } from "@taptrail/protocol/results";
import { useMemo, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicture } from "@/features/images/screen-picture";
import { RADIUS } from "@/ui/theme/tokens";
import { createDotMarks, createHeatMarks } from "./heat-marks";
import { HeatPainter } from "./heat-painter";

/** The scroll offset is tracked in steps, so that scrolling seldom re-renders. */
const SCROLL_STEP = 200;

interface HeatmapPictureProps {
  screen: PrototypeScreen;
  heatmap: Heatmap | undefined;
  showsDots: boolean;
  /** The part of the screen that is visible at once. */
  frame: Size;
}

export function HeatmapPicture({
  screen,
  heatmap,
  showsDots,
  frame,
}: HeatmapPictureProps): ReactNode {
  const [scrollOffset, setScrollOffset] = useState(0);
  const { width } = frame;
  const height = (width * screen.height) / screen.width;
  const visibleRange = { y: scrollOffset / height, h: (frame.height + SCROLL_STEP) / height };
  const marks = useMemo(() => {
    const createMarks = showsDots ? createDotMarks : createHeatMarks;
    return heatmap && createMarks(heatmap, { width, height });
  }, [heatmap, showsDots, width, height]);
  return (
    <ScrollView
      role="group"
      tabIndex={0}
      aria-label={`Heatmap of ${screen.name}`}
      nestedScrollEnabled
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        setScrollOffset(SCROLL_STEP * Math.floor(nativeEvent.contentOffset.y / SCROLL_STEP))
      }
    >
      <View testID="heatmap" style={styles.picture}>
        <ScreenPicture image={screen} width={width} visibleRange={visibleRange} />
        <View style={styles.veil} />
        {marks && (
          <HeatPainter marks={marks} size={{ width, height }} visibleRange={visibleRange} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Pales the artwork, whose own colours would otherwise compete with the heat.
  veil: { position: "absolute", inset: 0, opacity: 0.28, backgroundColor: MARK_COLORS.halo },
  picture: {
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.field,
  },
}));
