import { getCommonValue } from "@taptrail/core/editor/descriptions";
import { buildOverlayPatch } from "@taptrail/core/editor/overlay-kind";
import { isOverlayMovable } from "@taptrail/core/editor/overlay-preview";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { OverlayKind } from "@taptrail/protocol/interactions";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Maximize from "lucide-react-native/icons/maximize";
import PanelBottom from "lucide-react-native/icons/panel-bottom";
import PanelLeft from "lucide-react-native/icons/panel-left";
import RectangleEllipsis from "lucide-react-native/icons/rectangle-ellipsis";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SquareMenu from "lucide-react-native/icons/square-menu";
import SquareSquare from "lucide-react-native/icons/square-square";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { IconButton } from "@/ui/controls/button";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { OPTION_GAP, OptionGrid } from "./option-grid";

const KIND_OPTIONS = [
  { value: "dialog", label: "Dialog", icon: SquareSquare },
  { value: "sheet", label: "Sheet", icon: PanelBottom },
  { value: "drawer-left", label: "Drawer", icon: PanelLeft },
  { value: "menu", label: "Menu", icon: SquareMenu },
  { value: "toast", label: "Toast", icon: RectangleEllipsis },
  { value: "full", label: "Full width", icon: Maximize },
] as const;

const SIDE_OPTIONS = [
  { value: "drawer-left", label: "From the left" },
  { value: "drawer-right", label: "From the right" },
] as const;

/** The kind and position of the selection's overlay. `hotspot` is the first of the selection. */
export function OverlayFields({ hotspot }: { hotspot: Hotspot }): ReactNode {
  const { selection, store } = useEditor();
  const { updateSelection } = useEditorEdits();
  const showsOverlay = useStore(store, (state) => state.showsOverlay);
  const kind = getCommonValue(selection, "overlayKind");
  const isDrawer = kind === "drawer-left" || kind === "drawer-right";
  const isMovable = isOverlayMovable(hotspot);
  const hasOffset = hotspot.overlayOffsetX !== 0 || hotspot.overlayOffsetY !== 0;
  const shownHint = isMovable ? "Drag it on the screen to move it." : "Shown as it will open.";
  const chooseKind = (overlayKind: OverlayKind): void =>
    updateSelection(buildOverlayPatch(hotspot, overlayKind));

  return (
    <Column gap={OPTION_GAP}>
      <OptionGrid
        label="Overlay"
        options={KIND_OPTIONS}
        value={isDrawer ? "drawer-left" : kind}
        onChange={chooseKind}
      />
      {isDrawer && (
        <SegmentedControl label="Side" options={SIDE_OPTIONS} value={kind} onChange={chooseKind} />
      )}
      {selection.length === 1 && hotspot.targetId !== null && (
        <Row gap={0}>
          <Column fill>
            <Text size="small" tone="muted">
              {showsOverlay ? shownHint : "Hidden while you edit."}
            </Text>
          </Column>
          {isMovable && hasOffset && (
            <IconButton
              icon={RotateCcw}
              label="Reset position"
              onPress={() => updateSelection({ overlayOffsetX: 0, overlayOffsetY: 0 })}
            />
          )}
          <IconButton
            icon={showsOverlay ? Eye : EyeOff}
            label={showsOverlay ? "Hide while editing" : "Show while editing"}
            onPress={() => store.setState({ showsOverlay: !showsOverlay })}
          />
        </Row>
      )}
    </Column>
  );
}
