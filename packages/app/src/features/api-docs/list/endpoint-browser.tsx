import { filterGroups, type EndpointGroup } from "@taptrail/core/api-docs/endpoint-list";
import { collectPinnedEndpointIds } from "@taptrail/core/api-docs/pins";
import Pin from "lucide-react-native/icons/pin";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { useCommands } from "@/layout/command-registry";
import { SearchField } from "@/ui/controls/search-field";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { EmptyState } from "@/ui/states";
import { EndpointList } from "./endpoint-list";
import { EndpointRow } from "./endpoint-row";

type Filter = "all" | "unpinned";

interface EndpointBrowserProps {
  groups: readonly EndpointGroup[];
  /** The endpoint that is shown beside the list, if any. */
  selectedId: string | undefined;
  /** Buttons after the search field. */
  actions: ReactNode;
  onSelect(endpointId: string): void;
}

function NoMatches({ query }: { query: string }): ReactNode {
  return query.trim() === "" ? (
    <EmptyState
      icon={Pin}
      title="Everything is pinned"
      description="Each endpoint is used on at least one screen."
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No endpoints match"
      description="Search by method, path, summary or tag."
    />
  );
}

/** The endpoint list with its search and filter. */
export function EndpointBrowser({
  groups,
  selectedId,
  actions,
  onSelect,
}: EndpointBrowserProps): ReactNode {
  const view = useProjectView();
  const isCompact = useIsCompact();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const pinnedIds = useMemo(() => collectPinnedEndpointIds(view), [view]);
  // Not deferred: FlashList mutates its layout while rendering, so an interrupted render corrupts it.
  const visibleGroups = useMemo(
    () => filterGroups(groups, query, filter === "unpinned" ? pinnedIds : undefined),
    [groups, query, filter, pinnedIds],
  );

  function selectNeighbour(offset: number): void {
    const endpoints = visibleGroups.flatMap((group) => group.endpoints);
    const neighbour = endpoints[endpoints.findIndex(({ id }) => id === selectedId) + offset];
    if (neighbour) onSelect(neighbour.id);
  }

  useCommands("Endpoints", [
    selectedId !== undefined && {
      id: "next-endpoint",
      label: "Next endpoint",
      shortcuts: ["j"],
      run: () => selectNeighbour(1),
    },
    selectedId !== undefined && {
      id: "previous-endpoint",
      label: "Previous endpoint",
      shortcuts: ["k"],
      run: () => selectNeighbour(-1),
    },
  ]);

  const endpointCount = groups.reduce((count, group) => count + group.endpoints.length, 0);
  return (
    <Column gap={0} fill>
      <Column style={styles.toolbar(isCompact)}>
        <Row>
          <SearchField fill label="Search endpoints" value={query} onChangeText={setQuery} />
          {actions}
        </Row>
        <SegmentedControl<Filter>
          label="Show"
          value={filter}
          onChange={setFilter}
          options={[
            { value: "all", label: `All ${endpointCount.toLocaleString("en")}` },
            {
              value: "unpinned",
              label: `Unpinned ${(endpointCount - pinnedIds.size).toLocaleString("en")}`,
            },
          ]}
        />
      </Column>
      {visibleGroups.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <EndpointList
          groups={visibleGroups}
          filterKey={`${filter} ${query}`}
          revealedId={selectedId}
          renderEndpoint={(endpoint) => (
            <EndpointRow
              endpoint={endpoint}
              isSelected={endpoint.id === selectedId}
              trailing={pinnedIds.has(endpoint.id) && <Icon icon={Pin} tone="muted" size={14} />}
              onPress={() => onSelect(endpoint.id)}
            />
          )}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: (isCompact: boolean) => ({
    paddingHorizontal: 16,
    paddingTop: isCompact ? 4 : 16,
    paddingBottom: 4,
  }),
});
