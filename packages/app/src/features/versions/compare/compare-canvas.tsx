import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { ChangedRegionsView } from "./changed-regions";
import type { ComparedScreenProps } from "./comparison";
import { HotspotMarks } from "./hotspot-marks";
import { SideBySide } from "./side-by-side";
import { SliderView } from "./slider-view";

const MODES = [
  { value: "side-by-side", label: "Side by side" },
  { value: "slider", label: "Slider" },
  { value: "changes", label: "Changes" },
] as const;

type Mode = (typeof MODES)[number]["value"];

const PADDING = 16;
/** Limits a picture's width, so that one viewport of it is no taller than this. */
const MAX_VIEWPORT_HEIGHT = 720;
/** Scrolling renders again only after this distance. */
const SCROLL_STEP = 200;

interface PicturesProps extends ComparedScreenProps {
  mode: Mode;
  availableWidth: number;
  scrollY: number;
}

function Pictures({ mode, availableWidth, screen, ...props }: PicturesProps): ReactNode {
  const { before, after } = screen;
  const gap = useIsCompact() ? 12 : 40;
  const maxWidth = MAX_VIEWPORT_HEIGHT / useThumbnailRatio();
  if (mode === "slider" && before && after) {
    const sliderWidth = Math.floor(Math.min(availableWidth, maxWidth));
    return <SliderView {...props} before={before} after={after} width={sliderWidth} />;
  }
  const width = Math.floor(Math.min((availableWidth - gap) / 2, maxWidth));
  const pairProps = { ...props, screen, gap, width };
  if (mode === "changes") return <ChangedRegionsView {...pairProps} />;
  return (
    <SideBySide
      {...pairProps}
      renderMarks={(side, picture) => (
        <HotspotMarks
          hotspots={screen.hotspots.flatMap((hotspot) => hotspot[side] ?? [])}
          picture={picture}
          editHotspots={side === "after" ? props.comparison.editHotspots : null}
        />
      )}
    />
  );
}

interface CompareCanvasProps extends ComparedScreenProps {
  /** These scroll with the pictures, in a window that is too narrow for side panels. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function CompareCanvas({ header, footer, ...props }: CompareCanvasProps): ReactNode {
  const isCompact = useIsCompact();
  const [mode, setMode] = useState<Mode>("side-by-side");
  const [width, setWidth] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        setScrollY(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
      }
    >
      {header}
      <View
        testID="compare-canvas"
        style={styles.canvas}
        // A browser measures a page that another one covers as empty.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <View style={isCompact && styles.compactModes}>
          <SegmentedControl<Mode> label="View" options={MODES} value={mode} onChange={setMode} />
        </View>
        {width > 0 && (
          <Pictures {...props} mode={mode} availableWidth={width - 2 * PADDING} scrollY={scrollY} />
        )}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  canvas: {
    flexGrow: 1,
    alignItems: "center",
    gap: 12,
    paddingHorizontal: PADDING,
    paddingTop: 12,
    paddingBottom: 24,
    backgroundColor: theme.colors.canvas,
  },
  compactModes: { alignSelf: "stretch" },
}));
