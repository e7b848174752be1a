import type { ReactNode } from "react";
import { DeferredPage } from "@/shell/deferred-page";

export default function TesterRoute(): ReactNode {
  return <DeferredPage name="TesterPage" />;
}
