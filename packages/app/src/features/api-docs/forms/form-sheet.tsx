import { useState, type ReactNode } from "react";
import { confirmAction } from "@/ui/overlays/confirm";
import { Sheet } from "@/ui/overlays/sheet";

export interface FormSheetControls {
  onDirtyChange(isDirty: boolean): void;
  /** Closes the sheet, after a confirmation if the form is dirty. */
  onCancel(): void;
}

interface FormSheetProps {
  title: string;
  width: number;
  onClose(): void;
  children(controls: FormSheetControls): ReactNode;
}

/** A Sheet that asks before it discards typed text. */
export function FormSheet({ title, width, onClose, children }: FormSheetProps): ReactNode {
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose(): Promise<void> {
    const mayClose =
      !isDirty ||
      (await confirmAction({
        title: "Discard your changes?",
        message: "What you typed here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (mayClose) onClose();
  }

  return (
    <Sheet title={title} width={width} onClose={requestClose}>
      {children({ onDirtyChange: setIsDirty, onCancel: requestClose })}
    </Sheet>
  );
}
