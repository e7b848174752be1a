import type { ReactNode } from "react";
import { DeferredPage } from "@/shell/deferred-page";
import { ProjectScope } from "@/shell/scopes";

export default function CommentsRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="CommentsPage" />
    </ProjectScope>
  );
}
