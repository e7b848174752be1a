import type { ReactNode } from "react";
import { ScrollColumn } from "@/ui/scroll-column";
import { useRefreshControl } from "./use-refresh-control";

/** A ScrollColumn with pull to refresh. */
export function RefreshableColumn({ children }: { children: ReactNode }): ReactNode {
  return <ScrollColumn refreshControl={useRefreshControl()}>{children}</ScrollColumn>;
}
