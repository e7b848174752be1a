import { getCommonValue } from "@taptrail/core/editor/descriptions";
import type { TargetType } from "@taptrail/protocol/interactions";
import { useState, type ReactNode } from "react";
import { DraftField } from "@/features/drafts/draft-field";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { Switch } from "@/ui/controls/switch";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { useRankedTargets } from "../suggestions/use-ranked-targets";
import { useLinkSelection } from "../state/use-link-selection";
import { createHotspotSource } from "./field-sources";

const TARGET_OPTIONS: Option<TargetType>[] = [
  { value: "screen", label: "Screen" },
  { value: "back", label: "Back" },
  { value: "url", label: "URL" },
  { value: "toggle", label: "Toggle" },
  { value: "input", label: "Text field" },
];

const TARGET_HINTS: Partial<Record<TargetType, string>> = {
  back: "Returns to the previous screen, with its transition in reverse.",
  toggle: "Pick the screen that shows its other state. Only this area changes.",
  input: "People can type here. Their text stays on their device.",
};

const GRID_MAX_HEIGHT = 386;

/** Where the selection leads. The old link stays until a new screen or URL has been given. */
export function TargetFields(): ReactNode {
  const isCompact = useIsCompact();
  const { selection } = useEditor();
  const { updateSelection } = useEditorEdits();
  const linkSelection = useLinkSelection();
  const [isPickingEnterTarget, setIsPickingEnterTarget] = useState(false);
  const rankedTargets = useRankedTargets();
  const [pendingType, setPendingType] = useState<TargetType | null>(null);
  const targetType = pendingType ?? getCommonValue(selection, "targetType") ?? "screen";
  const targetId = getCommonValue(selection, "targetId");
  const opensOnEnter = targetType === "input" && (isPickingEnterTarget || Boolean(targetId));

  function chooseType(type: TargetType): void {
    const isComplete = type === "back" || type === "input" || (type !== "url" && Boolean(targetId));
    setPendingType(isComplete ? null : type);
    if (isComplete && type !== getCommonValue(selection, "targetType"))
      updateSelection({ targetType: type });
  }

  function pickScreen(screenId: string): void {
    setPendingType(null);
    if (screenId === targetId) return;
    if (targetType === "toggle") updateSelection({ targetType, targetId: screenId });
    else void linkSelection(screenId, targetType === "input" ? "input" : "screen");
  }

  function setOpensOnEnter(isOn: boolean): void {
    setIsPickingEnterTarget(isOn);
    if (!isOn && targetId !== null) updateSelection({ targetType: "input", targetId: null });
  }

  return (
    <Column gap={12}>
      <SegmentedControl
        label="Goes to"
        options={TARGET_OPTIONS}
        value={targetType}
        onChange={chooseType}
      />
      {TARGET_HINTS[targetType] && (
        <Text size="label" tone="muted">
          {TARGET_HINTS[targetType]}
        </Text>
      )}
      {targetType === "input" && (
        <Switch label="Enter opens a screen" value={opensOnEnter} onChange={setOpensOnEnter} />
      )}
      {(targetType === "screen" || targetType === "toggle" || opensOnEnter) && (
        <ScreenPicker
          label="Target screen"
          layout={isCompact ? "strip" : "grid"}
          maxHeight={GRID_MAX_HEIGHT}
          screens={rankedTargets}
          selectedIds={targetId ? [targetId] : []}
          onPick={pickScreen}
        />
      )}
      {targetType === "url" && (
        <DraftField
          label="Address"
          hint="A web address, or a mailto: or tel: link"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={pendingType === "url"}
          source={createHotspotSource(
            selection,
            "url",
            (hotspot) => hotspot.url ?? "",
            (text) => ({ targetType: "url", url: text.trim() || null }),
          )}
          // Keeps the field on show if a teammate changes the target during the typing.
          onFocus={() => setPendingType("url")}
        />
      )}
    </Column>
  );
}
