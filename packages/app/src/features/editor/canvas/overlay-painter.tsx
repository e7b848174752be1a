import { Canvas, DashPathEffect, Path } from "@shopify/react-native-skia";
import { OVERLAY_PAINTS, type OverlayPaint } from "@taptrail/core/editor/overlay/paints";
import { memo, type ReactNode } from "react";
import { useDerivedValue } from "react-native-reanimated";
import type { OverlayPainterProps } from "./overlay-painter-props";

const EMPTY_PATH = "M0 0";

function PaintedPath({
  shapes,
  shape,
  color,
  opacity,
  strokeWidth,
  dash,
}: OverlayPaint & Pick<OverlayPainterProps, "shapes">): ReactNode {
  const path = useDerivedValue(() => shapes.get()[shape] ?? EMPTY_PATH);
  return (
    <Path
      path={path}
      color={color}
      opacity={opacity}
      style={strokeWidth ? "stroke" : "fill"}
      strokeWidth={strokeWidth ?? 0}
    >
      {dash && <DashPathEffect intervals={dash} />}
    </Path>
  );
}

export const OverlayPainter = memo(function OverlayPainter({
  shapes,
  size,
}: OverlayPainterProps): ReactNode {
  return (
    <Canvas style={size}>
      {OVERLAY_PAINTS.map((paint, index) => (
        <PaintedPath key={index} shapes={shapes} {...paint} />
      ))}
    </Canvas>
  );
});
