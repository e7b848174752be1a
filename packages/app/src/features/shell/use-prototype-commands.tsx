import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Link from "lucide-react-native/icons/link";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { usePermission, useProject } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { ExportSheet } from "@/features/export/export-sheet";
import { ShareSheet } from "@/features/share/share-sheet";
import type { Command } from "@/ui/command";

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
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);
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
}
