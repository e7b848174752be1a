import { stringify } from "yaml";
import { encodeFile, SHOP_API, SHOP_COLLECTION } from "./api-files";
import { createRandom, type Random } from "./random";

const SWAGGER_API = {
  swagger: "2.0",
  host: "api.example.test",
  securityDefinitions: { key: { type: "apiKey", in: "query", name: "key" } },
  paths: {
    "/photos": {
      post: {
        security: [{ key: [] }],
        consumes: ["multipart/form-data"],
        parameters: [
          { name: "photo", in: "formData", type: "file" },
          { name: "ids", in: "query", required: true, type: "array", items: { enum: [1] } },
        ],
        responses: {
          200: { schema: { allOf: [{ properties: { id: { type: "integer", minimum: 1 } } }] } },
        },
      },
    },
  },
};
const ENVIRONMENT_FILE = {
  name: "Staging",
  values: [
    { key: "host", value: "https://staging.test" },
    { key: "key", value: "x", type: "secret" },
  ],
};

export const MUTATION_SOURCES = [
  ["OpenAPI", SHOP_API],
  ["Swagger", SWAGGER_API],
  ["Postman", SHOP_COLLECTION],
  ["environment", ENVIRONMENT_FILE],
] as const;

const ODD_TEXTS = [
  "",
  " ",
  "\0",
  "\ud800",
  "__proto__",
  "constructor",
  "toString",
  "$ref",
  "#/",
  "#/paths",
  "{{a}}",
  "{",
  "HEAD",
  "🌱".repeat(3000),
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  null,
  true,
  -1,
  1e308,
  [],
  [null],
  [[{}]],
  {},
  { toString: 1 },
  { $ref: "#/paths" },
  { $ref: "other.yaml" },
];

function listSlots(value: unknown): [parent: object, key: string][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[value, key], ...listSlots(child)]);
}

function mutateStructure(source: object, random: Random) {
  const document = structuredClone(source);
  const slots = listSlots(document);
  for (let count = random.nextInteger(1, 3); count > 0; count--) {
    const [parent, key] = random.pickItem(slots);
    const renamesKey = random.nextBoolean(0.25);
    const value = renamesKey ? parent[key] : random.pickItem(ODD_VALUES);
    delete parent[key];
    Object.defineProperty(parent, renamesKey ? random.pickItem(ODD_TEXTS) : key, {
      value,
      enumerable: true,
      configurable: true,
    });
  }
  return document;
}

function mutateBytes(bytes: Buffer, random: Random) {
  const start = random.nextInteger(0, bytes.length);
  const end = start + random.pickItem([0, 1, 40, bytes.length]);
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.of(random.nextInteger(0, 160)),
    bytes.subarray(end),
  ]);
}

/** `source` as JSON or YAML with a few values, keys or bytes damaged. */
export function createMutatedFile(source: object, seed: number) {
  const random = createRandom(seed);
  const document = mutateStructure(source, random);
  const bytes = encodeFile(random.nextBoolean(0.3) ? stringify(document) : document);
  return random.nextBoolean(0.3) ? mutateBytes(bytes, random) : bytes;
}
