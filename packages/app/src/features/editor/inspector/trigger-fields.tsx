import { createDefaultRect } from "@taptrail/core/editor/default-rect";
import { getCommonValue } from "@taptrail/core/editor/descriptions";
import { TRIGGER_LABELS } from "@taptrail/core/editor/interaction-labels";
import { buildOverlayPatch } from "@taptrail/core/editor/overlay-kind";
import { WHOLE_IMAGE } from "@taptrail/core/play/overlay-shape";
import { isScreenSwipe } from "@taptrail/core/play/prototype";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { isSwipeTrigger, TRIGGERS, type Trigger } from "@taptrail/protocol/interactions";
import type { ReactNode } from "react";
import { Field } from "@/ui/controls/field";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { Switch } from "@/ui/controls/switch";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";

const HOVER_HINT = "The overlay shows while the pointer is here. By touch it is a tap.";

/** The gesture that activates the selection. `hotspot` is the first of the selection. */
export function TriggerFields({ hotspot }: { hotspot: Hotspot }): ReactNode {
  const { selection, camera } = useEditor();
  const { updateSelection } = useEditorEdits();
  const trigger = getCommonValue(selection, "trigger");
  const canHover = trigger === "hover" || getCommonValue(selection, "targetType") === "screen";
  const triggers = TRIGGERS.filter((value) => canHover || value !== "hover");

  function chooseTrigger(nextTrigger: Trigger): void {
    if (nextTrigger === trigger) return;
    const needsOverlay = nextTrigger === "hover" && !getCommonValue(selection, "isOverlay");
    const overlayKind = hotspot.targetId === null ? "menu" : hotspot.overlayKind;
    updateSelection({
      trigger: nextTrigger,
      ...(needsOverlay && buildOverlayPatch(hotspot, overlayKind)),
    });
  }

  function setWholeScreen(isOn: boolean): void {
    updateSelection(
      isOn
        ? { ...WHOLE_IMAGE, keepInView: false }
        : createDefaultRect(camera.frame.get(), camera.layout.get()),
    );
  }

  return (
    <Field label="Trigger" hint={trigger === "hover" ? HOVER_HINT : undefined}>
      <SegmentedControl
        label="Trigger"
        options={triggers.map((value) => ({ value, label: TRIGGER_LABELS[value] }))}
        value={trigger}
        onChange={chooseTrigger}
      />
      {selection.length === 1 && isSwipeTrigger(trigger) && (
        <Switch label="Whole screen" value={isScreenSwipe(hotspot)} onChange={setWholeScreen} />
      )}
    </Field>
  );
}
