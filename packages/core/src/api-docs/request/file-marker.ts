// Not curl's `@name`, because text such as "@ada" must stay text. A marker names no directory, so
// an imported file cannot make a snippet upload something from elsewhere on the reader's disk.
const FILE_MARKER_PATTERN = /^<file:((?![\s.~-])[^\p{Cc}/\\:<>"{}]+)>$/u;
const DEFAULT_FILE_MARKER = "<file:upload.bin>";

/** The file name in `<file:photo.png>`, or null when `text` is not such a marker. */
export function parseFileMarker(text: string): string | null {
  return FILE_MARKER_PATTERN.exec(text.trim())?.[1] ?? null;
}

export function formatFileMarker(filePath = ""): string {
  const marker = `<file:${filePath.split(/[\\/]/).at(-1)}>`;
  return parseFileMarker(marker) ? marker : DEFAULT_FILE_MARKER;
}
