import { PendingState } from "@/layout/pending-page";
import { ProjectPage } from "@/layout/project-page";
import { createDeferredComponent } from "@/ui/deferred-component.web";

/** Apart from `deferred-views`, so that the editor does not load ProjectPage. */
export const ApiDocsPage = createDeferredComponent<object>(
  async () => (await import("./reference-views")).ApiDocsPage,
  (state) => (
    <ProjectPage tab="api">
      <PendingState {...state} />
    </ProjectPage>
  ),
);
