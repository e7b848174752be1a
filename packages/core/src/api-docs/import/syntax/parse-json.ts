import { isInteger, parse } from "lossless-json";
import { createLineError, createNestingError, MAX_NESTING_DEPTH } from "./syntax-errors";

function isEscaped(text: string, offset: number): boolean {
  let backslashCount = 0;
  while (text[offset - backslashCount - 1] === "\\") backslashCount += 1;
  return backslashCount % 2 === 1;
}

/** The offset after the string literal whose content starts at `startOffset`. */
function findStringEnd(text: string, startOffset: number): number {
  let offset = text.indexOf('"', startOffset);
  while (offset >= 0 && isEscaped(text, offset)) offset = text.indexOf('"', offset + 1);
  return offset < 0 ? text.length : offset + 1;
}

/** Refuses runaway nesting before anything is allocated for it, and finds numbers that a double may round. */
function scanJson(text: string): { hasLongNumber: boolean } {
  const tokenPattern = /["[\]{}]|\d{16}/g;
  let depth = 0;
  let hasLongNumber = false;
  while (tokenPattern.test(text)) {
    const character = text[tokenPattern.lastIndex - 1];
    if (character === '"') tokenPattern.lastIndex = findStringEnd(text, tokenPattern.lastIndex);
    else if (character === "{" || character === "[") depth += 1;
    else if (character === "}" || character === "]") depth -= 1;
    else hasLongNumber = true;
    if (depth > MAX_NESTING_DEPTH) throw createNestingError(text, tokenPattern.lastIndex);
  }
  return { hasLongNumber };
}

/** Slower than JSON.parse, but it keeps long integers and gives the position of every error. */
function parseLosslessly(text: string): unknown {
  try {
    return parse(text, null, {
      parseNumber: (digits) => (isInteger(digits) ? BigInt(digits) : Number(digits)),
      onDuplicateKey: ({ newValue }) => newValue,
    });
  } catch (error) {
    const [, cause = "This isn't valid JSON", offset = 0] =
      /: (.*) at position (\d+)$/s.exec(String(error)) ?? [];
    throw createLineError(text, Number(offset), cause);
  }
}

export function parseJsonText(text: string): unknown {
  if (scanJson(text).hasLongNumber) return parseLosslessly(text);
  try {
    return JSON.parse(text);
  } catch {
    return parseLosslessly(text);
  }
}
