import { listOutgoingLinks } from "@taptrail/core/flow/links";
import type { ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { Notice } from "@/ui/states";

/** Warns when a visitor could not navigate away from the start screen. */
export function StartScreenNotice(): ReactNode {
  const view = useProjectView();
  const startScreen = view.screens.find(({ id }) => id === view.project.startScreenId);
  if (!startScreen || view.screens.length === 1) return null;
  if (listOutgoingLinks(view, startScreen.id).length > 0) return null;
  return (
    <Notice
      tone="warning"
      message={`Visitors start on ${startScreen.name}, which doesn't lead to another screen yet. Give it a hotspot, or choose another start screen.`}
    />
  );
}
