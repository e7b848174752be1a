import { getCommonValue } from "@taptrail/core/editor/descriptions";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { useState, type ReactNode } from "react";
import { DraftField } from "@/features/drafts/draft-field";
import { ScreenPicker } from "@/features/screen-picker/screen-picker";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { createHotspotSource } from "./field-sources";

type TargetType = Hotspot["targetType"];

const TARGET_OPTIONS: Option<TargetType>[] = [
  { value: "screen", label: "Screen" },
  { value: "back", label: "Back" },
  { value: "url", label: "URL" },
];

const GRID_MAX_HEIGHT = 380;

/** Where the selection leads. The old link stays until a new screen or URL has been given. */
export function TargetFields(): ReactNode {
  const isCompact = useIsCompact();
  const { selection } = useEditor();
  const { updateSelection } = useEditorEdits();
  const [pendingType, setPendingType] = useState<TargetType | null>(null);
  const targetType = pendingType ?? getCommonValue(selection, "targetType") ?? "screen";
  const targetId = getCommonValue(selection, "targetId");

  function chooseType(type: TargetType): void {
    setPendingType(type === "back" ? null : type);
    if (type === "back") updateSelection({ targetType: "back" });
  }

  function linkToScreen(screenId: string): void {
    setPendingType(null);
    if (screenId !== targetId) updateSelection({ targetType: "screen", targetId: screenId });
  }

  return (
    <Column gap={12}>
      <SegmentedControl
        label="Goes to"
        options={TARGET_OPTIONS}
        value={targetType}
        onChange={chooseType}
      />
      {targetType === "screen" && (
        <ScreenPicker
          label="Target screen"
          layout={isCompact ? "strip" : "grid"}
          maxHeight={GRID_MAX_HEIGHT}
          selectedIds={targetId ? [targetId] : []}
          onPick={linkToScreen}
        />
      )}
      {targetType === "back" && (
        <Text size="label" tone="muted">
          Returns to the previous screen, with its transition in reverse.
        </Text>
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
