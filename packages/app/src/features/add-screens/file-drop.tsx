import { useEffect, type ReactNode } from "react";
import { useProjectScope } from "@/data/page-scope";
import { Column } from "@/ui/stack";
import type { FileDropProps } from "./file-drop-props";
import { takePendingImport } from "./pending-imports";

/** Receives the files that another app shared. Only a browser has drop and paste. */
export function FileDrop({ onFiles, children }: FileDropProps): ReactNode {
  const projectId = useProjectScope().id;
  useEffect(() => {
    const files = takePendingImport(projectId);
    if (files) onFiles(files);
  }, [projectId, onFiles]);
  return (
    <Column gap={0} fill>
      {children}
    </Column>
  );
}
