import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import { dequal } from "dequal";
import { parse } from "lossless-json";
import { formatQueryString, parseQueryString, splitOnce } from "./query-string";

const ENCODED_LINE_PATTERN = /^[\w%.~!*()+=&[\]{}-]*$/;

/** Gives every nested value a bracketed key, such as `items[0][id]`. */
export function flattenDeepValue(value: unknown, key: string): KeyValue[] {
  if (typeof value !== "object" || value === null) return [{ key, value: String(value ?? "") }];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenDeepValue(child, `${key}[${name}]`),
  );
}

/** Like `flattenDeepValue`, except that a list of scalars repeats `key`. */
export function flattenFormValue(value: unknown, key: string): KeyValue[] {
  const isScalarList = Array.isArray(value) && value.every((item) => typeof item !== "object");
  return (isScalarList ? value : [value]).flatMap((item) => flattenDeepValue(item, key));
}

function parseJsonFields(text: string): KeyValue[] | null {
  if (!text.trimStart().startsWith("{")) return null;
  try {
    const entries = Object.entries(parse(text, null, (digits) => digits) ?? {});
    return entries.flatMap(([key, value]) => flattenFormValue(value, key));
  } catch {
    return null;
  }
}

/** False for one field as a person types it, such as `phone=+44 20` or `note=Salt & pepper`. */
function isQueryString(line: string): boolean {
  const [firstPair = "", ...otherPairs] = line.replace(/&$/, "").split("&");
  if (otherPairs.length === 0) return ENCODED_LINE_PATTERN.test(line) && /%[\da-f]{2}/i.test(line);
  return (
    !/:\/\/[^?]{0,2048}\?/.test(firstPair) && otherPairs.every((pair) => /^[^\s=]+=/.test(pair))
  );
}

/** A plus is a space only in a line that an encoder could have written. */
function parseEncodedLine(line: string): KeyValue[] {
  const isEncoded = ENCODED_LINE_PATTERN.test(line) && !line.includes("=+");
  return parseQueryString(isEncoded ? line : line.replaceAll("+", "%2B"));
}

/** Reads a JSON object, one URL-encoded line, or lines of literal `key=value`. */
export function parseFormFields(text: string): KeyValue[] {
  const jsonFields = parseJsonFields(text);
  if (jsonFields) return jsonFields.filter(({ key }) => key !== "");
  const lines = text.split(/\r?\n/).filter((line) => line.trim() !== "");
  if (lines.length === 1 && isQueryString(text.trim())) return parseEncodedLine(text.trim());
  return lines
    .map((line) => splitOnce(line, "="))
    .map(([key, value]) => ({ key: key.trim(), value }))
    .filter(({ key }) => key !== "");
}

/** The inverse of `parseFormFields`: one field a line, or URL-encoded where lines would be misread. */
export function formatFormFields(fields: readonly KeyValue[]): string {
  const lines = fields.map(({ key, value }) => `${key}=${value}`).join("\n");
  return dequal(parseFormFields(lines), fields) ? lines : formatQueryString(fields);
}
