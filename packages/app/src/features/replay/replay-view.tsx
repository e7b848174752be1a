import type { Prototype } from "@taptrail/core/play/prototype";
import { insertTaskStarts, listChapters } from "@taptrail/core/results/chapters";
import { sumCounts } from "@taptrail/core/results/visits";
import { formatCount, formatRelativeTime } from "@taptrail/core/text/format";
import type { Test } from "@taptrail/protocol/entities/test";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { usePermission } from "@/data/page-scope";
import { useNotes } from "@/features/results/excerpts/excerpt-queries";
import { CardBody, Divider } from "@/ui/card";
import { useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { LoadFailure } from "@/ui/states";
import { Text } from "@/ui/text";
import { LAYOUT } from "@/ui/theme/tokens";
import { ChapterSelect, QuestionCover } from "./chapter-views";
import { MomentList } from "./moment-list";
import { ReplayBar } from "./replay-bar";
import { AddNoteButton, NotesButton, SessionNotes } from "./replay-notes";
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

function describeTaps({ attempts }: SessionDetails): string {
  const tapCount = sumCounts(attempts.map((attempt) => attempt.tapCount));
  const missCount = sumCounts(attempts.map((attempt) => attempt.missCount));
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
  initialT: number;
}

/** Replays the session as it was when this mounted, so a running one does not shift under the viewer. */
export function ReplayView({
  session,
  events,
  prototype,
  test,
  initialT,
}: ReplayViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscapePhone();
  const hasInspector = useWindowDimensions().width >= MIN_INSPECTOR_WINDOW_WIDTH;
  const [recording] = useState(() => ({
    events: insertTaskStarts(test.steps, session.attempts, events),
    steps: test.steps,
    chapters: listChapters(test.steps, session),
    levels: session.levels,
    audioTracks: session.audioTracks,
    durationMs: Math.max(session.elapsedMs, events.at(-1)?.t ?? 0, 1),
  }));
  const player = useReplayPlayer({ ...recording, prototype, showHints: test.showHints }, initialT);
  const audio = useReplayAudio(player, session.id, recording.audioTracks);
  const canManage = usePermission("results.manage");
  const notes = useNotes(test).data?.filter(({ sessionId }) => sessionId === session.id) ?? [];
  const noteProps = { player, notes, test, prototype };
  const { chapters } = recording;
  const facts = (
    <Text
      size="caption"
      tone="muted"
    >{`${describeTaps(session)} · ${describeVoice(session)}`}</Text>
  );
  return (
    <View style={styles.view}>
      <Column gap={0} fill style={isLandscape && styles.view}>
        <ReplayStage
          player={player}
          events={events}
          viewports={session.viewports}
          defaultViewport={session.viewport ?? prototype.viewport}
        >
          <QuestionCover player={player} chapters={chapters} />
        </ReplayStage>
        <Column style={[styles.dock(bottom), isLandscape && styles.sideDock]}>
          {audio.status === "failed" && <LoadFailure subject="the voice" onRetry={audio.retry} />}
          {!hasInspector && chapters.length > 1 && facts}
          {!hasInspector && (
            <Row>
              {chapters.length > 1 ? (
                <ChapterSelect player={player} chapters={chapters} />
              ) : (
                <Column fill>{facts}</Column>
              )}
              {notes.length > 0 && <NotesButton {...noteProps} />}
              {canManage && (
                <AddNoteButton player={player} sessionId={session.id} hasLabel={false} />
              )}
            </Row>
          )}
          <ReplayBar player={player} recording={recording} isLoading={audio.status === "loading"} />
        </Column>
      </Column>
      {hasInspector && (
        <View style={styles.inspector}>
          <SessionFacts session={session} />
          <Divider />
          <MomentList player={player} recording={recording} prototype={prototype} />
          {notes.length > 0 && (
            <View style={styles.notes}>
              <ScrollView contentContainerStyle={{ padding: 8 }}>
                <SessionNotes {...noteProps} />
              </ScrollView>
            </View>
          )}
          {canManage && (
            <View style={styles.inspectorFooter(bottom)}>
              <AddNoteButton player={player} sessionId={session.id} hasLabel />
            </View>
          )}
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
  notes: { maxHeight: "40%", borderTopWidth: 1, borderColor: theme.colors.divider },
  inspectorFooter: (bottomInset: number) => ({
    padding: 8,
    paddingBottom: Math.max(bottomInset, 14),
  }),
  inspector: {
    width: LAYOUT.inspectorWidth,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
}));
