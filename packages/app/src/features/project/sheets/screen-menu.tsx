import { describeScreens } from "@taptrail/core/screens/delete";
import { getPasteTarget } from "@taptrail/core/screens/duplicate";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import type { LayoutRectangle } from "react-native";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import { groupCommands } from "@/ui/command";
import { MenuOverlay } from "@/ui/overlays/menu";
import { usePasteCommand } from "../commands/screen-clipboard";
import { useScreenCommands } from "../commands/use-screen-commands";

interface ScreenMenuProps {
  screens: Screen[];
  anchor: LayoutRectangle | null;
  onClose(): void;
}

export function ScreenMenu({ screens, anchor, onClose }: ScreenMenuProps): ReactNode {
  const { listReplaceCommands } = useAddScreens();
  const commands = useScreenCommands(screens);
  const paste = usePasteCommand(getPasteTarget(screens));
  const screen = screens.length === 1 ? screens[0] : undefined;
  const groups = [
    [commands.play, commands.setAsStart],
    [
      commands.rename,
      ...(screen ? listReplaceCommands(screen) : [commands.setBars]),
      commands.makeCarousel,
    ],
    [
      ...(screen ? [commands.toggleSelection] : []),
      commands.moveToSection,
      commands.duplicate,
      commands.copy,
      paste,
    ],
    [commands.remove],
  ].map((group) => group.filter((command) => !command.isDisabled));
  return (
    <MenuOverlay
      title={describeScreens(screens)}
      commands={groupCommands(...groups)}
      anchor={anchor}
      onClose={onClose}
    />
  );
}
