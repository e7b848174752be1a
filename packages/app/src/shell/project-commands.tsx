import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import Play from "lucide-react-native/icons/play";
import Share2 from "lucide-react-native/icons/share-2";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useState, type ReactNode } from "react";
import { usePermission, useProject } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { ExportSheet } from "@/features/export/export-sheet";
import { RecentlyDeletedSheet } from "@/features/project/sheets/recently-deleted-sheet";
import { useProjectCommands } from "@/features/projects/use-project-commands";
import { ShareSheet } from "@/features/share/share-sheet";
import { useSaveVersionCommand } from "@/features/versions/use-version-commands";
import type { ProjectCommandSet, ProjectCommandsProps } from "@/layout/frame-parts";
import { PROJECT_TABS } from "@/layout/project-tabs";
import { groupCommands } from "@/ui/command";
import { useIsCompact } from "@/ui/density";

/** Gives `children` the commands of the open project, and shows the sheet that one of them opens. */
export function ProjectCommands({ children }: ProjectCommandsProps): ReactNode {
  const project = useProject((view) => view.project);
  const screens = useProject((view) => view.screens);
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);
  const canEdit = usePermission("content.write");
  const canShare = usePermission("share-links.manage");
  const canExport = usePermission("project.export");
  const isCompact = useIsCompact();
  const saveVersionCommand = useSaveVersionCommand();
  const isEmpty = screens.length === 0;
  const itemCommands = useProjectCommands(project, () =>
    router.dismissTo(paths.projects(project.orgId)),
  );
  const commands: ProjectCommandSet = {
    menuCommands: groupCommands(
      [
        isCompact && {
          id: "open-history",
          label: "History",
          icon: PROJECT_TABS.history.icon,
          run: () => router.push(paths.history(project.id)),
        },
        !isCompact && saveVersionCommand,
        canEdit && {
          id: "suggested-links",
          label: "Suggested links",
          icon: WandSparkles,
          isDisabled: isEmpty,
          run: () => router.push(paths.suggestions(project.id)),
        },
        canEdit && {
          id: "recently-deleted-in-project",
          label: "Recently deleted",
          icon: ArchiveRestore,
          run: () => setSheet(<RecentlyDeletedSheet onClose={closeSheet} />),
        },
      ],
      itemCommands,
    ),
    playCommand: {
      id: "play",
      label: "Play",
      icon: Play,
      shortcuts: ["p"],
      isDisabled: isEmpty,
      run: () => router.push(paths.play(project.id)),
    },
    shareCommand: canShare && {
      id: "share",
      label: "Share",
      icon: Share2,
      shortcuts: ["s"],
      run: () => setSheet(<ShareSheet onClose={closeSheet} />),
    },
    exportCommand: canExport && {
      id: "export",
      label: "Export",
      icon: Download,
      shortcuts: ["mod+e"],
      isDisabled: isEmpty,
      run: () => setSheet(<ExportSheet onClose={closeSheet} />),
    },
  };
  return (
    <>
      {children(commands)}
      {sheet}
    </>
  );
}
