import { getScrollThumb } from "@taptrail/core/editor/canvas-controls";
import { describeSharing } from "@taptrail/core/editor/descriptions";
import { findFold } from "@taptrail/core/editor/overlay/shapes";
import type { Scene } from "@taptrail/core/editor/scene";
import { isShared } from "@taptrail/core/editor/sharing";
import { getCenter } from "@taptrail/core/geometry/rect";
import { getBounds, groupIntoRows } from "@taptrail/core/geometry/rect-math";
import Layers from "lucide-react-native/icons/layers";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { Pill } from "@/ui/pill";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { EditorView } from "../state/camera";
import { useEditor } from "../state/editor-context";
import { Pinned } from "./pinned-layer";

const NOTE_HEIGHT = 20;
const NOTE_WIDTH = 180;
const NOTE_GAP = 14;
const THUMB_STYLE = { position: "absolute", left: -9, top: 0 } as const;
const NO_THUMB = { left: 0, top: 0, width: 0, height: 0 };

const MemoizedPill = memo(Pill);

/** The notes right of the image, on its fold and on its shared rows. */
export function MarginNotes({ frame, layout }: EditorView): ReactNode {
  const view = useProjectView();
  const { hotspots } = useEditor();
  const isWideMargin = layout.canvas.width - frame.left - frame.width >= NOTE_WIDTH;
  const sharedRows = groupIntoRows(hotspots.filter((hotspot) => isShared(view, hotspot)));
  const fold = findFold(layout);

  return (
    <>
      {fold !== null && (
        <Pinned
          point={{ x: 1, y: fold }}
          style={{
            left: isWideMargin ? NOTE_GAP : 3,
            top: isWideMargin ? -8 : -NOTE_HEIGHT,
            width: NOTE_WIDTH,
          }}
        >
          <Text size="caption" tone="muted" numberOfLines={1} allowFontScaling={false}>
            Fold
          </Text>
        </Pinned>
      )}
      {isWideMargin &&
        sharedRows.map((row) => (
          <Pinned
            key={row[0].id}
            point={{ x: 1, y: getCenter(getBounds(row)).y }}
            style={{ left: NOTE_GAP, top: -NOTE_HEIGHT / 2, width: NOTE_WIDTH }}
          >
            <MemoizedPill tone="shared" icon={Layers} label={describeSharing(view, row)} />
          </Pinned>
        ))}
    </>
  );
}

/** Has no height while the image's whole height is in view. */
export function ScrollThumb({ scene }: { scene: DerivedValue<Scene> }): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = getScrollThumb(scene.get()) ?? NO_THUMB;
    return { height, transform: [{ translateX: left + width }, { translateY: top }] };
  });
  return (
    <Animated.View style={[THUMB_STYLE, positionStyle]}>
      <View style={styles.thumb} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumb: {
    flex: 1,
    width: 6,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors.fieldOutline,
  },
}));
