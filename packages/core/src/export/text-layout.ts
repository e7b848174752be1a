/** Upper bounds in em, because a phone prints with a system font that cannot be measured here. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ .,:;'!|ijlI·]/, 0.31],
  [/[frt()/[\]]/, 0.42],
  [/[mwMW@%…—]/, 1.02],
  [/[a-z\d]/, 0.64],
  [/[ -\u024f]/, 0.78],
  [/[ЖМФШЩЪЫЮЉЊΜΦΨ]/, 1.12],
  [/[жмфшщыюљњφψω]/, 0.93],
  [/[а-џґά-ώ]/, 0.64],
  [/[Ѐ-ЯҐΆ-Ϋ]/, 0.8],
  [/[\p{Script=Hebrew}\p{Script=Arabic}]/u, 0.68],
  [/\p{Extended_Pictographic}/u, 1.3],
];
const DEFAULT_CHARACTER_WIDTH = 1.02;

/** A character with its combining marks, skin tone and zero-width-joined successors. */
const CLUSTER_PATTERN = /.(?:[\p{M}\p{Emoji_Modifier}]|\u200d.)*/gsu;
const ELLIPSIS = "…";

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph takes the direction of its first letter, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(paragraph: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(paragraph)?.[0] ?? "");
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text)
    width +=
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  return width * fontSize;
}

/** The longest start of `text` that fits `maxWidth`, and at least one character. */
function takeFittingPrefix(text: string, fontSize: number, maxWidth: number): string {
  let prefix = "";
  let width = 0;
  for (const cluster of text.match(CLUSTER_PATTERN) ?? []) {
    width += estimateTextWidth(cluster, fontSize);
    if (width > maxWidth && prefix !== "") break;
    prefix += cluster;
  }
  return prefix;
}

export function truncateLine(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  return (
    takeFittingPrefix(text, fontSize, maxWidth - estimateTextWidth(ELLIPSIS, fontSize)) + ELLIPSIS
  );
}

/** Breaks at spaces, and inside a word only when it is longer than a line. */
export function wrapLines(text: string, fontSize: number, maxWidth: number): string[] {
  const lines: string[] = [];
  let remainingText = text.trim();
  while (remainingText !== "") {
    const prefix = takeFittingPrefix(remainingText, fontSize, maxWidth);
    const spaceIndex = `${remainingText} `.lastIndexOf(" ", prefix.length);
    const lineLength = spaceIndex > 0 ? spaceIndex : prefix.length;
    lines.push(remainingText.slice(0, lineLength));
    remainingText = remainingText.slice(lineLength).trimStart();
  }
  return lines;
}
