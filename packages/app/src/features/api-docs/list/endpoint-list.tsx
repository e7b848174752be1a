import { FlashList } from "@shopify/flash-list";
import type { EndpointGroup } from "@taptrail/core/api-docs/endpoint-list";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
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
  renderEndpoint(endpoint: Endpoint): ReactElement;
}

/** A virtualized list of endpoints under their tags. It fills its parent's height. */
export function EndpointList({ groups, renderEndpoint }: EndpointListProps): ReactNode {
  const items = useMemo(
    () => groups.flatMap((group): ListItem[] => [group, ...group.endpoints]),
    [groups],
  );
  return (
    <FlashList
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
