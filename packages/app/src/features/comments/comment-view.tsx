import { describeCommentTime, getCommenterName } from "@taptrail/core/comments/threads";
import type { ThreadComment } from "@taptrail/protocol/comments";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { usePermission } from "@/data/page-scope";
import { PersonAvatar } from "@/ui/avatar";
import { compactCommands } from "@/ui/command";
import { confirmAction } from "@/ui/overlays/confirm";
import { MenuButton } from "@/ui/overlays/menu";
import { showErrorToast } from "@/ui/overlays/toast";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useCommentAction, useIsCommentQueued } from "./use-threads";

/** Anyone with a link can type any name, so a visitor's always carries its mark. */
export function CommenterName({ comment }: { comment: ThreadComment }): ReactNode {
  return (
    <Row gap={6} style={styles.shrinking}>
      <Text font="medium" numberOfLines={1} style={styles.shrinking}>
        {getCommenterName(comment)}
      </Text>
      {comment.isVisitor && <Pill tone="shared" label="Visitor" />}
    </Row>
  );
}

interface CommentViewProps {
  comment: ThreadComment;
  now: number;
  onEdit(): void;
}

export function CommentView({ comment, now, onEdit }: CommentViewProps): ReactNode {
  const canDeleteAny = usePermission("content.write");
  const isQueued = useIsCommentQueued(comment.id);
  const queueAction = useCommentAction();
  const name = getCommenterName(comment);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete this comment?",
      message: "It goes for everyone and can't be restored. The other comments in the thread stay.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await queueAction({ type: "delete", id: comment.id }).catch(showErrorToast);
  }

  const commands = compactCommands([
    comment.isOwn && { id: "edit-comment", label: "Edit", icon: Pencil, run: onEdit },
    (comment.isOwn || canDeleteAny) && {
      id: "delete-comment",
      label: "Delete",
      icon: Trash2,
      isDestructive: true,
      run: confirmDeletion,
    },
  ]);
  return (
    <Column role="article" gap={6}>
      <Row>
        <PersonAvatar name={name} size={28} />
        <Column gap={0} fill>
          <CommenterName comment={comment} />
          <Text size="caption" tone="muted">
            {isQueued ? "Waiting to be sent" : describeCommentTime(comment, now)}
          </Text>
        </Column>
        {commands.length > 0 && <MenuButton title={`${name}'s comment`} commands={commands} />}
      </Row>
      <Text selectable>{comment.text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
