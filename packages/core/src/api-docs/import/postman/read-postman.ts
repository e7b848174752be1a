import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { mapRequestTemplates } from "../../endpoint";
import { isContentTypeHeader, MEDIA_TYPES, replaceContentType } from "../../request/media-type";
import { SecretFilter } from "../../secrets/secret-filter";
import { BASE_VARIABLE, createSubstitute, formatReference, listReferences } from "../../variables";
import type { ApiDescription, Operation } from "../api-description";
import { checkOperationCount } from "../apply-limits";
import { addCredentials, createAuthorization, type Credential } from "../credentials";
import { selectResponses } from "../responses";
import { parsePart } from "../unreadable-file";
import { readPostmanAuth } from "./auth";
import { readPostmanBody, type PostmanBodyExample } from "./body";
import {
  collectionSchema,
  environmentFileSchema,
  itemSchema,
  readDocumentedEntry,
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
    .map(readDocumentedEntry);
  if (body.text === "" || (!body.isForm && headers.some(isContentTypeHeader))) return headers;
  return replaceContentType(headers, MEDIA_TYPES[body.format]);
}

function readRequest(
  { name, description, request, response }: PostmanItem,
  folder: Folder,
  secrets: SecretFilter,
  variables: Variables,
): Operation {
  const { server, path, params, hasCredentials } = readPostmanUrl(request.url, variables);
  const body = readPostmanBody(request.body, secrets);
  const inheritedCredentials = hasCredentials ? [createAuthorization("Basic")] : folder.credentials;
  const credentials = readPostmanAuth(request.auth, inheritedCredentials, secrets);
  for (const { value } of credentials) secrets.markSecret(value);
  const responses = response.map((saved) => ({
    status: saved.code || "default",
    description: saved.name,
    example: saved.body,
  }));
  const operation = {
    method: request.method || "GET",
    path,
    server,
    summary: name,
    tag: folder.name,
    headers: readHeaders(request.header, body),
    params,
    bodyExample: body.text,
    description: request.description || description,
    isDeprecated: false,
    ...selectResponses(responses),
  };
  // With no variables, only those such as `{{$guid}}` are substituted.
  const sampledOperation = mapRequestTemplates(operation, createSubstitute({}));
  return secrets.redactEndpoint(addCredentials(sampledOperation, credentials));
}

function readVariables(entries: readonly PostmanEntry[], secrets: SecretFilter): Variables {
  const variables = new Map<string, string>();
  for (const { key, name, value, type, disabled, enabled } of entries) {
    const variableName = (key || name).trim();
    if (variableName === "" || disabled || enabled === false) continue;
    if (type === "secret") secrets.markSecret(formatReference(variableName));
    variables.set(variableName, value);
  }
  return Object.fromEntries(variables);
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
  const collectionVariables = readVariables(collection.variable, secrets);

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
        operations.push(readRequest(item, folder, secrets, collectionVariables));
        checkOperationCount(operations.length);
      }
    });
  }
  visitItems(collection.item, {
    name: "",
    credentials: readPostmanAuth(collection.auth, [], secrets),
    location: [],
  });

  const { variables, secretKeys } = secrets.redactVariables(
    readVariables([...itemVariables.flat(), ...collection.variable], secrets),
  );
  const mostUsedServer = findMostUsedServer(operations);
  const hasOwnBase =
    BASE_VARIABLE in variables || listReferences(mostUsedServer).includes(BASE_VARIABLE);
  const baseServer = hasOwnBase ? formatReference(BASE_VARIABLE) : mostUsedServer;
  const environment = {
    name: collection.info.name,
    secretKeys,
    variables:
      hasOwnBase || mostUsedServer === ""
        ? variables
        : { [BASE_VARIABLE]: mostUsedServer, ...variables },
  };
  return {
    name: collection.info.name,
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
  const secrets = new SecretFilter();
  return {
    name,
    operations: [],
    environments: [{ name, ...secrets.redactVariables(readVariables(values, secrets)) }],
    warnings: [],
  };
}
