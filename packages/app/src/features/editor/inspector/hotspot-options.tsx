import { getCommonValue } from "@taptrail/core/editor/descriptions";
import { opensScreen, usesTransition } from "@taptrail/core/editor/interaction-labels";
import { isScreenSwipe } from "@taptrail/core/play/prototype";
import type { ReactNode } from "react";
import { HotspotCalls } from "@/features/api-docs/hotspot-calls";
import { Switch } from "@/ui/controls/switch";
import { Column } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { DurationField } from "./duration-field";
import { OverlayFields } from "./overlay-fields";
import { PositionFields } from "./position-fields";
import { TransitionPicker } from "./transition-picker";
import { TriggerFields } from "./trigger-fields";

/** Every setting of the selection but its target. */
export function HotspotOptions(): ReactNode {
  const { selection } = useEditor();
  const { updateSelection } = useEditorEdits();
  const [hotspot] = selection;
  if (!hotspot) return null;
  const isOverlay = getCommonValue(selection, "isOverlay") ?? false;
  const hasTransition = selection.some(usesTransition);
  return (
    <Column gap={16}>
      {selection.some(opensScreen) && (
        <>
          <Column gap={6}>
            <Switch
              label="Open as overlay"
              value={isOverlay}
              disabled={isOverlay && selection.some(({ trigger }) => trigger === "hover")}
              onChange={(value) => updateSelection({ isOverlay: value })}
            />
            {isOverlay && <OverlayFields hotspot={hotspot} />}
          </Column>
          {hasTransition && <TransitionPicker />}
          {!(hasTransition && getCommonValue(selection, "transition") === "none") && (
            <DurationField value={hotspot.durationMs} />
          )}
        </>
      )}
      {selection.every(({ targetType }) => targetType !== "input") && (
        <TriggerFields hotspot={hotspot} />
      )}
      <Column gap={0}>
        {selection.some(opensScreen) && (
          <Switch
            label="Keep scroll position"
            value={getCommonValue(selection, "keepScroll") ?? false}
            onChange={(keepScroll) => updateSelection({ keepScroll })}
          />
        )}
        {!selection.some(isScreenSwipe) && (
          <Switch
            label="Keep in view"
            hint="Stays put while the screen scrolls"
            value={getCommonValue(selection, "keepInView") ?? false}
            onChange={(keepInView) => updateSelection({ keepInView })}
          />
        )}
      </Column>
      {selection.length === 1 && (
        <>
          <HotspotCalls hotspot={hotspot} />
          {!isScreenSwipe(hotspot) && <PositionFields hotspot={hotspot} />}
        </>
      )}
    </Column>
  );
}
