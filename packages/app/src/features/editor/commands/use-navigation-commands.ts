import { router } from "expo-router";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Play from "lucide-react-native/icons/play";
import { getCommonValue } from "@taptrail/core/editor/descriptions";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import type { Command } from "@/ui/command";
import { openScreen } from "../navigation/open-screen";
import { useEditor } from "../state/editor-context";

function createOpenAction(screen: Screen | undefined): Pick<Command, "isDisabled" | "run"> {
  return { isDisabled: !screen, run: () => screen && openScreen(screen.id) };
}

export function useNavigationCommands(): Record<
  "previous" | "next" | "openTarget" | "comment" | "play",
  Command
> {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const screensById = useProject((view) => view.screensById);
  const { screen, selection } = useEditor();
  const index = screens.indexOf(screen);
  const hasSelection = selection.length > 0;
  return {
    previous: {
      id: "previous-screen",
      label: "Previous screen",
      icon: ChevronLeft,
      shortcuts: hasSelection ? ["["] : ["[", "arrowleft"],
      ...createOpenAction(screens[index - 1]),
    },
    next: {
      id: "next-screen",
      label: "Next screen",
      icon: ChevronRight,
      shortcuts: hasSelection ? ["]"] : ["]", "arrowright"],
      ...createOpenAction(screens[index + 1]),
    },
    openTarget: {
      id: "open-target-screen",
      label: "Open the target screen",
      icon: ArrowUpRight,
      shortcuts: ["g"],
      ...createOpenAction(screensById.get(getCommonValue(selection, "targetId") ?? "")),
    },
    comment: {
      id: "comment-on-screen",
      label: "Comment",
      icon: MessageCircle,
      shortcuts: ["c"],
      run: () => router.push(paths.screenComments(project.id, screen.id)),
    },
    play: {
      id: "play-from-here",
      label: "Play from here",
      icon: Play,
      shortcuts: ["p"],
      run: () => router.push(paths.play(project.id, screen.id)),
    },
  };
}
