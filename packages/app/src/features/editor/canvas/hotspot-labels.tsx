import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Gesture } from "@taptrail/core/editor/gestures/gesture";
import { findDraggedRect } from "@taptrail/core/editor/gestures/preview";
import { getCanvasLabel } from "@taptrail/core/editor/interaction-labels";
import { LABEL_ROW_HEIGHT, layOutLabels } from "@taptrail/core/editor/overlay/label-layout";
import { getMarkKind, type MarkKind } from "@taptrail/core/editor/overlay/mark-kind";
import type { CanvasRect } from "@taptrail/core/geometry/canvas-space";
import type { PixelRect, Point } from "@taptrail/core/geometry/rect";
import { omitScreenSwipes } from "@taptrail/core/screens/carousel";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import { memo, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useProjectView } from "@/data/page-scope";
import { Text } from "@/ui/text";
import { THEMES } from "@/ui/theme/tokens";
import { useEditor } from "../state/editor-context";
import { SuggestionLabel } from "../suggestions/suggestion-marks";
import { useScreenSuggestions } from "../suggestions/use-screen-suggestions";
import { Pinned } from "./pinned-layer";

// White text on the blue and the amber of the marks has a contrast below 4.5.
const LABEL_COLORS = {
  ...MARK_COLORS,
  hotspot: THEMES.light.colors.accent,
  needsCheck: THEMES.light.colors.warning,
};

interface LabelProps {
  hotspot: Hotspot;
  text: string;
  kind: MarkKind;
  /** The label's slot, in points from the hotspot's top left corner. */
  left: number;
  top: number;
  width: number;
  alignItems: ViewStyle["alignItems"];
  gesture: DerivedValue<Gesture>;
}

/** Reads no editor context, so that an edit renders only the labels that it changes. */
const Label = memo(function Label({
  hotspot,
  text,
  kind,
  gesture,
  ...slotStyle
}: LabelProps): ReactNode {
  const { id } = hotspot;
  const draggedPoint = useDerivedValue<Point | null>(() => findDraggedRect(gesture.get(), id));
  return (
    <Pinned point={hotspot} draggedPoint={draggedPoint} style={slotStyle}>
      <View aria-hidden style={styles.label(LABEL_COLORS[kind])}>
        <Text font="medium" numberOfLines={1} allowFontScaling={false} style={styles.labelText}>
          {text}
        </Text>
      </View>
    </Pinned>
  );
});

interface HotspotLabelsProps {
  hotspots: readonly Hotspot[];
  showsSuggestions: boolean;
  frame: CanvasRect;
  gesture: DerivedValue<Gesture>;
}

/** The name of the target of each hotspot and each suggestion. One layout keeps them all apart. */
export function HotspotLabels({
  hotspots,
  showsSuggestions,
  frame,
  gesture,
}: HotspotLabelsProps): ReactNode {
  const view = useProjectView();
  const suggestions = useScreenSuggestions();
  const { camera } = useEditor();
  const canvasWidth = useStore(camera.store, (state) => state.view.layout.canvas.width);
  const { width, height } = frame;
  const margin = Math.max(canvasWidth - width, 0) / 2;
  const getBox = ({ x, y, w, h }: Rect): PixelRect => ({
    x: x * width,
    y: y * height,
    w: w * width,
    h: h * height,
  });
  const hotspotRequests = omitScreenSwipes(hotspots).map((hotspot) => ({
    hotspot,
    text: getCanvasLabel(view, hotspot),
    box: getBox(hotspot),
  }));
  const suggestionRequests = (showsSuggestions ? suggestions : []).map(({ id, link }) => ({
    id,
    link,
    text: link.target?.name ?? "Back",
    box: getBox(link),
    isOptional: true,
  }));
  // The left margin holds the handles of the header and the footer.
  const bounds = { x: 0, y: -LABEL_ROW_HEIGHT, w: width + margin, h: height + LABEL_ROW_HEIGHT };
  return layOutLabels([...hotspotRequests, ...suggestionRequests], bounds).map((label) => {
    const { text, box, slot } = label;
    const slotStyle = {
      left: Math.round(slot.x - box.x),
      top: Math.round(slot.y - box.y),
      width: slot.w,
      alignItems: slot.alignment,
    };
    if ("link" in label)
      return (
        <SuggestionLabel key={label.id} point={label.link} text={text} slotStyle={slotStyle} />
      );
    return (
      <Label
        key={label.hotspot.id}
        hotspot={label.hotspot}
        text={text}
        kind={getMarkKind(view, label.hotspot)}
        gesture={gesture}
        {...slotStyle}
      />
    );
  });
}

const styles = StyleSheet.create({
  label: (backgroundColor: string) => ({
    maxWidth: "100%",
    paddingHorizontal: 5,
    borderRadius: 4,
    backgroundColor,
  }),
  labelText: { fontSize: 11, lineHeight: 18, color: MARK_COLORS.halo },
});
