import type { EndpointResponse } from "@taptrail/protocol/entities/endpoint";
import { formatCount } from "../../../text/format";
import { replaceContentType } from "../../request/media-type";
import { SecretFilter } from "../../secrets/secret-filter";
import type { ApiDescription, Operation } from "../api-description";
import { checkOperationCount } from "../apply-limits";
import { addCredentials } from "../credentials";
import { lenientTextSchema } from "../lenient-schemas";
import { selectResponses } from "../responses";
import { parsePart } from "../unreadable-file";
import { ExampleReader } from "./examples";
import { mergeParameters, readParameters } from "./parameters";
import { ReferenceResolver, type DataByPath } from "./references";
import {
  documentSchema,
  operationSchema,
  pathItemSchema,
  type OpenApiDocument,
  type OpenApiOperation,
  type OpenApiParameter,
  type OpenApiPathItem,
} from "./schemas";
import { listCredentials } from "./security";
import { createServerEnvironments, getServerUrl, MAX_SERVER_COUNT } from "./servers";
import {
  convertSwaggerContent,
  convertSwaggerParameter,
  convertSwaggerRequest,
  convertSwaggerServers,
} from "./swagger";

const METHOD_KEY_PATTERN = /^(?:get|post|put|patch|delete|head|options|trace|query)$/i;

interface ReaderContext {
  document: OpenApiDocument;
  isSwagger: boolean;
  references: ReferenceResolver;
  examples: ExampleReader;
}

interface OperationSource {
  method: string;
  path: string;
  pathItem: OpenApiPathItem;
  operation: OpenApiOperation;
}

interface RequestSource {
  parameters: OpenApiParameter[];
  requestContent: unknown;
}

function listOperationSources({ document, references }: ReaderContext): OperationSource[] {
  const sources: OperationSource[] = [];
  for (const [path, node] of Object.entries(document.paths ?? {})) {
    if (path.startsWith("x-")) continue;
    const pathItem = parsePart(pathItemSchema, references.resolveNode(node) ?? {}, ["paths", path]);
    const standardEntries = Object.entries(pathItem).filter(([key]) =>
      METHOD_KEY_PATTERN.test(key),
    );
    for (const [method, value] of [
      ...standardEntries,
      ...Object.entries(pathItem.additionalOperations),
    ]) {
      const operation = parsePart(operationSchema, references.resolveNode(value) ?? {}, [
        "paths",
        path,
        method,
      ]);
      sources.push({ method, path, pathItem, operation });
    }
    checkOperationCount(sources.length);
  }
  return sources;
}

function readRequestSource(
  { pathItem, operation }: OperationSource,
  { document, isSwagger, references }: ReaderContext,
): RequestSource {
  const parameters = mergeParameters([...pathItem.parameters, ...operation.parameters], references);
  if (!isSwagger) {
    const requestContent = references.resolveRecord(operation.requestBody).content;
    return { parameters, requestContent };
  }
  const { consumes } = operation.consumes.length > 0 ? operation : document;
  return {
    parameters: parameters.map(convertSwaggerParameter),
    requestContent: convertSwaggerRequest(parameters, consumes),
  };
}

function readResponses(
  operation: OpenApiOperation,
  { document, isSwagger, references, examples }: ReaderContext,
): EndpointResponse[] {
  const { produces } = operation.produces.length > 0 ? operation : document;
  return Object.entries(references.resolveRecord(operation.responses))
    .filter(([status]) => !status.startsWith("x-"))
    .map(([status, node]) => {
      const response = references.resolveRecord(node);
      const content = isSwagger ? convertSwaggerContent(response, produces) : response.content;
      return {
        status,
        description: lenientTextSchema.parse(response.description),
        example: examples.readBody(content, "response")?.text ?? "",
      };
    });
}

/** The first sentence of a Markdown or HTML description. */
function summarizeDescription(description: string): string {
  const text = description
    .slice(0, 1000)
    .replace(/<\/?[a-z][^<>]*>/gi, "")
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, "$1")
    .trim();
  return /^.*?(?:(?<!\be\.g|\bi\.e)\.(?=\s)|\n\s*\n|$)/s.exec(text)?.[0] ?? "";
}

function readOperation(source: OperationSource, context: ReaderContext): Operation {
  const { method, path, pathItem, operation } = source;
  const { parameters, requestContent } = readRequestSource(source, context);
  const { headers, params } = readParameters(path, parameters, context.examples);
  const body = context.examples.readBody(requestContent, "request");
  const server = operation.servers[0] ?? pathItem.servers[0];
  return {
    method,
    path,
    server: server ? getServerUrl(server) : "",
    summary:
      operation.summary ||
      summarizeDescription(operation.description) ||
      pathItem.summary ||
      operation.operationId,
    tag: operation.tags[0] ?? "",
    headers: body ? replaceContentType(headers, body.mediaType) : headers,
    params,
    bodyExample: body?.text ?? "",
    description: operation.description || pathItem.description,
    isDeprecated: operation.deprecated,
    ...selectResponses(readResponses(operation, context)),
  };
}

function listWarnings({ document, references }: ReaderContext): string[] {
  const warnings: string[] = [];
  const [firstReference] = references.unresolvedReferences;
  if (firstReference !== undefined) {
    const count = formatCount(references.unresolvedReferences.size, "reference");
    warnings.push(
      `Left out ${count} to something that isn't in this file, such as ${firstReference.slice(0, 200)}`,
    );
  }
  if (document.servers.length > MAX_SERVER_COUNT)
    warnings.push(`Only the first ${MAX_SERVER_COUNT} servers became environments`);
  return warnings;
}

export function readOpenApi(
  data: Record<string, unknown>,
  dialect: "openapi" | "swagger",
  files: DataByPath,
): ApiDescription {
  const references = new ReferenceResolver(data, files);
  // A split description often keeps each of these in a file of its own.
  const sections = ["info", "servers", "paths", "components"].map((key) => [
    key,
    references.resolveNode(data[key]),
  ]);
  const document = parsePart(documentSchema, { ...data, ...Object.fromEntries(sections) });
  const isSwagger = dialect === "swagger";
  const context = { document, isSwagger, references, examples: new ExampleReader(references) };

  const secrets = new SecretFilter();
  const operations = listOperationSources(context).map((source) => {
    const credentials = listCredentials(source.operation, document, references);
    for (const { value } of credentials) secrets.markSecret(value);
    return secrets.redactEndpoint(addCredentials(readOperation(source, context), credentials));
  });
  const servers = isSwagger ? convertSwaggerServers(document) : document.servers;
  const title = document.info.title || "Imported API";
  return {
    name: title,
    operations,
    environments: operations.length > 0 ? createServerEnvironments(title, servers, secrets) : [],
    warnings: listWarnings(context),
  };
}
