import { listCommandGroups } from "@/layout/command-registry";
import { HAS_APPLE_KEYS } from "@/platform/shortcut-keys";
import { matchesShortcut, type KeyPress } from "@/ui/shortcut";

/** The only shortcut that also works inside a text field. */
export const PALETTE_SHORTCUT = "mod+k";

/** Runs the enabled command that `press` is a shortcut for. Returns false when there is none. */
export function dispatchShortcut(press: KeyPress, isTyping: boolean): boolean {
  const isPressed = (shortcut: string): boolean => matchesShortcut(shortcut, press, HAS_APPLE_KEYS);
  if (isTyping && !isPressed(PALETTE_SHORTCUT)) return false;
  const command = listCommandGroups()
    .flatMap((group) => group.commands)
    .find(({ isDisabled, shortcuts }) => !isDisabled && shortcuts?.some(isPressed));
  command?.run(command.shortcuts?.find(isPressed));
  return command !== undefined;
}
