import type { EndpointFields, KeyValue } from "@taptrail/protocol/entities/endpoint";
import { parseFileMarker } from "./file-marker";

export const MEDIA_TYPES = {
  json: "application/json",
  form: "application/x-www-form-urlencoded",
  multipart: "multipart/form-data",
  xml: "application/xml",
  binary: "application/octet-stream",
  text: "text/plain; charset=utf-8",
} as const;

export type BodyFormat = keyof typeof MEDIA_TYPES;

export function isContentTypeHeader({ key }: KeyValue): boolean {
  return key.toLowerCase() === "content-type";
}

export function replaceContentType(headers: readonly KeyValue[], mediaType: string): KeyValue[] {
  return [
    ...headers.filter((header) => !isContentTypeHeader(header)),
    { key: "Content-Type", value: mediaType },
  ];
}

export function getMediaTypeFormat(mediaType: string): BodyFormat {
  if (/^\s*multipart\/form-data/i.test(mediaType)) return "multipart";
  if (/x-www-form-urlencoded/i.test(mediaType)) return "form";
  if (/[/+]json/i.test(mediaType)) return "json";
  return /[/+]xml/i.test(mediaType) ? "xml" : "text";
}

export function inferBodyFormat(body: string): BodyFormat {
  if (parseFileMarker(body)) return "binary";
  if (/^\s*[[{"]/.test(body)) return "json";
  if (/^\s*</.test(body)) return "xml";
  return /^\s*[\w.%[\]-]+=/.test(body) ? "form" : "text";
}

/** The endpoint's Content-Type header or, without one, the type that its body example looks like. */
export function getContentType({
  headers,
  bodyExample,
}: Pick<EndpointFields, "headers" | "bodyExample">): string {
  return headers.find(isContentTypeHeader)?.value || MEDIA_TYPES[inferBodyFormat(bodyExample)];
}
