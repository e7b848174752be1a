import type {
  Environment,
  VariableChange,
  Variables,
} from "@taptrail/protocol/entities/environment";
import type { Patch } from "@taptrail/protocol/entities/registry";
import { isSecretVariable } from "./secrets/recognize";
import { findVariable } from "./variables";

type VariableSet = Pick<Environment, "variables" | "secretKeys">;

export interface Variable {
  key: string;
  value: string;
  isSecret?: boolean;
}

/** The field group of one variable, which merges, conflicts and undoes by itself. */
export function getVariableField(key: string): string {
  return `variables.${key}`;
}

export function listVariables({ variables, secretKeys }: VariableSet): Required<Variable>[] {
  const secretKeySet = new Set(secretKeys);
  return Object.entries(variables).map(([key, value]) => ({
    key,
    value,
    isSecret: secretKeySet.has(key),
  }));
}

/** The keys that were added, removed or given another value. */
export function listChangedKeys(previous: Variables, next: Variables): string[] {
  return Object.keys({ ...previous, ...next }).filter(
    (key) => findVariable(previous, key) !== findVariable(next, key),
  );
}

/** The changes that turn `previous` into `next`. Each holds only what differs. */
export function diffVariables(
  previous: readonly Variable[],
  next: readonly Variable[],
): VariableChange[] {
  const remaining = new Map(previous.map((variable) => [variable.key, variable]));
  const changes: VariableChange[] = [];
  for (const { key, value, isSecret } of next) {
    const before = remaining.get(key);
    remaining.delete(key);
    const difference = {
      ...(value !== before?.value && { value }),
      ...(isSecret !== before?.isSecret && { isSecret }),
    };
    if (Object.keys(difference).length > 0) changes.push({ key, ...difference });
  }
  return [...changes, ...[...remaining.keys()].map((key) => ({ key, value: null }))];
}

/** A mark stays, and so does its removal. A new or renamed secret is marked. */
function inferIsSecret(current: VariableSet, key: string, value: string): boolean {
  if (current.secretKeys.includes(key)) return true;
  const previousValue = findVariable(current.variables, key);
  if (previousValue === value) return false;
  if (previousValue !== undefined && isSecretVariable(key, previousValue)) return false;
  const isCopy =
    value !== "" && current.secretKeys.some((other) => current.variables[other] === value);
  return isCopy || isSecretVariable(key, value);
}

export function applyVariablePatch(current: VariableSet, patch: Patch<"environment">): VariableSet {
  const values = new Map(Object.entries(patch.variables ?? current.variables));
  const marks = new Map<string, boolean | undefined>();
  for (const { key, value, isSecret } of patch.variableChanges ?? []) {
    if (value === null) values.delete(key);
    else if (value !== undefined) values.set(key, value);
    marks.set(key, isSecret);
  }
  const secretEntries = [...values].filter(
    ([key, value]) =>
      marks.get(key) ?? patch.secretKeys?.includes(key) ?? inferIsSecret(current, key, value),
  );
  return { variables: Object.fromEntries(values), secretKeys: secretEntries.map(([key]) => key) };
}

/** The changes that undo a write from `before` to `after`, but for variables changed since. */
export function invertVariables(
  before: VariableSet,
  after: VariableSet,
  current: VariableSet,
): VariableChange[] {
  const writtenVariables = listVariables(after);
  const laterChanges = diffVariables(writtenVariables, listVariables(current));
  const supersededKeys = new Set(laterChanges.map(({ key }) => key));
  return diffVariables(writtenVariables, listVariables(before)).filter(
    ({ key }) => !supersededKeys.has(key),
  );
}
