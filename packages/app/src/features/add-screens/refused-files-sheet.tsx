import { formatCount } from "@taptrail/core/text/format";
import { openDialog } from "@/ui/overlays/dialog-host";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";

export function showRefusedFiles(messages: string[]): Promise<void> {
  const title = `${formatCount(messages.length, "file wasn't", "files weren't")} added`;
  return openDialog<void>((close) => (
    <Sheet title={title} onClose={close}>
      <Column>
        {messages.map((message, index) => (
          <Notice key={index} tone="danger" message={message} />
        ))}
      </Column>
      <SheetActions buttons={[{ label: "Done", variant: "primary", onPress: () => close() }]} />
    </Sheet>
  ));
}
