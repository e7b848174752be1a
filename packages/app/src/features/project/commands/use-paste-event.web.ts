import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { HAS_APPLE_KEYS } from "@/platform/shortcut-keys";
import type { Command } from "@/ui/command";
import { matchesShortcut } from "@/ui/shortcut";

function hideFromShortcuts(event: KeyboardEvent): void {
  // Autofill dispatches a plain Event named "keydown".
  const isPaste = event instanceof KeyboardEvent && matchesShortcut("mod+v", event, HAS_APPLE_KEYS);
  if (isPaste) event.stopPropagation();
}

export function usePasteEvent(command: Command): void {
  const isFocused = useIsFocused();
  const handlePaste = useEffectEvent(({ target, clipboardData }: ClipboardEvent) => {
    const isElsewhere =
      target instanceof Element && target.closest("input, textarea, [aria-modal]");
    if (!isElsewhere && !clipboardData?.types.includes("Files")) command.run();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener("keydown", hideFromShortcuts, { signal });
    document.addEventListener("paste", (event) => handlePaste(event), { signal });
    return () => controller.abort();
  }, [isFocused]);
}
