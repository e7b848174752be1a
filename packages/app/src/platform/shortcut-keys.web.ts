import { matchesShortcut } from "@/ui/shortcut";
import type { KeyListener } from "./shortcut-keys";

export const HAS_SHORTCUT_KEYS: boolean = true;
export const HAS_APPLE_KEYS: boolean = /Mac|iPhone|iPad/.test(navigator.userAgent);

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function isReserved(event: KeyboardEvent): boolean {
  const isModalOpen = document.querySelector('[aria-modal="true"]') !== null;
  const isCopyingText =
    matchesShortcut("mod+c", event, HAS_APPLE_KEYS) && String(getSelection()) !== "";
  return event.defaultPrevented || event.isComposing || isModalOpen || isCopyingText;
}

export function watchKeyPresses(listener: KeyListener): () => void {
  const controller = new AbortController();
  for (const isTyping of [true, false]) {
    window.addEventListener(
      "keydown",
      (event) => {
        // Autofill dispatches a plain Event named "keydown".
        if (!(event instanceof KeyboardEvent) || isTextField(event.target) !== isTyping) return;
        if (!isReserved(event) && listener(event, isTyping)) event.preventDefault();
      },
      // TextInput stops propagation, so its keys are captured. Other controls handle theirs first.
      { capture: isTyping, signal: controller.signal },
    );
  }
  return () => controller.abort();
}
