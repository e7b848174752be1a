import type { ReactNode } from "react";

export interface LayerProps {
  label: string;
  /** Called on Escape and on Android's Back. */
  onClose(): void;
  children: ReactNode;
}
