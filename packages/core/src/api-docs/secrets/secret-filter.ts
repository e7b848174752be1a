import {
  ENDPOINT_LIMITS,
  type DocumentedEntry,
  type EndpointFields,
  type KeyValue,
} from "@taptrail/protocol/entities/endpoint";
import type { EnvironmentFields, Variables } from "@taptrail/protocol/entities/environment";
import { createAuthorization, createReferenceForKey } from "../import/credentials";
import { collectReferences, createSubstitute, formatReference } from "../variables";
import {
  isSecretEntry,
  isSecretName,
  isSecretVariable,
  looksGenerated,
  replaceSecretShapes,
  type EntryContext,
} from "./recognize";
import { replaceNamedValues } from "./redact-text";

const AUTH_SCHEME_PATTERN = /^([a-z][a-z-]{1,19}) +/i;
const COOKIE_PATTERN = /(?<=^|[\s;])([^\s;=]+)=([^;]*)/g;
/** What a schema or an exporter puts where a credential belongs. */
const STAND_IN_PATTERN = /^(?:string|<string>)$/;
const REDACTED_TEXT = "<secret>";

export function isReference(value: string): boolean {
  return /^\{\{[^{}]+\}\}$/.test(value.trim());
}

/** An import drops text of more than this length, so scanning it would be wasted. */
function isOversize(text: string): boolean {
  return text.length > 2 * ENDPOINT_LIMITS.exampleLength;
}

/**
 * Takes the secrets out of the endpoints and variables of one API. In a request a secret becomes a
 * reference to a variable; in a response or a description it becomes `<secret>`.
 */
export class SecretFilter {
  private readonly secretTemplates = new Set<string>();
  /** Entries such as `key={{maps}}`, which only the variable's value can decide. */
  private readonly undecidedEntries = new Map<string, KeyValue & { context: EntryContext }>();
  /** Many operations share one example. */
  private readonly redactedTexts = new Map<string, string>();

  /** The variables that `template` refers to will be imported empty. */
  markSecret(template: string): string {
    this.secretTemplates.add(template);
    return template;
  }

  redactValue({ key, value }: KeyValue, context: EntryContext): string {
    if (isSecretEntry(key, value, context)) {
      const scheme = /authorization/i.test(key) && AUTH_SCHEME_PATTERN.exec(value)?.[1];
      return this.markSecret(
        scheme ? createAuthorization(scheme).value : createReferenceForKey(key),
      );
    }
    if (value.includes("{{")) this.undecidedEntries.set(`${key}=${value}`, { key, value, context });
    return value;
  }

  /** Redacts the fields that `endpoint` has. A second pass changes nothing. */
  redactEndpoint<Fields extends Partial<Omit<EndpointFields, "method">>>(endpoint: Fields): Fields {
    const { path, server, summary, description, bodyExample, responseExample } = endpoint;
    const { headers, params, otherResponses } = endpoint;
    return {
      ...endpoint,
      ...(path && { path: this.redactTemplate(path) }),
      ...(server && { server: this.redactTemplate(server) }),
      ...(summary && { summary: this.redactText(summary) }),
      ...(description && { description: this.redactText(description) }),
      ...(bodyExample && { bodyExample: this.redactTemplate(bodyExample) }),
      ...(responseExample && { responseExample: this.redactText(responseExample) }),
      ...(headers && { headers: headers.map((header) => this.redactEntry(header, "setting")) }),
      ...(params && { params: params.map((param) => this.redactEntry(param, "data")) }),
      ...(otherResponses && {
        otherResponses: otherResponses.map((response) => ({
          status: response.status,
          description: this.redactText(response.description),
          example: this.redactText(response.example),
        })),
      }),
    };
  }

  /** `variables` with every secret one defined, empty and marked. Call it after the endpoints. */
  redactVariables(variables: Variables): Omit<EnvironmentFields, "name"> {
    const substitute = createSubstitute(variables);
    for (const { key, value, context } of this.undecidedEntries.values()) {
      if (isSecretName(key) || isSecretEntry(key, substitute(value), context))
        this.markSecret(value);
    }
    const entries = Object.entries(variables).map(([key, value]): [string, string] => {
      // A URL or a payload keeps all but the secret within it.
      const isCompound = /:\/\/|[{<]/.test(value) && !isSecretEntry(key, value, "setting");
      if (isSecretName(key) || (!isCompound && isSecretVariable(key, value))) {
        if (!/^(?:true|false)$/.test(value)) this.markSecret(formatReference(key));
      }
      return [key, isCompound ? this.redactTemplate(value) : value];
    });
    const secretKeys = [...collectReferences([...this.secretTemplates], variables)].filter(
      (key) => !key.startsWith("$"),
    );
    return {
      variables: Object.fromEntries([...entries, ...secretKeys.map((key) => [key, ""])]),
      secretKeys,
    };
  }

  private redactTemplate(template: string): string {
    if (isOversize(template)) return template;
    return replaceSecretShapes(
      replaceNamedValues(template, (entry) => this.redactValue(entry, "data")),
      (kind) => this.markSecret(formatReference(kind)),
    );
  }

  private redactText(text: string): string {
    if (isOversize(text)) return text;
    const hideValue = ({ key, value }: KeyValue): string =>
      isSecretEntry(key, value, "data") ? REDACTED_TEXT : value;
    const redactedText =
      this.redactedTexts.get(text) ??
      replaceSecretShapes(replaceNamedValues(text, hideValue), () => REDACTED_TEXT);
    this.redactedTexts.set(text, redactedText);
    return redactedText;
  }

  /** Any generated value may be a session, whatever its cookie is called. */
  private redactCookies(cookies: string): string {
    return cookies.replace(COOKIE_PATTERN, (_match, key: string, value: string) => {
      const isSession = looksGenerated(value) || (/sess|sid$/i.test(key) && value !== "");
      if (!isSession) return `${key}=${this.redactValue({ key, value }, "setting")}`;
      return `${key}=${this.markSecret(isReference(value) ? value : createReferenceForKey(key))}`;
    });
  }

  private redactEntry<Entry extends DocumentedEntry>(entry: Entry, context: EntryContext): Entry {
    const { key, value, description } = entry;
    const hasCookies = key.toLowerCase() === "cookie" && value.includes("=");
    if (STAND_IN_PATTERN.test(value) && isSecretName(key))
      return this.redactEntry({ ...entry, value: createReferenceForKey(key) }, context);
    return {
      ...entry,
      ...(value && {
        value: this.redactTemplate(
          hasCookies ? this.redactCookies(value) : this.redactValue(entry, context),
        ),
      }),
      ...(description && { description: this.redactText(description) }),
    };
  }
}
