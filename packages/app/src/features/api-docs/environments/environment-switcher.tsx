import { BASE_VARIABLE, listVariableEntries } from "@taptrail/core/api-docs/variables";
import type { Environment } from "@taptrail/protocol/entities/environment";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Eye from "lucide-react-native/icons/eye";
import Globe from "lucide-react-native/icons/globe";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { usePermission } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { Menu } from "@/ui/overlays/menu";
import { Sheet } from "@/ui/overlays/sheet";
import { KeyValueTable } from "../code/key-value-table";
import { EnvironmentEditor, type EnvironmentDraft } from "./environment-editor";
import { selectEnvironment, useEnvironments } from "./use-environments";

export function EnvironmentSwitcher(): ReactNode {
  const { environments, selectedEnvironment, variables } = useEnvironments();
  const canEdit = usePermission("content.write");
  const applyEdits = useApplyEdits();
  const [draft, setDraft] = useState<EnvironmentDraft | null>(null);
  const closeDraft = (): void => setDraft(null);

  /** A new environment starts with the current one's variable names. */
  function createDraft(): void {
    const suggestedKeys = [...new Set([BASE_VARIABLE, ...Object.keys(variables)])];
    setDraft({ id: null, name: "", variables: {}, suggestedKeys });
  }

  function listEnvironmentCommands(environment: Environment): Command[] {
    const { id, name } = environment;
    const openEnvironment = (): void => setDraft(environment);
    if (!canEdit) return [{ id: "view", label: "View variables", icon: Eye, run: openEnvironment }];
    return [
      { id: "edit", label: "Edit variables", icon: Pencil, run: openEnvironment },
      {
        id: "delete",
        label: `Delete ${name}`,
        icon: Trash,
        isDestructive: true,
        run: () =>
          applyEdits([{ op: "delete", entity: "environment", id }], {
            undoMessage: `Deleted ${name}`,
          }),
      },
    ];
  }

  const label = selectedEnvironment?.name ?? "No environment";
  const commands = [
    ...environments.map(({ id, projectId, name }) => ({
      id,
      label: name,
      icon: Globe,
      isChecked: id === selectedEnvironment?.id,
      run: () => selectEnvironment(projectId, id),
    })),
    canEdit && { id: "create", label: "New environment", icon: Plus, run: createDraft },
    ...(selectedEnvironment ? listEnvironmentCommands(selectedEnvironment) : []),
  ];
  return (
    <>
      <Menu title="Environment" commands={commands}>
        {(trigger) => (
          <Button
            {...trigger}
            icon={Globe}
            label={label}
            aria-label={`Environment: ${label}`}
            trailingIcon={ChevronDown}
            style={styles.trigger}
          />
        )}
      </Menu>
      {draft && canEdit && <EnvironmentEditor draft={draft} onClose={closeDraft} />}
      {draft && !canEdit && (
        <Sheet title={draft.name} width={620} onClose={closeDraft}>
          <KeyValueTable title="Variables" entries={listVariableEntries(draft.variables)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ trigger: { flexShrink: 1, maxWidth: 240 } });
