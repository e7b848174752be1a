import type { ReactNode } from "react";
import { DeferredPage } from "@/shell/deferred-page";
import { ProjectScope } from "@/shell/scopes";

export default function SuggestionsRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="SuggestionsPage" />
    </ProjectScope>
  );
}
