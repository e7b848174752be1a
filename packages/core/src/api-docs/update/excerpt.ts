const EXCERPT_LENGTH = 160;
const CONTEXT_LENGTH = 40;

/** Both texts on one line, cut to the stretch where they begin to differ. */
export function excerptDifference(firstText: string, secondText: string): [string, string] {
  const first = firstText.replace(/\s+/g, " ");
  const second = secondText.replace(/\s+/g, " ");
  let commonLength = 0;
  while (commonLength < first.length && first[commonLength] === second[commonLength])
    commonLength += 1;
  const start = commonLength > EXCERPT_LENGTH - CONTEXT_LENGTH ? commonLength - CONTEXT_LENGTH : 0;
  const end = start + EXCERPT_LENGTH;
  const cutText = (text: string): string =>
    (start > 0 ? "…" : "") + text.slice(start, end) + (text.length > end ? "…" : "");
  return [cutText(first), cutText(second)];
}
