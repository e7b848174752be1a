import { isRecord } from "../lenient-schemas";
import type { ReferenceResolver } from "./references";

const MAX_COMPOSITION_DEPTH = 32;

/** The parts of a JSON Schema that an example needs, with `$ref`, `allOf` and `oneOf` resolved. */
export interface FlatSchema {
  type?: string;
  format?: unknown;
  /** The schema's own example, constant or default. */
  example?: unknown;
  /** Serves only where a value is needed, since nobody chose it. */
  firstEnumValue?: unknown;
  /** The type of the file that a string holds. */
  fileType?: string;
  requiredNames: unknown[];
  minimum?: number;
  items?: unknown;
  properties?: Record<string, unknown>;
  isReadOnly?: boolean;
  isWriteOnly?: boolean;
}

export type FlattenSchema = (node: unknown) => FlatSchema;

function listValues(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** A string that is Base64 or embedded JSON has a `contentMediaType` too, but is no file. */
function readFileType({
  contentMediaType,
  contentEncoding,
}: Record<string, unknown>): string | undefined {
  if (typeof contentMediaType !== "string" || contentMediaType.endsWith("json")) return undefined;
  return contentEncoding === undefined || contentEncoding === "binary"
    ? contentMediaType
    : undefined;
}

function readType(declaredType: unknown): string | undefined {
  if (typeof declaredType === "string") return declaredType;
  const types = listValues(declaredType).filter((type) => typeof type === "string");
  return types.find((type) => type !== "null") ?? types[0];
}

function readOwnKeywords(schema: Record<string, unknown>): FlatSchema {
  return {
    type: readType(schema.type),
    format: schema.format,
    example: schema.example ?? listValues(schema.examples)[0] ?? schema.const ?? schema.default,
    firstEnumValue: listValues(schema.enum)[0],
    fileType: readFileType(schema),
    requiredNames: listValues(schema.required),
    minimum: typeof schema.minimum === "object" ? undefined : Number(schema.minimum) || undefined,
    items: listValues(schema.prefixItems ?? schema.items)[0] ?? schema.items,
    properties: isRecord(schema.properties) ? schema.properties : undefined,
    isReadOnly: schema.readOnly === true,
    isWriteOnly: schema.writeOnly === true,
  };
}

/** An example of one part lacks the other part's properties, so it is dropped in that case. */
function mergeSchemas(base: FlatSchema, extension: FlatSchema): FlatSchema {
  const extendsProperties = base.properties && extension.properties;
  return {
    type: extension.type ?? base.type,
    format: extension.format ?? base.format,
    example: extendsProperties ? undefined : (extension.example ?? base.example),
    firstEnumValue: extension.firstEnumValue ?? base.firstEnumValue,
    fileType: extension.fileType ?? base.fileType,
    requiredNames: [...new Set([...base.requiredNames, ...extension.requiredNames])],
    minimum: extension.minimum ?? base.minimum,
    items: extension.items ?? base.items,
    properties: extendsProperties
      ? { ...base.properties, ...extension.properties }
      : (extension.properties ?? base.properties),
    isReadOnly: extension.isReadOnly || base.isReadOnly,
    isWriteOnly: extension.isWriteOnly || base.isWriteOnly,
  };
}

/** Memoized, so one schema always gives the same object. Of several variants it takes the first. */
export function createSchemaFlattener(references: ReferenceResolver): FlattenSchema {
  const flatSchemas = new Map<unknown, FlatSchema>();

  function flattenSchema(node: unknown, depth: number): FlatSchema {
    const schema = references.resolveRecord(node);
    const cachedSchema = flatSchemas.get(schema);
    if (cachedSchema) return cachedSchema;

    const ownKeywords = readOwnKeywords(schema);
    // Stored first, which ends a composition that includes itself.
    flatSchemas.set(schema, ownKeywords);
    if (!schema.allOf && !schema.oneOf && !schema.anyOf) return ownKeywords;
    const variants = listValues(schema.oneOf ?? schema.anyOf).filter(
      (variant) => isRecord(variant) && variant.type !== "null",
    );
    const partNodes = [...listValues(schema.allOf), ...variants.slice(0, 1)];
    if (partNodes.length === 0 || depth > MAX_COMPOSITION_DEPTH) return ownKeywords;

    const parts = partNodes.map((part) => flattenSchema(part, depth + 1));
    const mergedSchema = [...parts, ownKeywords].reduce(mergeSchemas);
    mergedSchema.example ??= ownKeywords.example;
    flatSchemas.set(schema, mergedSchema);
    return mergedSchema;
  }

  return (node) => {
    const flatSchema = flattenSchema(node, 0);
    const hasSiblingKeywords = isRecord(node) && "$ref" in node && Object.keys(node).length > 1;
    return hasSiblingKeywords ? mergeSchemas(flatSchema, readOwnKeywords(node)) : flatSchema;
  };
}
