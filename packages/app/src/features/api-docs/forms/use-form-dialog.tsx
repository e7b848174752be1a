import type { ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { ProjectContext, useProjectStore } from "@/data/page-scope";
import { openDialog } from "@/ui/overlays/dialog-host";

type RenderForm = (close: (isSaved: boolean) => void) => ReactNode;

/**
 * Returns a function that opens a form and resolves with whether it was saved. The form mounts at
 * the app's root, so it outlasts a page that the browser's Back button removes.
 */
export function useFormDialog(): (renderForm: RenderForm) => Promise<boolean> {
  const projectStore = useProjectStore();
  return (renderForm) =>
    openDialog<boolean>((close) => (
      <ProjectContext value={projectStore}>
        <AccountContext.Consumer>
          {(account) => account && renderForm(close)}
        </AccountContext.Consumer>
      </ProjectContext>
    ));
}
