import { FlashList } from "@shopify/flash-list";
import { sortThreadsForReview } from "@taptrail/core/comments/threads";
import type { Thread } from "@taptrail/protocol/comments";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline } from "@/data/account";
import { useProject } from "@/data/page-scope";
import { useRefreshControl } from "@/layout/use-refresh-control";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { Column } from "@/ui/stack";
import { EmptyState, ErrorState, LoadFailure, Skeleton } from "@/ui/states";
import { LAYOUT } from "@/ui/theme/tokens";
import { useNow } from "@/ui/use-now";
import { ThreadRow } from "./thread-row";
import { useThreads } from "./use-threads";

interface ThreadListProps {
  /** Undefined lists the threads of every screen. */
  screenId?: string;
  cropWidth?: number;
  /** Says how to get a first comment. */
  emptyDescription: string;
  onOpen(thread: Thread): void;
}

/** The open or the resolved threads, unread first. */
export function ThreadList({
  screenId,
  cropWidth,
  emptyDescription,
  onOpen,
}: ThreadListProps): ReactNode {
  const { threads, isLoaded, error, refetch } = useThreads();
  const screensById = useProject((view) => view.screensById);
  const now = useNow();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const [selectedFilter, setFilter] = useState<"open" | "resolved">("open");
  const threadsByFilter = useMemo(() => {
    const sortedThreads = sortThreadsForReview(
      threads.filter((thread) =>
        screenId ? thread.screenId === screenId : screensById.has(thread.screenId),
      ),
    );
    return {
      open: sortedThreads.filter((thread) => !thread.isResolved),
      resolved: sortedThreads.filter((thread) => thread.isResolved),
    };
  }, [threads, screenId, screensById]);
  const hasThreads = threadsByFilter.open.length + threadsByFilter.resolved.length > 0;
  const filter = hasThreads ? selectedFilter : "open";

  if (!isLoaded && threads.length === 0) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <Column gap={16} style={[styles.column, styles.header]}>
        <Skeleton height={36} />
        <Skeleton height={300} />
      </Column>
    );
  }
  return (
    <Column gap={0} fill>
      <Column style={[styles.column, styles.header]}>
        {hasThreads && (
          <SegmentedControl<typeof filter>
            label="Show"
            options={[
              { value: "open", label: `Open ${threadsByFilter.open.length}` },
              { value: "resolved", label: `Resolved ${threadsByFilter.resolved.length}` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        )}
        {error && isOnline && <LoadFailure subject="the latest comments" onRetry={refetch} />}
      </Column>
      {threadsByFilter[filter].length === 0 ? (
        <EmptyState
          icon={MessageCircle}
          title={hasThreads ? `No ${filter} comments` : "No comments yet"}
          description={
            filter === "open" ? emptyDescription : "Threads that your team resolves are kept here."
          }
        />
      ) : (
        <FlashList
          key={filter}
          refreshControl={refreshControl}
          data={threadsByFilter[filter]}
          keyExtractor={(thread) => thread.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
          renderItem={({ item }) => (
            <View style={[styles.column, styles.row]}>
              <ThreadRow thread={item} now={now} cropWidth={cropWidth} onPress={onOpen} />
            </View>
          )}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", width: "100%", maxWidth: LAYOUT.columnWidth + 32 },
  header: { paddingHorizontal: 16, paddingVertical: 12 },
  row: { paddingHorizontal: 8, paddingVertical: 2 },
});
