import { getCenter } from "@taptrail/core/geometry/rect";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { ChangedRegionsView } from "./changed-regions";
import type { ComparedScreenProps } from "./comparison";
import { HotspotMarks } from "./hotspot-marks";
import { getPictureSize } from "./picture-frame";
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

/** The height of the mode switch and the titles, which are above the pictures. */
const PICTURE_OFFSET = 90;

interface PictureMetrics {
  gap: number;
  pairWidth: number;
  sliderWidth: number;
}

function usePictureMetrics(canvasWidth: number): PictureMetrics {
  const gap = useIsCompact() ? 12 : 40;
  const maxWidth = MAX_VIEWPORT_HEIGHT / useThumbnailRatio();
  const availableWidth = canvasWidth - 2 * PADDING;
  return {
    gap,
    pairWidth: Math.floor(Math.min((availableWidth - gap) / 2, maxWidth)),
    sliderWidth: Math.floor(Math.min(availableWidth, maxWidth)),
  };
}

/** The distance from the picture's top to the centre of its first flagged hotspot, or 0. */
function findFlaggedOffset({ screen }: ComparedScreenProps, pictureWidth: number): number {
  const hotspot = screen.hotspots.find(({ after }) => after?.needsCheck)?.after;
  return hotspot ? getCenter(hotspot).y * getPictureSize(screen.row, pictureWidth).height : 0;
}

interface PicturesProps extends ComparedScreenProps {
  mode: Mode;
  metrics: PictureMetrics;
  scrollY: number;
}

function Pictures({ mode, metrics, screen, ...props }: PicturesProps): ReactNode {
  const { before, after } = screen;
  if (mode === "slider" && before && after)
    return <SliderView {...props} before={before} after={after} width={metrics.sliderWidth} />;
  const pairProps = { ...props, screen, gap: metrics.gap, width: metrics.pairWidth };
  if (mode === "changes") return <ChangedRegionsView {...pairProps} />;
  return (
    <SideBySide
      {...pairProps}
      renderMarks={(side, picture) => (
        <HotspotMarks
          hotspots={screen.hotspots.flatMap((hotspot) => hotspot[side] ?? [])}
          view={props.comparison[side].view}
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
  const [canvas, setCanvas] = useState({ y: 0, width: 0 });
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [scrollY, setScrollY] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const metrics = usePictureMetrics(canvas.width);

  // Each screen opens at its top, unless its flagged hotspot would then be out of view.
  const screenId = props.screen.row.id;
  const flaggedOffset = findFlaggedOffset(props, metrics.pairWidth);
  const flaggedY = canvas.y + PICTURE_OFFSET + flaggedOffset;
  const hasFlagged = flaggedOffset > 0;
  const isFlaggedHidden = hasFlagged && flaggedY + 2 * PADDING > visibleHeight;
  const initialScrollY = isFlaggedHidden ? flaggedY - visibleHeight / 2 : 0;
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [screenId]);
  useEffect(() => {
    if (hasFlagged) scrollRef.current?.scrollTo({ y: initialScrollY, animated: false });
  }, [screenId, hasFlagged, initialScrollY]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setVisibleHeight(layout.height)
      }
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
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setCanvas(layout)}
      >
        <View style={isCompact && styles.compactModes}>
          <SegmentedControl<Mode> label="View" options={MODES} value={mode} onChange={setMode} />
        </View>
        {canvas.width > 0 && (
          <Pictures {...props} mode={mode} metrics={metrics} scrollY={scrollY} />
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
