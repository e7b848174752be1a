import { formatCount } from "../../../text/format";
import { replaceContentType } from "../../request/media-type";
import type { ApiDescription, Operation } from "../api-description";
import { checkOperationCount } from "../apply-limits";
import { SecretFilter } from "../secrets";
import { parsePart } from "../unreadable-file";
import { ExampleReader } from "./examples";
import { mergeParameters, readParameters } from "./parameters";
import { ReferenceResolver } from "./references";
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

interface Messages {
  parameters: OpenApiParameter[];
  requestContent: unknown;
  responseContent: unknown;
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

function readMessages(
  { pathItem, operation }: OperationSource,
  { document, isSwagger, references }: ReaderContext,
): Messages {
  const parameters = mergeParameters([...pathItem.parameters, ...operation.parameters], references);
  const successStatus = Object.keys(operation.responses).find((status) => status.startsWith("2"));
  const response = references.resolveRecord(operation.responses[successStatus ?? "default"]);
  if (!isSwagger) {
    const requestContent = references.resolveRecord(operation.requestBody).content;
    return { parameters, requestContent, responseContent: response.content };
  }
  const { consumes } = operation.consumes.length > 0 ? operation : document;
  const { produces } = operation.produces.length > 0 ? operation : document;
  return {
    parameters: parameters.map(convertSwaggerParameter),
    requestContent: convertSwaggerRequest(parameters, consumes),
    responseContent: convertSwaggerContent(response, produces),
  };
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
  const { parameters, requestContent, responseContent } = readMessages(source, context);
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
    responseExample: context.examples.readBody(responseContent, "response")?.text ?? "",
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

export function readOpenApi(data: unknown, dialect: "openapi" | "swagger"): ApiDescription {
  const document = parsePart(documentSchema, data);
  const references = new ReferenceResolver(data);
  const isSwagger = dialect === "swagger";
  const context = { document, isSwagger, references, examples: new ExampleReader(references) };

  const secrets = new SecretFilter();
  const operations = listOperationSources(context).map((source) => {
    const credentials = listCredentials(source.operation, document, references);
    return secrets.redactOperation(readOperation(source, context), credentials);
  });
  const servers = isSwagger ? convertSwaggerServers(document) : document.servers;
  const title = document.info.title || "Imported API";
  return {
    operations,
    environments:
      operations.length > 0
        ? createServerEnvironments(title, servers, secrets.redactVariables({}))
        : [],
    warnings: listWarnings(context),
  };
}
