import { listLiveRows } from "@taptrail/core/documents/document";
import { memoizeByIdentity } from "@taptrail/core/documents/row-index";
import type { Environment, Variables } from "@taptrail/protocol/entities/environment";
import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { preferenceStore } from "@/platform/preference-store";

const NO_VARIABLES: Variables = {};

/** The selected environment's id by project id. It is a preference of this device. */
const selectionStore = createStore(
  persist((): Record<string, string> => ({}), {
    name: "taptrail.environments",
    storage: createJSONStorage(() => preferenceStore),
  }),
);

interface Environments {
  environments: Environment[];
  /** Null only when the project has no environment. */
  selectedEnvironment: Environment | null;
  variables: Variables;
  /** `variables` without the secret ones, which then stay `{{references}}` on screen. */
  visibleVariables: Variables;
}

const omitSecrets = memoizeByIdentity(({ variables, secretKeys }: Environment) =>
  Object.fromEntries(Object.entries(variables).filter(([key]) => !secretKeys.includes(key))),
);

export function selectEnvironment(projectId: string, environmentId: string): void {
  selectionStore.setState({ [projectId]: environmentId });
}

export function useEnvironments(): Environments {
  const project = useProjectSettings();
  const environmentTable = useProject((view) => view.tables.environment);
  const selectedId = useStore(selectionStore, (selection) => selection[project.id]);
  const environments = useMemo(
    () =>
      listLiveRows(environmentTable).sort((first, second) => first.name.localeCompare(second.name)),
    [environmentTable],
  );
  const selectedEnvironment =
    environments.find(({ id }) => id === selectedId) ?? environments[0] ?? null;
  return {
    environments,
    selectedEnvironment,
    variables: selectedEnvironment?.variables ?? NO_VARIABLES,
    visibleVariables: selectedEnvironment ? omitSecrets(selectedEnvironment) : NO_VARIABLES,
  };
}
