import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import { stringify } from "lossless-json";
import { formatFileMarker, parseFileMarker } from "../../request/file-marker";
import { flattenDeepValue, flattenFormValue, formatFormFields } from "../../request/form-fields";
import { getMediaTypeFormat, MEDIA_TYPES, type BodyFormat } from "../../request/media-type";
import { appendPartType } from "../../request/part-type";
import { isRecord, lenientRecordSchema, lenientTextSchema } from "../lenient-schemas";
import { createSchemaFlattener, type FlattenSchema } from "./flatten-schema";
import type { ReferenceResolver } from "./references";
import { buildSchemaExample, createFileExample, type Direction } from "./schema-example";

const PREFERRED_FORMATS: BodyFormat[] = ["json", "form", "multipart", "text", "xml"];
const BINARY_MEDIA_TYPE_PATTERN = /^(?:image|audio|video)\/|\/(?:octet-stream|pdf|zip)$/;

export interface BodyExample {
  mediaType: string;
  text: string;
}

/** Spring and ASP.NET declare these wildcards for what they serve as JSON. */
function normalizeMediaType(mediaType: string): string {
  return mediaType === "*/*" || mediaType === "application/*+json" ? MEDIA_TYPES.json : mediaType;
}

function rankMediaType(mediaType: string): number {
  return PREFERRED_FORMATS.indexOf(getMediaTypeFormat(normalizeMediaType(mediaType)));
}

/** OpenAPI sends an object as one JSON part, unless its encoding has a style. */
function listMultipartFields(value: unknown, key: string, contentType: string): KeyValue[] {
  const isJson = contentType.includes("json") && typeof value === "object";
  if (isJson || [value].flat().some(isRecord))
    return [
      {
        key,
        value: appendPartType(stringify(value) ?? "", isJson ? contentType : MEDIA_TYPES.json),
      },
    ];
  return flattenFormValue(value, key).map((field) => {
    if (contentType === "") return field;
    const isFile = parseFileMarker(field.value) !== null;
    return {
      key,
      value: isFile ? createFileExample(contentType) : appendPartType(field.value, contentType),
    };
  });
}

function formatFormExample(value: unknown, format: BodyFormat, encoding: unknown): string {
  const encodings = lenientRecordSchema.parse(encoding);
  const fields = Object.entries(lenientRecordSchema.parse(value)).flatMap(([key, child]) => {
    const { style, contentType } = lenientRecordSchema.parse(encodings[key]);
    if (style === "deepObject") return flattenDeepValue(child, key);
    return format === "multipart" && style === undefined
      ? listMultipartFields(child, key, lenientTextSchema.parse(contentType))
      : flattenFormValue(child, key);
  });
  return formatFormFields(fields);
}

/** A string that already holds the serialized body is kept as it is. */
function formatExample(value: unknown, format: BodyFormat, encoding: unknown): string {
  if (value === undefined) return "";
  if (
    typeof value === "string" &&
    (format !== "json" || /^\s*[[{]/.test(value) || parseFileMarker(value))
  )
    return value;
  if (format === "json") return stringify(value, undefined, 2) ?? "";
  if (format === "form" || format === "multipart")
    return formatFormExample(value, format, encoding);
  return typeof value === "object" ? "" : String(value);
}

/** Reads the example of a media type object or a parameter, or builds one from its schema. */
export class ExampleReader {
  private readonly references: ReferenceResolver;
  private readonly flattenSchema: FlattenSchema;
  /** Many operations share one schema, so its example is built once. */
  private readonly textsByReference = new Map<string, string>();

  constructor(references: ReferenceResolver) {
    this.references = references;
    this.flattenSchema = createSchemaFlattener(references);
  }

  /** The example that the file's author wrote, if any. */
  findDeclaredValue({ example, examples, schema }: Record<string, unknown>): unknown {
    const [firstExample] = Object.values(this.references.resolveRecord(examples));
    const { value, dataValue, serializedValue } = this.references.resolveRecord(firstExample);
    return (
      this.references.resolveNode(example) ??
      value ??
      dataValue ??
      serializedValue ??
      this.flattenSchema(schema).example
    );
  }

  /** The properties of an object parameter that has no example, each as a parameter of its own. */
  listProperties(parameter: Record<string, unknown>): Record<string, unknown>[] {
    if (this.findDeclaredValue(parameter) !== undefined) return [];
    const { properties = {}, requiredNames } = this.flattenSchema(parameter.schema);
    return Object.entries(properties).map(([name, schema]) => {
      const { description, deprecated } = this.references.resolveRecord(schema);
      const required = parameter.required && requiredNames.includes(name);
      return { name, in: parameter.in, schema, description, deprecated, required };
    });
  }

  readValue(holder: Record<string, unknown>, direction: Direction): unknown {
    const declaredValue = this.findDeclaredValue(holder);
    if (declaredValue !== undefined || holder.schema === undefined) return declaredValue;
    return buildSchemaExample(this.flattenSchema(holder.schema), direction, this.flattenSchema);
  }

  /** Picks the most useful media type of a `content` map. Returns null when it gives no example. */
  readBody(content: unknown, direction: Direction): BodyExample | null {
    const mediaByType = this.references.resolveRecord(content);
    const [declaredType] = Object.keys(mediaByType).sort(
      (first, second) => rankMediaType(first) - rankMediaType(second),
    );
    if (declaredType === undefined) return null;
    const mediaType = normalizeMediaType(declaredType);
    if (BINARY_MEDIA_TYPE_PATTERN.test(mediaType))
      return direction === "request" ? { mediaType, text: formatFileMarker() } : null;
    const media = this.references.resolveRecord(mediaByType[declaredType]);
    const text = this.readText(media, getMediaTypeFormat(mediaType), direction);
    return text === "" ? null : { mediaType, text };
  }

  private readText(
    media: Record<string, unknown>,
    format: BodyFormat,
    direction: Direction,
  ): string {
    const buildText = (): string =>
      formatExample(this.readValue(media, direction), format, media.encoding);
    const { $ref, ...siblingKeywords } = lenientRecordSchema.parse(media.schema);
    const isReferenceOnly =
      typeof $ref === "string" && Object.keys({ ...media, ...siblingKeywords }).length === 1;
    if (!isReferenceOnly) return buildText();
    const key = `${direction} ${format} ${$ref}`;
    const text = this.textsByReference.get(key) ?? buildText();
    this.textsByReference.set(key, text);
    return text;
  }
}
