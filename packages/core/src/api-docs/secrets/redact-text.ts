import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import { SECRET_HINT_PATTERN } from "./recognize";

const NAME = String.raw`(?=[\w.%[\]-]{0,64}?(?:${SECRET_HINT_PATTERN.source}))([\w.%[\]-]{1,80})`;
const MEMBER = String.raw`(?<![\w.%[\]-])${NAME}\\?["']?\s{0,20}[:=]\s{0,40}`;

/**
 * Each has three groups: all that precedes the value, the name within that, and the value. They
 * keep no state between matches, so they also read invalid text and text inside a JSON string.
 */
const ASSIGNMENT_PATTERNS = [
  // JSON members, GraphQL arguments and XML attributes.
  String.raw`(${MEMBER}")((?:[^"\\\n]|\\.)+)(?=")`,
  String.raw`(${MEMBER}\\")((?:[^"\\\n]|\\[^"])+)(?=\\")`,
  String.raw`(${MEMBER}')([^'\n]+)(?=')`,
  // XML elements.
  String.raw`(<(?:[\w-]{1,32}:)?${NAME}(?:\s[^<>]{0,500})?(?<!/)><!\[CDATA\[)((?:(?!<!\[|\]\]>)[^])+)(?=\]\]>)`,
  String.raw`(<(?:[\w-]{1,32}:)?${NAME}(?:\s[^<>]{0,500})?(?<!/)>)([^<]+)(?=</(?:[\w-]{1,32}:)?\2>)`,
  // Form fields, and the query of a URL.
  String.raw`(^${NAME}=)(?!["&])(.+?)(?=&[\w.%[\]-]{1,80}=|$)`,
  String.raw`([?&]${NAME}=)((?:[^&\s"\\<{]|\{\{[^{}"\n]{1,256}\}\})+)`,
].map((source) => new RegExp(source, "gim"));
/** Rules out prose that only mentions a key or a token, in one scan. */
const ASSIGNMENT_HINT_PATTERN = new RegExp(
  String.raw`(?:${SECRET_HINT_PATTERN.source})[\w.%[\]-]{0,80}(?:\\?["']?\s{0,20}[:=>]|\s{1,80}[\w:-]{1,80}\s?=)`,
  "i",
);
const NUMERIC_PASSWORD_PATTERN = /("(\w{0,64}(?:password|passcode|pwd|secret))"\s*:\s*)(\d{3,})/gi;

/** Rewrites each value in `text` whose name might be a secret's. The rest is kept as typed. */
export function replaceNamedValues(
  text: string,
  replaceValue: (entry: KeyValue) => string,
): string {
  if (!ASSIGNMENT_HINT_PATTERN.test(text)) return text;
  return ASSIGNMENT_PATTERNS.reduce(
    (result, pattern) =>
      result.replace(
        pattern,
        (_match, prefix: string, key: string, value: string) =>
          prefix + replaceValue({ key, value }),
      ),
    text.replace(NUMERIC_PASSWORD_PATTERN, '$1"$3"'),
  );
}
