import { Canvas, Group } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { HeatDrawing } from "./heat-drawing";
import type { HeatPainterProps } from "./heat-marks";

/** A canvas as high as a tall screen would exceed the GPU's texture size. */
const SLICE_HEIGHT = 640;

/** Paints the slices of the heatmap that are in view or next to it. */
export function HeatPainter({ marks, size, visibleRange }: HeatPainterProps): ReactNode {
  const visibleTop = visibleRange.y * size.height;
  const visibleBottom = visibleTop + visibleRange.h * size.height;
  const sliceCount = Math.ceil(size.height / SLICE_HEIGHT);
  return Array.from({ length: sliceCount }, (_, index) => index * SLICE_HEIGHT)
    .filter((top) => top > visibleTop - 2 * SLICE_HEIGHT && top < visibleBottom + SLICE_HEIGHT)
    .map((top) => (
      <Canvas
        key={top}
        pointerEvents="none"
        style={{
          position: "absolute",
          top,
          width: size.width,
          height: Math.min(SLICE_HEIGHT, size.height - top),
        }}
      >
        <Group transform={[{ translateY: -top }]}>
          <HeatDrawing marks={marks} size={size} />
        </Group>
      </Canvas>
    ));
}
