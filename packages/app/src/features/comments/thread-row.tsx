import { PIN_SIZE, PIN_TIP_RADIUS } from "@taptrail/core/comments/pin-shape";
import {
  describeAudience,
  getCommenterName,
  getLeadComment,
  summarizeThread,
} from "@taptrail/core/comments/threads";
import type { Thread } from "@taptrail/protocol/comments";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { Touchable } from "@/ui/controls/touchable";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { PinHead } from "./comment-pins";
import { CommenterName } from "./comment-view";
import { SpotCrop } from "./spot-crop";

const CROP_HEIGHT = 88;
const PIN_CORNER_RADII = { borderRadius: PIN_SIZE / 2, borderBottomLeftRadius: PIN_TIP_RADIUS };

export function AudiencePill({ link }: Pick<Thread, "link">): ReactNode {
  const { label, isPublic } = describeAudience(link);
  return <Pill icon={isPublic ? Globe : Lock} label={label} />;
}

interface ThreadRowProps {
  thread: Thread;
  now: number;
  /** Without it, the row shows its pin in place of the crop, and no screen name. */
  cropWidth?: number;
  onPress(thread: Thread): void;
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  now,
  cropWidth,
  onPress,
}: ThreadRowProps): ReactNode {
  const screen = useProject((view) => view.screensById.get(thread.screenId));
  if (!screen) return null;
  const comment = getLeadComment(thread);
  const author = getCommenterName(comment) + (comment.isVisitor ? " (visitor)" : "");
  return (
    <Touchable
      label={`${thread.isUnread ? "Unread. " : ""}${author} on ${screen.name}: ${comment.text}`}
      onPress={() => onPress(thread)}
      style={styles.row}
    >
      {cropWidth === undefined ? (
        <PinHead thread={thread} style={PIN_CORNER_RADII} />
      ) : (
        <SpotCrop image={screen} point={thread} width={cropWidth} height={CROP_HEIGHT} />
      )}
      <Column gap={4} fill>
        <Row style={styles.byline}>
          <CommenterName comment={comment} />
          {thread.isUnread && <View style={styles.unreadDot} />}
        </Row>
        <Text numberOfLines={2}>{comment.text}</Text>
        <Row gap={6} style={styles.details}>
          <AudiencePill link={thread.link} />
          <Text size="caption" tone="muted" numberOfLines={2} style={styles.summary}>
            {cropWidth !== undefined && `${screen.name} · `}
            {summarizeThread(thread, now)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    gap: 12,
    padding: 8,
    borderRadius: RADIUS.dialog,
    _web: { outlineOffset: -2 },
  },
  byline: { justifyContent: "space-between" },
  details: { flexWrap: "wrap" },
  summary: { flexShrink: 1 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors.accent,
  },
}));
