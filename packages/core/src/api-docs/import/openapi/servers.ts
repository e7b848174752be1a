import type { EnvironmentFields } from "@taptrail/protocol/entities/environment";
import { BASE_VARIABLE, encodeLiterals, formatReference } from "../../variables";
import { lenientRecordSchema, lenientTextSchema } from "../lenient-schemas";
import type { OpenApiServer } from "./schemas";

export const MAX_SERVER_COUNT = 10;

/** Fills in each server variable's default. A relative URL lacks a host, so it gets `{{origin}}`. */
export function getServerUrl({ url, variables }: OpenApiServer): string {
  const resolvedUrl = encodeLiterals(url.trim(), (text) =>
    text.replace(/\{([^{}]+)\}/g, (_placeholder, name: string) => {
      const defaultValue = lenientRecordSchema.parse(variables[name]).default;
      return defaultValue === undefined
        ? formatReference(name)
        : lenientTextSchema.parse(defaultValue);
    }),
  ).replace(/\/$/, "");
  if (resolvedUrl.startsWith("//")) return `https:${resolvedUrl}`;
  return resolvedUrl.startsWith("/") ? formatReference("origin") + resolvedUrl : resolvedUrl;
}

/** One environment for each server, with an empty variable for each credential. */
export function createServerEnvironments(
  title: string,
  servers: readonly OpenApiServer[],
  credentialNames: readonly string[],
): EnvironmentFields[] {
  function createEnvironment(name: string, url: string): EnvironmentFields {
    const emptyEntries = credentialNames.map((variableName) => [variableName, ""]);
    return {
      name,
      variables: { ...(url && { [BASE_VARIABLE]: url }), ...Object.fromEntries(emptyEntries) },
    };
  }

  const usableServers = servers
    .filter((server) => getServerUrl(server) !== "")
    .slice(0, MAX_SERVER_COUNT);
  if (usableServers.length === 0)
    return credentialNames.length > 0 ? [createEnvironment(title, "")] : [];
  return usableServers.map((server) => {
    const url = getServerUrl(server);
    const isDescriptionUnique = usableServers.every(
      (other) => other === server || other.description !== server.description,
    );
    const label = (isDescriptionUnique && server.description) || url;
    return createEnvironment(usableServers.length === 1 ? title : `${label} (${title})`, url);
  });
}
