import { isInteger, parse } from "lossless-json";
import { createLineError, createNestingError, MAX_NESTING_DEPTH } from "./syntax-errors";

/** A double holds every integer of this many digits. */
const SAFE_DIGIT_COUNT = 15;

function findClosingQuote(text: string, openingOffset: number): number {
  let offset = openingOffset + 1;
  while (offset < text.length && text[offset] !== '"') offset += text[offset] === "\\" ? 2 : 1;
  return offset;
}

/** Refuses runaway nesting before anything is allocated for it. */
function scanJson(text: string): { hasLongNumber: boolean } {
  let depth = 0;
  let digitCount = 0;
  let hasLongNumber = false;
  for (let offset = 0; offset < text.length; offset++) {
    const character = text.charAt(offset);
    if (character === " ") continue;
    if (character === '"') offset = findClosingQuote(text, offset);
    else if (character === "{" || character === "[") depth += 1;
    else if (character === "}" || character === "]") depth -= 1;
    if (depth > MAX_NESTING_DEPTH) throw createNestingError(text, offset);
    digitCount = character >= "0" && character <= "9" ? digitCount + 1 : 0;
    hasLongNumber ||= digitCount > SAFE_DIGIT_COUNT;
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
