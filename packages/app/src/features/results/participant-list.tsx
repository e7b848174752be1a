import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useRefreshControl } from "@/layout/use-refresh-control";
import { useIsCompact } from "@/ui/density";
import { ErrorState, Skeleton } from "@/ui/states";
import { ParticipantRow } from "./participant-row";
import { useSessions } from "./results-queries";
import { RESULTS_WIDTH } from "./results-tabs";
import type { Study } from "./study";

interface ParticipantListProps {
  study: Pick<Study, "test" | "prototype">;
  /** The task whose outcomes the rows show. Omitted, they cover all tasks. */
  stepIndex?: number;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** The participants, loaded a page at a time. */
export function ParticipantList({ study, stepIndex, header }: ParticipantListProps): ReactNode {
  const isCompact = useIsCompact();
  const padding = isCompact ? 16 : 32;
  const refreshControl = useRefreshControl();
  const { bottom } = useSafeAreaInsets();
  const {
    data: sessions = [],
    error,
    isPending,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useSessions(study.test);
  const isIncomplete = isPending || hasNextPage;
  return (
    <FlashList
      refreshControl={refreshControl}
      data={sessions}
      keyExtractor={(session) => session.id}
      contentContainerStyle={{
        paddingTop: isCompact ? 8 : padding,
        paddingBottom: padding + bottom,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      // Recycled cells would be out of order for the Tab key and for screen readers.
      maxItemsInRecyclePool={0}
      onEndReached={() => hasNextPage && fetchNextPage()}
      ListHeaderComponent={<View style={styles.column(padding)}>{header}</View>}
      ListFooterComponent={
        <View style={styles.column(padding)}>
          {error && !isFetching ? (
            <ErrorState error={error} onRetry={hasNextPage ? fetchNextPage : refetch} />
          ) : (
            isIncomplete && <Skeleton height={140} />
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={styles.column(padding)}>
          <ParticipantRow
            session={item}
            test={study.test}
            stepIndex={stepIndex}
            prototype={study.prototype}
            isFirst={index === 0}
            isLast={index === sessions.length - 1}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  column: (paddingHorizontal: number) => ({
    alignSelf: "center",
    width: "100%",
    maxWidth: RESULTS_WIDTH + 2 * paddingHorizontal,
    paddingHorizontal,
  }),
});
