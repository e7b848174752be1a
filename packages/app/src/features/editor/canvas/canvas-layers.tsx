import { getVisibleRect } from "@taptrail/core/camera/frame";
import { getMarkKindsById } from "@taptrail/core/editor/overlay/mark-kind";
import { buildOverlayShapes } from "@taptrail/core/editor/overlay/shapes";
import type { Size } from "@taptrail/core/geometry/rect";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useProject } from "@/data/page-scope";
import { ScreenPicture } from "@/features/images/screen-picture";
import { CameraLayer } from "@/ui/camera/camera-layer";
import { Spinner } from "@/ui/icon";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import { isMeasured, type EditorView } from "../state/camera";
import { useEditor } from "../state/editor-context";
import { SuggestionBoxes } from "../suggestions/suggestion-marks";
import { BarHandles } from "./bar-handles";
import { HotspotLabels } from "./hotspot-labels";
import { HotspotMarkers } from "./hotspot-markers";
import { LAYER_STYLE } from "./layer-style";
import { MarginNotes, ScrollThumb } from "./margin-notes";
import { OverlayPainter } from "./overlay-painter";
import { Pinned, PinnedLayer } from "./pinned-layer";
import { PlacedOverlay, usePlacedOverlay } from "./placed-overlay";
import { ScreenSwipeButtons } from "./screen-swipe-buttons";
import { TimerButton } from "./timer-button";
import type { LiveScene } from "./use-live-scene";

const SPINNER_STYLE = {
  width: 0,
  height: 0,
  alignItems: "center",
  justifyContent: "center",
} as const;

function Picture({ frame, layout }: EditorView): ReactNode {
  const { screen } = useEditor();
  return (
    <View accessible role="img" aria-label={`Image of ${screen.name}`} style={styles.picture}>
      <ScreenPicture
        image={screen}
        width={frame.width}
        visibleRange={getVisibleRect(frame, layout.canvas)}
      />
    </View>
  );
}

interface OverlayProps {
  liveScene: LiveScene;
  size: Size;
  marksOnlySelection: boolean;
}

function Overlay({ liveScene, size, marksOnlySelection }: OverlayProps): ReactNode {
  const { preview, shownGesture } = liveScene;
  const { hotspots, store } = useEditor();
  const hoveredRect = useStore(store, (state) => state.hoveredRect);
  const markKindsById = useProject(useShallow((view) => getMarkKindsById(view, hotspots)));
  const marks = useSharedValue({ markKindsById, hoveredRect, marksOnlySelection });
  useEffect(
    () => marks.set({ markKindsById, hoveredRect, marksOnlySelection }),
    [marks, markKindsById, hoveredRect, marksOnlySelection],
  );
  const shapes = useDerivedValue(() => {
    const scene = preview.get();
    return buildOverlayShapes(
      marks.get().marksOnlySelection ? { ...scene, hotspots: scene.selection } : scene,
      marks.get().markKindsById,
      shownGesture.get(),
      marks.get().hoveredRect,
    );
  });
  return (
    <PlainView aria-hidden style={LAYER_STYLE}>
      <OverlayPainter shapes={shapes} size={size} />
    </PlainView>
  );
}

function PendingTapSpinner(): ReactNode {
  const { elements, store } = useEditor();
  const pendingTap = useStore(store, (state) => state.pendingTap);
  if (!pendingTap || elements.length > 0) return null;
  return (
    <Pinned point={pendingTap} style={SPINNER_STYLE}>
      <Spinner tone="accent" />
    </Pinned>
  );
}

/** Everything that moves with the camera. Only the buttons and a placed overlay take pointer input. */
export function CanvasLayers({ liveScene }: { liveScene: LiveScene }): ReactNode {
  const { camera, canEdit, hotspots, selection } = useEditor();
  // The marks of what a placed overlay covers would seem to belong to the overlay.
  const marksOnlySelection = usePlacedOverlay() !== null;
  const { view } = useStore(camera.store);
  if (!isMeasured(view)) return null;
  return (
    <>
      <PlainView pointerEvents="none" style={{ position: "absolute", inset: 0 }}>
        <CameraLayer camera={camera} view={view} pointerEvents="none">
          <Picture {...view} />
          <SuggestionBoxes />
          <HotspotMarkers />
        </CameraLayer>
      </PlainView>
      <PlacedOverlay view={view} />
      <PlainView pointerEvents="none" style={{ position: "absolute", inset: 0 }}>
        <Overlay
          liveScene={liveScene}
          size={view.layout.canvas}
          marksOnlySelection={marksOnlySelection}
        />
        <PinnedLayer>
          <HotspotLabels
            hotspots={marksOnlySelection ? selection : hotspots}
            showsSuggestions={!marksOnlySelection}
            frame={view.frame}
            gesture={liveScene.shownGesture}
          />
          <MarginNotes {...view} />
          <PendingTapSpinner />
        </PinnedLayer>
        <ScrollThumb scene={liveScene.preview} />
        {canEdit && <BarHandles frame={view.frame} liveScene={liveScene} />}
      </PlainView>
      <ScreenSwipeButtons view={view} />
      <TimerButton canvasWidth={view.layout.canvas.width} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    // Shows the extent of a transparent image.
    backgroundColor: theme.colors.field,
  },
}));
