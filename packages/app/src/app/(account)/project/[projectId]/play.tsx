import type { ReactNode } from "react";
import { PlayPage } from "@/features/play/play-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function PlayRoute(): ReactNode {
  return (
    <ProjectScope>
      <PlayPage />
    </ProjectScope>
  );
}
