import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { FileDrop } from "./file-drop";
import { ImportProgress } from "./import-progress";
import { useAddScreens } from "./use-add-screens";

/** Adds dropped and pasted files as screens, and shows the progress of a large import. */
export function ScreenDropZone({ children }: { children: ReactNode }): ReactNode {
  const { addFiles } = useAddScreens();
  if (!usePermission("content.write")) return children;
  return (
    <FileDrop label="Drop to add or update screens" onFiles={addFiles}>
      {children}
      <ImportProgress />
    </FileDrop>
  );
}
