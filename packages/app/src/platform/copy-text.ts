import { setStringAsync } from "expo-clipboard";

/** Resolves with whether `text` is now on the clipboard. Call it during the press. */
export function copyText(text: string | Promise<string>): Promise<boolean> {
  return Promise.resolve(text)
    .then((resolvedText) => setStringAsync(resolvedText))
    .catch(() => false);
}
