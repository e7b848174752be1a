import { createApiKey, createAuthorization, type Credential } from "../credentials";
import type { ReferenceResolver } from "./references";
import { securitySchemeSchema, type OpenApiDocument, type OpenApiOperation } from "./schemas";

function createCredential(definition: Record<string, unknown>): Credential | null {
  const scheme = securitySchemeSchema.parse(definition);
  switch (scheme.type) {
    case "apiKey":
      return createApiKey(scheme.in, scheme.name);
    case "basic":
      return createAuthorization("Basic");
    case "http":
    case "oauth2":
    case "openIdConnect":
      return createAuthorization(scheme.scheme || "Bearer");
    default:
      return null;
  }
}

/** The credentials of the first security requirement that has any. Requirements are alternatives. */
export function listCredentials(
  operation: OpenApiOperation,
  document: OpenApiDocument,
  references: ReferenceResolver,
): Credential[] {
  const definitions = references.resolveRecord(
    document.components.securitySchemes ?? document.securityDefinitions,
  );
  const alternatives = (operation.security ?? document.security).map((requirement) =>
    Object.keys(references.resolveRecord(requirement)).flatMap(
      (name) => createCredential(references.resolveRecord(definitions[name])) ?? [],
    ),
  );
  return alternatives.find((credentials) => credentials.length > 0) ?? [];
}
