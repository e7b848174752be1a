import { useIsFocused } from "expo-router";
import { useEffect, useId } from "react";
import { compactCommands, type Command, type CommandList } from "@/ui/command";

export interface CommandGroup {
  title: string;
  commands: Command[];
}

const groupsByOwnerId = new Map<string, CommandGroup>();

/** The focused page's commands by title. The last to register comes first, and wins a shared key. */
export function listCommandGroups(): CommandGroup[] {
  const commandsByTitle = new Map<string, Command[]>();
  for (const { title, commands } of [...groupsByOwnerId.values()].reverse())
    commandsByTitle.set(title, [...(commandsByTitle.get(title) ?? []), ...commands]);
  return [...commandsByTitle].map(([title, commands]) => ({ title, commands }));
}

/** Offers `commands` to the keyboard, the palette and the shortcut sheet while the page is focused. */
export function useCommands(title: string, commands: CommandList): void {
  const ownerId = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) groupsByOwnerId.set(ownerId, { title, commands: compactCommands(commands) });
    else groupsByOwnerId.delete(ownerId);
  });
  useEffect(() => () => void groupsByOwnerId.delete(ownerId), [ownerId]);
}
