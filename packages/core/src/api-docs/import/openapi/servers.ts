import type { EnvironmentFields } from "@taptrail/protocol/entities/environment";
import type { SecretFilter } from "../../secrets/secret-filter";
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

/** One environment for each server, with its URL as `base` beside the variables of `secrets`. */
export function createServerEnvironments(
  title: string,
  servers: readonly OpenApiServer[],
  secrets: SecretFilter,
): EnvironmentFields[] {
  const serversByUrl = new Map(servers.map((server) => [getServerUrl(server), server]));
  serversByUrl.delete("");
  if (serversByUrl.size === 0) {
    const secretVariables = secrets.redactVariables({});
    return secretVariables.secretKeys.length > 0 ? [{ name: title, ...secretVariables }] : [];
  }

  return [...serversByUrl].slice(0, MAX_SERVER_COUNT).map(([url, server]) => {
    const isDescriptionUnique = servers.every(
      (other) => other === server || other.description !== server.description,
    );
    const label = (isDescriptionUnique && server.description) || url;
    return {
      name: serversByUrl.size === 1 ? title : `${label} (${title})`,
      ...secrets.redactVariables({ [BASE_VARIABLE]: url }),
    };
  });
}
