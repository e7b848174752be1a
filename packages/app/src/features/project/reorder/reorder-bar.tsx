import type { ReactNode } from "react";
import { Button } from "@/ui/controls/button";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useHardwareBack } from "@/platform/use-hardware-back";

export function ReorderBar({ onDone }: { onDone(): void }): ReactNode {
  useHardwareBack(onDone);
  return (
    <>
      <Column fill>
        <Text size="label" tone="muted">
          Drag a handle to move its screen
        </Text>
      </Column>
      <Button variant="primary" label="Done" onPress={onDone} style={{ minWidth: 96 }} />
    </>
  );
}
