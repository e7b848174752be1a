import type { OverlayShape } from "@taptrail/core/editor/overlay/shapes";
import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { OverlayPainterProps } from "./overlay-painter-props";

const ShapePath = memo(function ShapePath({
  path,
  color,
  opacity,
  strokeWidth,
  dash,
}: Omit<OverlayShape, "key">): ReactNode {
  if (!strokeWidth) return <Path d={path} fill={color} fillOpacity={opacity} />;
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeDasharray={dash}
    />
  );
});

/** Skia's WebAssembly build would be several times the size of the whole web app. */
export function OverlayPainter({ shapes, size }: OverlayPainterProps): ReactNode {
  return (
    <Svg width={size.width} height={size.height}>
      {shapes.map(({ key, ...shape }) => (
        <ShapePath key={key} {...shape} />
      ))}
    </Svg>
  );
}
