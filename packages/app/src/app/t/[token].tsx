import type { ReactNode } from "react";
import { DeferredPage } from "@/shell/loading/deferred-page";

export default function TesterRoute(): ReactNode {
  return <DeferredPage name="TesterPage" />;
}
