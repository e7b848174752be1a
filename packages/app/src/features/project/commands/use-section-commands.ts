import type { ScreenGroup } from "@taptrail/core/documents/project-view";
import { getSectionId } from "@taptrail/core/screens/move";
import type { Section } from "@taptrail/protocol/entities/section";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import SquareCheck from "lucide-react-native/icons/square-check";
import Trash from "lucide-react-native/icons/trash-2";
import { usePermission, useProject } from "@/data/page-scope";
import { useApplyEdits, type ApplyEdits } from "@/data/use-apply-edits";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import { promptRename } from "@/features/drafts/prompt-rename";
import type { CommandList } from "@/ui/command";
import { useGridStore } from "../grid-store";
import { usePasteCommand } from "./screen-clipboard";

function listSectionCommands(
  section: Section,
  sections: Section[],
  hasScreens: boolean,
  applyEdits: ApplyEdits,
): CommandList {
  const { id, name } = section;
  const index = sections.findIndex((otherSection) => otherSection.id === id);
  const moveAfter = (predecessor: Section | undefined): boolean =>
    applyEdits([
      { op: "update", entity: "section", id, payload: { afterId: predecessor?.id ?? null } },
    ]);
  return [
    {
      id: "rename-section",
      label: "Rename",
      icon: Pencil,
      run: () => promptRename({ kind: "project", id: section.projectId }, "section", section.id),
    },
    index > 0 && {
      id: "move-section-up",
      label: "Move up",
      icon: ArrowUp,
      run: () => moveAfter(sections[index - 2]),
    },
    index < sections.length - 1 && {
      id: "move-section-down",
      label: "Move down",
      icon: ArrowDown,
      run: () => moveAfter(sections[index + 1]),
    },
    {
      id: "delete-section",
      label: "Delete section",
      description: hasScreens ? "Its screens stay in the project" : undefined,
      icon: Trash,
      isDestructive: true,
      run: () =>
        applyEdits([{ op: "delete", entity: "section", id }], {
          undoMessage: `Deleted section ${name}`,
        }),
    },
  ];
}

export function useSectionCommands(group: ScreenGroup): CommandList {
  const sections = useProject((view) => view.sections);
  const { selectScreens } = useGridStore();
  const { listAddCommands } = useAddScreens();
  const applyEdits = useApplyEdits();
  const sectionId = getSectionId(group);
  const paste = usePasteCommand({ sectionId });
  if (!usePermission("content.write")) return [];

  const hasScreens = group.screens.length > 0;
  return [
    ...listAddCommands(sectionId),
    !paste.isDisabled && { ...paste, shortcuts: undefined },
    hasScreens && {
      id: "select-section",
      label: "Select its screens",
      icon: SquareCheck,
      run: () => selectScreens(group.screens.map(({ id }) => id)),
    },
    ...(group.section ? listSectionCommands(group.section, sections, hasScreens, applyEdits) : []),
  ];
}
