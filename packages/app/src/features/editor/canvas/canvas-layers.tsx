import { getVisibleRect } from "@taptrail/core/editor/camera";
import { toCanvasRect } from "@taptrail/core/editor/canvas-space";
import { previewGesture } from "@taptrail/core/editor/gestures/preview";
import { listOverlayShapes } from "@taptrail/core/editor/overlay/shapes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useProjectView } from "@/data/page-scope";
import { ScreenPicture } from "@/features/images/screen-picture";
import { Spinner } from "@/ui/icon";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import type { CameraView } from "../state/camera";
import { useEditor } from "../state/editor-context";
import { BarHandles } from "./bar-handles";
import { HotspotMarkers } from "./hotspot-markers";
import { LAYER_STYLE } from "./layer-style";
import { MarginNotes } from "./margin-notes";
import { OverlayPainter } from "./overlay-painter";
import { useSceneContent } from "./use-scene-content";

function Picture({ frame, layout }: CameraView): ReactNode {
  const { screen } = useEditor();
  return (
    <PlainView
      accessible
      role="img"
      aria-label={`Picture of ${screen.name}`}
      style={{ ...LAYER_STYLE, overflow: "hidden", borderRadius: RADIUS.card, ...frame }}
    >
      <View style={styles.pictureBackground} />
      <ScreenPicture
        image={screen}
        width={frame.width}
        visibleRange={getVisibleRect(frame, layout)}
      />
    </PlainView>
  );
}

function Marks(cameraView: CameraView): ReactNode {
  const view = useProjectView();
  const { gesture, hoveredRect, pendingTap } = useStore(useEditor().store);
  const scene = previewGesture({ ...useSceneContent(), ...cameraView }, gesture);
  return (
    <>
      <PlainView aria-hidden style={LAYER_STYLE}>
        <OverlayPainter
          shapes={listOverlayShapes(view, scene, gesture, hoveredRect)}
          size={scene.layout.canvas}
        />
      </PlainView>
      <HotspotMarkers scene={scene} hoveredRect={hoveredRect} />
      <MarginNotes scene={scene} />
      {!scene.isReadOnly && (
        <BarHandles scene={scene} draggedBar={gesture.name === "sizing-bar" ? gesture.bar : null} />
      )}
      {pendingTap && scene.elements.length === 0 && (
        <PlainView
          style={{
            position: "absolute",
            alignItems: "center",
            justifyContent: "center",
            ...toCanvasRect({ ...pendingTap, w: 0, h: 0 }, scene.frame),
          }}
        >
          <Spinner tone="accent" />
        </PlainView>
      )}
    </>
  );
}

/** Everything that moves with the camera. It takes no pointer input. */
export function CanvasLayers(): ReactNode {
  const { view } = useStore(useEditor().camera.store);
  if (!view) return null;
  return (
    <PlainView style={{ position: "absolute", inset: 0, pointerEvents: "none" }}>
      <Picture {...view} />
      <Marks {...view} />
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Shows the extent of a transparent image.
  pictureBackground: { position: "absolute", inset: 0, backgroundColor: theme.colors.field },
}));
