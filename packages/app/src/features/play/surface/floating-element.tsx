import {
  FLOATING_SHADOW,
  getFloatingRegion,
  measureFloatingElement,
  type FloatingAppearance,
  type StretchedCover,
} from "@taptrail/core/play/appearance/floating-element";
import { scaleRect, type ScreenLayout } from "@taptrail/core/play/layout";
import type { PrototypeHotspot } from "@taptrail/core/play/prototype";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { RasterImage } from "@/features/images/raster-image";
import { PlainView } from "@/ui/plain-view";
import { getRectStyle, ImageCrop } from "./image-crop";
import { encodePixels } from "./read-pixels";
import { useMeasurement } from "./use-measurement";

interface FloatingProps {
  layer: ScreenLayer;
  layout: ScreenLayout;
  hotspot: PrototypeHotspot;
}

interface FloatingPatchProps extends FloatingProps {
  onMeasure(appearance: FloatingAppearance): void;
}

interface StretchedColumnProps extends Omit<FloatingProps, "hotspot"> {
  cover: StretchedCover;
}

function StretchedColumn({ layer, layout, cover }: StretchedColumnProps): ReactNode {
  const { rect, sourceRect } = cover;
  return (
    <PlainView
      pointerEvents="none"
      style={{
        ...getRectStyle(scaleRect(rect, layout.width, layout.imageHeight)),
        overflow: "hidden",
      }}
    >
      <PlainView
        style={{ transformOrigin: "left", transform: [{ scaleX: rect.w / sourceRect.w }] }}
      >
        <ImageCrop crop={{ screen: layer.screen, rect: sourceRect }} imageWidth={layout.width} />
      </PlainView>
    </PlainView>
  );
}

/** Measures a floating element, and covers it where it is drawn in the scrolling body. */
export function FloatingPatch({
  layer,
  layout,
  hotspot,
  onMeasure,
}: FloatingPatchProps): ReactNode {
  const region = getFloatingRegion(layer, hotspot);
  const appearance = useMeasurement(layer.screen, region, (pixels) => {
    const measured = measureFloatingElement(hotspot, region, pixels);
    return { ...measured, patchUri: measured.patch && encodePixels(measured.patch) };
  });
  const reportAppearance = useEffectEvent(onMeasure);
  useEffect(() => {
    if (appearance) reportAppearance(appearance);
  }, [appearance]);

  if (appearance?.cover)
    return <StretchedColumn layer={layer} layout={layout} cover={appearance.cover} />;
  if (!appearance?.patchUri) return null;
  const style = getRectStyle(scaleRect(region.rect, layout.width, layout.imageHeight));
  return (
    <PlainView testID="floating-patch" pointerEvents="none" style={style}>
      <RasterImage uri={appearance.patchUri} top={0} width={style.width} height={style.height} />
    </PlainView>
  );
}

interface FloatingElementProps extends FloatingProps {
  appearance: FloatingAppearance;
  onReady(): void;
  /** Laid out in the hotspot's rectangle, and clipped to the element's outline. */
  children: ReactNode;
}

/** The element under a hotspot, cut out along its outline. */
export function FloatingElement({
  layer,
  layout,
  hotspot,
  appearance,
  onReady,
  children,
}: FloatingElementProps): ReactNode {
  const { rect, radius, hasShadow } = appearance;
  const { width, imageHeight } = layout;
  const frame = scaleRect(
    { ...rect, x: rect.x - hotspot.x, y: rect.y - hotspot.y },
    width,
    imageHeight,
  );
  const borderRadius = radius * frame.w;
  return (
    <PlainView
      testID="floating-element"
      style={{
        ...getRectStyle(frame),
        borderRadius,
        boxShadow: hasShadow ? FLOATING_SHADOW : undefined,
      }}
    >
      <PlainView style={{ flex: 1, borderRadius, overflow: "hidden" }}>
        <ImageCrop crop={{ screen: layer.screen, rect }} imageWidth={width} onReady={onReady} />
        <PlainView
          style={getRectStyle({
            ...scaleRect(hotspot, width, imageHeight),
            x: -frame.x,
            y: -frame.y,
          })}
        >
          {children}
        </PlainView>
      </PlainView>
    </PlainView>
  );
}
