import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import { encodeLiterals } from "../variables";

/** Splits at the first `separator`. The second part is empty when there is none. */
export function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ""] : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Also encodes the apostrophe, which fetch would encode and curl would not. */
export function encodeComponent(template: string): string {
  // encodeURIComponent throws on an unpaired surrogate.
  const wellFormedTemplate = template.replace(/\p{Surrogate}/gu, "\uFFFD");
  return encodeLiterals(wellFormedTemplate, (text) =>
    encodeURIComponent(text).replaceAll("'", "%27"),
  );
}

/** A malformed escape, such as the one in "100%", stays as it is. */
export function decodeComponent(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

export function parseQueryString(query: string): KeyValue[] {
  return query
    .replaceAll("+", " ")
    .split("&")
    .map((pair) => splitOnce(pair, "="))
    .map(([key, value]) => ({ key: decodeComponent(key), value: decodeComponent(value) }))
    .filter(({ key }) => key !== "");
}

/** Unlike URLSearchParams, this leaves `{{references}}` literal. */
export function formatQueryString(entries: readonly KeyValue[]): string {
  return entries
    .map(({ key, value }) => `${encodeComponent(key)}=${encodeComponent(value)}`)
    .join("&");
}
