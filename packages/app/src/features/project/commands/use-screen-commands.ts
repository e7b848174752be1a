import { buildCarouselEdits } from "@taptrail/core/screens/carousel";
import { buildPasteEdits, copyScreens, getPasteTarget } from "@taptrail/core/screens/duplicate";
import { findFocusSuccessor } from "@taptrail/core/screens/grid-rows";
import { buildStepEdits } from "@taptrail/core/screens/move";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CheckCheck from "lucide-react-native/icons/check-check";
import Copy from "lucide-react-native/icons/copy";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Flag from "lucide-react-native/icons/flag";
import FolderInput from "lucide-react-native/icons/folder-input";
import GalleryHorizontal from "lucide-react-native/icons/gallery-horizontal";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Rows from "lucide-react-native/icons/rows-3";
import SquareCheck from "lucide-react-native/icons/square-check";
import Trash from "lucide-react-native/icons/trash-2";
import { useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyEdits } from "@/data/use-apply-edits";
import { promptRename } from "@/features/drafts/prompt-rename";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { useGridStore } from "../grid-store";
import { deleteScreens } from "./delete-screens";
import { copyToClipboard } from "./screen-clipboard";

type ScreenCommandName =
  | "play"
  | "rename"
  | "setAsStart"
  | "toggleSelection"
  | "selectAll"
  | "moveToSection"
  | "moveEarlier"
  | "moveLater"
  | "setBars"
  | "makeCarousel"
  | "duplicate"
  | "copy"
  | "remove";

type ScreenCommands = Record<ScreenCommandName, Command & { icon: LucideIcon }>;

/** The commands that act on `screens`, which are in project order. */
export function useScreenCommands(screens: Screen[]): ScreenCommands {
  const view = useProjectView();
  const store = useGridStore();
  const applyEdits = useApplyEdits();
  const { id: projectId, startScreenId } = view.project;
  const screenIds = screens.map(({ id }) => id);
  const screen = screens.length === 1 ? screens[0] : undefined;
  const isDisabled = screens.length === 0;

  function setStartScreen({ id }: Screen): void {
    applyEdits([
      { op: "update", entity: "project", id: projectId, payload: { startScreenId: id } },
    ]);
  }

  function toggleSelection(): void {
    const screenId = store.getState().focusedId ?? screen?.id;
    if (screenId) store.toggleScreen(screenId);
  }

  function moveScreens(step: -1 | 1): void {
    const { focusedId } = store.getState();
    applyEdits(buildStepEdits(view, screens, step));
    if (focusedId) store.focusScreen(focusedId);
  }

  function duplicateScreens(): void {
    const edits = buildPasteEdits(
      view,
      copyScreens(view, screens),
      getPasteTarget(screens),
      generateId,
    );
    applyEdits(edits);
    store.resetMode();
  }

  function makeCarousel(): void {
    const undoMessage = `Linked ${screens.length} screens by swipe`;
    if (applyEdits(buildCarouselEdits(view, screens, generateId), { undoMessage }))
      store.resetMode();
  }

  async function removeScreens(): Promise<void> {
    const successor = findFocusSuccessor(
      view.screenGroups,
      store.getState().collapsedKeys,
      screens,
    );
    if (!(await deleteScreens(view, screens, applyEdits))) return;
    store.resetMode();
    if (successor) store.focusScreen(successor.id);
  }

  return {
    play: {
      id: "play-from-screen",
      label: "Play from here",
      icon: Play,
      isDisabled: !screen,
      run: () => router.push(paths.play(projectId, screen?.id)),
    },
    rename: {
      id: "rename-screen",
      label: "Rename",
      icon: Pencil,
      shortcuts: ["f2"],
      isDisabled: !screen,
      run: () =>
        screen && promptRename({ kind: "project", id: screen.projectId }, "screen", screen.id),
    },
    setAsStart: {
      id: "set-start-screen",
      label: "Set as start",
      icon: Flag,
      isDisabled: !screen || screen.id === startScreenId,
      run: () => screen && setStartScreen(screen),
    },
    toggleSelection: {
      id: "select-screen",
      label: "Select",
      icon: SquareCheck,
      shortcuts: ["x"],
      isDisabled,
      run: toggleSelection,
    },
    selectAll: {
      id: "select-all-screens",
      label: "Select all",
      icon: CheckCheck,
      shortcuts: ["mod+a"],
      run: () => store.selectScreens(view.screensById.keys()),
    },
    moveToSection: {
      id: "move-screens-to-section",
      label: "Move to section",
      icon: FolderInput,
      shortcuts: ["m"],
      isDisabled,
      run: () => store.openOverlay({ kind: "move-to-section", screenIds }),
    },
    moveEarlier: {
      id: "move-screens-earlier",
      label: "Move earlier",
      icon: ArrowLeft,
      shortcuts: ["mod+arrowleft"],
      isDisabled,
      run: () => moveScreens(-1),
    },
    moveLater: {
      id: "move-screens-later",
      label: "Move later",
      icon: ArrowRight,
      shortcuts: ["mod+arrowright"],
      isDisabled,
      run: () => moveScreens(1),
    },
    setBars: {
      id: "set-screen-bars",
      label: "Header and footer",
      icon: Rows,
      isDisabled,
      run: () => store.openOverlay({ kind: "bars", screenIds }),
    },
    makeCarousel: {
      id: "make-carousel",
      label: "Make a carousel",
      icon: GalleryHorizontal,
      isDisabled: screens.length < 2,
      run: makeCarousel,
    },
    duplicate: {
      id: "duplicate-screens",
      label: "Duplicate",
      icon: CopyPlus,
      shortcuts: ["mod+d"],
      isDisabled,
      run: duplicateScreens,
    },
    copy: {
      id: "copy-screens",
      label: "Copy",
      icon: Copy,
      shortcuts: ["mod+c"],
      isDisabled,
      run: () => copyToClipboard(view, screens),
    },
    remove: {
      id: "delete-screens",
      label: "Delete",
      icon: Trash,
      shortcuts: ["delete", "backspace"],
      isDestructive: true,
      isDisabled,
      run: () => void removeScreens(),
    },
  };
}
