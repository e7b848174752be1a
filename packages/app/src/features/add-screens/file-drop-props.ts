import type { ReactNode } from "react";
import type { PickedFile } from "./picked-file";

export interface FileDropProps {
  /** Shown while files are dragged over the page. */
  label: string;
  onFiles(files: PickedFile[]): void;
  children: ReactNode;
}
