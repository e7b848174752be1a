import { FlashList } from "@shopify/flash-list";
import { listFeedRows, type FeedRow } from "@taptrail/core/activity/feed-rows";
import Activity from "lucide-react-native/icons/activity";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useOrg } from "@/data/page-scope";
import { Page } from "@/layout/page";
import { getOrgLink } from "@/layout/parent-links";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { useRefreshControl } from "@/layout/use-refresh-control";
import { useIsCompact } from "@/ui/density";
import { Spinner } from "@/ui/icon";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column } from "@/ui/stack";
import { EmptyState, ErrorState, LoadFailure, Skeleton } from "@/ui/states";
import { LAYOUT } from "@/ui/theme/tokens";
import { useNow } from "@/ui/use-now";
import { ActivityRow } from "./activity-row";
import { useActivity } from "./use-activity";

const SIDE_PADDING = 16;

function renderRow({ item }: { item: FeedRow }): ReactElement {
  return (
    <View style={styles.column}>
      <ActivityRow {...item} />
    </View>
  );
}

function ActivityFeed({ orgId }: { orgId: string }): ReactNode {
  const {
    data: events,
    error,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useActivity(orgId);
  const now = useNow();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const rows = useMemo(() => events && listFeedRows(events, now), [events, now]);
  const refreshControl = useRefreshControl();
  const [isAtTop, setIsAtTop] = useState(true);
  // The end can be reached during a live refetch, which would swallow a direct call to fetchNextPage.
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
  const needsNextPage = rowCountAtEnd === rows?.length && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  if (!rows && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rows) {
    return (
      <ScrollColumn>
        <Column>
          <Skeleton width={64} height={16} />
          <Skeleton height={320} />
        </Column>
      </ScrollColumn>
    );
  }
  if (rows.length === 0) {
    return (
      <RefreshableColumn>
        <EmptyState
          icon={Activity}
          title="No activity yet"
          description="Changes to projects and members appear here as they happen."
        />
      </RefreshableColumn>
    );
  }
  const footer = error ? (
    <LoadFailure subject="more activity" onRetry={refetch} />
  ) : (
    hasNextPage && <Spinner />
  );
  return (
    <FlashList
      refreshControl={refreshControl}
      data={rows}
      keyExtractor={(row) => row.event.id}
      renderItem={renderRow}
      contentContainerStyle={{ paddingTop: isCompact ? 16 : 32, paddingBottom: insets.bottom + 16 }}
      // New events push the list down at the top, and leave it still for someone reading further on.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      onEndReached={() => setRowCountAtEnd(rows.length)}
      ListFooterComponent={<View style={styles.column}>{footer}</View>}
    />
  );
}

export function ActivityPage(): ReactNode {
  const org = useOrg();
  return (
    <Page title="Activity" parents={[getOrgLink(org)]}>
      <ActivityFeed orgId={org.id} />
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: LAYOUT.columnWidth + 2 * SIDE_PADDING,
    paddingHorizontal: SIDE_PADDING,
  },
});
