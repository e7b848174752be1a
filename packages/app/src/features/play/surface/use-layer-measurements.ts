import { formatColor, readColor } from "@taptrail/core/play/appearance/colors";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getFill } from "@taptrail/core/play/layer-layout";
import type { ScreenLayout } from "@taptrail/core/play/layout";
import { getShapeRegion, measureOverlayShape } from "@taptrail/core/play/overlay-shape";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { getRectStyle } from "./image-crop";
import { useMeasurement } from "./use-measurement";

interface LayerMeasurements {
  isSettled: boolean;
  /** The style of the view below an image that is too short. */
  fillStyle: ViewStyle | null;
}

/** Reads the fill colour of a short screen, and gives `engine` the shape of an overlay. */
export function useLayerMeasurements(
  engine: PlayEngine,
  layer: ScreenLayer,
  layout: ScreenLayout,
): LayerMeasurements {
  const { screen, overlay } = layer;
  const fill = getFill(layer, layout);
  const fillColor = useMeasurement(
    screen,
    fill && fill.sample,
    (pixels) => pixels && formatColor(readColor(pixels, 0, 0)),
  );
  const needsShape = overlay !== null && !overlay.shape;
  const measured = useMeasurement(
    screen,
    needsShape ? getShapeRegion(screen) : null,
    (pixels) => pixels && { imageKey: screen.imageKey, shape: measureOverlayShape(screen, pixels) },
  );
  useEffect(() => {
    if (measured) engine.setOverlayShape(measured.imageKey, measured.shape);
  }, [engine, measured]);
  return {
    isSettled: (!fill || fillColor !== undefined) && (!needsShape || measured === null),
    fillStyle:
      fill && fillColor ? { ...getRectStyle(fill.rect), backgroundColor: fillColor } : null,
  };
}
