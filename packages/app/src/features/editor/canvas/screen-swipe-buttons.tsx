import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { getHotspotTargetName } from "@taptrail/core/documents/project-view";
import { getFoldFraction } from "@taptrail/core/editor/camera";
import { TRIGGER_LABELS } from "@taptrail/core/editor/interaction-labels";
import { getMarkKind } from "@taptrail/core/editor/overlay/mark-kind";
import { includesId } from "@taptrail/core/editor/scene";
import { isScreenSwipe } from "@taptrail/core/play/prototype";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { CameraLayer } from "@/ui/camera/camera-layer";
import { Touchable } from "@/ui/controls/touchable";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import type { EditorView } from "../state/camera";
import { useEditor } from "../state/editor-context";

const BUTTON_SIZE = 44;

function SwipeButton({ hotspot, top }: { hotspot: Hotspot; top: number }): ReactNode {
  const { selection, store } = useEditor();
  const targetName = useProject((view) => getHotspotTargetName(view, hotspot));
  const color = useProject((view) => MARK_COLORS[getMarkKind(view, hotspot)]);
  const isSelected = includesId(selection, hotspot.id);
  const isLeftward = hotspot.trigger === "swipe-left";
  const Arrow = isLeftward ? ArrowLeft : ArrowRight;
  return (
    <PlainView style={{ position: "absolute", top, [isLeftward ? "right" : "left"]: 0 }}>
      <Touchable
        label={`${TRIGGER_LABELS[hotspot.trigger]}: ${targetName}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        feedback="fade"
        onPress={() => store.selectHotspots([hotspot.id])}
        style={styles.button}
      >
        <View style={styles.disc(color, isSelected)}>
          <Arrow color={MARK_COLORS.halo} size={16} strokeWidth={2.25} />
        </View>
      </Touchable>
    </PlainView>
  );
}

/** A whole-screen swipe is an arrow at the edge where it starts, so that it covers no hotspot. */
export function ScreenSwipeButtons({ view }: { view: EditorView }): ReactNode {
  const { hotspots, camera } = useEditor();
  const swipes = hotspots.filter(isScreenSwipe);
  if (swipes.length === 0) return null;
  const firstTop =
    (view.frame.height * Math.min(getFoldFraction(view.layout), 1) - BUTTON_SIZE) / 3;
  return (
    <CameraLayer camera={camera} view={view} pointerEvents="box-none">
      {swipes.map((hotspot) => {
        const rowIndex = swipes
          .filter(({ trigger }) => trigger === hotspot.trigger)
          .indexOf(hotspot);
        return (
          <SwipeButton key={hotspot.id} hotspot={hotspot} top={firstTop + rowIndex * BUTTON_SIZE} />
        );
      })}
    </CameraLayer>
  );
}

const styles = StyleSheet.create({
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, padding: 8, borderRadius: RADIUS.full },
  disc: (color: string, isSelected: boolean) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    backgroundColor: color,
    boxShadow: `0 0 0 2px ${MARK_COLORS.halo}, 0 0 0 ${isSelected ? 5 : 0}px ${color}`,
  }),
});
