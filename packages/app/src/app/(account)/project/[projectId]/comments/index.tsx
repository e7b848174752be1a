import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function CommentsRoute(): ReactNode {
  return <ProjectScope page="CommentsPage" />;
}
