import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function ReplayRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="ReplayPage" />
    </ProjectScope>
  );
}
