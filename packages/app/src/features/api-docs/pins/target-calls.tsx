import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { buildMoveCallEdits, buildUnpinEdits } from "@taptrail/core/api-docs/pin-edits";
import { listCalls, type Call, type PinTarget } from "@taptrail/core/api-docs/pins";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import { useState, type ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { CommandList } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { EndpointSheet } from "../endpoint/endpoint-sheet";
import { CallList } from "./call-list";
import { EndpointPicker } from "./endpoint-picker";

interface TargetCallsProps {
  target: PinTarget;
  heading: ReactNode;
  /** The accessible name of the Pin button. */
  pinLabel: string;
}

/** The calls of one screen or hotspot, with controls that pin, reorder and unpin them. */
export function TargetCalls({ target, heading, pinLabel }: TargetCallsProps): ReactNode {
  const calls = listCalls(useProjectView(), target);
  const applyEdits = useApplyEdits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openEndpoint, setOpenEndpoint] = useState<Endpoint | null>(null);

  function listCommands(call: Call, index: number): CommandList {
    return [
      index > 0 && {
        id: "move-up",
        label: "Call earlier",
        icon: ArrowUp,
        run: () => applyEdits(buildMoveCallEdits(calls, call, index - 1)),
      },
      index < calls.length - 1 && {
        id: "move-down",
        label: "Call later",
        icon: ArrowDown,
        run: () => applyEdits(buildMoveCallEdits(calls, call, index + 1)),
      },
      {
        id: "unpin",
        label: "Unpin",
        icon: PinOff,
        run: () =>
          applyEdits(buildUnpinEdits(call), {
            undoMessage: `Unpinned ${formatEndpoint(call.endpoint)}`,
          }),
      },
    ];
  }

  return (
    <Column gap={6}>
      <Row>
        <Column fill>{heading}</Column>
        <Button
          variant="ghost"
          tone="accent"
          icon={Pin}
          label="Pin"
          aria-label={pinLabel}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {calls.length > 0 && (
        <CallList calls={calls} onOpen={setOpenEndpoint} listCommands={listCommands} />
      )}
      {openEndpoint && (
        <EndpointSheet endpoint={openEndpoint} onClose={() => setOpenEndpoint(null)} />
      )}
      {isPickerOpen && <EndpointPicker target={target} onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}
