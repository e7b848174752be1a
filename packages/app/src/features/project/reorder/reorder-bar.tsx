import type { ReactNode } from "react";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useHardwareBack } from "@/platform/use-hardware-back";

export function ReorderBar({ onDone }: { onDone(): void }): ReactNode {
  // A wide header keeps Play, which is the primary button there.
  const variant = useIsCompact() ? "primary" : "secondary";
  useHardwareBack(onDone);
  return (
    <>
      <Column fill>
        <Text size="label" tone="muted">
          Drag a handle to move its screen
        </Text>
      </Column>
      <Button variant={variant} label="Done" onPress={onDone} style={{ minWidth: 96 }} />
    </>
  );
}
