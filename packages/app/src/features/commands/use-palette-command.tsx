import Search from "lucide-react-native/icons/search";
import { use } from "react";
import { ProjectContext } from "@/data/page-scope";
import { openAccountDialog } from "@/features/shell/open-account-dialog";
import type { Command } from "@/ui/command";
import { CommandPalette } from "./command-palette";
import { listCommandGroups } from "./command-registry";
import { PALETTE_SHORTCUT } from "./dispatch-shortcut";

/** Opens the palette on the org and the page's project. Null for a user with no org. */
export function usePaletteCommand(orgId: string | undefined): Command | null {
  const view = use(ProjectContext);
  if (!orgId) return null;
  return {
    id: "open-palette",
    label: "Search",
    icon: Search,
    shortcuts: [PALETTE_SHORTCUT],
    isKeyboardOnly: true,
    run() {
      const actions = listCommandGroups()
        .flatMap((group) => group.commands)
        .filter((command) => !command.isDisabled && !command.isKeyboardOnly);
      openAccountDialog((close) => (
        <CommandPalette sources={{ orgId, view, actions }} onClose={close} />
      ));
    },
  };
}
