import type { Size } from "@taptrail/core/geometry/rect";
import type { PrototypeScreen } from "@taptrail/core/play/prototype";
import { fitViewport } from "@taptrail/core/play/viewport";
import type { TapFilter } from "@taptrail/protocol/results";
import { useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { DotGrid } from "@/ui/dot-grid";
import { useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { useHeatmap } from "../results-queries";
import type { TaskStudy } from "../study";
import { HeatmapCaption } from "./heatmap-caption";
import { HeatmapPicture } from "./heatmap-picture";
import { ScreenSelect } from "./screen-select";

const SIDE_MARGIN = 16;
const BORDER_WIDTH = 1;
/** In a low window the picture scrolls, and does not shrink below this. */
const MIN_FRAME_HEIGHT = 480;

const FILTER_OPTIONS: Option<TapFilter>[] = [
  { value: "all", label: "All" },
  { value: "first", label: "First" },
  { value: "missed", label: "Missed" },
];

const MODE_OPTIONS = [
  { value: "heat", label: "Heat" },
  { value: "dots", label: "Dots" },
] as const;

interface HeatmapPanelProps {
  study: TaskStudy;
  screen: PrototypeScreen;
  onScreenChange(screenId: string): void;
}

export function HeatmapPanel({ study, screen, onScreenChange }: HeatmapPanelProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscapePhone();
  const [filter, setFilter] = useState<TapFilter>("all");
  const [mode, setMode] = useState<"heat" | "dots">("heat");
  const [area, setArea] = useState<Size | null>(null);
  const query = useHeatmap(study, screen.id, filter);
  const showsDots = mode === "dots";

  function fitFrame({ width, height }: Size): Size {
    const bounds = {
      width: width - 2 * SIDE_MARGIN,
      height: Math.max(height - 2 * BORDER_WIDTH, MIN_FRAME_HEIGHT),
    };
    return { width: fitViewport(study.prototype.viewport, bounds).width, height };
  }

  const screenSelect = <ScreenSelect study={study} screen={screen} onChange={onScreenChange} />;
  const filterControl = (
    <SegmentedControl
      label="Taps"
      options={FILTER_OPTIONS}
      value={filter}
      onChange={(value) => setFilter(value)}
    />
  );
  const modeControl = (
    <SegmentedControl
      label="Draw taps as"
      options={MODE_OPTIONS}
      value={mode}
      onChange={(value) => setMode(value)}
    />
  );
  const picture = (
    <Column
      testID="heatmap-area"
      fill
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
    >
      {area && (
        <HeatmapPicture
          key={screen.id}
          screen={screen}
          heatmap={query.data}
          showsDots={showsDots}
          frame={fitFrame(area)}
        />
      )}
    </Column>
  );
  const caption = (
    <Column fill>
      <HeatmapCaption study={study} screenId={screen.id} query={query} showsDots={showsDots} />
    </Column>
  );
  if (isLandscape) {
    return (
      <Row gap={0} fill style={styles.landscapePanel}>
        <DotGrid />
        {picture}
        <Column style={styles.sideControls(bottom)}>
          <Row>{screenSelect}</Row>
          {filterControl}
          {modeControl}
          {caption}
        </Column>
      </Row>
    );
  }
  return (
    <Column gap={0} fill>
      <DotGrid />
      <Row style={styles.bar(0)}>
        {screenSelect}
        {filterControl}
      </Row>
      {picture}
      <Row style={styles.bar(bottom)}>
        {caption}
        {modeControl}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  landscapePanel: { alignItems: "stretch" },
  sideControls: (paddingBottom: number) => ({
    width: 264,
    paddingTop: 12,
    paddingRight: SIDE_MARGIN,
    paddingBottom,
  }),
  bar: (bottomInset: number) => ({
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, 12),
  }),
});
