import { stringify } from "lossless-json";
import { formatFileMarker, parseFileMarker } from "../../request/file-marker";
import { flattenDeepValue, flattenFormValue, formatFormFields } from "../../request/form-fields";
import { getMediaTypeFormat, MEDIA_TYPES, type BodyFormat } from "../../request/media-type";
import { lenientRecordSchema } from "../lenient-schemas";
import { createSchemaFlattener, type FlattenSchema } from "./flatten-schema";
import type { ReferenceResolver } from "./references";
import { buildSchemaExample, type Direction } from "./schema-example";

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

function formatFormExample(value: unknown, encoding: unknown): string {
  const encodings = lenientRecordSchema.parse(encoding);
  const fields = Object.entries(lenientRecordSchema.parse(value)).flatMap(([key, child]) =>
    lenientRecordSchema.parse(encodings[key]).style === "deepObject"
      ? flattenDeepValue(child, key)
      : flattenFormValue(child, key),
  );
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
  if (format === "form" || format === "multipart") return formatFormExample(value, encoding);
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
