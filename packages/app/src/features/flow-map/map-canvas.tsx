import { fitMap, getMapScale, zoomToNode } from "@taptrail/core/flow/camera";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import type { Size } from "@taptrail/core/geometry/rect";
import Layers from "lucide-react-native/icons/layers";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useCommands } from "@/layout/command-registry";
import { CameraLayer } from "@/ui/camera/camera-layer";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Row } from "@/ui/stack";
import { RADIUS } from "@/ui/theme/tokens";
import { listZoomCommands, ZoomControls } from "@/ui/zoom-controls";
import { MapContent } from "./map-content";
import { MapSearch } from "./map-search";
import { MapSurface } from "./map-surface";
import { useFlowLayout } from "./use-flow-layout";
import { useMapCamera } from "./use-map-camera";
import { useNodeInteraction } from "./use-node-interaction";

export function MapCanvas({ viewport }: { viewport: Size }): ReactNode {
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscapePhone();
  const insets = useSafeAreaInsets();
  const [showsRepeats, setShowsRepeats] = useState(false);
  const layout = useFlowLayout(viewport, showsRepeats);
  const camera = useMapCamera(layout, viewport);
  const view = useDeferredValue(useStore(camera.store).view);
  const { handlers, hoveredId, focusedId, setIsPanning } = useNodeInteraction(layout, camera);
  const [matchId, setMatchId] = useState<string | null>(null);

  const zoomActions = {
    zoomBy: camera.zoomBy,
    zoomToFit: () =>
      camera.animateTo((current) => {
        "worklet";
        return fitMap(current.layout);
      }),
  };
  const toggleRepeats = layout.edges.some((edge) => edge.isRepeat) && {
    id: "toggle-shared-links",
    label: showsRepeats ? "Hide shared hotspots" : "Show shared hotspots",
    icon: Layers,
    shortcuts: ["l"],
    run: () => setShowsRepeats(!showsRepeats),
  };
  useCommands("Flow map", [...listZoomCommands(zoomActions), toggleRepeats]);

  function showMatch(node: FlowNode | undefined): void {
    setMatchId(node?.screen.id ?? null);
    if (!node) return;
    camera.animateTo((current) => {
      "worklet";
      return zoomToNode(current, node);
    });
  }

  const ToggleControl = isCompact ? IconButton : Button;
  return (
    <>
      <Row pointerEvents="box-none" style={styles.topControls}>
        <MapSearch nodes={layout.nodes} onMatch={showMatch} />
        {toggleRepeats && (
          <Row style={styles.toggleBackground}>
            <ToggleControl
              variant="secondary"
              icon={Layers}
              label={toggleRepeats.label}
              tone={showsRepeats ? "shared" : "text"}
              onPress={toggleRepeats.run}
            />
          </Row>
        )}
      </Row>
      <MapSurface
        camera={camera}
        onPanningChange={setIsPanning}
        onBackgroundPress={() => handlers.onHover(null)}
      >
        <CameraLayer camera={camera} view={view} pointerEvents="box-none">
          <MapContent
            layout={layout}
            view={view}
            activeId={hoveredId ?? focusedId ?? matchId}
            focusedId={focusedId}
            showsRepeats={showsRepeats}
            handlers={handlers}
          />
        </CameraLayer>
      </MapSurface>
      <Row style={styles.zoomControls(isCompact && !isLandscape ? 0 : insets.bottom)}>
        <ZoomControls zoom={getMapScale(view)} {...zoomActions} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  toggleBackground: { borderRadius: RADIUS.control, backgroundColor: theme.colors.card },
  topControls: {
    position: "absolute",
    zIndex: 1,
    top: 12,
    left: 16,
    right: 16,
    justifyContent: "space-between",
  },
  zoomControls: (bottomInset: number) => ({
    position: "absolute",
    right: 16,
    bottom: 16 + bottomInset,
  }),
}));
