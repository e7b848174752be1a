import { nameSchema } from "@taptrail/protocol/fields";
import type { ApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";
import { promptText } from "@/ui/overlays/prompt";
import type { Edit } from "@taptrail/protocol/edits";

export function promptRename(
  entity: "screen" | "section",
  { id, name }: { id: string; name: string },
  applyEdits: ApplyEdits,
): void {
  promptText({
    title: `Rename ${entity}`,
    label: "Name",
    submitLabel: "Rename",
    initialValue: name,
    schema: nameSchema,
    onSubmit: (newName) =>
      newName !== name && applyEdits([{ op: "update", entity, id, payload: { name: newName } }]),
  });
}

/** Passes the edit that creates the section to `onSubmit`, which can add more edits to the gesture. */
export function promptNewSection(projectId: string, onSubmit: (createEdit: Edit) => void): void {
  promptText({
    title: "New section",
    label: "Name",
    placeholder: "Onboarding",
    submitLabel: "Create",
    schema: nameSchema,
    onSubmit: (name) =>
      onSubmit({ op: "create", entity: "section", id: generateId(), payload: { projectId, name } }),
  });
}
