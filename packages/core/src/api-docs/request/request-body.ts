import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import mime from "mime/lite";
import type { Substitute } from "../variables";
import { parseFileMarker } from "./file-marker";
import { parseFormFields } from "./form-fields";
import { removeJsonComments } from "./json-comments";
import { MEDIA_TYPES, type BodyFormat } from "./media-type";
import { parsePartType } from "./part-type";

export interface MultipartField extends KeyValue {
  /** When true, `value` is the name of the file to upload. */
  isFile: boolean;
  /** Always set for a file, because each client would guess another type. */
  contentType?: string;
}

export type RequestBody =
  | { type: "text"; text: string }
  | { type: "file"; fileName: string }
  | { type: "form"; fields: KeyValue[] }
  | { type: "multipart"; fields: MultipartField[] };

/** Splits JSON text, valid or not, so that its string literals are at the odd indexes. */
function splitJsonStrings(text: string): string[] {
  return text.split(/("[^"\\]*(?:\\.[^"\\]*)*"?)/);
}

/** Escapes the values that land inside a JSON string. The rest of the text is kept as typed. */
export function substituteInBody(
  template: string,
  format: BodyFormat,
  substitute: Substitute,
): string {
  if (format !== "json") return substitute(template);
  const escapeValue = (value: string): string => JSON.stringify(value).slice(1, -1);
  return splitJsonStrings(template)
    .map((text, index) => substitute(text, index % 2 === 1 ? escapeValue : undefined))
    .join("");
}

/** FormData turns every line break into CRLF, and curl ends a field's name at "=". */
function buildMultipartField(field: KeyValue, substitute: Substitute): MultipartField {
  const { value, contentType } = parsePartType(field.value);
  const resolveText = (template: string): string =>
    substitute(template).replace(/\r\n?|\n/g, "\r\n");
  const fileName = parseFileMarker(value);
  return {
    key: resolveText(field.key).replaceAll("=", "%3D"),
    value: fileName ?? resolveText(value),
    isFile: fileName !== null,
    contentType:
      contentType ?? (fileName ? (mime.getType(fileName) ?? MEDIA_TYPES.binary) : undefined),
  };
}

/** Returns null when `example` holds nothing to send. */
export function buildRequestBody(
  example: string,
  format: BodyFormat,
  substitute: Substitute,
): RequestBody | null {
  if (example.trim() === "") return null;
  const fileName = parseFileMarker(example);
  if (fileName) return { type: "file", fileName };
  if (format !== "form" && format !== "multipart") {
    const template = format === "json" ? removeJsonComments(example) : example;
    return { type: "text", text: substituteInBody(template, format, substitute) };
  }

  const fields = parseFormFields(example);
  if (fields.length === 0) return null;
  return format === "form"
    ? {
        type: "form",
        fields: fields.map(({ key, value }) => ({
          key: substitute(key),
          value: substitute(value),
        })),
      }
    : { type: "multipart", fields: fields.map((field) => buildMultipartField(field, substitute)) };
}
