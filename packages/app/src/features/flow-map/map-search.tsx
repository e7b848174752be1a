import type { FlowNode } from "@taptrail/core/flow/node-layout";
import { searchScreens } from "@taptrail/core/screen-reading/search-screens";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useReadings } from "@/data/use-readings";
import { IconButton } from "@/ui/controls/button";
import { SearchField } from "@/ui/controls/search-field";
import { Text } from "@/ui/text";

function findMatches(nodes: FlowNode[], readings: ScreenReadings, query: string): FlowNode[] {
  if (query.trim() === "") return [];
  const screens = nodes.map((node) => ({ ...node.screen, node }));
  return searchScreens(screens, readings, query).map(({ screen }) => screen.node);
}

interface MapSearchProps {
  nodes: FlowNode[];
  autoFocus: boolean;
  /** Receives the current match, or undefined when there is none. */
  onMatch(node: FlowNode | undefined): void;
}

export function MapSearch({ nodes, autoFocus, onMatch }: MapSearchProps): ReactNode {
  const [{ query, index }, setSearch] = useState({ query: "", index: 0 });
  const readings = useReadings();
  const matchCount = findMatches(nodes, readings, query).length;

  function showMatch(nextQuery: string, nextIndex: number): void {
    setSearch({ query: nextQuery, index: nextIndex });
    onMatch(findMatches(nodes, readings, nextQuery)[nextIndex]);
  }

  const showNextMatch = (): void => showMatch(query, index + 1 < matchCount ? index + 1 : 0);
  const status = query.trim() !== "" && (
    <>
      <Text role="status" size="caption" tone="muted" isTabular style={styles.status}>
        {matchCount > 0 ? `${Math.min(index + 1, matchCount)} of ${matchCount}` : "No match"}
      </Text>
      {matchCount > 1 && (
        <IconButton
          icon={ChevronDown}
          label="Next match"
          onPress={showNextMatch}
          style={styles.next}
        />
      )}
    </>
  );
  return (
    <View style={styles.field}>
      <SearchField
        label="Find a screen"
        value={query}
        autoFocus={autoFocus}
        trailing={status}
        blurOnSubmit={matchCount <= 1}
        onChangeText={(text) => showMatch(text, 0)}
        onSubmitEditing={showNextMatch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, maxWidth: 360 },
  status: { flexShrink: 0 },
  next: { marginVertical: -1, marginLeft: -8, marginRight: -11 },
});
