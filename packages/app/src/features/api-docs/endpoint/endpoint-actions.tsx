import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { endpointFieldsSchema, type Endpoint } from "@taptrail/protocol/entities/endpoint";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useCommands } from "@/features/commands/command-registry";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import type { EndpointDraft } from "./endpoint-editor";

interface EndpointActionsProps {
  endpoint: Endpoint;
  onOpenDraft(draft: EndpointDraft): void;
  onDeleted(): void;
}

export function EndpointActions({
  endpoint,
  onOpenDraft,
  onDeleted,
}: EndpointActionsProps): ReactNode {
  const applyEdits = useApplyEdits();
  const isCompact = useIsCompact();
  const { id } = endpoint;
  const label = formatEndpoint(endpoint);

  function openDraft(isNew: boolean): void {
    onOpenDraft({
      id: isNew ? generateId() : id,
      isNew,
      fields: endpointFieldsSchema.parse(endpoint),
    });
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
    run: () => openDraft(false),
  };
  const menuCommands: Command[] = [
    {
      id: "duplicate-endpoint",
      label: "Duplicate endpoint",
      icon: CopyPlus,
      run: () => openDraft(true),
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
