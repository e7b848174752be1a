import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function SuggestionsRoute(): ReactNode {
  return <ProjectScope page="SuggestionsPage" />;
}
