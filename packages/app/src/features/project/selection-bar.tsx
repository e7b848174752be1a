import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useProject } from "@/data/page-scope";
import { Button, IconButton } from "@/ui/controls/button";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useScreenCommands } from "./commands/use-screen-commands";
import { useGridState, useGridStore } from "./grid-store";
import { useHardwareBack } from "@/platform/use-hardware-back";

const MIN_LABELLED_WIDTH = 1040;

/** The bulk actions for the selected screens. */
export function SelectionBar(): ReactNode {
  const { resetMode } = useGridStore();
  const selectedIds = useGridState((state) => state.selectedIds);
  const screens = useProject((view) => view.screens).filter((screen) => selectedIds.has(screen.id));
  const commands = useScreenCommands(screens);
  const [hasLabels, setHasLabels] = useState(false);
  useHardwareBack(resetMode);

  const { selectAll, moveToSection, setBars, makeCarousel, duplicate, copy, remove } = commands;
  const allCommands = [selectAll, moveToSection, setBars, makeCarousel, duplicate, copy, remove];
  const Control = hasLabels ? Button : IconButton;
  return (
    <Row
      role="toolbar"
      aria-label="Selected screens"
      gap={hasLabels ? 8 : 2}
      fill
      onLayout={({ nativeEvent }) => setHasLabels(nativeEvent.layout.width >= MIN_LABELLED_WIDTH)}
    >
      <IconButton icon={X} label="Clear selection" onPress={resetMode} />
      <Column fill>
        <Text aria-live="polite" font="medium" numberOfLines={1}>
          {`${screens.length} selected`}
        </Text>
      </Column>
      {(hasLabels ? allCommands : [moveToSection, remove]).map((command) => (
        <Control
          key={command.id}
          icon={command.icon}
          label={command.label}
          tone={command.isDestructive ? "danger" : "text"}
          disabled={command.isDisabled}
          onPress={command.run}
        />
      ))}
      {!hasLabels && (
        <MenuButton title="Selected screens" label="More actions" commands={allCommands} />
      )}
    </Row>
  );
}
