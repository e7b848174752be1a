import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";

export default function TesterRoute(): ReactNode {
  return <DeferredPage name="TesterPage" />;
}
