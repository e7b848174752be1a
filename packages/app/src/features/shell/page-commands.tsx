import type { Org } from "@taptrail/protocol/accounts";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { memo, use, type ReactNode } from "react";
import { ProjectContext, usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useCommands } from "@/features/commands/command-registry";
import { useHistoryCommands } from "@/features/commands/use-history-commands";
import type { Command } from "@/ui/command";
import { ORG_PAGES } from "./org-pages";
import { PROJECT_TABS } from "./project-tabs";

function createPageCommand(
  { label, icon }: Pick<Command, "label" | "icon">,
  href: string,
): Command {
  return { id: href, label, icon, run: () => router.navigate(href) };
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
  const projectId = use(ProjectContext)?.project.id;
  useCommands("Go to", [
    ...(projectId
      ? Object.values(PROJECT_TABS).map((tab) => createPageCommand(tab, tab.getHref(projectId)))
      : []),
    ...(org ? ORG_PAGES.map((page) => createPageCommand(page, page.getHref(org.id))) : []),
    createPageCommand({ label: "Settings", icon: Settings }, paths.settings),
  ]);
  return projectId ? <HistoryCommands /> : null;
});
