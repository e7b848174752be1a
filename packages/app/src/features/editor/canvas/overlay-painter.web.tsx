import { OVERLAY_PAINTS } from "@taptrail/core/editor/overlay/paints";
import type { OverlayShapes } from "@taptrail/core/editor/overlay/shapes";
import { memo, useRef, type ReactNode } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import type { OverlayPainterProps } from "./overlay-painter-props";

/** Skia's WebAssembly build would be several times the size of the whole web app. */
export const OverlayPainter = memo(function OverlayPainter({
  shapes,
  size,
}: OverlayPainterProps): ReactNode {
  const svgRef = useRef<SVGSVGElement>(null);

  function updatePaths(current: OverlayShapes, previous: OverlayShapes | null): void {
    OVERLAY_PAINTS.forEach(({ shape }, index) => {
      if (current[shape] !== previous?.[shape])
        svgRef.current?.children[index]?.setAttribute("d", current[shape] ?? "");
    });
  }
  useAnimatedReaction(() => shapes.get(), updatePaths);

  return (
    <svg ref={svgRef} width={size.width} height={size.height}>
      {OVERLAY_PAINTS.map(({ color, opacity, strokeWidth, dash }, index) => (
        <path
          key={index}
          fill={strokeWidth ? "none" : color}
          fillOpacity={opacity}
          stroke={strokeWidth ? color : "none"}
          strokeOpacity={opacity}
          strokeWidth={strokeWidth}
          strokeDasharray={dash?.join(" ")}
        />
      ))}
    </svg>
  );
});
