import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { collectReferences } from "../../variables";
import { createAuthorization, createReferenceForKey } from "../credentials";
import type { PostmanEntry } from "./schemas";

const SECRET_NAME_PATTERN =
  /(?:authorization|cookie|jwt|passw(?:or)?d|secret|token|(?:access|api|auth|private|secret|subscription)[-_ ]?key)$/i;
const CURSOR_NAME_PATTERN = /(?:continuation|next|page|pagination|sync)[-_ ]?token$/i;
const AUTH_SCHEME_PATTERN = /^([a-z][a-z-]{1,19}) +/i;

function isSecretName(name: string): boolean {
  return SECRET_NAME_PATTERN.test(name.trim()) && !CURSOR_NAME_PATTERN.test(name);
}

/** True for "{{token}}" and "Bearer {{token}}", which hold no secret themselves. */
export function isReferenceOnly(value: string): boolean {
  return /^\{\{[^{}]+\}\}$/.test(value.trim().replace(AUTH_SCHEME_PATTERN, ""));
}

/** Keeps one file's secrets out of its import. Every member of the org can read API docs. */
export class SecretFilter {
  private readonly secretTemplates: string[] = [];

  /** The variables that `template` refers to will be imported empty. */
  markSecret(template: string): void {
    this.secretTemplates.push(template);
  }

  /** Replaces the literal value of a header or param that is named like a secret with a reference. */
  redactEntry<Entry extends KeyValue>(entry: Entry): Entry {
    if (entry.value === "" || !isSecretName(entry.key)) return entry;
    this.markSecret(entry.value);
    if (isReferenceOnly(entry.value)) return entry;
    const scheme = /authorization/i.test(entry.key) && AUTH_SCHEME_PATTERN.exec(entry.value)?.[1];
    const value = scheme ? createAuthorization(scheme).value : createReferenceForKey(entry.key);
    this.markSecret(value);
    return { ...entry, value };
  }

  /** The enabled variables, with every secret one defined and empty. Call it last. */
  redactVariables(entries: readonly PostmanEntry[]): Variables {
    const enabledEntries = entries
      .map((entry) => ({ ...entry, key: (entry.key || entry.name).trim() }))
      .filter(({ key, disabled, enabled }) => key !== "" && !disabled && enabled !== false);
    const variables = Object.fromEntries(enabledEntries.map(({ key, value }) => [key, value]));
    const secretEntries = enabledEntries.filter(
      ({ key, type }) => type === "secret" || isSecretName(key),
    );
    const secretNames = [
      ...secretEntries.map(({ key }) => key),
      ...collectReferences(
        [...this.secretTemplates, ...secretEntries.map(({ value }) => value)],
        variables,
      ),
    ];
    return { ...variables, ...Object.fromEntries(secretNames.map((name) => [name, ""])) };
  }
}
