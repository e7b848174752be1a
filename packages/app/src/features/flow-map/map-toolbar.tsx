import type { FlowNode } from "@taptrail/core/flow/node-layout";
import Layers from "lucide-react-native/icons/layers";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Row } from "@/ui/stack";
import { RADIUS } from "@/ui/theme/tokens";
import { MapSearch } from "./map-search";

interface MapToolbarProps {
  nodes: FlowNode[];
  /** Shows or hides the repeats of shared hotspots. False when there are none. */
  toggleCommand: Command | false;
  isToggled: boolean;
  /** If given, they take the room of the search field until a button opens it. */
  zoomControls: ReactNode;
  onMatch(node: FlowNode | undefined): void;
}

export function MapToolbar({
  nodes,
  toggleCommand,
  isToggled,
  zoomControls,
  onMatch,
}: MapToolbarProps): ReactNode {
  const ToggleControl = useIsCompact() || zoomControls ? IconButton : Button;
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    setIsSearchOpen(false);
    onMatch(undefined);
  }

  const toggle = toggleCommand && (
    <Row style={styles.buttonBackground}>
      <ToggleControl
        variant="secondary"
        icon={Layers}
        label={toggleCommand.label}
        tone={isToggled ? "shared" : "text"}
        onPress={toggleCommand.run}
      />
    </Row>
  );
  if (zoomControls && !isSearchOpen) {
    return (
      <Row pointerEvents="box-none" style={styles.toolbar}>
        <Row>
          <Row style={styles.buttonBackground}>
            <IconButton
              variant="secondary"
              icon={Search}
              label="Find a screen"
              onPress={() => setIsSearchOpen(true)}
            />
          </Row>
          {toggle}
        </Row>
        {zoomControls}
      </Row>
    );
  }
  return (
    <Row pointerEvents="box-none" style={styles.toolbar}>
      <MapSearch nodes={nodes} autoFocus={isSearchOpen} onMatch={onMatch} />
      {zoomControls ? (
        <Row style={styles.buttonBackground}>
          <IconButton variant="secondary" icon={X} label="Close search" onPress={closeSearch} />
        </Row>
      ) : (
        toggle
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttonBackground: { borderRadius: RADIUS.control, backgroundColor: theme.colors.card },
  toolbar: {
    position: "absolute",
    zIndex: 1,
    top: 12,
    left: 16,
    right: 16,
    justifyContent: "space-between",
  },
}));
