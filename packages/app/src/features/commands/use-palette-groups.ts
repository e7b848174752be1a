import type { ProjectView } from "@taptrail/core/documents/project-view";
import {
  listFolderPath,
  searchOrgContents,
  type OrgTables,
} from "@taptrail/core/projects/project-list";
import { searchScreens } from "@taptrail/core/screen-reading/search-screens";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { router } from "expo-router";
import FolderIcon from "lucide-react-native/icons/folder";
import { useMemo } from "react";
import { paths } from "@/data/paths";
import { useDocument } from "@/data/use-document";
import { useProjectReadings } from "@/data/use-readings";
import type { Command } from "@/ui/command";
import type { PaletteCommand } from "./palette-option";
import { searchCommands } from "./search-commands";

/** How many screens and projects show before anything is typed. */
const SUGGESTION_COUNT = 4;

export interface PaletteSources {
  orgId: string;
  /** The open project, whose screens are searched. */
  view: ProjectView | null;
  actions: Command[];
}

interface PaletteGroup {
  title: string;
  commands: PaletteCommand[];
}

function listScreenCommands(
  { project, screenGroups }: ProjectView,
  readings: ScreenReadings,
  query: string,
): PaletteCommand[] {
  return screenGroups.flatMap(({ section, screens }) =>
    screens.map((screen) => {
      const excerpt = searchScreens([screen], readings, query)[0]?.excerpt;
      return {
        id: screen.id,
        label: screen.name,
        description: excerpt ? `“${excerpt}”` : section?.name,
        image: screen,
        isMatched: Boolean(excerpt),
        run: () => router.navigate(paths.editor(project.id, screen.id)),
      };
    }),
  );
}

function listOrgCommands(tables: OrgTables): PaletteCommand[] {
  const { projects, folders } = searchOrgContents(tables, "");
  return [
    ...projects.map(({ id, name, folderId }) => ({
      id,
      label: name,
      description: listFolderPath(tables, folderId).at(-1)?.name,
      hasAvatar: true,
      run: () => router.navigate(paths.project(id)),
    })),
    ...folders.map(({ id, name, orgId }) => ({
      id,
      label: name,
      icon: FolderIcon,
      run: () => router.navigate(paths.folder(orgId, id)),
    })),
  ];
}

export function usePaletteGroups(
  { orgId, view, actions }: PaletteSources,
  query: string,
): PaletteGroup[] {
  const orgTables = useDocument({ kind: "org", id: orgId }).document?.tables;
  const readings = useProjectReadings(view?.project.id);
  return useMemo(() => {
    const limit = query.trim() === "" ? SUGGESTION_COUNT : undefined;
    return searchCommands<PaletteCommand>(
      [
        {
          title: "Screens",
          commands: view ? listScreenCommands(view, readings, query).slice(0, limit) : [],
        },
        {
          title: "Projects",
          commands: orgTables ? listOrgCommands(orgTables).slice(0, limit) : [],
        },
        { title: "Actions", commands: actions },
      ],
      query,
    );
  }, [orgTables, view, readings, actions, query]);
}
