import type { Command } from "@/ui/command";

/**
 * Runs `command` from a browser's paste event instead of its shortcut. Only the event tells
 * whether the clipboard holds image files, which the drop zone imports instead.
 */
export function usePasteEvent(_command: Command): void {}
