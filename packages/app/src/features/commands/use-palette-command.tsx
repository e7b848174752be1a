import Search from "lucide-react-native/icons/search";
import { use } from "react";
import { ProjectContext } from "@/data/page-scope";
import { listCommandGroups } from "@/layout/command-registry";
import { openAccountDialog } from "@/layout/open-account-dialog";
import type { Command } from "@/ui/command";
import { CommandPalette } from "./command-palette";
import { PALETTE_SHORTCUT } from "./dispatch-shortcut";

/** Opens the palette on the org and the page's project. Null for a user with no org. */
export function usePaletteCommand(orgId: string | undefined): Command | null {
  const projectStore = use(ProjectContext);
  if (!orgId) return null;
  return {
    id: "open-palette",
    label: "Search",
    icon: Search,
    shortcuts: [PALETTE_SHORTCUT],
    isKeyboardOnly: true,
    run() {
      const view = projectStore?.getView() ?? null;
      const actions = listCommandGroups()
        .flatMap((group) => group.commands)
        .filter((command) => !command.isDisabled && !command.isKeyboardOnly);
      openAccountDialog((close) => (
        <CommandPalette sources={{ orgId, view, actions }} onClose={close} />
      ));
    },
  };
}
