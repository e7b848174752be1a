import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { HEAT_BITMAP_SIZE } from "@taptrail/core/results/heat-pixels";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { DOT_HALO_WIDTH, type HeatPainterProps } from "./heat-marks";

export function HeatPainter({ marks: { pixels, dotPaths }, size }: HeatPainterProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    if (!pixels) return;
    const imageData = new ImageData(new Uint8ClampedArray(pixels.buffer), HEAT_BITMAP_SIZE);
    canvasRef.current?.getContext("2d")?.putImageData(imageData, 0, 0);
  }, [pixels]);
  const style = { position: "absolute", ...size } as const;
  return (
    <>
      {pixels && (
        <canvas ref={canvasRef} width={HEAT_BITMAP_SIZE} height={HEAT_BITMAP_SIZE} style={style} />
      )}
      <svg style={style} stroke={MARK_COLORS.halo} strokeWidth={DOT_HALO_WIDTH}>
        {dotPaths.map(({ path, color }) => (
          <path key={color} d={path} fill={color} />
        ))}
      </svg>
    </>
  );
}
