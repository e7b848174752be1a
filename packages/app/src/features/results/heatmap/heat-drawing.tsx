import { AlphaType, ColorType, Group, Image, Path, Skia } from "@shopify/react-native-skia";
import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { HEAT_BITMAP_SIZE } from "@taptrail/core/results/heat-pixels";
import { useMemo, type ReactNode } from "react";
import { DOT_HALO_WIDTH, type HeatPainterProps } from "./heat-marks";

/** The Skia nodes of a heatmap, in the coordinates of the whole screen. */
export function HeatDrawing({ marks, size }: Omit<HeatPainterProps, "visibleRange">): ReactNode {
  const { pixels, dotPaths } = marks;
  const image = useMemo(() => {
    const info = {
      width: HEAT_BITMAP_SIZE,
      height: HEAT_BITMAP_SIZE,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    };
    return pixels && Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), 4 * HEAT_BITMAP_SIZE);
  }, [pixels]);
  return (
    <>
      <Image image={image} fit="fill" x={0} y={0} {...size} />
      {dotPaths.map(({ path, color }) => (
        <Group key={color}>
          <Path path={path} color={color} />
          <Path path={path} color={MARK_COLORS.halo} style="stroke" strokeWidth={DOT_HALO_WIDTH} />
        </Group>
      ))}
    </>
  );
}
