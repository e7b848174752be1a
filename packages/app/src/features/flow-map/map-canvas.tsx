import { fitMap, getMapScale, isSmallCanvas, zoomToNode } from "@taptrail/core/flow/camera";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import type { Size } from "@taptrail/core/geometry/rect";
import Layers from "lucide-react-native/icons/layers";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useCommands } from "@/layout/command-registry";
import { CameraLayer } from "@/ui/camera/camera-layer";
import { useIsCompact } from "@/ui/density";
import { Row } from "@/ui/stack";
import { listZoomCommands, ZoomControls } from "@/ui/zoom-controls";
import { MapContent } from "./map-content";
import { MapSurface } from "./map-surface";
import { MapToolbar } from "./map-toolbar";
import { useFlowLayout } from "./use-flow-layout";
import { useMapCamera } from "./use-map-camera";
import { useNodeInteraction } from "./use-node-interaction";

export function MapCanvas({ viewport }: { viewport: Size }): ReactNode {
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const [showsRepeats, setShowsRepeats] = useState(false);
  // The keyboard changes only the height of `viewport`, and must not rearrange the screens.
  const [canvas, setCanvas] = useState(viewport);
  if (canvas.width !== viewport.width) setCanvas(viewport);
  const layout = useFlowLayout(canvas, showsRepeats);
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

  const hasSingleToolbar = isSmallCanvas(canvas);
  const zoomControls = <ZoomControls zoom={getMapScale(view)} {...zoomActions} />;
  return (
    <>
      <MapToolbar
        nodes={layout.nodes}
        toggleCommand={toggleRepeats}
        isToggled={showsRepeats}
        zoomControls={hasSingleToolbar ? zoomControls : null}
        onMatch={showMatch}
      />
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
      {!hasSingleToolbar && (
        <Row style={styles.zoomControls(isCompact ? 0 : insets.bottom)}>{zoomControls}</Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoomControls: (bottomInset: number) => ({
    position: "absolute",
    right: 16,
    bottom: 16 + bottomInset,
  }),
});
