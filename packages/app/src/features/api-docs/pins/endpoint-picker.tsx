import { filterGroups } from "@taptrail/core/api-docs/endpoint-list";
import { findCall, type PinTarget } from "@taptrail/core/api-docs/pins";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { router } from "expo-router";
import Braces from "lucide-react-native/icons/braces";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { Button } from "@/ui/controls/button";
import { CheckMark } from "@/ui/controls/check-mark";
import { SearchField } from "@/ui/controls/search-field";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { EmptyState } from "@/ui/states";
import { Text } from "@/ui/text";
import { EndpointList } from "../list/endpoint-list";
import { EndpointRow } from "../list/endpoint-row";
import { useEndpointGroups } from "../list/use-endpoint-groups";
import { useTogglePin } from "./use-toggle-pin";

interface EndpointPickerProps {
  target: PinTarget;
  onClose(): void;
}

function EndpointChecklist({ target, onClose }: EndpointPickerProps): ReactNode {
  const view = useProjectView();
  const togglePin = useTogglePin();
  const allGroups = useEndpointGroups();
  const [query, setQuery] = useState("");
  const groups = useMemo(() => filterGroups(allGroups, query), [allGroups, query]);

  function openApiDocs(): void {
    onClose();
    router.push(paths.apiDocs(view.project.id));
  }

  function renderEndpoint(endpoint: Endpoint): ReactElement {
    const isPinned = findCall(view, target, endpoint.id) !== undefined;
    return (
      <EndpointRow
        endpoint={endpoint}
        role="checkbox"
        aria-checked={isPinned}
        trailing={<CheckMark isChecked={isPinned} />}
        onPress={() => togglePin(target, endpoint.id)}
      />
    );
  }

  if (allGroups.length === 0) {
    return (
      <EmptyState
        icon={Braces}
        title="No endpoints yet"
        description="Write or import endpoints, then pin them here."
      >
        <Button label="Open API docs" onPress={openApiDocs} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchField label="Find an endpoint" value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        {groups.length > 0 ? (
          <EndpointList groups={groups} filterKey={query} renderEndpoint={renderEndpoint} />
        ) : (
          <Text tone="muted" isCentered style={{ paddingTop: 16 }}>
            No endpoints match
          </Text>
        )}
      </View>
      <SheetActions buttons={[{ label: "Done", variant: "primary", onPress: onClose }]} />
    </>
  );
}

/** A sheet that pins endpoints to `target` and unpins them. Each tick is applied at once. */
export function EndpointPicker(props: EndpointPickerProps): ReactNode {
  const title = `Pin endpoints to this ${props.target.hotspot ? "hotspot" : "screen"}`;
  return (
    <Sheet title={title} width={520} onClose={props.onClose}>
      <EndpointChecklist {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { height: 320, marginHorizontal: -16, marginTop: -8 } });
