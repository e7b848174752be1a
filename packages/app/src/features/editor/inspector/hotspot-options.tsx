import { getCommonValue } from "@taptrail/core/editor/descriptions";
import type { ReactNode } from "react";
import { HotspotCalls } from "@/features/api-docs/hotspot-calls";
import { Switch } from "@/ui/controls/switch";
import { Column } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { DurationField } from "./duration-field";
import { PositionFields } from "./position-fields";
import { TransitionPicker } from "./transition-picker";

/** Every setting of the selection but its target. */
export function HotspotOptions(): ReactNode {
  const { selection } = useEditor();
  const { updateSelection } = useEditorEdits();
  const [hotspot] = selection;
  if (!hotspot) return null;
  return (
    <Column gap={16}>
      {selection.some(({ targetType }) => targetType === "screen") && (
        <>
          <TransitionPicker />
          {getCommonValue(selection, "transition") !== "none" && (
            <DurationField value={hotspot.durationMs} />
          )}
          <Column gap={0}>
            <Switch
              label="Keep scroll position"
              value={getCommonValue(selection, "keepScroll") ?? false}
              onChange={(keepScroll) => updateSelection({ keepScroll })}
            />
            <Switch
              label="Open as overlay"
              value={getCommonValue(selection, "isOverlay") ?? false}
              onChange={(isOverlay) => updateSelection({ isOverlay })}
            />
          </Column>
        </>
      )}
      {selection.length === 1 && (
        <>
          <HotspotCalls hotspot={hotspot} />
          <PositionFields hotspot={hotspot} />
        </>
      )}
    </Column>
  );
}
