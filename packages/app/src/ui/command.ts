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
