import { formatConflictValue, isConflictTruncated } from "@taptrail/core/activity/conflict-text";
import type { FeedRow } from "@taptrail/core/activity/feed-rows";
import {
  describeActivity,
  joinSentence,
  type SentencePart,
} from "@taptrail/core/activity/sentence";
import { formatTime } from "@taptrail/core/text/format";
import type { ActivityEvent } from "@taptrail/protocol/activity";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PersonAvatar } from "@/ui/avatar";
import { CopyButton } from "@/ui/controls/copy-button";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { getActivityHref } from "./activity-href";

const CHEVRON_SIZE = 16;
const LEFT_TO_RIGHT_MARK = "\u200e";

function Sentence({ parts }: { parts: SentencePart[] }): ReactNode {
  return (
    <Text size="label" tone="muted">
      {/* Keeps the word order when the sentence starts with a right-to-left name. */}
      {LEFT_TO_RIGHT_MARK}
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && " "}
          {typeof part === "string" ? (
            part
          ) : (
            <Text size="label" font="medium">
              {part.name}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

function EventLine({ event }: { event: ActivityEvent }): ReactNode {
  const isCompact = useIsCompact();
  const { parts, note } = describeActivity(event);
  const href = getActivityHref(event);
  const time = formatTime(Date.parse(event.at));
  const timeLabel = (
    <Text size="caption" tone="muted" isTabular>
      {time}
    </Text>
  );
  const avatarName = event.actorName ?? (event.verb === "visitor-commented" ? "Visitor" : "?");
  const content = (
    <>
      <View style={styles.avatar}>
        <PersonAvatar name={avatarName} size={28} />
      </View>
      <Column gap={2} fill>
        <Sentence parts={parts} />
        {note ? (
          <Text size="small" tone={event.verb === "conflict" ? "warning" : "muted"}>
            {note}
          </Text>
        ) : null}
        {isCompact && timeLabel}
      </Column>
      {!isCompact && timeLabel}
      <View style={styles.chevron}>
        {href ? <Icon icon={ChevronRight} tone="muted" size={CHEVRON_SIZE} /> : null}
      </View>
    </>
  );
  if (!href) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable
      role="link"
      label={[joinSentence(parts), note, time].filter(Boolean).join(". ")}
      onPress={() => router.push(href)}
      style={styles.line}
    >
      {content}
    </Touchable>
  );
}

/** The rows of one day together draw one card. */
export function ActivityRow({ event, dayLabel, isLastOfDay }: FeedRow): ReactNode {
  const { conflict } = event.details;
  return (
    <Column style={isLastOfDay && styles.dayEnd}>
      {dayLabel ? (
        <Text role="heading" aria-level={2} size="small" tone="muted" font="medium">
          {dayLabel}
        </Text>
      ) : null}
      <View
        style={[styles.card, Boolean(dayLabel) && styles.cardTop, isLastOfDay && styles.cardBottom]}
      >
        <EventLine event={event} />
        {conflict && isConflictTruncated(conflict) && (
          <View style={styles.copyAction}>
            <CopyButton
              label="Copy the old text"
              text={formatConflictValue(conflict, conflict.overwrittenValue)}
            />
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  dayEnd: { paddingBottom: 24 },
  card: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  cardBottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 12,
    _web: { outlineOffset: -2 },
  },
  avatar: { alignSelf: "flex-start" },
  chevron: { width: CHEVRON_SIZE, marginLeft: -6 },
  copyAction: { alignItems: "flex-start", paddingLeft: 56, paddingBottom: 12 },
}));
