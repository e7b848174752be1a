import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Gesture } from "@taptrail/core/editor/gestures/gesture";
import { findDraggedRect } from "@taptrail/core/editor/gestures/preview";
import { getCanvasLabel } from "@taptrail/core/editor/interaction-labels";
import { getMarkKind, type MarkKind } from "@taptrail/core/editor/overlay/mark-kind";
import { includesId } from "@taptrail/core/editor/scene";
import { toCanvasRect, type CanvasRect } from "@taptrail/core/geometry/canvas-space";
import type { Point } from "@taptrail/core/geometry/rect";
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
import { Pinned } from "./pinned-layer";

/** A smaller hotspot has its label above it, and only while selected, hovered or faulty. */
const MIN_LABELLED_SIZE = { width: 84, height: 26 };
const MAX_LABEL_WIDTH = 114;
const LABEL_INSET = 4;
const ABOVE_STYLE: ViewStyle = {
  left: -MAX_LABEL_WIDTH / 2,
  top: -25,
  width: MAX_LABEL_WIDTH,
  alignItems: "center",
};

// White text on the blue and the amber of the marks has a contrast below 4.5.
const LABEL_COLORS = {
  ...MARK_COLORS,
  hotspot: THEMES.light.colors.accent,
  needsCheck: THEMES.light.colors.warning,
};

/** The top right corner for a label inside `rect`, and otherwise the middle of the top edge. */
function getLabelAnchor({ x, y, w }: Rect, isInside: boolean): Point {
  "worklet";
  return { x: x + (isInside ? w : w / 2), y };
}

interface LabelProps {
  hotspot: Hotspot;
  text: string;
  kind: MarkKind;
  /** The room inside the hotspot, or null to put the label above it. */
  insideWidth: number | null;
  gesture: DerivedValue<Gesture>;
}

/** Reads no editor context, so that an edit renders only the labels that it changes. */
const Label = memo(function Label({
  hotspot,
  text,
  kind,
  insideWidth,
  gesture,
}: LabelProps): ReactNode {
  const { id } = hotspot;
  const isInside = insideWidth !== null;
  const draggedPoint = useDerivedValue(() => {
    const rect = findDraggedRect(gesture.get(), id);
    return rect && getLabelAnchor(rect, isInside);
  });
  const style: ViewStyle = isInside
    ? {
        left: -insideWidth - LABEL_INSET,
        top: LABEL_INSET,
        width: insideWidth,
        alignItems: "flex-end",
      }
    : ABOVE_STYLE;
  return (
    <Pinned point={getLabelAnchor(hotspot, isInside)} draggedPoint={draggedPoint} style={style}>
      <View aria-hidden style={styles.label(LABEL_COLORS[kind])}>
        <Text font="medium" numberOfLines={1} allowFontScaling={false} style={styles.labelText}>
          {text}
        </Text>
      </View>
    </Pinned>
  );
});

interface HotspotLabelsProps {
  frame: CanvasRect;
  gesture: DerivedValue<Gesture>;
}

/** The name of each hotspot's target. */
export function HotspotLabels({ frame, gesture }: HotspotLabelsProps): ReactNode {
  const view = useProjectView();
  const { hotspots, selection, store } = useEditor();
  const hoveredRect = useStore(store, (state) => state.hoveredRect);
  return omitScreenSwipes(hotspots).map((hotspot) => {
    const kind = getMarkKind(view, hotspot);
    const { width, height } = toCanvasRect(hotspot, frame);
    const hasRoom = width >= MIN_LABELLED_SIZE.width && height >= MIN_LABELLED_SIZE.height;
    const isActive = includesId(selection, hotspot.id) || hotspot === hoveredRect;
    if (!hasRoom && !isActive && kind !== "unlinked" && kind !== "needsCheck") return null;
    return (
      <Label
        key={hotspot.id}
        hotspot={hotspot}
        text={getCanvasLabel(view, hotspot)}
        kind={kind}
        insideWidth={hasRoom ? Math.min(width - 2 * LABEL_INSET, MAX_LABEL_WIDTH) : null}
        gesture={gesture}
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
