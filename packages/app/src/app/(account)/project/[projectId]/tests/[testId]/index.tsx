import type { ReactNode } from "react";
import { ProjectScope } from "@/features/shell/scopes";
import { TestPage } from "@/features/tests/test-page";

export default function TestRoute(): ReactNode {
  return (
    <ProjectScope>
      <TestPage />
    </ProjectScope>
  );
}
