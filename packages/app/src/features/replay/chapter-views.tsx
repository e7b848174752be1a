import { findItemAt, type Chapter } from "@taptrail/core/results/chapters";
import { formatClock } from "@taptrail/core/results/describe";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Select } from "@/ui/controls/select";
import { Text } from "@/ui/text";
import { useReplayState } from "./use-replay-player";

interface ChapterProps {
  player: ReplayPlayer;
  chapters: Chapter[];
}

/** Names the current chapter, and jumps to another. */
export function ChapterSelect({ player, chapters }: ChapterProps): ReactNode {
  const chapter = useReplayState(player, ({ t }) => findItemAt(chapters, t));
  const options = chapters.map(({ t, title }, index) => ({
    value: String(index),
    label: title,
    description: `From ${formatClock(t)}`,
  }));
  return (
    <Select
      label="Chapter"
      options={options}
      value={chapter ? String(chapters.indexOf(chapter)) : null}
      fill
      onChange={(index) => player.seek(chapters[Number(index)]?.t ?? 0)}
    />
  );
}

/** Covers the prototype with the question and its answer, for as long as the tester saw it. */
export function QuestionCover({ player, chapters }: ChapterProps): ReactNode {
  const chapter = useReplayState(player, ({ t }) => findItemAt(chapters, t));
  if (!chapter || chapter.isTask) return null;
  return (
    <View style={styles.cover}>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, justifyContent: "center", gap: 12, padding: 16 }}
      >
        <Text tone="muted" isCentered>
          {chapter.title}
        </Text>
        <Text size="title" isCentered selectable>
          {chapter.result}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: { position: "absolute", inset: 0, backgroundColor: theme.colors.page },
}));
