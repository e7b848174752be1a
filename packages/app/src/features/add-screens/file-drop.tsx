import type { ReactNode } from "react";
import { Column } from "@/ui/stack";
import type { FileDropProps } from "./file-drop-props";

/** Files are dropped and pasted only in a browser. */
export function FileDrop({ children }: FileDropProps): ReactNode {
  return (
    <Column gap={0} fill>
      {children}
    </Column>
  );
}
