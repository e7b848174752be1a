import { buildCallLog } from "@taptrail/core/api-docs/call-log";
import {
  collectPinnedEndpointIds,
  listCalls,
  listScreenTargets,
} from "@taptrail/core/api-docs/pins";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePermission, useProjectView } from "@/data/page-scope";
import { Divider, LabeledGroup } from "@/ui/card";
import { useIsCompact } from "@/ui/density";
import { Sheet } from "@/ui/overlays/sheet";
import { Text } from "@/ui/text";
import { LAYOUT } from "@/ui/theme/tokens";
import { EndpointSheet } from "./endpoint/endpoint-sheet";
import { CallList } from "./pins/call-list";
import { CallLog } from "./pins/call-log";

export const API_PANEL_TITLE = "API calls";

interface ScreenCallsProps {
  screenId: string;
  onOpen(endpoint: Endpoint): void;
}

function ScreenCalls({ screenId, onOpen }: ScreenCallsProps): ReactNode {
  const view = useProjectView();
  const calls = listScreenTargets(view, screenId).flatMap((target) => listCalls(view, target));
  const callsByEndpointId = new Map(calls.map((call) => [call.endpoint.id, call]));
  return (
    <LabeledGroup title="On this screen">
      {calls.length > 0 ? (
        <CallList calls={[...callsByEndpointId.values()]} onOpen={onOpen} />
      ) : (
        <Text size="label" tone="muted">
          No endpoints are pinned to this screen.
        </Text>
      )}
    </LabeledGroup>
  );
}

interface PanelSections {
  screenCalls: ReactNode;
  callLog: ReactNode;
}

function SidePanel({ screenCalls, callLog }: PanelSections): ReactNode {
  const logRef = useRef<ScrollView>(null);
  return (
    <View role="complementary" aria-label={API_PANEL_TITLE} style={styles.sidePanel}>
      <ScrollView style={styles.screenSection}>
        <View style={styles.sectionContent}>{screenCalls}</View>
      </ScrollView>
      <Divider />
      <ScrollView
        ref={logRef}
        style={styles.logSection}
        onContentSizeChange={() => logRef.current?.scrollToEnd()}
      >
        <View style={styles.sectionContent}>{callLog}</View>
      </ScrollView>
    </View>
  );
}

/** True when the user may read the panel and the project has a pinned endpoint. */
export function useHasApiPanel(): boolean {
  const view = useProjectView();
  const hasPins = useMemo(() => collectPinnedEndpointIds(view).size > 0, [view]);
  return usePermission("api-panel.read") && hasPins;
}

interface PlayApiPanelProps {
  screenId: string;
  /** Every hotspot tapped since Play started, oldest first. */
  tappedHotspotIds: readonly string[];
  onCloseSheet(): void;
}

/** A full-height column when wide, and a sheet on a phone. */
export function PlayApiPanel({
  screenId,
  tappedHotspotIds,
  onCloseSheet,
}: PlayApiPanelProps): ReactNode {
  const view = useProjectView();
  const isCompact = useIsCompact();
  const [openEndpoint, setOpenEndpoint] = useState<Endpoint | null>(null);
  const screenCalls = <ScreenCalls screenId={screenId} onOpen={setOpenEndpoint} />;
  const callLog = (
    <CallLog entries={buildCallLog(view, tappedHotspotIds)} onOpen={setOpenEndpoint} />
  );
  return (
    <>
      {isCompact ? (
        <Sheet title={API_PANEL_TITLE} onClose={onCloseSheet}>
          {screenCalls}
          {callLog}
        </Sheet>
      ) : (
        <SidePanel screenCalls={screenCalls} callLog={callLog} />
      )}
      {openEndpoint && (
        <EndpointSheet endpoint={openEndpoint} onClose={() => setOpenEndpoint(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidePanel: {
    width: LAYOUT.inspectorWidth,
    alignSelf: "stretch",
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.page,
  },
  screenSection: { flex: 2 },
  logSection: { flex: 3 },
  sectionContent: { padding: 16 },
}));
