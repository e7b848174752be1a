import type { Size } from "@taptrail/core/geometry/rect";
import { useRef, useState, type ReactNode } from "react";
import { useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DotGrid } from "@/ui/dot-grid";
import { CanvasLayers } from "./canvas-layers";
import { GestureSurface } from "./gesture-surface";
import { useCameraLayout } from "./use-camera-layout";
import { useLiveScene } from "./use-live-scene";
import { useToastPlacement } from "./use-toast-placement";

export function EditorCanvas({ children }: { children: ReactNode }): ReactNode {
  const canvasRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [size, setSize] = useState<Size | null>(null);
  const [bottom, setBottom] = useState(windowHeight);
  const liveScene = useLiveScene();
  useCameraLayout(size, Math.max(windowHeight - bottom, 0));
  useToastPlacement(bottom - (size?.height ?? 0));

  function measureCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a size of 0 while Play covers the page.
    if (layout.width === 0) return;
    setSize({ width: layout.width, height: layout.height });
    canvasRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setBottom(pageY + height),
    );
  }

  return (
    <View ref={canvasRef} testID="editor-canvas" onLayout={measureCanvas} style={styles.canvas}>
      <DotGrid />
      <GestureSurface liveScene={liveScene} />
      <CanvasLayers liveScene={liveScene} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser scrolls an `overflow: hidden` box to a child that takes focus, but not a clipped one.
  canvas: {
    flex: 1,
    overflow: "hidden",
    _web: { overflow: "clip", userSelect: "none", WebkitUserSelect: "none" },
  },
});
