// Cards are dragged with a mouse only, in the web twin of this module. Touch uses ReorderList.
import type { GridRow } from "@taptrail/core/screens/grid-rows";
import type { ReactNode } from "react";
import type { GridMetrics } from "./grid-metrics";

export interface DragProviderProps {
  rows: GridRow[];
  metrics: GridMetrics;
  children: ReactNode;
}

export interface DropRowProps {
  rowKey: string;
  children: ReactNode;
}

export function DragProvider({ children }: DragProviderProps): ReactNode {
  return children;
}

export function DropRow({ children }: DropRowProps): ReactNode {
  return children;
}
