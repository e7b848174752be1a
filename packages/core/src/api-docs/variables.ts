import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { findDynamicValue } from "./dynamic-variables";

export const BASE_VARIABLE = "base";
export const SECRET_MASK = "•••";

/** The one capture group makes `split` return references at the odd indexes. */
const REFERENCE_PATTERN = /(\{\{[^{}"\n]{1,256}\}\})/;

/** Bounds variables that multiply each other. Past this total length, references stay literal. */
const MAX_SUBSTITUTED_LENGTH = 1_000_000;

export interface TemplatePart {
  text: string;
  /** Non-null when `text` is a `{{reference}}`. */
  variableName: string | null;
}

/** Substitutes the defined variables in `template`, passing each value through `encodeValue`. */
export type Substitute = (template: string, encodeValue?: (value: string) => string) => string;

export function formatReference(variableName: string): string {
  return `{{${variableName}}}`;
}

export function splitTemplate(template: string): TemplatePart[] {
  return template
    .split(REFERENCE_PATTERN)
    .map((text, index) => ({
      text,
      variableName: (index % 2 === 1 && text.slice(2, -2).trim()) || null,
    }))
    .filter((part) => part.text !== "");
}

export function listReferences(template: string): string[] {
  return splitTemplate(template).flatMap((part) => part.variableName ?? []);
}

/** Applies `encodeText` to everything in `template` but its `{{references}}`. */
export function encodeLiterals(template: string, encodeText: (text: string) => string): string {
  if (template !== "" && !template.includes("{{")) return encodeText(template);
  return splitTemplate(template)
    .map(({ text, variableName }) => (variableName ? text : encodeText(text)))
    .join("");
}

export function listVariableEntries(variables: Variables): KeyValue[] {
  return Object.entries(variables).map(([key, value]) => ({ key, value }));
}

export function findVariable(variables: Variables, name: string): string | undefined {
  return Object.hasOwn(variables, name) ? variables[name] : undefined;
}

/** The names that `templates` refer to, directly or through the values of other variables. */
export function collectReferences(templates: readonly string[], variables: Variables): Set<string> {
  const names = new Set(templates.flatMap(listReferences));
  // A Set's iterator also visits the names that this loop adds.
  for (const name of names) {
    for (const nestedName of listReferences(findVariable(variables, name) ?? ""))
      names.add(nestedName);
  }
  return names;
}

/** A value may refer to other variables. An undefined, empty or circular reference stays literal. */
export function createSubstitute(variables: Variables): Substitute {
  const resolvedValues = new Map<string, string | undefined>();
  let remainingLength = MAX_SUBSTITUTED_LENGTH;

  function resolveVariable(name: string): string | undefined {
    const template = findVariable(variables, name) || findDynamicValue(name);
    if (template !== undefined && !resolvedValues.has(name)) {
      resolvedValues.set(name, undefined);
      resolvedValues.set(name, substituteVariables(template));
    }
    return resolvedValues.get(name);
  }

  function substituteVariables(template: string, encodeValue?: (value: string) => string): string {
    return splitTemplate(template)
      .map(({ text, variableName }) => {
        const value = variableName === null ? undefined : resolveVariable(variableName);
        if (value === undefined || value.length > remainingLength) return text;
        remainingLength -= value.length;
        return encodeValue ? encodeLiterals(value, encodeValue) : value;
      })
      .join("");
  }

  return substituteVariables;
}
