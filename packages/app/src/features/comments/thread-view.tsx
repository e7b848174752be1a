import { describeAudience, getLastComment, listComments } from "@taptrail/core/comments/threads";
import type { Thread } from "@taptrail/protocol/comments";
import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useState, type ReactNode } from "react";
import { useIsForeground } from "@/features/play/use-is-foreground";
import { generateId } from "@/platform/generate-id";
import { Button } from "@/ui/controls/button";
import { showErrorToast } from "@/ui/overlays/toast";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { CommentForm } from "./comment-form";
import { CommentView } from "./comment-view";
import { EarlierImageButton } from "./earlier-image-button";
import { AudiencePill } from "./thread-row";
import { useCommentAction } from "./use-threads";

function useMarkAsRead(thread: Thread): void {
  const queueAction = useCommentAction();
  const isSeen = useIsForeground() && thread.isUnread;
  const { id } = getLastComment(thread);
  useEffect(() => {
    if (isSeen) queueAction({ type: "read", id }).catch(showErrorToast);
  }, [queueAction, isSeen, id]);
}

export function ThreadView({ thread }: { thread: Thread }): ReactNode {
  const { id, isResolved } = thread;
  const queueAction = useCommentAction();
  const now = useNow();
  const [editedId, setEditedId] = useState<string | null>(null);
  const comments = listComments(thread);
  const editedComment = comments.find((comment) => comment.id === editedId);
  const audience = describeAudience(thread.link);
  const stopEditing = (): void => setEditedId(null);
  useMarkAsRead(thread);

  return (
    <Column gap={16}>
      <Row>
        <Row gap={6} fill>
          <AudiencePill link={thread.link} />
          {isResolved && <Pill tone="success" label="Resolved" />}
        </Row>
        <Button
          icon={isResolved ? RotateCcw : Check}
          label={isResolved ? "Reopen" : "Resolve"}
          onPress={() =>
            queueAction({ type: "resolve", id, isResolved: !isResolved }).catch(showErrorToast)
          }
        />
      </Row>
      {thread.text === "" && (
        <Text size="small" tone="muted">
          The first comment was deleted.
        </Text>
      )}
      {comments.map((comment) => (
        <CommentView
          key={comment.id}
          comment={comment}
          now={now}
          onEdit={() => setEditedId(comment.id)}
        />
      ))}
      <EarlierImageButton thread={thread} />
      {editedComment ? (
        <CommentForm
          key={editedComment.id}
          draftKey={`comment-edit/${editedComment.id}`}
          label="Your comment"
          submitLabel="Save"
          audience={audience}
          initialText={editedComment.text}
          autoFocus
          onSubmit={(text) =>
            queueAction({ type: "edit", id: editedComment.id, text }).then(stopEditing)
          }
          onCancel={stopEditing}
        />
      ) : (
        <CommentForm
          draftKey={`comment-reply/${id}`}
          label="Reply"
          submitLabel={isResolved ? "Post and reopen" : "Post"}
          audience={audience}
          onSubmit={(text) => queueAction({ type: "reply", id: generateId(), threadId: id, text })}
        />
      )}
    </Column>
  );
}
