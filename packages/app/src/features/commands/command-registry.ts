import { useIsFocused } from "expo-router";
import { useEffect, useId } from "react";
import { compactCommands, type Command, type CommandList } from "@/ui/command";

export interface CommandGroup {
  title: string;
  commands: Command[];
}

const groupsByOwnerId = new Map<string, CommandGroup>();

export function listCommandGroups(): CommandGroup[] {
  return [...groupsByOwnerId.values()];
}

/** Offers `commands` to the keyboard, the palette and the shortcut sheet while the page is focused. */
export function useCommands(title: string, commands: CommandList): void {
  const ownerId = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) groupsByOwnerId.set(ownerId, { title, commands: compactCommands(commands) });
    return () => void groupsByOwnerId.delete(ownerId);
  });
}
