import type { Screen } from "@taptrail/protocol/entities/screen";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import { useMemo } from "react";
import { useAccount } from "@/data/account";
import { useProjectStore } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { showErrorToast } from "@/ui/overlays/toast";
import { importFiles, replaceImage } from "./deferred-import";
import { pickDocuments, pickGalleryImages } from "./pick-files";
import type { PickedFile } from "./picked-file";

const ZIP_MEDIA_TYPES = ["application/zip", "application/x-zip-compressed"];

const SOURCES = [
  {
    name: "gallery",
    icon: Images,
    pickFiles: (multiple: boolean) => pickGalleryImages({ multiple }),
  },
  {
    name: "files",
    icon: FolderOpen,
    pickFiles: (multiple: boolean) =>
      pickDocuments({
        types: ["image/png", "image/jpeg", ...(multiple ? ZIP_MEDIA_TYPES : [])],
        multiple,
      }),
  },
];

interface AddScreens {
  addFiles(files: PickedFile[]): void;
  /** One command per source. New screens go to the end of the section `sectionId`. */
  listAddCommands(sectionId?: string | null): Command[];
  listReplaceCommands(screen: Screen): Command[];
}

export function useAddScreens(): AddScreens {
  const account = useAccount();
  const projectStore = useProjectStore();
  const applyEdits = useApplyEdits();
  return useMemo(() => {
    const projectId = projectStore.scope.id;
    const target = { account, projectId, projectStore, applyEdits, sectionId: null };
    return {
      addFiles: (files) => void importFiles(target, files).catch(showErrorToast),
      listAddCommands: (sectionId = null) =>
        SOURCES.map(({ name, icon, pickFiles }) => ({
          id: `add-screens-from-${name}`,
          label: `Add from ${name}`,
          icon,
          run: () =>
            void pickFiles(true)
              .then((files) => importFiles({ ...target, sectionId }, files))
              .catch(showErrorToast),
        })),
      listReplaceCommands: (screen) =>
        SOURCES.map(({ name, icon, pickFiles }) => ({
          id: `replace-image-from-${name}`,
          label: `Replace from ${name}`,
          icon,
          run: () =>
            void pickFiles(false)
              .then((files) => replaceImage(target, screen, files))
              .catch(showErrorToast),
        })),
    };
  }, [account, projectStore, applyEdits]);
}
