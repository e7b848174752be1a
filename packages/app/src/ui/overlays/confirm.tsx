import { Text } from "../text";
import { openDialog } from "./dialog-host";
import { Sheet, SheetActions } from "./sheet";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
}: Confirmation): Promise<boolean> {
  return openDialog<boolean>((close) => (
    <Sheet title={title} onClose={() => close(false)}>
      <Text tone="muted">{message}</Text>
      <SheetActions
        buttons={[
          { label: cancelLabel, onPress: () => close(false) },
          {
            label: confirmLabel,
            variant: isDestructive ? "destructive" : "primary",
            onPress: () => close(true),
          },
        ]}
      />
    </Sheet>
  ));
}
