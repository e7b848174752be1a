import type { ReactNode } from "react";
import { ReplayPage } from "@/features/replay/replay-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function ReplayRoute(): ReactNode {
  return (
    <ProjectScope>
      <ReplayPage />
    </ProjectScope>
  );
}
