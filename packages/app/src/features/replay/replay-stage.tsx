import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Size } from "@taptrail/core/geometry/rect";
import { fitViewport } from "@taptrail/core/play/viewport";
import { findItemAt } from "@taptrail/core/results/chapters";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import type { SessionEvent, TimedViewport } from "@taptrail/protocol/sessions";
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
}

function findNearestTap(taps: SessionEvent[], t: number): SessionEvent | undefined {
  const getDistance = (tap: SessionEvent): number => Math.abs(tap.t - t);
  return taps
    .filter((tap) => getDistance(tap) <= FINGER_VISIBLE_MS)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Marks the tap or swipe at the current time, also while paused or scrubbing. */
function Finger({ player, taps }: FingerProps): ReactNode {
  const { engine } = player;
  const tap = useReplayState(player, ({ t }) => findNearestTap(taps, t));
  useSyncExternalStore(engine.subscribe, engine.getHistory);
  const point =
    tap &&
    engine.projectPoint({
      screenId: tap.screenId,
      hotspotId: tap.hotspotId,
      x: tap.x ?? 0,
      y: tap.y ?? 0,
    });
  if (!tap || !point) return null;
  const { x, y } = point;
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
  /** The tester's viewport over time. It is scaled down to fit, which keeps what they could see. */
  viewports: TimedViewport[];
  /** Applies when `viewports` is empty. */
  defaultViewport: Size;
  /** Drawn over the prototype, inside its frame. */
  children: ReactNode;
}

export function ReplayStage({
  player,
  events,
  viewports,
  defaultViewport,
  children,
}: ReplayStageProps): ReactNode {
  const [area, setArea] = useState<Size | null>(null);
  const [layoutCount, setLayoutCount] = useState(0);
  const viewport = useReplayState(player, ({ t }) => findItemAt(viewports, t)) ?? defaultViewport;
  const taps = useMemo(
    () => events.filter(({ type }) => type === "tap" || type === "swipe"),
    [events],
  );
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
        <View
          testID="replay-frame"
          style={styles.frame}
          onLayout={() => setLayoutCount((count) => count + 1)}
        >
          <PlaySurface engine={player.engine} size={size} />
          {/* The engine projects points by its new size only after a layout. */}
          <Finger key={layoutCount} player={player} taps={taps} />
          {children}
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
