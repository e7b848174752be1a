import type { CommentSpot } from "@taptrail/core/comments/play-pins";
import { describeAudience, getThreadTitle } from "@taptrail/core/comments/threads";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { generateId } from "@/platform/generate-id";
import { FormScrollView } from "@/platform/keyboard";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { IconButton } from "@/ui/controls/button";
import { useIsLandscapePhone } from "@/ui/density";
import { Sheet } from "@/ui/overlays/sheet";
import { Row } from "@/ui/stack";
import { LoadFailure } from "@/ui/states";
import { Text } from "@/ui/text";
import { LAYOUT } from "@/ui/theme/tokens";
import { CommentForm } from "./comment-form";
import { SpotBanner } from "./spot-crop";
import { ThreadList } from "./thread-list";
import { ThreadView } from "./thread-view";
import type { CommentSelection } from "./use-comment-selection";
import { useCommentAction, useThreads } from "./use-threads";

const SHEET_CROP_HEIGHT = 96;

export const COMMENT_HINT = `${HAS_COARSE_POINTER ? "Tap" : "Click"} a spot to comment`;

function NewThreadForm({
  spot,
  onDone,
}: {
  spot: CommentSpot;
  onDone(threadId?: string): void;
}): ReactNode {
  const queueAction = useCommentAction();

  async function postThread(text: string): Promise<void> {
    const id = generateId();
    await queueAction({ ...spot, type: "create", id, text });
    onDone(id);
  }

  return (
    <CommentForm
      draftKey={`comment-new/${spot.screenId}`}
      label="Add a comment"
      submitLabel="Post"
      audience={describeAudience(null)}
      autoFocus
      onSubmit={postThread}
      onCancel={onDone}
    />
  );
}

function SelectionView({ selection }: { selection: CommentSelection }): ReactNode {
  const { thread, newSpot, selectThread } = selection;
  if (newSpot)
    return <NewThreadForm key={JSON.stringify(newSpot)} spot={newSpot} onDone={selectThread} />;
  return thread && <ThreadView key={thread.id} thread={thread} />;
}

function getTitle({ thread, newSpot }: CommentSelection): string {
  if (newSpot) return "New comment";
  return thread ? getThreadTitle(thread) : "On this screen";
}

/** Where there is no panel, a screen whose threads failed to load would seem to have none. */
export function CommentLoadFailure(): ReactNode {
  const { isLoaded, error, refetch } = useThreads();
  if (isLoaded || !error) return null;
  return (
    <View style={styles.failureBar}>
      <View style={styles.failure}>
        <LoadFailure subject="the comments" onRetry={refetch} />
      </View>
    </View>
  );
}

/** The phone's form of the panel. It may cover the pin, so it shows the spot itself. */
export function CommentSheet({ selection }: { selection: CommentSelection }): ReactNode {
  const pin = selection.newSpot ?? selection.thread;
  const screen = useProject((view) => view.screensById.get(pin?.screenId ?? ""));
  const isLandscape = useIsLandscapePhone();
  if (!pin || !screen) return null;
  const banner = <SpotBanner image={screen} point={pin} maxHeight={SHEET_CROP_HEIGHT} />;
  return (
    <Sheet title={getTitle(selection)} onClose={() => selection.selectThread()}>
      {!isLandscape && banner}
      <SelectionView selection={selection} />
      {/* In landscape a leading banner would push the comment out of view. */}
      {isLandscape && banner}
    </Sheet>
  );
}

/** A full-height column with the selection, or else the threads of the screen `screenId`. */
export function CommentPanel({
  selection,
  screenId,
}: {
  selection: CommentSelection;
  screenId: string;
}): ReactNode {
  const hasSelection = Boolean(selection.newSpot ?? selection.thread);
  return (
    <View role="complementary" aria-label="Comments" style={styles.panel}>
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} font="medium">
          {getTitle(selection)}
        </Text>
        {hasSelection && (
          <IconButton icon={X} label="Close" tone="muted" onPress={selection.selectThread} />
        )}
      </Row>
      {hasSelection ? (
        <FormScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            <SelectionView selection={selection} />
          </View>
        </FormScrollView>
      ) : (
        <ThreadList
          screenId={screenId}
          emptyDescription={`${COMMENT_HINT}.`}
          onOpen={(thread) => selection.selectThread(thread.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    width: LAYOUT.inspectorWidth,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.page,
  },
  header: {
    minHeight: 48,
    justifyContent: "space-between",
    paddingLeft: 16,
    paddingRight: 8,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  content: { padding: 16 },
  failureBar: { alignItems: "center", padding: 8, backgroundColor: theme.colors.page },
  failure: { width: "100%", maxWidth: LAYOUT.landscapeSheetWidth },
}));
