import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Gesture } from "@taptrail/core/editor/gestures/gesture";
import { findDraggedRect } from "@taptrail/core/editor/gestures/preview";
import { getCanvasLabel } from "@taptrail/core/editor/interaction-labels";
import { layOutLabels } from "@taptrail/core/editor/overlay/label-layout";
import { getMarkKind, type MarkKind } from "@taptrail/core/editor/overlay/mark-kind";
import type { CanvasRect } from "@taptrail/core/geometry/canvas-space";
import type { Point } from "@taptrail/core/geometry/rect";
import { omitScreenSwipes } from "@taptrail/core/screens/carousel";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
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
  frame: CanvasRect;
  gesture: DerivedValue<Gesture>;
}

/** The name of each hotspot's target. */
export function HotspotLabels({ hotspots, frame, gesture }: HotspotLabelsProps): ReactNode {
  const view = useProjectView();
  const { camera } = useEditor();
  const canvasWidth = useStore(camera.store, (state) => state.view.layout.canvas.width);
  const { width, height } = frame;
  const margin = Math.max(canvasWidth - width, 0) / 2;
  const requests = omitScreenSwipes(hotspots).map((hotspot) => ({
    hotspot,
    text: getCanvasLabel(view, hotspot),
    box: {
      x: hotspot.x * width,
      y: hotspot.y * height,
      w: hotspot.w * width,
      h: hotspot.h * height,
    },
  }));
  // The left margin holds the handles of the header and the footer.
  const bounds = { x: 0, y: 0, w: width + margin, h: height };
  return layOutLabels(requests, bounds).map(({ hotspot, text, box, slot }) => (
    <Label
      key={hotspot.id}
      hotspot={hotspot}
      text={text}
      kind={getMarkKind(view, hotspot)}
      left={Math.round(slot.x - box.x)}
      top={Math.round(slot.y - box.y)}
      width={slot.w}
      alignItems={slot.alignment}
      gesture={gesture}
    />
  ));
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
