import { nameSchema } from "@taptrail/protocol/fields";
import { generateId } from "@/platform/generate-id";
import { promptText } from "@/ui/overlays/prompt";
import type { Edit } from "@taptrail/protocol/edits";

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
