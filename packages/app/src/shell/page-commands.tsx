import type { Org } from "@taptrail/protocol/accounts";
import { router } from "expo-router";
import Keyboard from "lucide-react-native/icons/keyboard";
import Settings from "lucide-react-native/icons/settings";
import { memo, use, type ReactNode } from "react";
import { ProjectContext, usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { ShortcutSheet } from "@/features/commands/shortcut-sheet";
import { useHistoryCommands } from "@/features/commands/use-history-commands";
import { usePaletteCommand } from "@/features/commands/use-palette-command";
import { listCommandGroups, useCommands } from "@/layout/command-registry";
import { PROJECT_TABS } from "@/layout/project-tabs";
import { HAS_SHORTCUT_KEYS } from "@/platform/shortcut-keys";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import type { Command } from "@/ui/command";
import { openDialog } from "@/ui/overlays/dialog-host";
import { ORG_PAGES } from "./org-pages";
import { useDismissOnAccessLoss } from "./use-dismiss-on-access-loss";

const SHORTCUT_SHEET_COMMAND: Command = {
  id: "show-shortcuts",
  label: "Keyboard shortcuts",
  icon: Keyboard,
  shortcuts: ["?"],
  isKeyboardOnly: HAS_COARSE_POINTER,
  run: () =>
    openDialog<void>((close) => <ShortcutSheet groups={listCommandGroups()} onClose={close} />),
};

function createPageCommand(
  { label, icon }: Pick<Command, "label" | "icon">,
  href: string,
): Command {
  return { id: href, label: `Go to ${label}`, icon, run: () => router.navigate(href) };
}

function HistoryCommands(): ReactNode {
  const { undo, redo } = useHistoryCommands();
  useCommands("Edit", usePermission("content.write") ? [undo, redo] : []);
  return null;
}

/** Registers the commands that every page has. */
export const PageCommands = memo(function PageCommands({
  org,
}: {
  org: Org | undefined;
}): ReactNode {
  const projectId = use(ProjectContext)?.scope.id;
  // The palette lists this org also on a page outside it, such as Settings.
  useDismissOnAccessLoss(org?.id);
  useCommands("General", [usePaletteCommand(org?.id), HAS_SHORTCUT_KEYS && SHORTCUT_SHEET_COMMAND]);
  useCommands("Go to", [
    ...(projectId
      ? Object.values(PROJECT_TABS).map((tab) => createPageCommand(tab, tab.getHref(projectId)))
      : []),
    ...(org ? ORG_PAGES.map((page) => createPageCommand(page, page.getHref(org.id))) : []),
    createPageCommand({ label: "Settings", icon: Settings }, paths.settings),
  ]);
  return projectId ? <HistoryCommands /> : null;
});
