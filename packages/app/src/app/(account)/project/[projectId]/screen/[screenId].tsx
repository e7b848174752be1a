import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function EditorRoute(): ReactNode {
  return <ProjectScope page="EditorPage" />;
}
