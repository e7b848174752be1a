import type { KeyPress } from "@/ui/shortcut";

/** Returns true when it handled `press`. `isTyping` is true while a text field has focus. */
export type KeyListener = (press: KeyPress, isTyping: boolean) => boolean;

/** React Native reports no hardware key events outside text fields. */
export const HAS_SHORTCUT_KEYS: boolean = false;
export const HAS_APPLE_KEYS: boolean = false;

export function watchKeyPresses(_listener: KeyListener): () => void {
  return () => {};
}
