const PART_TYPE_PATTERN = /;type=([\w.+-]{1,64}\/[\w.+-]{1,128})$/;

/** Splits a multipart value such as `{"a":1};type=application/json`. */
export function parsePartType(text: string): { value: string; contentType?: string } {
  const match = PART_TYPE_PATTERN.exec(text);
  return match ? { value: text.slice(0, match.index), contentType: match[1] } : { value: text };
}

/** Of a list of types it takes the first. A wildcard and plain text are left to the client. */
export function appendPartType(value: string, contentTypes: string): string {
  const contentType = contentTypes.split(/[,;]/)[0]?.trim();
  const suffix = `;type=${contentType}`;
  return contentType !== "text/plain" && PART_TYPE_PATTERN.test(suffix) ? value + suffix : value;
}
