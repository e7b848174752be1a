import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import {
  findOverlayTarget,
  isOverlayMovable,
  previewOverlay,
  type OverlayPreview,
} from "@taptrail/core/editor/overlay-preview";
import { clamp, type Size } from "@taptrail/core/geometry/rect";
import { scaleRect } from "@taptrail/core/play/layout";
import { getShapeRegion, measureOverlayShape } from "@taptrail/core/play/overlay-shape";
import { BACKDROP_COLOR } from "@taptrail/core/play/scene";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";
import { useProject, useProjectView } from "@/data/page-scope";
import { ScreenPicture } from "@/features/images/screen-picture";
import { getRectStyle } from "@/features/play/surface/image-crop";
import { useMeasurement } from "@/features/play/surface/use-measurement";
import { useWheel } from "@/platform/use-wheel";
import { CameraLayer } from "@/ui/camera/camera-layer";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import type { EditorView } from "../state/camera";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";

interface OverlayProps {
  hotspot: Hotspot;
  target: Screen;
  /** The displayed size of the edited screen. */
  size: Size;
}

/** The overlay's picture, positioned by its content, which a drag moves on the UI thread. */
function OverlayPicture({
  hotspot,
  target,
  size,
  preview,
}: OverlayProps & { preview: OverlayPreview }): ReactNode {
  const { camera, canEdit } = useEditor();
  const { updateSelection } = useEditorEdits();
  const { viewport, frame, content } = preview;
  const { width, height } = size;
  const { x, y } = content;
  const cameraFrame = camera.frame;
  const isMovable = canEdit && isOverlayMovable(hotspot);
  const handleRef = useRef<View>(null);
  const position = useSharedValue({ x, y });
  const pressPoint = useSharedValue({ left: 0, top: 0 });
  useLayoutEffect(() => position.set({ x, y }), [position, x, y]);
  useWheel(handleRef, { onPan: camera.motion.panBy, onZoom: (factor) => camera.zoomBy(factor) });

  function savePosition(movedX: number, movedY: number): void {
    updateSelection(preview.getMovedOffset({ x: movedX - x, y: movedY - y }));
  }

  // The pan's own translation omits the movement before it activates.
  function followPointer({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): void {
    "worklet";
    const deltaX = (absoluteX - pressPoint.get().left) / cameraFrame.get().width;
    const deltaY = (absoluteY - pressPoint.get().top) / cameraFrame.get().height;
    position.set({
      x: clamp(x + deltaX, 0, viewport.w - content.w),
      y: clamp(y + deltaY, viewport.y, viewport.y + viewport.h - content.h),
    });
  }

  const pan = Gesture.Pan()
    .withTestId("placed-overlay")
    .minDistance(1)
    .onBegin(({ absoluteX, absoluteY }) => pressPoint.set({ left: absoluteX, top: absoluteY }))
    .onUpdate(followPointer)
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return position.set({ x, y });
      followPointer(event);
      scheduleOnRN(savePosition, position.get().x, position.get().y);
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x * width },
      { translateY: (position.get().y - viewport.y) * height },
    ],
  }));

  return (
    <Animated.View
      pointerEvents={isMovable ? "box-none" : "none"}
      style={[getRectStyle(scaleRect({ ...content, x: 0, y: 0 }, width, height)), positionStyle]}
    >
      <PlainView
        pointerEvents="none"
        style={getRectStyle(scaleRect({ ...frame, x: frame.x - x, y: frame.y - y }, width, height))}
      >
        <ScreenPicture
          image={target}
          width={frame.w * width}
          visibleRange={getShapeRegion(target).rect}
        />
      </PlainView>
      <GestureDetector gesture={pan}>
        <PlainView ref={handleRef} collapsable={false} style={{ flex: 1 }}>
          <View
            accessible
            role="img"
            aria-label={`Overlay: ${target.name}`}
            style={[styles.content, isMovable && styles.movable]}
          />
        </PlainView>
      </GestureDetector>
    </Animated.View>
  );
}

function OverlayInViewport(props: OverlayProps): ReactNode {
  const { hotspot, target, size } = props;
  const shape = useMeasurement(
    target,
    getShapeRegion(target),
    (pixels) => pixels && measureOverlayShape(target, pixels),
  );
  const preview = previewOverlay(useProjectView(), hotspot, shape);
  if (!preview || shape === undefined) return null;
  return (
    <PlainView
      pointerEvents="box-none"
      style={{
        ...getRectStyle(scaleRect(preview.viewport, size.width, size.height)),
        overflow: "hidden",
        borderRadius: RADIUS.card,
        backgroundColor: preview.isDimmed ? BACKDROP_COLOR : undefined,
      }}
    >
      <OverlayPicture {...props} preview={preview} />
    </PlainView>
  );
}

/** The selected hotspot and its target, while the target is drawn over the picture. */
export function usePlacedOverlay(): Omit<OverlayProps, "size"> | null {
  const { selection, store } = useEditor();
  const showsOverlay = useStore(store, (state) => state.showsOverlay);
  const hotspot = showsOverlay && selection.length === 1 ? selection[0] : undefined;
  const target = useProject((view) => hotspot && findOverlayTarget(view, hotspot));
  return hotspot && target ? { hotspot, target } : null;
}

/** The selected hotspot's overlay, where Play will show it. */
export function PlacedOverlay({ view }: { view: EditorView }): ReactNode {
  const { camera } = useEditor();
  const overlay = usePlacedOverlay();
  if (!overlay) return null;
  const { hotspot, target } = overlay;
  return (
    <CameraLayer camera={camera} view={view} pointerEvents="box-none">
      <OverlayInViewport
        key={`${hotspot.id}:${target.id}`}
        hotspot={hotspot}
        target={target}
        size={view.frame}
      />
    </CameraLayer>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view with no background.
  content: { flex: 1, backgroundColor: "#00000001" },
  movable: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: MARK_COLORS.hotspot,
    _web: { cursor: "move" },
  },
});
