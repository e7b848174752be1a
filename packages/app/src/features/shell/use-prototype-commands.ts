import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Link from "lucide-react-native/icons/link";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { usePermission, useProject } from "@/data/page-scope";
import { paths } from "@/data/paths";
import type { Command } from "@/ui/command";
import { useLazySheet } from "./use-lazy-sheet";

interface PrototypeCommands {
  playCommand: Command;
  /** False when the user's role lacks the permission. */
  shareCommand: Command | false;
  exportCommand: Command | false;
  /** The Share or Export sheet, while one is open. */
  sheet: ReactNode;
}

export function usePrototypeCommands(): PrototypeCommands {
  const { project, screens } = useProject();
  const [sheet, openSheet] = useLazySheet();
  const canShare = usePermission("share-links.manage");
  const canExport = usePermission("project.export");
  const isEmpty = screens.length === 0;
  return {
    sheet,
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
      icon: Link,
      shortcuts: ["s"],
      run: () =>
        openSheet(import("@/features/share/share-sheet").then(({ ShareSheet }) => ShareSheet)),
    },
    exportCommand: canExport && {
      id: "export",
      label: "Export",
      icon: Download,
      shortcuts: ["mod+e"],
      isDisabled: isEmpty,
      run: () =>
        openSheet(import("@/features/export/export-sheet").then(({ ExportSheet }) => ExportSheet)),
    },
  };
}
