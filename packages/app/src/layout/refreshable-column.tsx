import type { ReactNode } from "react";
import { ScrollColumn, type ScrollColumnProps } from "@/ui/scroll-column";
import { useRefreshControl } from "./use-refresh-control";

/** A ScrollColumn with pull to refresh. */
export function RefreshableColumn(props: Omit<ScrollColumnProps, "refreshControl">): ReactNode {
  return <ScrollColumn {...props} refreshControl={useRefreshControl()} />;
}
