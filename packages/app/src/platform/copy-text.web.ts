/** For plain http, where there is no `navigator.clipboard`. */
function copyByCommand(text: string): boolean {
  let isWritten = false;
  function writeText(event: ClipboardEvent): void {
    event.preventDefault();
    event.clipboardData?.setData("text/plain", text);
    isWritten = true;
  }
  document.addEventListener("copy", writeText);
  const isAllowed = document.execCommand("copy");
  document.removeEventListener("copy", writeText);
  return isAllowed && isWritten;
}

/**
 * expo-clipboard reports success after a refused write. WebKit and Firefox refuse one that follows
 * an `await`, so a pending `text` is handed to the clipboard as a promise.
 */
export async function copyText(text: string | Promise<string>): Promise<boolean> {
  try {
    if (!isSecureContext) return copyByCommand(await text);
    if (typeof text === "string") await navigator.clipboard.writeText(text);
    else await navigator.clipboard.write([new ClipboardItem({ "text/plain": text })]);
    return true;
  } catch {
    return false;
  }
}
