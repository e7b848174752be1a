import type { DocumentedEntry } from "@taptrail/protocol/entities/endpoint";
import * as z from "@taptrail/protocol/zod";
import { splitOnce } from "../../request/query-string";
import { createEntryDocs } from "../api-description";
import {
  createLenientListSchema,
  isRecord,
  lenientFlagSchema,
  lenientRecordSchema,
  lenientTextSchema,
} from "../lenient-schemas";

/** Text, or an object with the text as its `content`. */
const descriptionSchema = z
  .unknown()
  .optional()
  .transform((value) => lenientTextSchema.parse(isRecord(value) ? value.content : value));

/** A header, param, form field or variable. */
const entrySchema = z.object({
  key: lenientTextSchema,
  /** Some exporters name a variable here and not in `key`. */
  name: lenientTextSchema,
  value: lenientTextSchema,
  type: lenientTextSchema,
  src: lenientTextSchema,
  contentType: lenientTextSchema,
  description: descriptionSchema,
  disabled: lenientFlagSchema,
  /** An environment file has this in place of `disabled`. */
  enabled: z.unknown().optional(),
});

export const entryListSchema = createLenientListSchema(entrySchema);

function parseHeaderLines(text: string): object[] {
  return text
    .split("\n")
    .map((line) => splitOnce(line, ":"))
    .map(([key, value]) => ({
      key: key.trim(),
      value: value.trim(),
      disabled: key.startsWith("//"),
    }));
}

const urlSchema = z.object({
  raw: lenientTextSchema,
  protocol: lenientTextSchema,
  host: z.unknown().optional(),
  port: lenientTextSchema,
  path: z.unknown().optional(),
  query: entryListSchema,
  variable: entryListSchema,
});

export const bodySchema = z.object({
  mode: lenientTextSchema,
  disabled: lenientFlagSchema,
  raw: lenientTextSchema,
  urlencoded: entryListSchema,
  formdata: entryListSchema,
  file: lenientRecordSchema,
  graphql: lenientRecordSchema,
  options: lenientRecordSchema,
});

/** The request, its URL and its headers can each be written as one string. */
const requestSchema = z.preprocess(
  (request) => (typeof request === "string" ? { url: request } : (request ?? {})),
  z.object({
    method: lenientTextSchema,
    url: z.preprocess((url) => (typeof url === "string" ? { raw: url } : (url ?? {})), urlSchema),
    header: z.preprocess(
      (header) =>
        [header]
          .flat()
          .flatMap((item) => (typeof item === "string" ? parseHeaderLines(item) : item)),
      entryListSchema,
    ),
    description: descriptionSchema,
    body: lenientRecordSchema,
    auth: lenientRecordSchema,
  }),
);

/** A folder when it has `item`, and otherwise a request. */
export const itemSchema = z.object({
  name: lenientTextSchema,
  item: z.array(z.unknown()).nullish(),
  description: descriptionSchema,
  request: requestSchema,
  response: createLenientListSchema(
    z.object({ name: lenientTextSchema, code: lenientTextSchema, body: lenientTextSchema }),
  ),
  auth: lenientRecordSchema,
  variable: entryListSchema,
});

export const collectionSchema = z.object({
  info: z.object({ name: lenientTextSchema }),
  item: z.array(z.unknown()),
  auth: lenientRecordSchema,
  variable: entryListSchema,
});

export const environmentFileSchema = z.object({
  name: lenientTextSchema,
  values: z.array(entrySchema),
});

/**
 * A collection that was generated from OpenAPI starts a description with "(Required)", and fills
 * optional entries with a type such as `<string>`, which nobody means to send.
 */
export function readDocumentedEntry({ key, value, description }: PostmanEntry): DocumentedEntry {
  const text = description.replace(/^\(Required\) ?/, "");
  const isRequired = text !== description;
  const isStandIn =
    /^<(?:boolean|date(?:Time)?|double|float|integer|long|number|string|uuid)>(?:,<\w+>)*$/.test(
      value,
    );
  return {
    key,
    value: isStandIn && !isRequired ? "" : value,
    ...createEntryDocs({ description: text, isRequired, isDeprecated: false }),
  };
}

export type PostmanEntry = z.infer<typeof entrySchema>;
export type PostmanItem = z.infer<typeof itemSchema>;
export type PostmanUrl = z.infer<typeof urlSchema>;
export type PostmanAuth = PostmanItem["auth"];
