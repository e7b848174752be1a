import type { LucideIcon } from "lucide-react-native";

/** One definition of an action, for menus, the keyboard and the command palette. */
export interface Command {
  id: string;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Such as "mod+shift+z", "delete" or "arrowleft". `mod` is Cmd on Apple devices, else Ctrl. */
  shortcuts?: string[];
  isDestructive?: boolean;
  isDisabled?: boolean;
  isChecked?: boolean;
  /** Draws a divider above the command in a menu. */
  startsGroup?: boolean;
  /** Leaves the command out of the palette. */
  isKeyboardOnly?: boolean;
  /** `shortcut` is the one of `shortcuts` that was pressed, if the keyboard ran the command. */
  run(shortcut?: string): void;
}

/** Allows `canEdit && command` in a list. */
export type CommandList = readonly (Command | false | null | undefined)[];

export function compactCommands(commands: CommandList): Command[] {
  return commands.flatMap((command) => command || []);
}

/** Joins `groups` into one list, which a menu draws with dividers between them. */
export function groupCommands(...groups: CommandList[]): Command[] {
  return groups.flatMap((group) =>
    compactCommands(group).map((command, index) => ({ ...command, startsGroup: index === 0 })),
  );
}
