import { listOutgoingLinks } from "@taptrail/core/flow/links";
import { restrictView, WHOLE_PROJECT_SCOPE } from "@taptrail/core/play/prototype-scope";
import type { ShareLink } from "@taptrail/protocol/routes/sharing";
import type { ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { Notice } from "@/ui/states";

/** Warns when a visitor could not navigate away from the start screen. */
export function StartScreenNotice({ link }: { link: ShareLink | undefined }): ReactNode {
  const view = restrictView(useProjectView(), link ?? WHOLE_PROJECT_SCOPE);
  const startScreen = view.screens.find(({ id }) => id === view.project.startScreenId);
  if (link?.versionId || !startScreen || view.screens.length === 1) return null;
  if (listOutgoingLinks(view, startScreen.id).length > 0) return null;
  return (
    <Notice
      tone="warning"
      message={`Visitors start on ${startScreen.name}, which doesn't lead to another screen yet. Give it a hotspot, or choose another start screen.`}
    />
  );
}
