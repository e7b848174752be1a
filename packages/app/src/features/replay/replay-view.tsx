import type { Prototype } from "@taptrail/core/play/prototype";
import { formatCount, formatRelativeTime } from "@taptrail/core/text/format";
import type { Test } from "@taptrail/protocol/entities/test";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import MicOff from "lucide-react-native/icons/mic-off";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { CardBody, Divider } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useIsLandscapePhone } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { LAYOUT } from "@/ui/theme/tokens";
import { MomentList } from "./moment-list";
import { ReplayBar } from "./replay-bar";
import type { SessionDetails } from "./replay-queries";
import { ReplayStage } from "./replay-stage";
import { useReplayAudio } from "./use-replay-audio";
import { useReplayPlayer } from "./use-replay-player";

/** The sidebar, the stage and the list of moments fit side by side from this window width. */
const MIN_INSPECTOR_WINDOW_WIDTH = 1080;

function describeVoice({ audioKey, audioTracks, consentVoice }: SessionDetails): string {
  if (audioKey === null) return consentVoice ? "No voice recording" : "Without voice";
  return audioTracks.length > 0 ? "With voice" : "Only editors and admins can hear the voice";
}

function describeTaps({ tapCount, missCount }: SessionDetails): string {
  return `${formatCount(tapCount, "tap")}, ${missCount} missed`;
}

function SessionFacts({ session }: { session: SessionDetails }): ReactNode {
  const { startedAt, viewport } = session;
  const [now] = useState(Date.now);
  const size = viewport ? ` · ${viewport.width} × ${viewport.height}` : "";
  return (
    <CardBody>
      <Column gap={4}>
        <Text font="medium">{describeTaps(session)}</Text>
        <Text
          size="small"
          tone="muted"
        >{`Started ${formatRelativeTime(startedAt, now)}${size}`}</Text>
        <Text size="small" tone="muted">
          {describeVoice(session)}
        </Text>
      </Column>
    </CardBody>
  );
}

interface ReplayViewProps {
  session: SessionDetails;
  events: SessionEvent[];
  prototype: Prototype;
  test: Test;
}

/** Replays the session as it was when this mounted, so a running one does not shift under the viewer. */
export function ReplayView({ session, events, prototype, test }: ReplayViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscapePhone();
  const hasInspector = useWindowDimensions().width >= MIN_INSPECTOR_WINDOW_WIDTH;
  const [recording] = useState(() => ({
    events,
    goalScreenId: test.goalScreenId,
    levels: session.levels,
    audioTracks: session.audioTracks,
    durationMs: Math.max(session.elapsedMs, events.at(-1)?.t ?? 0, 1),
  }));
  const player = useReplayPlayer({ ...recording, prototype, showHints: test.showHints });
  const audio = useReplayAudio(player, session.id, recording.audioTracks);
  return (
    <View style={styles.view}>
      <Column gap={0} fill style={isLandscape && styles.view}>
        <ReplayStage
          player={player}
          events={events}
          viewport={session.viewport ?? prototype.viewport}
        />
        <Column style={[styles.dock(bottom), isLandscape && styles.sideDock]}>
          {audio.status === "failed" && (
            <Notice
              tone="warning"
              icon={MicOff}
              message="Couldn't load the voice. The replay works without it."
              action={<Button variant="ghost" label="Retry" onPress={audio.retry} />}
            />
          )}
          {!hasInspector && (
            <Text
              size="caption"
              tone="muted"
            >{`${describeTaps(session)} · ${describeVoice(session)}`}</Text>
          )}
          <ReplayBar player={player} recording={recording} isLoading={audio.status === "loading"} />
        </Column>
      </Column>
      {hasInspector && (
        <View style={styles.inspector}>
          <SessionFacts session={session} />
          <Divider />
          <MomentList player={player} recording={recording} prototype={prototype} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  view: { flex: 1, flexDirection: "row" },
  dock: (bottomInset: number) => ({
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, 8),
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  }),
  sideDock: { width: LAYOUT.landscapePanelWidth, justifyContent: "center", borderTopWidth: 0 },
  inspector: {
    width: LAYOUT.inspectorWidth,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
}));
