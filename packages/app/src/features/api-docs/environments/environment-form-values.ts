import {
  diffVariables,
  listVariables,
  type Variable,
} from "@taptrail/core/api-docs/variable-changes";
import { listLiveRows, type Tables } from "@taptrail/core/documents/document";
import type { Edit } from "@taptrail/protocol/edits";
import { variableSchema } from "@taptrail/protocol/entities/environment";
import { ApiError } from "@taptrail/protocol/errors";
import { nameSchema } from "@taptrail/protocol/fields";
import { parseInput } from "@taptrail/protocol/parse-input";
import * as z from "@taptrail/protocol/zod";

const entrySchema = variableSchema.extend({ isSecret: z.boolean().optional() });

export const environmentFormSchema = z.object({
  name: nameSchema,
  entries: z.array(entrySchema).superRefine((entries, context) => {
    entries.forEach(({ key }, index) => {
      if (entries.findIndex((other) => other.key === key) === index) return;
      context.addIssue({
        code: "custom",
        path: [index, "key"],
        message: "This name is already used",
      });
    });
  }),
});

export type EnvironmentFormValues = z.infer<typeof environmentFormSchema>;

export interface EnvironmentTarget {
  id: string;
  isNew: boolean;
  defaultName?: string;
  /** Variables that get an empty row. One that is left as it is does not get saved. */
  suggestions?: Omit<Variable, "value">[];
}

export function selectFormValues(
  { id, defaultName = "", suggestions = [] }: EnvironmentTarget,
  tables: Tables,
): EnvironmentFormValues {
  const environment = tables.environment.get(id);
  const variables = environment ? listVariables(environment) : [];
  const suggestedEntries = suggestions
    .filter(({ key }) => !variables.some((variable) => variable.key === key))
    .map((suggestion) => ({ ...suggestion, value: "" }));
  return { name: environment?.name ?? defaultName, entries: [...variables, ...suggestedEntries] };
}

function checkNameIsUnused(id: string, name: string, tables: Tables): void {
  const duplicate = listLiveRows(tables.environment).find(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (duplicate) {
    const message = `There is already an environment called ${duplicate.name}`;
    throw new ApiError("invalid", message, { field: "name" });
  }
}

/** `base.values` are the values that typing began from, so a colleague's variables are left alone. */
export function buildSaveEdits(
  { id, isNew }: EnvironmentTarget,
  changes: Partial<EnvironmentFormValues>,
  base: { values: EnvironmentFormValues; tables: Tables },
  projectId: string,
): Edit[] {
  const { name, entries } = parseInput(environmentFormSchema, { ...base.values, ...changes });
  const hasNewName = isNew || name !== base.values.name;
  if (hasNewName) checkNameIsUnused(id, name, base.tables);
  const secretKeys = entries.filter(({ isSecret }) => isSecret).map(({ key }) => key);
  // A value carries its mark, in case the variable is only suggested or has been deleted since.
  const variableChanges = diffVariables(base.values.entries, entries).map((change) =>
    secretKeys.includes(change.key) ? { ...change, isSecret: true } : change,
  );
  if (isNew)
    return [
      { op: "create", entity: "environment", id, payload: { projectId, name, variableChanges } },
    ];
  const payload = {
    ...(hasNewName && { name }),
    ...(variableChanges.length > 0 && { variableChanges }),
  };
  return [{ op: "update", entity: "environment", id, payload }];
}

/** One line for each thing that a colleague has saved since typing began from `baseValues`. */
export function describeRemoteChanges(
  baseValues: EnvironmentFormValues,
  { name, entries = baseValues.entries }: Partial<EnvironmentFormValues>,
): string[] {
  const variableLines = diffVariables(baseValues.entries, entries).map(({ key }) => {
    const entry = entries.find((other) => other.key === key);
    if (!entry) return `${key}: removed`;
    return `${key}: ${entry.isSecret ? "a secret value" : entry.value || "cleared"}`;
  });
  return name === undefined ? variableLines : [`Name: ${name}`, ...variableLines];
}
