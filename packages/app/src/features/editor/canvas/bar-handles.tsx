import {
  BAR_LABELS,
  BARS,
  getBarEdge,
  getMaxBarHeight,
  type Bar,
} from "@taptrail/core/editor/bars";
import { BAR_HANDLE, getBarHandle } from "@taptrail/core/editor/canvas-controls";
import type { CanvasRect } from "@taptrail/core/geometry/canvas-space";
import { clamp } from "@taptrail/core/geometry/rect";
import type { Screen } from "@taptrail/protocol/entities/screen";
import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { createKeyProps } from "@/ui/controls/key-handler";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import type { LiveScene } from "./use-live-scene";

/** Its right edge is at the canvas's left edge until it is translated. */
const HANDLE_STYLE = {
  position: "absolute",
  left: -BAR_HANDLE.labelledWidth,
  top: 0,
  width: BAR_HANDLE.labelledWidth,
  height: BAR_HANDLE.height,
  alignItems: "flex-end",
} as const;

function BarLabel({ screen, bar }: { screen: Screen; bar: Bar }): ReactNode {
  return (
    <Text size="caption" isTabular numberOfLines={1} allowFontScaling={false}>
      {screen[bar] > 0 ? `${BAR_LABELS[bar]} ${screen[bar]}` : BAR_LABELS[bar]}
    </Text>
  );
}

interface GripProps {
  screen: Screen;
  bar: Bar;
  hasLabel: boolean;
}

/** Pointer input reaches the handle through the gesture surface; this view takes the keyboard. */
const Grip = memo(function Grip({ screen, bar, hasLabel }: GripProps): ReactNode {
  const { camera } = useEditor();
  const { updateScreen } = useEditorEdits();
  const maxHeightPx = getMaxBarHeight(screen, bar);
  const growBar = (deltaPx: number): void =>
    updateScreen({ [bar]: clamp(screen[bar] + deltaPx, 0, maxHeightPx) });
  const downwardDeltaPx = bar === "headerPx" ? 1 : -1;
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={`${BAR_LABELS[bar]} handle`}
      aria-valuemin={0}
      aria-valuemax={maxHeightPx}
      aria-valuenow={screen[bar]}
      aria-valuetext={`${screen[bar]} pixels`}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        growBar(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      onFocus={() => camera.revealRect({ x: 0, y: getBarEdge(screen, bar), w: 1, h: 0 })}
      {...createKeyProps({
        ArrowDown: () => growBar(downwardDeltaPx),
        ArrowUp: () => growBar(-downwardDeltaPx),
      })}
      style={styles.chip(hasLabel)}
    >
      <Icon icon={GripHorizontal} tone="muted" size={14} />
      {hasLabel && <BarLabel screen={screen} bar={bar} />}
    </View>
  );
});

interface BarHandlesProps {
  frame: CanvasRect;
  liveScene: LiveScene;
}

function BarHandle({ frame, liveScene, bar }: BarHandlesProps & { bar: Bar }): ReactNode {
  const { preview, shownGesture } = liveScene;
  const { screen: storedScreen } = useEditor();
  const [draggedHeightPx, setDraggedHeightPx] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const gesture = shownGesture.get();
      return gesture.name === "sizing-bar" && gesture.bar === bar ? gesture.heightPx : null;
    },
    (heightPx, previousHeightPx) => {
      if (heightPx !== previousHeightPx) scheduleOnRN(setDraggedHeightPx, heightPx);
    },
  );
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, width } = getBarHandle(preview.get(), bar);
    return {
      transform: [{ translateX: Math.round(left + width) }, { translateY: Math.round(top) }],
    };
  });

  const isDragged = draggedHeightPx !== null;
  const screen = isDragged ? { ...storedScreen, [bar]: draggedHeightPx } : storedScreen;
  const { hasLabel } = getBarHandle({ screen, frame }, bar);
  return (
    <Animated.View style={[HANDLE_STYLE, positionStyle]}>
      <Grip screen={screen} bar={bar} hasLabel={hasLabel} />
      {isDragged && !hasLabel && (
        <View style={styles.readout}>
          <View style={styles.chip(true)}>
            <BarLabel screen={screen} bar={bar} />
          </View>
        </View>
      )}
    </Animated.View>
  );
}

export function BarHandles(props: BarHandlesProps): ReactNode {
  return BARS.map((bar) => <BarHandle key={bar} bar={bar} {...props} />);
}

const styles = StyleSheet.create((theme) => ({
  chip: (hasLabel: boolean) => ({
    height: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: hasLabel ? 8 : 5,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.card,
  }),
  // Far enough from the grip that the dragging finger does not cover it.
  readout: {
    position: "absolute",
    left: BAR_HANDLE.labelledWidth + 70,
    width: 120,
    height: "100%",
    alignItems: "flex-start",
  },
}));
