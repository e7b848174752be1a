import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { CameraView } from "@taptrail/core/camera/frame";
import { PlainView } from "../plain-view";
import type { Camera } from "./use-camera";

const LAYER_STYLE = { position: "absolute", left: 0, top: 0, transformOrigin: "left top" } as const;

interface CameraLayerProps<Layout> {
  camera: Camera<Layout>;
  /** The view for which `children` are laid out. They fill a box of the size of its frame. */
  view: CameraView<Layout>;
  pointerEvents: "none" | "box-none";
  children: ReactNode;
}

/** Moves and scales `children` with the camera, without rendering them. */
export function CameraLayer<Layout>({
  camera,
  view,
  pointerEvents,
  children,
}: CameraLayerProps<Layout>): ReactNode {
  const { frame, layout, getLimits } = camera;
  const { content } = getLimits(view.layout);
  const { width, height } = view.frame;
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: frame.get().left },
      { translateY: frame.get().top },
      { scale: frame.get().width / getLimits(layout.get()).content.width },
    ],
  }));
  return (
    <Animated.View pointerEvents={pointerEvents} style={[LAYER_STYLE, content, cameraStyle]}>
      {/* Changes in the same commit as the layout of `children`, so a new zoom never flickers. */}
      <PlainView
        pointerEvents={pointerEvents}
        style={[LAYER_STYLE, { width, height, transform: [{ scale: content.width / width }] }]}
      >
        <View pointerEvents={pointerEvents} style={styles.content}>
          {children}
        </View>
      </PlainView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, _web: { willChange: "transform" } } });
