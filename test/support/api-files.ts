import { readApiFile } from "@taptrail/core/api-docs/import/read-api-file";
import type { TestUser } from "./accounts";

export function buildOpenApi(paths: object, fields = {}) {
  return { openapi: "3.0.3", info: { title: "Shop", version: "1" }, paths, ...fields };
}

export function buildCollection(item: object[], fields = {}) {
  return { info: { name: "Shop" }, item, ...fields };
}

/** An OpenAPI request body or response. */
function buildJsonMessage(media: object) {
  return { content: { "application/json": media } };
}

const ORDER_MESSAGE = buildJsonMessage({ schema: { $ref: "#/components/schemas/Order" } });

const SHOP_FIELDS = {
  servers: [{ url: "https://api.example.test" }],
  security: [{ bearer: [] }],
  components: {
    securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
    schemas: {
      Order: {
        type: "object",
        properties: {
          id: { type: "integer", readOnly: true },
          note: { type: "string", example: "Ring twice" },
          placedAt: { type: "string", format: "date-time" },
          parts: { type: "array", items: { $ref: "#/components/schemas/Order" } },
        },
      },
    },
  },
};

export const SHOP_API = buildOpenApi(
  {
    "/plants": { get: { summary: "List plants", tags: ["Plants"] } },
    "/plants/{id}": {
      parameters: [{ name: "id", in: "path", required: true, example: "fern" }],
      get: { summary: "Get a plant", tags: ["Plants"] },
    },
    "/orders": {
      post: {
        summary: "Place an order",
        requestBody: ORDER_MESSAGE,
        responses: { 201: ORDER_MESSAGE },
      },
    },
    "/orders/{id}": { delete: { summary: "Cancel an order" } },
  },
  SHOP_FIELDS,
);

export const SHOP_ENDPOINT_LABELS = [
  "GET /plants",
  "GET /plants/{id}",
  "POST /orders",
  "DELETE /orders/{id}",
];

export const SHOP_COLLECTION = buildCollection(
  [
    {
      name: "Orders",
      auth: { type: "bearer", bearer: [{ key: "token", value: "{{session}}" }] },
      item: [
        {
          name: "Update an order",
          request: {
            method: "PUT",
            url: {
              host: ["{{host}}"],
              path: ["orders", ":id"],
              query: [{ key: "notify", value: "yes" }],
              variable: [{ key: "id", value: "7" }],
            },
            header: [{ key: "Accept", value: "application/json" }],
            body: { mode: "urlencoded", urlencoded: [{ key: "note", value: "Ring twice" }] },
          },
          response: [
            { code: 404, body: "{}" },
            { code: 200, body: '{"id": 7}' },
          ],
        },
      ],
    },
    { name: "List plants", request: "{{host}}/plants?limit=5" },
  ],
  {
    variable: [
      { key: "host", value: "https://api.example.test" },
      { key: "session", value: "s3cret" },
    ],
  },
);

/** An OpenAPI document with `endpointCount` operations, ten to a tag. */
export function buildLargeOpenApi(endpointCount: number) {
  const paths = Array.from({ length: endpointCount }, (_, index) => [
    `/resource-${Math.floor(index / 10)}/{id}/action-${index}`,
    {
      post: {
        summary: `Run action ${index}`,
        tags: [`Resource ${Math.floor(index / 10)}`],
        parameters: [
          { name: "id", in: "path", required: true, schema: { type: "string" } },
          { name: "limit", in: "query", schema: { type: "integer", default: 20 } },
        ],
        requestBody: ORDER_MESSAGE,
        responses: { 200: ORDER_MESSAGE },
      },
    },
  ]);
  return buildOpenApi(Object.fromEntries(paths), SHOP_FIELDS);
}

/** `content` is bytes, text, or a value to write as JSON. */
export function encodeFile(content: unknown): Buffer {
  return Buffer.from(
    typeof content === "string" || content instanceof Uint8Array
      ? content
      : JSON.stringify(content, null, 2),
  );
}

export function readContent(content: unknown) {
  return readApiFile(encodeFile(content));
}

export function createImportForm(content: unknown, fileName = "api.json") {
  const form = new FormData();
  form.append("file", new Blob([encodeFile(content)]), fileName);
  return form;
}

export function importFile(user: TestUser, projectId: string, content: unknown, fileName?: string) {
  return user.request(
    "POST",
    `/projects/${projectId}/imports`,
    createImportForm(content, fileName),
  );
}

/** The project's version and every row of it, by entity. */
export async function fetchDocument(user: TestUser, projectId: string) {
  return (await user.request("GET", `/documents/project/${projectId}`)).body;
}
