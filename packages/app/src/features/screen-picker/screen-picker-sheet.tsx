import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { useDensity } from "@/ui/density";
import { Sheet } from "@/ui/overlays/sheet";
import { ScreenPicker } from "./screen-picker";

interface ScreenPickerSheetProps {
  title: string;
  selectedId?: string | null;
  screens?: readonly Screen[];
  onPick(screenId: string): void;
  /** Also called after `onPick`. */
  onClose(): void;
}

export function ScreenPickerSheet({
  title,
  selectedId,
  screens,
  onPick,
  onClose,
}: ScreenPickerSheetProps): ReactNode {
  const { isTouch } = useDensity();

  function pickScreen(screenId: string): void {
    onPick(screenId);
    onClose();
  }

  return (
    <Sheet title={title} width={540} onClose={onClose}>
      <ScreenPicker
        label={title}
        autoFocus={!isTouch}
        screens={screens}
        selectedIds={selectedId ? [selectedId] : []}
        onPick={pickScreen}
      />
    </Sheet>
  );
}
