import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { isContentTypeHeader, MEDIA_TYPES, replaceContentType } from "../../request/media-type";
import { BASE_VARIABLE, formatReference, listReferences } from "../../variables";
import type { ApiDescription, Operation } from "../api-description";
import { checkOperationCount } from "../apply-limits";
import type { Credential } from "../credentials";
import { replaceJsonSecrets, SecretFilter } from "../secrets";
import { parsePart } from "../unreadable-file";
import { readPostmanAuth } from "./auth";
import { readPostmanBody, type PostmanBodyExample } from "./body";
import {
  collectionSchema,
  environmentFileSchema,
  itemSchema,
  type PostmanEntry,
  type PostmanItem,
} from "./schemas";
import { readPostmanUrl } from "./url";

/** What the items of a folder inherit. */
interface Folder {
  name: string;
  credentials: Credential[];
  /** The folder's path within the file, for error messages. */
  location: PropertyKey[];
}

/** Postman encodes a form by its mode, whatever the Content-Type header says. */
function readHeaders(entries: readonly PostmanEntry[], body: PostmanBodyExample): KeyValue[] {
  const headers = entries
    .filter(({ key, disabled }) => key !== "" && !disabled)
    .map(({ key, value }) => ({ key, value }));
  if (body.text === "" || (!body.isForm && headers.some(isContentTypeHeader))) return headers;
  return replaceContentType(headers, MEDIA_TYPES[body.format]);
}

function readRequest(
  { name, request, response }: PostmanItem,
  folder: Folder,
  secrets: SecretFilter,
): Operation {
  const { server, path, params } = readPostmanUrl(request.url);
  const body = readPostmanBody(request.body, secrets);
  const credentials = readPostmanAuth(request.auth, folder.credentials, secrets);
  const savedResponse = response.find(({ code }) => code.startsWith("2")) ?? response[0];
  const operation = {
    method: request.method || "GET",
    path,
    server,
    summary: name,
    tag: folder.name,
    headers: readHeaders(request.header, body),
    params,
    bodyExample: body.text,
    responseExample: replaceJsonSecrets(savedResponse?.body ?? "", () => "<secret>"),
  };
  return secrets.redactOperation(operation, credentials);
}

function readVariables(entries: readonly PostmanEntry[], secrets: SecretFilter): Variables {
  const variables = new Map<string, string>();
  for (const { key, name, value, type, disabled, enabled } of entries) {
    const variableName = (key || name).trim();
    if (variableName === "" || disabled || enabled === false) continue;
    if (type === "secret") secrets.markSecret(formatReference(variableName));
    variables.set(variableName, value);
  }
  return secrets.redactVariables(Object.fromEntries(variables));
}

function findMostUsedServer(operations: readonly Operation[]): string {
  const counts = new Map<string, number>();
  for (const { server } of operations) {
    if (server !== "") counts.set(server, (counts.get(server) ?? 0) + 1);
  }
  return (
    [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount)[0]?.[0] ?? ""
  );
}

export function readPostmanCollection(data: unknown): ApiDescription {
  const collection = parsePart(collectionSchema, data);
  const secrets = new SecretFilter();
  const operations: Operation[] = [];
  const itemVariables: PostmanEntry[][] = [];

  function visitItems(nodes: readonly unknown[], folder: Folder): void {
    nodes.forEach((node, index) => {
      const location = [...folder.location, "item", index + 1];
      const item = parsePart(itemSchema, node, location);
      itemVariables.push(item.variable);
      if (item.item) {
        const credentials = readPostmanAuth(item.auth, folder.credentials, secrets);
        // Collections generated from OpenAPI have a folder for each path param.
        const name = /^(?:[{:]|$)/.test(item.name) ? folder.name : item.name;
        visitItems(item.item, { name, credentials, location });
      } else {
        operations.push(readRequest(item, folder, secrets));
        checkOperationCount(operations.length);
      }
    });
  }
  visitItems(collection.item, {
    name: "",
    credentials: readPostmanAuth(collection.auth, [], secrets),
    location: [],
  });

  const variables = readVariables([...itemVariables.flat(), ...collection.variable], secrets);
  const mostUsedServer = findMostUsedServer(operations);
  const hasOwnBase =
    BASE_VARIABLE in variables || listReferences(mostUsedServer).includes(BASE_VARIABLE);
  const baseServer = hasOwnBase ? formatReference(BASE_VARIABLE) : mostUsedServer;
  const environment = {
    name: collection.info.name,
    variables:
      hasOwnBase || mostUsedServer === ""
        ? variables
        : { [BASE_VARIABLE]: mostUsedServer, ...variables },
  };
  return {
    operations: operations.map((operation) =>
      operation.server === baseServer ? { ...operation, server: "" } : operation,
    ),
    environments:
      operations.length > 0 && Object.keys(environment.variables).length > 0 ? [environment] : [],
    warnings: [],
  };
}

export function readPostmanEnvironment(data: unknown): ApiDescription {
  const { name, values } = parsePart(environmentFileSchema, data);
  return {
    operations: [],
    environments: [{ name, variables: readVariables(values, new SecretFilter()) }],
    warnings: [],
  };
}
