import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Size } from "@taptrail/core/geometry/rect";
import { projectImagePoint } from "@taptrail/core/play/hit-test";
import { getScrollOffset, layOutScreen } from "@taptrail/core/play/layout";
import { fitViewport } from "@taptrail/core/play/viewport";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import { useMemo, useState, useSyncExternalStore, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlaySurface } from "@/features/play/play-surface";
import { DotGrid } from "@/ui/dot-grid";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import { useReplayState } from "./use-replay-player";

const STAGE_MARGIN = 16;
const FINGER_SIZE = 28;

/** The finger shows this long before and after its tap, since a hit changes the screen at once. */
const FINGER_VISIBLE_MS = 450;

interface FingerProps {
  player: ReplayPlayer;
  taps: SessionEvent[];
  size: Size;
}

function findNearestTap(taps: SessionEvent[], t: number): SessionEvent | undefined {
  const getDistance = (tap: SessionEvent): number => Math.abs(tap.t - t);
  return taps
    .filter((tap) => getDistance(tap) <= FINGER_VISIBLE_MS)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Marks the tap at the current time, also while paused or scrubbing. */
function Finger({ player, taps, size }: FingerProps): ReactNode {
  const { engine } = player;
  const tap = useReplayState(player, ({ t }) => findNearestTap(taps, t));
  const { layers, activeLayerKey } = useSyncExternalStore(engine.subscribe, engine.getScene);
  const history = useSyncExternalStore(engine.subscribe, engine.getHistory);
  const layer = layers.find(({ key }) => key === activeLayerKey);
  if (layer?.type !== "screen" || tap?.screenId !== layer.screen.id) return null;
  const layout = layOutScreen(layer.screen, size, layer.alignment);
  const scrollOffset = getScrollOffset(layout, history.at(-1)?.scrollY ?? 0);
  const { x, y } = projectImagePoint(layout, scrollOffset, { x: tap.x ?? 0, y: tap.y ?? 0 });
  return (
    <PlainView
      testID="replay-finger"
      pointerEvents="none"
      style={{ position: "absolute", left: x - FINGER_SIZE / 2, top: y - FINGER_SIZE / 2 }}
    >
      <View style={styles.finger(tap.isMiss ? MARK_COLORS.unlinked : MARK_COLORS.hotspot)} />
    </PlainView>
  );
}

interface ReplayStageProps {
  player: ReplayPlayer;
  events: SessionEvent[];
  /** The tester's viewport. It is scaled down to fit, which keeps what the tester could see. */
  viewport: Size;
}

export function ReplayStage({ player, events, viewport }: ReplayStageProps): ReactNode {
  const [area, setArea] = useState<Size | null>(null);
  const taps = useMemo(() => events.filter((event) => event.type === "tap"), [events]);
  const size =
    area &&
    fitViewport(viewport, {
      width: area.width - 2 * STAGE_MARGIN,
      height: area.height - 2 * STAGE_MARGIN,
    });
  return (
    <View
      testID="replay-stage"
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
    >
      <DotGrid />
      {size && (
        <View style={styles.frame}>
          <PlaySurface engine={player.engine} size={size} />
          <Finger player={player} taps={taps} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.field,
  },
  finger: (color: string) => ({
    width: FINGER_SIZE,
    height: FINGER_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: MARK_COLORS.halo,
    backgroundColor: `${color}b3`,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.35)",
  }),
}));
