import type { ReactNode } from "react";
import { ProjectScope } from "@/features/shell/scopes";
import { TestsPage } from "@/features/tests/tests-page";

export default function TestsRoute(): ReactNode {
  return (
    <ProjectScope>
      <TestsPage />
    </ProjectScope>
  );
}
