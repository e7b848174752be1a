import { describeScreens } from "@taptrail/core/screens/delete";
import { getGroupKey, getGroupName } from "@taptrail/core/screens/grid-rows";
import { buildMoveEdits, getSectionId } from "@taptrail/core/screens/move";
import type { Edit } from "@taptrail/protocol/edits";
import type { Screen } from "@taptrail/protocol/entities/screen";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { MenuOverlay } from "@/ui/overlays/menu";
import { promptNewSection } from "../commands/prompt-name";

interface MoveToSectionMenuProps {
  screens: Screen[];
  onMoved(): void;
  onClose(): void;
}

export function MoveToSectionMenu({
  screens,
  onMoved,
  onClose,
}: MoveToSectionMenuProps): ReactNode {
  const view = useProjectView();
  const applyEdits = useApplyEdits();
  const subject = describeScreens(screens);

  function moveScreens(sectionId: string | null, precedingEdits: Edit[] = []): void {
    const edits = [
      ...precedingEdits,
      ...buildMoveEdits(view, screens, { sectionId, beforeId: null }),
    ];
    if (applyEdits(edits, { undoMessage: `Moved ${subject}` })) onMoved();
  }

  const sectionCommands = view.screenGroups.map((group): Command => {
    const isChecked = screens.every((screen) => group.screens.includes(screen));
    const run = isChecked ? onMoved : () => moveScreens(getSectionId(group));
    return { id: getGroupKey(group), label: getGroupName(group), isChecked, run };
  });
  const newSectionCommand: Command = {
    id: "new-section",
    label: "New section",
    icon: Plus,
    startsGroup: true,
    run: () =>
      promptNewSection(view.project.id, (createEdit) => moveScreens(createEdit.id, [createEdit])),
  };
  return (
    <MenuOverlay
      title={`Move ${subject} to`}
      commands={[...sectionCommands, newSectionCommand]}
      anchor={null}
      onClose={onClose}
    />
  );
}
