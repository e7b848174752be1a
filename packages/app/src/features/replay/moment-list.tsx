import { FlashList } from "@shopify/flash-list";
import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import { isGoalArrival, isTaskStart } from "@taptrail/core/results/chapters";
import { formatClock } from "@taptrail/core/results/describe";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import { findEventHotspot } from "@taptrail/core/results/replay-timeline";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Flag from "lucide-react-native/icons/flag";
import Hand from "lucide-react-native/icons/hand";
import Pointer from "lucide-react-native/icons/pointer";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS, type Tone } from "@/ui/theme/tokens";
import { useReplayState } from "./use-replay-player";
import type { Recording } from "./waveform";

interface Moment {
  t: number;
  label: string;
  /** A chapter has a `result` in place of an icon. */
  icon?: LucideIcon;
  result?: string;
  tone?: Tone;
}

const SWIPE_LABELS: Record<string, string> = {
  "swipe-left": "Swiped left",
  "swipe-right": "Swiped right",
};

function describeEvent(
  event: SessionEvent,
  prototype: Prototype,
  steps: TestStep[],
): Moment | null {
  const { t, type, screenId, cause } = event;
  const name = findScreen(prototype, screenId)?.name;
  const hotspot = findEventHotspot(prototype, event, [screenId]);
  if (isTaskStart(event)) return { t, label: `Started on ${name}`, icon: Flag };
  if (event.isMiss) return { t, label: "Missed tap", icon: CircleX, tone: "danger" };
  const control = hotspot?.label && `“${hotspot.label}”`;
  if (type === "input")
    return { t, label: `Typed in ${control || "a field"}`, icon: TextCursorInput };
  if (hotspot?.target.type === "toggle")
    return { t, label: `Flipped ${control || "a switch"}`, icon: ToggleRight };
  if (type === "swipe")
    return { t, label: SWIPE_LABELS[hotspot?.trigger ?? ""] ?? `Swiped ${name} away`, icon: Hand };
  if (type === "tap" && control) return { t, label: `Tapped ${control}`, icon: Pointer };
  if (type !== "navigate" || cause === "dismiss") return null;
  if (isGoalArrival(steps, event))
    return { t, label: `Reached ${name}`, icon: CircleCheck, tone: "success" };
  if (cause === "restart") return { t, label: "Restarted", icon: RotateCcw };
  if (cause === "back") return { t, label: `Back to ${name}`, icon: ArrowLeft };
  return { t, label: `Opened ${name}`, icon: ArrowRight };
}

function listMoments({ events, steps, chapters }: Recording, prototype: Prototype): Moment[] {
  return chapters.flatMap(({ t, title, result, isTask, stepIndex }) => {
    const moments = events
      .filter((event) => isTask && event.stepIndex === stepIndex)
      .flatMap((event) => describeEvent(event, prototype, steps) ?? []);
    return chapters.length > 1 ? [{ t, label: title, result }, ...moments] : moments;
  });
}

interface MomentRowProps {
  moment: Moment;
  isCurrent: boolean;
  player: ReplayPlayer;
}

const MomentRow = memo(function MomentRow({
  moment,
  isCurrent,
  player,
}: MomentRowProps): ReactNode {
  const { t, label, icon, tone, result } = moment;
  const { controlHeight } = useDensity();
  return (
    <Touchable
      label={`${label} at ${formatClock(t)}`}
      onPress={() => player.seek(t)}
      style={[styles.moment(controlHeight), isCurrent && styles.current]}
    >
      {icon && <Icon icon={icon} tone={tone ?? "muted"} size={16} />}
      <Column gap={0} fill style={!icon && styles.chapter}>
        <Text tone={tone} font={icon ? "regular" : "medium"} numberOfLines={icon ? 1 : 2}>
          {label}
        </Text>
        {result ? (
          <Text size="small" tone="muted" numberOfLines={3}>
            {result}
          </Text>
        ) : null}
      </Column>
      <Text size="small" tone="muted" isTabular>
        {formatClock(t)}
      </Text>
    </Touchable>
  );
});

interface MomentListProps {
  player: ReplayPlayer;
  recording: Recording;
  prototype: Prototype;
}

/** The session's chapters, changes of screen, gestures and missed taps. Pressing one seeks to it. */
export function MomentList({ player, recording, prototype }: MomentListProps): ReactNode {
  const moments = useMemo(() => listMoments(recording, prototype), [recording, prototype]);
  const passedCount = useReplayState(
    player,
    ({ t }) => moments.filter((moment) => moment.t <= t).length,
  );
  return (
    <FlashList
      data={moments}
      extraData={passedCount}
      contentContainerStyle={{ padding: 8 }}
      // Recycled cells would be out of order for the Tab key and for screen readers.
      maxItemsInRecyclePool={0}
      renderItem={({ item, index }) => (
        <MomentRow moment={item} isCurrent={index === passedCount - 1} player={player} />
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  moment: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    _web: { outlineOffset: -2 },
  }),
  chapter: { paddingVertical: 8 },
  current: { backgroundColor: theme.colors.selected },
}));
