import { groupThreadsByScreen } from "@taptrail/core/comments/threads";
import { formatCount } from "@taptrail/core/text/format";
import type { Thread } from "@taptrail/protocol/comments";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { createContext, use, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useThreads } from "./use-threads";

const OpenThreadsContext = createContext<ReadonlyMap<string, Thread[]>>(new Map());

/** Groups the open threads once, for all the badges below it. */
export function OpenCountProvider({ children }: { children: ReactNode }): ReactNode {
  const { threads } = useThreads();
  const threadsByScreenId = useMemo(
    () => groupThreadsByScreen(threads.filter((thread) => !thread.isResolved)),
    [threads],
  );
  return <OpenThreadsContext value={threadsByScreenId}>{children}</OpenThreadsContext>;
}

/** The number of a screen's open threads, in a corner of its thumbnail. It leads to them. */
export function OpenCountBadge({ screen }: { screen: Screen }): ReactNode {
  const threads = use(OpenThreadsContext).get(screen.id);
  if (!threads) return null;
  const hasUnread = threads.some((thread) => thread.isUnread);
  const tone = hasUnread ? "onAccent" : "text";
  return (
    <Touchable
      label={formatCount(threads.length, "open comment")}
      accessibilityHint={`On ${screen.name}`}
      feedback="fade"
      onPress={() => router.push(paths.screenComments(screen.projectId, screen.id))}
      style={styles.target}
    >
      <View style={styles.badge(hasUnread)}>
        <Icon icon={MessageCircle} tone={tone} size={12} />
        <Text size="caption" font="medium" tone={tone} isTabular>
          {threads.length}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    position: "absolute",
    right: 0,
    bottom: 0,
    minWidth: 44,
    minHeight: 44,
    justifyContent: "flex-end",
    padding: 6,
    borderRadius: RADIUS.card,
  },
  badge: (hasUnread: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: hasUnread ? theme.colors.accent : theme.colors.card,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.35)",
  }),
}));
