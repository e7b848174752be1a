import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { IconButton } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { InspectorTabBar, InspectorTabContent } from "../inspector/inspector-tabs";
import { TimerFields } from "../inspector/timer-fields";
import { useEditor } from "../state/editor-context";
import { EditorPanel } from "./editor-panel";
import { HotspotSheet } from "./hotspot-sheet";

function SheetHeader({ children }: { children: ReactNode }): ReactNode {
  const { store } = useEditor();
  return (
    <Row gap={4} style={styles.header}>
      <Column fill>{children}</Column>
      <IconButton icon={X} label="Close" tone="muted" onPress={() => store.selectHotspots([])} />
    </Row>
  );
}

function InspectorSheet(): ReactNode {
  const header = (
    <SheetHeader>
      <InspectorTabBar />
    </SheetHeader>
  );
  return (
    <EditorPanel label="Inspector" header={header}>
      <InspectorTabContent />
    </EditorPanel>
  );
}

/** The timer's fields alone. In the inspector they are below the part that a sheet shows. */
function TimerSheet(): ReactNode {
  const header = (
    <SheetHeader>
      <Text role="heading" aria-level={2} font="medium">
        Timer
      </Text>
    </SheetHeader>
  );
  return (
    <EditorPanel label="Timer" header={header} isFullHeight>
      <TimerFields />
    </EditorPanel>
  );
}

/** The compact layout's form of the inspector. No sheet shows while more hotspots are being picked. */
export function CompactSheets(): ReactNode {
  const { selection, canEdit, store } = useEditor();
  const isInspectorOpen = useStore(store, (state) => state.isInspectorOpen);
  const isSelecting = useStore(store, (state) => state.tool === "select");
  const isTimerRequested = useStore(store, (state) => state.isTimerRequested);
  if (isTimerRequested && canEdit) return <TimerSheet />;
  if (isInspectorOpen) return <InspectorSheet />;
  return selection.length > 0 && !isSelecting && <HotspotSheet />;
}

const styles = StyleSheet.create({
  header: { paddingLeft: 16, paddingRight: 6, paddingBottom: 8 },
});
