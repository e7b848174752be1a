import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { splitJsonStrings } from "../request/request-body";
import { collectReferences, formatReference } from "../variables";
import type { Operation } from "./api-description";
import {
  addCredentials,
  createAuthorization,
  createReferenceForKey,
  type Credential,
} from "./credentials";

const SECRET_NAME_PATTERN =
  /(?:authorization|cookie|jwt|passw(?:or)?d|secret|token|(?:access|api|auth|private|secret|subscription)[-_ ]?key)$/i;
const CURSOR_NAME_PATTERN = /(?:continuation|next|page|pagination|sync)[-_ ]?token$/i;
const AUTH_SCHEME_PATTERN = /^([a-z][a-z-]{1,19}) +/i;

function isSecretName(name: string): boolean {
  return SECRET_NAME_PATTERN.test(name.trim()) && !CURSOR_NAME_PATTERN.test(name);
}

export function isReference(value: string): boolean {
  return /^\{\{[^{}]+\}\}$/.test(value.trim());
}

/** Rewrites the string values of JSON members named like secrets. The rest is kept as typed. */
export function replaceJsonSecrets(
  text: string,
  replaceValue: (member: KeyValue) => string,
): string {
  const parts = splitJsonStrings(text);
  return parts
    .map((part, index) => {
      if (index % 2 === 0 || parts[index - 1]?.trim() !== ":") return part;
      const member = { key: parts[index - 2]?.slice(1, -1) ?? "", value: part.slice(1, -1) };
      return member.value !== "" && isSecretName(member.key) ? `"${replaceValue(member)}"` : part;
    })
    .join("");
}

/** Keeps one file's secrets out of its import, because every member of the org can read API docs. */
export class SecretFilter {
  private readonly secretTemplates = new Set<string>();

  /** The variables that `template` refers to will be imported empty. */
  markSecret(template: string): void {
    this.secretTemplates.add(template);
  }

  /** Replaces the literal value of an entry that is named like a secret with a reference. */
  redactEntry<Entry extends KeyValue>(entry: Entry): Entry {
    if (entry.value === "" || !isSecretName(entry.key)) return entry;
    this.markSecret(entry.value);
    if (isReference(entry.value.replace(AUTH_SCHEME_PATTERN, ""))) return entry;
    const scheme = /authorization/i.test(entry.key) && AUTH_SCHEME_PATTERN.exec(entry.value)?.[1];
    const value = scheme ? createAuthorization(scheme).value : createReferenceForKey(entry.key);
    this.markSecret(value);
    return { ...entry, value };
  }

  /** Redacts the operation's headers and query params, and adds `credentials` to them. */
  redactOperation(operation: Operation, credentials: readonly Credential[]): Operation {
    for (const { value } of credentials) this.markSecret(value);
    const headers = operation.headers.map((header) => this.redactEntry(header));
    const params = operation.params.map((param) =>
      param.in === "query" ? this.redactEntry(param) : param,
    );
    return addCredentials({ ...operation, headers, params }, credentials);
  }

  /** `variables` with every secret one defined and empty. Call it after the operations are read. */
  redactVariables(variables: Variables): Variables {
    const secretReferences = Object.keys(variables).filter(isSecretName).map(formatReference);
    const secretNames = collectReferences(
      [...this.secretTemplates, ...secretReferences],
      variables,
    );
    return { ...variables, ...Object.fromEntries([...secretNames].map((name) => [name, ""])) };
  }
}
