import { listVariables } from "@taptrail/core/api-docs/variable-changes";
import { BASE_VARIABLE } from "@taptrail/core/api-docs/variables";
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
import { generateId } from "@/platform/generate-id";
import { groupCommands, type Command } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { Menu } from "@/ui/overlays/menu";
import { Sheet } from "@/ui/overlays/sheet";
import { KeyValueTable } from "../code/key-value-table";
import { useEnvironmentEditor } from "./environment-editor";
import { selectEnvironment, useEnvironments } from "./use-environments";

export function EnvironmentSwitcher(): ReactNode {
  const { environments, selectedEnvironment, variables } = useEnvironments();
  const canEdit = usePermission("content.write");
  const applyEdits = useApplyEdits();
  const openEditor = useEnvironmentEditor();
  const [isViewing, setIsViewing] = useState(false);

  /** A new environment starts with the current one's variable names, and its secrets stay secret. */
  function createEnvironment(): void {
    const suggestions = [...new Set([BASE_VARIABLE, ...Object.keys(variables)])].map((key) =>
      selectedEnvironment?.secretKeys.includes(key) ? { key, isSecret: true } : { key },
    );
    openEditor({ id: generateId(), isNew: true, suggestions });
  }

  function listEnvironmentCommands({ id, name }: Environment): Command[] {
    if (!canEdit)
      return [{ id: "view", label: "View variables", icon: Eye, run: () => setIsViewing(true) }];
    return [
      {
        id: "edit",
        label: "Edit variables",
        icon: Pencil,
        run: () => openEditor({ id, isNew: false }),
      },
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
  const commands = groupCommands(
    environments.map(({ id, projectId, name }) => ({
      id,
      label: name,
      icon: Globe,
      isChecked: id === selectedEnvironment?.id,
      run: () => selectEnvironment(projectId, id),
    })),
    [
      canEdit && { id: "create", label: "New environment", icon: Plus, run: createEnvironment },
      ...(selectedEnvironment ? listEnvironmentCommands(selectedEnvironment) : []),
    ],
  );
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
      {isViewing && selectedEnvironment && (
        <Sheet title={selectedEnvironment.name} width={620} onClose={() => setIsViewing(false)}>
          <KeyValueTable title="Variables" entries={listVariables(selectedEnvironment)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ trigger: { flexShrink: 1, maxWidth: 240 } });
