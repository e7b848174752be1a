import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { IconButton } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { InspectorTabBar, InspectorTabContent } from "../inspector/inspector-tabs";
import { useEditor } from "../state/editor-context";
import { EditorPanel } from "./editor-panel";
import { HotspotSheet } from "./hotspot-sheet";

function InspectorSheet(): ReactNode {
  const { store } = useEditor();
  const header = (
    <Row gap={4} style={styles.header}>
      <Column fill>
        <InspectorTabBar />
      </Column>
      <IconButton icon={X} label="Close" tone="muted" onPress={() => store.selectHotspots([])} />
    </Row>
  );
  return (
    <EditorPanel label="Inspector" header={header}>
      <InspectorTabContent />
    </EditorPanel>
  );
}

/** The compact layout's form of the inspector. No sheet shows while more hotspots are being picked. */
export function CompactSheets(): ReactNode {
  const { selection, store } = useEditor();
  const isInspectorOpen = useStore(store, (state) => state.isInspectorOpen);
  const isSelecting = useStore(store, (state) => state.tool === "select");
  if (isInspectorOpen) return <InspectorSheet />;
  return selection.length > 0 && !isSelecting && <HotspotSheet />;
}

const styles = StyleSheet.create({
  header: { paddingLeft: 16, paddingRight: 6, paddingBottom: 8 },
});
