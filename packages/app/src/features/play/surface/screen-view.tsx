import type { ScreenRegion } from "@taptrail/core/geometry/anchor";
import type { Size } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getScreenLabel } from "@taptrail/core/play/labels";
import { layOutScreen, listRegions } from "@taptrail/core/play/layout";
import { getFillColor } from "@taptrail/core/play/pixels";
import type { Edge } from "@taptrail/core/play/reveal";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "@/ui/plain-view";
import { usePlayEvent } from "../use-play-event";
import { EdgeGlow } from "./effects";
import { HotspotButtons } from "./hotspot-buttons";
import { PictureSlice } from "./picture-slice";
import { useBodyScroll } from "./use-body-scroll";
import { useFlash } from "./use-flash";
import { usePixels } from "./use-pixels";

interface ScreenViewProps {
  engine: PlayEngine;
  layer: ScreenLayer;
  viewport: Size;
  isActive: boolean;
}

/** One screen: a scrolling body between its fixed bars. */
export function ScreenView({ engine, layer, viewport, isActive }: ScreenViewProps): ReactNode {
  const { screen, alignment } = layer;
  const layout = layOutScreen(screen, viewport, alignment);
  const { width, frameTop, frameHeight, headerHeight, footerHeight } = layout;
  const { scrollViewProps, visibleRange } = useBodyScroll(engine, layer, layout);
  const pixels = usePixels(engine, layer, layout);
  const backgroundColor = alignment === "fill" ? getFillColor(pixels, screen) : undefined;
  const readyRegions = useRef(new Set<ScreenRegion>());
  const [reveal, startReveal] = useFlash<Edge[]>();

  function reportIfReady(): void {
    const isReady = listRegions(layout).every((region) => readyRegions.current.has(region));
    if (isReady) engine.markLayerReady(layer.key);
  }

  function markRegionReady(region: ScreenRegion): void {
    readyRegions.current.add(region);
    reportIfReady();
  }

  // A live update can remove the one bar that was still loading.
  useEffect(reportIfReady);
  usePlayEvent(engine, (event) => {
    if (event.type === "reveal" && event.layerKey === layer.key) startReveal(event.glowingEdges);
  });

  const buttonProps = { engine, boxes: isActive ? layout.boxes : [], flashKey: reveal?.key };
  return (
    <PlainView style={{ top: frameTop, height: frameHeight, overflow: "hidden", backgroundColor }}>
      <HotspotButtons {...buttonProps} region="header" />
      <ScrollView
        {...scrollViewProps}
        role="group"
        aria-label={getScreenLabel(screen)}
        tabIndex={isActive ? 0 : -1}
        scrollEnabled={!engine.isPassive}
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
          onReady={() => markRegionReady("body")}
        >
          <HotspotButtons {...buttonProps} region="body" />
        </PictureSlice>
      </ScrollView>
      {headerHeight > 0 && (
        <PictureSlice
          image={screen}
          width={width}
          edge="top"
          visibleRange={{ ...visibleRange, y: 0 }}
          style={{ position: "absolute", top: 0, height: headerHeight }}
          backgroundColor={backgroundColor}
          onReady={() => markRegionReady("header")}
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
          onReady={() => markRegionReady("footer")}
        />
      )}
      <HotspotButtons {...buttonProps} region="footer" />
      {reveal?.value.map((edge) => (
        <EdgeGlow key={`${edge}-${reveal.key}`} edge={edge} layout={layout} />
      ))}
    </PlainView>
  );
}

const styles = StyleSheet.create({ body: { _web: { overscrollBehaviorY: "none" } } });
