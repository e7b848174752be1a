import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useCommands } from "@/layout/command-registry";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { useEndpointEditor } from "./endpoint-editor";

interface EndpointActionsProps {
  endpoint: Endpoint;
  onSelect(endpointId: string): void;
  onDeleted(): void;
}

export function EndpointActions({
  endpoint,
  onSelect,
  onDeleted,
}: EndpointActionsProps): ReactNode {
  const applyEdits = useApplyEdits();
  const openEditor = useEndpointEditor();
  const isCompact = useIsCompact();
  const { id } = endpoint;
  const label = formatEndpoint(endpoint);

  function editEndpoint(): void {
    // The first endpoint is selected only implicitly, and a new path or tag may move it.
    onSelect(id);
    void openEditor({ id, sourceId: id });
  }

  async function duplicateEndpoint(): Promise<void> {
    const copyId = generateId();
    if (await openEditor({ id: copyId, sourceId: id })) onSelect(copyId);
  }

  function deleteEndpoint(): void {
    if (applyEdits([{ op: "delete", entity: "endpoint", id }], { undoMessage: `Deleted ${label}` }))
      onDeleted();
  }

  const editCommand: Command = {
    id: "edit-endpoint",
    label: "Edit endpoint",
    icon: Pencil,
    shortcuts: ["e"],
    run: editEndpoint,
  };
  const menuCommands: Command[] = [
    {
      id: "duplicate-endpoint",
      label: "Duplicate endpoint",
      icon: CopyPlus,
      run: duplicateEndpoint,
    },
    {
      id: "delete-endpoint",
      label: "Delete endpoint",
      icon: Trash,
      isDestructive: true,
      run: deleteEndpoint,
    },
  ];
  useCommands("Endpoint", [editCommand, ...menuCommands]);
  return (
    <>
      <Button
        variant={isCompact ? "ghost" : "secondary"}
        icon={Pencil}
        label="Edit"
        onPress={editCommand.run}
      />
      <MenuButton title={label} commands={menuCommands} />
    </>
  );
}
