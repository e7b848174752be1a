import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { EndpointGroup } from "@taptrail/core/api-docs/endpoint-list";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native-unistyles";
import { useRefreshControl } from "@/layout/use-refresh-control";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

type ListItem = EndpointGroup | Endpoint;

function isGroup(item: ListItem): item is EndpointGroup {
  return "endpoints" in item;
}

function GroupHeader({ group }: { group: EndpointGroup }): ReactNode {
  return (
    <Row style={styles.header}>
      <Text role="heading" aria-level={2} size="small" font="medium" numberOfLines={1}>
        {group.tag || "No tag"}
      </Text>
      <Text size="small" tone="muted" isTabular>
        {group.endpoints.length}
      </Text>
    </Row>
  );
}

interface EndpointListProps {
  groups: readonly EndpointGroup[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  /** An endpoint to scroll into view. */
  revealedId?: string;
  renderEndpoint(endpoint: Endpoint): ReactElement;
}

/** A virtualized list of endpoints under their tags. It fills its parent's height. */
export function EndpointList({
  groups,
  filterKey,
  revealedId,
  renderEndpoint,
}: EndpointListProps): ReactNode {
  const items = useMemo(
    () => groups.flatMap((group): ListItem[] => [group, ...group.endpoints]),
    [groups],
  );
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const revealEndpoint = useEffectEvent((endpointId: string) => {
    const index = items.findIndex((item) => !isGroup(item) && item.id === endpointId);
    const range = listRef.current?.computeVisibleIndices();
    if (index < 0 || !range || (index > range.startIndex && index < range.endIndex)) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: index <= range.startIndex ? 0 : 1 });
  });
  useEffect(() => {
    if (isLoaded && revealedId) revealEndpoint(revealedId);
  }, [isLoaded, revealedId]);

  return (
    <FlashList
      refreshControl={refreshControl}
      // A list that is kept throws when a late layout event names a row that was filtered out.
      key={filterKey}
      ref={listRef}
      role="group"
      aria-label="Endpoints"
      onLoad={() => setIsLoaded(true)}
      // Recycled cells would be out of order for the Tab key and for screen readers.
      maxItemsInRecyclePool={0}
      data={items}
      keyExtractor={(item) => (isGroup(item) ? `tag:${item.tag}` : item.id)}
      getItemType={(item) => (isGroup(item) ? "group" : "endpoint")}
      renderItem={({ item }) =>
        isGroup(item) ? <GroupHeader group={item} /> : renderEndpoint(item)
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 16 }}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8, paddingTop: 16, paddingBottom: 6 },
});
