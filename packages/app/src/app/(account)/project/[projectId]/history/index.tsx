import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function HistoryRoute(): ReactNode {
  return <ProjectScope page="HistoryPage" />;
}
