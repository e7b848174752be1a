import { formatCount } from "@taptrail/core/text/format";
import { openDialog } from "@/ui/overlays/dialog-host";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";

/** `outcome` says what became of the batch's other files, if it had any. */
export function showRefusedFiles(messages: string[], outcome: string | null): Promise<void> {
  const title = `${formatCount(messages.length, "file wasn't", "files weren't")} added`;
  return openDialog<void>((close) => (
    <Sheet title={title} onClose={close}>
      {outcome ? <Text tone="muted">{outcome} from the rest.</Text> : null}
      <Column>
        {messages.map((message, index) => (
          <Notice key={index} tone="danger" message={message} />
        ))}
      </Column>
      <SheetActions buttons={[{ label: "Done", variant: "primary", onPress: () => close() }]} />
    </Sheet>
  ));
}
