import mime from "mime/lite";
import { formatFileMarker } from "../../request/file-marker";
import type { FlatSchema, FlattenSchema } from "./flatten-schema";

/** Nested objects are filled breadth first while they fit this many values. */
const VALUE_BUDGET = 60;
/** The top level is always filled, up to this many properties. */
const MAX_PROPERTY_COUNT = 200;

const STRING_EXAMPLES = new Map<unknown, string>([
  ["binary", formatFileMarker()],
  ["byte", "ZXhhbXBsZQ=="],
  ["date", "2030-01-31"],
  ["date-time", "2030-01-31T09:30:00Z"],
  ["email", "name@example.com"],
  ["hostname", "example.com"],
  ["ipv4", "192.0.2.1"],
  ["ipv6", "2001:db8::1"],
  ["time", "09:30:00"],
  ["uri", "https://example.com"],
  ["url", "https://example.com"],
  ["uuid", "3fa85f64-5717-4562-b3fc-2c963f66afa6"],
]);

export type Direction = "request" | "response";

interface ExampleNode {
  key: string;
  schema: FlatSchema;
  parent: ExampleNode | null;
  children: ExampleNode[];
}

function isArraySchema({ type, items }: FlatSchema): boolean {
  return type === "array" || (type === undefined && items !== undefined);
}

/** Wrappers such as `anyOf: [Pet]` share the `properties` or `items` of the schema that they wrap. */
function isRecursive({ schema, parent }: ExampleNode): boolean {
  const content = schema.properties ?? schema.items;
  for (let ancestor = parent; ancestor; ancestor = ancestor.parent) {
    if ((ancestor.schema.properties ?? ancestor.schema.items) === content) return true;
  }
  return false;
}

function listChildSchemas(node: ExampleNode): [string, unknown][] {
  const { schema } = node;
  if (schema.example !== undefined || isRecursive(node)) return [];
  if (isArraySchema(schema)) return schema.items === undefined ? [] : [["", schema.items]];
  return Object.entries(schema.properties ?? {}).slice(0, MAX_PROPERTY_COUNT);
}

/** A file marker whose extension gives the first of `mediaTypes`. */
export function createFileExample(mediaTypes: string): string {
  return formatFileMarker(`upload.${mime.getExtension(mediaTypes.split(",")[0] ?? "") ?? "bin"}`);
}

function createValue({ schema, children }: ExampleNode): unknown {
  if (schema.example !== undefined) return schema.example;
  if (schema.firstEnumValue !== undefined) return schema.firstEnumValue;
  if (schema.fileType !== undefined) return createFileExample(schema.fileType);
  if (isArraySchema(schema)) return children.map(createValue);
  switch (schema.type) {
    case "string":
      return STRING_EXAMPLES.get(schema.format) ?? "string";
    case "file":
      return formatFileMarker();
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 0, 0);
    case "boolean":
      return true;
    case "null":
      return null;
    default:
      return Object.fromEntries(children.map((child) => [child.key, createValue(child)]));
  }
}

/** Builds a value of `schema`. An object that is recursive or does not fit the budget stays empty. */
export function buildSchemaExample(
  schema: FlatSchema,
  direction: Direction,
  flattenSchema: FlattenSchema,
): unknown {
  const root: ExampleNode = { key: "", schema, parent: null, children: [] };
  const queue = [root];
  for (const node of queue) {
    const isTopLevel = node === root || (node.parent === root && root.children.length === 1);
    if (!isTopLevel && queue.length >= VALUE_BUDGET) break;
    const childSchemas = listChildSchemas(node);
    if (!isTopLevel && queue.length + childSchemas.length > VALUE_BUDGET) continue;
    node.children = childSchemas
      .map(([key, childSchema]) => ({
        key,
        schema: flattenSchema(childSchema),
        parent: node,
        children: [],
      }))
      .filter(
        (child) => !(direction === "request" ? child.schema.isReadOnly : child.schema.isWriteOnly),
      );
    queue.push(...node.children);
  }
  return createValue(root);
}
