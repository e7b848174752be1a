import { Canvas, DashPathEffect, Path } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import type { OverlayPainterProps } from "./overlay-painter-props";

export function OverlayPainter({ shapes, size }: OverlayPainterProps): ReactNode {
  return (
    <Canvas style={size}>
      {shapes.map(({ key, path, color, opacity, strokeWidth, dash }) => (
        <Path
          key={key}
          path={path}
          color={color}
          opacity={opacity}
          style={strokeWidth ? "stroke" : "fill"}
          strokeWidth={strokeWidth ?? 0}
        >
          {dash && <DashPathEffect intervals={dash} />}
        </Path>
      ))}
    </Canvas>
  );
}
