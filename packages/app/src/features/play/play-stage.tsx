import type { Size } from "@taptrail/core/geometry/rect";
import { SCREEN_RADII } from "@taptrail/core/play/device-frame";
import { fillArea, fitViewport } from "@taptrail/core/play/viewport";
import { useKeepAwake } from "expo-keep-awake";
import { useState, useSyncExternalStore, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { THEMES } from "@/ui/theme/tokens";
import { PlaySurface, type PlaySurfaceProps } from "./play-surface";
import { useIsForeground } from "./use-is-foreground";
import { useIsFramed } from "./use-is-framed";

const FRAME_MARGIN = 24;

/** The stage is dark in both themes. */
export const STAGE_COLORS = THEMES.dark.colors;

/** A browser drops its wake lock when the tab is hidden, so this is mounted anew on each return. */
function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface PlayStageProps extends Omit<PlaySurfaceProps, "size"> {
  /** Drawn above the surface, in its coordinates. */
  children?: ReactNode;
}

/** Fills its parent with the prototype: edge to edge on a phone, and in a device frame when wide. */
export function PlayStage({ engine, onExit, children }: PlayStageProps): ReactNode {
  const { viewport } = useSyncExternalStore(engine.subscribe, engine.getPrototype);
  const isFramed = useIsFramed();
  const isForeground = useIsForeground();
  const [area, setArea] = useState<Size | null>(null);
  const screenRadius = SCREEN_RADII[viewport.kind];
  const fitFrame = ({ width, height }: Size): Size =>
    fitViewport(viewport, { width: width - 2 * FRAME_MARGIN, height: height - 2 * FRAME_MARGIN });

  return (
    <View
      testID="play-stage"
      style={styles.stage}
      // A browser measures a page that another one covers as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
    >
      {area && (
        <View style={isFramed && styles.frame(screenRadius)}>
          <PlaySurface
            engine={engine}
            size={isFramed ? fitFrame(area) : fillArea(viewport, area)}
            onExit={onExit}
          />
          {children}
          {isFramed && <View pointerEvents="none" style={styles.rim(screenRadius)} />}
        </View>
      )}
      {isForeground && <WakeLock />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: STAGE_COLORS.sidebar,
  },
  frame: (borderRadius: number) => ({
    overflow: "hidden",
    borderRadius,
    backgroundColor: "#000000",
    boxShadow: `0 0 0 10px #000000, 0 0 0 11.5px ${STAGE_COLORS.outline}`,
  }),
  // Covers the light fringe that clipping leaves at the corners.
  rim: (borderRadius: number) => ({
    position: "absolute",
    inset: 0,
    borderRadius,
    borderWidth: 1,
    borderColor: "#000000",
  }),
});
