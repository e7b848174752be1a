import type { Size } from "@taptrail/core/geometry/rect";
import type { FloatingAppearance } from "@taptrail/core/play/appearance/floating-element";
import { isToggled } from "@taptrail/core/play/controls";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getScreenLabel } from "@taptrail/core/play/labels";
import { layOutLayer } from "@taptrail/core/play/layer-layout";
import { listRegions, type HotspotBox, type ScreenLayout } from "@taptrail/core/play/layout";
import { isControl } from "@taptrail/core/play/prototype";
import type { Edge } from "@taptrail/core/play/reveal";
import { isModelessLayer, type ScreenLayer } from "@taptrail/core/play/scene";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "@/ui/plain-view";
import { usePlayEvent } from "../use-play-event";
import { EdgeGlow, HotspotFlash } from "./effects";
import { FloatingPatch } from "./floating-element";
import { HotspotView } from "./hotspot-view";
import { PictureSlice } from "./picture-slice";
import { useBodyScroll } from "./use-body-scroll";
import { useFlash } from "./use-flash";
import { useLayerMeasurements } from "./use-layer-measurements";

interface ScreenViewProps {
  engine: PlayEngine;
  layer: ScreenLayer;
  viewport: Size;
  isActive: boolean;
}

/** The pictures that must be decoded before the screen is shown. */
function listPictureKeys(engine: PlayEngine, layout: ScreenLayout): string[] {
  const floatingBoxes = layout.boxes.filter(({ region }) => region === "floating");
  const toggledBoxes = layout.boxes.filter(({ hotspot }) =>
    isToggled(engine.getControlValues(), hotspot),
  );
  return [
    ...listRegions(layout),
    ...floatingBoxes.map(({ hotspot }) => `floating:${hotspot.id}`),
    ...toggledBoxes.map(({ hotspot }) => `toggle:${hotspot.id}`),
  ];
}

/** One screen: a scrolling body between its fixed bars. */
export function ScreenView({ engine, layer, viewport, isActive }: ScreenViewProps): ReactNode {
  const { screen, overlay } = layer;
  const layout = layOutLayer(layer, viewport);
  const { width, frameLeft, frameTop, frameHeight, headerHeight, footerHeight } = layout;
  const { scrollViewProps, visibleRange, getOffset } = useBodyScroll(engine, layer, layout);
  const { isSettled, fillStyle } = useLayerMeasurements(engine, layer, layout);
  const backgroundColor = overlay ? undefined : "#ffffff";
  const takesInput = isActive || isModelessLayer(layer);
  const readyPictureKeys = useRef(new Set<string>());
  const [appearancesById, setAppearancesById] = useState<Record<string, FloatingAppearance>>({});
  const [reveal, startReveal] = useFlash<{ edges: Edge[]; scrollOffset: number }>();

  function reportIfReady(): void {
    const isDecoded = listPictureKeys(engine, layout).every((key) =>
      readyPictureKeys.current.has(key),
    );
    if (isDecoded && isSettled) engine.markLayerReady(layer.key);
  }

  function markPictureReady(key: string): void {
    readyPictureKeys.current.add(key);
    reportIfReady();
  }

  function markBodyReady(hasFailed: boolean): void {
    engine.setLayerFailed(layer.key, hasFailed);
    markPictureReady("body");
  }

  // A live update can remove the one bar that was still loading.
  useEffect(reportIfReady);
  usePlayEvent(engine, (event) => {
    if (event.type === "reveal" && event.layerKey === layer.key)
      startReveal({ edges: event.glowingEdges, scrollOffset: getOffset() });
  });

  const listBoxes = (region: HotspotBox["region"]): HotspotBox[] =>
    layout.boxes.filter((box) => box.region === region && (takesInput || isControl(box.hotspot)));

  function renderHotspot(box: HotspotBox): ReactNode {
    const { id } = box.hotspot;
    return (
      <HotspotView
        key={id}
        engine={engine}
        layer={layer}
        layout={layout}
        box={box}
        isInteractive={takesInput && !engine.isPassive}
        floatingAppearance={box.region === "floating" ? appearancesById[id] : undefined}
        onPictureReady={(picture) => markPictureReady(`${picture}:${id}`)}
      >
        {reveal && takesInput && (
          <HotspotFlash
            key={reveal.key}
            box={box}
            layout={layout}
            scrollOffset={reveal.value.scrollOffset}
          />
        )}
      </HotspotView>
    );
  }

  return (
    <PlainView
      style={{
        left: frameLeft,
        top: frameTop,
        width,
        height: frameHeight,
        overflow: "hidden",
        backgroundColor,
      }}
    >
      {listBoxes("header").map(renderHotspot)}
      <ScrollView
        {...scrollViewProps}
        role="group"
        aria-label={getScreenLabel(screen)}
        tabIndex={isActive ? 0 : -1}
        scrollEnabled={!engine.isPassive && engine.getScene().phase !== "dragging"}
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        style={styles.body}
      >
        <PictureSlice
          image={screen}
          width={width}
          edge="top"
          visibleRange={visibleRange}
          style={{ height: layout.contentHeight }}
          onReady={markBodyReady}
        >
          {listBoxes("floating").map(({ hotspot }) => (
            <FloatingPatch
              key={hotspot.id}
              layer={layer}
              layout={layout}
              hotspot={hotspot}
              onMeasure={(appearance) =>
                setAppearancesById((current) => ({ ...current, [hotspot.id]: appearance }))
              }
            />
          ))}
          {listBoxes("body").map(renderHotspot)}
        </PictureSlice>
      </ScrollView>
      {fillStyle && <PlainView pointerEvents="none" style={fillStyle} />}
      {headerHeight > 0 && (
        <PictureSlice
          image={screen}
          width={width}
          edge="top"
          visibleRange={{ ...visibleRange, y: 0 }}
          style={{ position: "absolute", top: 0, height: headerHeight }}
          backgroundColor={backgroundColor}
          onReady={() => markPictureReady("header")}
        />
      )}
      {footerHeight > 0 && (
        <PictureSlice
          image={screen}
          width={width}
          edge="bottom"
          visibleRange={{ ...visibleRange, y: 1 - visibleRange.h }}
          style={{ position: "absolute", bottom: 0, height: footerHeight }}
          backgroundColor={backgroundColor}
          onReady={() => markPictureReady("footer")}
        />
      )}
      {listBoxes("footer").map(renderHotspot)}
      {listBoxes("floating").map(renderHotspot)}
      {reveal?.value.edges.map((edge) => (
        <EdgeGlow key={`${edge}-${reveal.key}`} edge={edge} layout={layout} />
      ))}
    </PlainView>
  );
}

const styles = StyleSheet.create({ body: { _web: { overscrollBehaviorY: "none" } } });
