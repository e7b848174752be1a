import { Composer, Lexer, Parser, type CST, type Document, type YAMLError } from "yaml";
import { UnreadableFileError } from "../unreadable-file";
import { createLineError, createNestingError, MAX_NESTING_DEPTH } from "./syntax-errors";

const MAX_QUOTED_LENGTH = 60;
const MAX_ALIAS_COUNT = 10_000;
const MAX_EXPANDED_VALUE_COUNT = 5_000_000;
const RUNAWAY_ALIAS_CAUSE = "Its YAML aliases contain themselves or expand too far.";

/** Vendors publish files with merge keys and duplicate keys. Tags such as `!!binary` stay text. */
const COMPOSER_OPTIONS = {
  merge: true,
  uniqueKeys: false,
  intAsBigInt: true,
  resolveKnownTags: false,
  logLevel: "silent",
} as const;

/** Refuses runaway nesting at the token where it passes the limit. */
function* parseTokens(text: string): Generator<CST.Token> {
  const parser = new Parser();
  for (const lexeme of new Lexer().lex(text)) {
    yield* parser.next(lexeme);
    if (parser.stack.length > MAX_NESTING_DEPTH) throw createNestingError(text, parser.offset);
  }
  yield* parser.end();
}

/** An alias shares its anchor's object, so a short file can describe an endless or enormous tree. */
function checkExpandedSize(root: unknown): void {
  let valueCount = 0;
  function visitValue(value: unknown, depth: number): void {
    valueCount += 1;
    if (depth > MAX_NESTING_DEPTH || valueCount > MAX_EXPANDED_VALUE_COUNT)
      throw new UnreadableFileError(RUNAWAY_ALIAS_CAUSE);
    if (typeof value !== "object" || value === null) return;
    for (const child of Object.values(value)) visitValue(child, depth + 1);
  }
  visitValue(root, 0);
}

function resolveAliases(document: Document): { data: unknown; hasAnchors: boolean } {
  try {
    let hasAnchors = false;
    const data: unknown = document.toJS({
      maxAliasCount: MAX_ALIAS_COUNT,
      onAnchor: () => (hasAnchors = true),
    });
    return { data, hasAnchors };
  } catch (error) {
    const isDescriptive =
      error instanceof Error && /^(?:Unresolved alias|Merge sources)/.test(error.message);
    throw new UnreadableFileError(
      isDescriptive ? `${error.message.slice(0, 200)}.` : RUNAWAY_ALIAS_CAUSE,
    );
  }
}

/** The library's message for a line that is no `key: value` pair does not point at the cause. */
function describeError(text: string, { code, pos: [offset], message }: YAMLError): string {
  if (code !== "MULTILINE_IMPLICIT_KEY") return message;
  const [line] = text.slice(offset, offset + MAX_QUOTED_LENGTH).split(/\r?\n/);
  return `Expected a key, a colon and a plain space, but got “${line}”`;
}

/** Reads the first document in `source`. */
export function parseYamlText(source: string): unknown {
  // YAML allows a lone carriage return as a line break, but the library does not.
  const text = source.replace(/\r(?!\n)/g, "\n");
  const [document] = new Composer(COMPOSER_OPTIONS).compose(parseTokens(text), true, text.length);
  if (!document) return null;
  const [error] = document.errors;
  if (error) throw createLineError(text, error.pos[0], describeError(text, error));
  const { data, hasAnchors } = resolveAliases(document);
  if (hasAnchors) checkExpandedSize(data);
  return data;
}
