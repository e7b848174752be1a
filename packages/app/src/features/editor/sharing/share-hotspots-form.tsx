import { BAR_LABELS } from "@taptrail/core/editor/bars";
import { getBounds } from "@taptrail/core/geometry/rect-math";
import {
  listRowNeighbors,
  listTabTargetIds,
  MIN_TAB_COUNT,
  suggestAnchor,
  suggestBar,
} from "@taptrail/core/editor/share-suggestions";
import {
  buildShareEdits,
  listSharedScreenIds,
  previewSharing,
} from "@taptrail/core/editor/sharing";
import { clampRect } from "@taptrail/core/geometry/rect";
import { describeScreens } from "@taptrail/core/screens/delete";
import { formatCount } from "@taptrail/core/text/format";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useState, type ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { Switch } from "@/ui/controls/switch";
import { SheetActions } from "@/ui/overlays/sheet";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { ScreenChoicePicker } from "./screen-choice-picker";
import { useScreenChoice } from "./use-screen-choice";

const ANCHOR_OPTIONS: Option<Hotspot["anchor"]>[] = [
  { value: "top", label: "Top" },
  { value: "bottom", label: "Bottom" },
];

interface ShareHotspotsFormProps {
  screen: Screen;
  selection: Hotspot[];
  elements: Rect[];
  onCancel(): void;
  onShared(): void;
}

export function ShareHotspotsForm({
  screen,
  selection,
  elements,
  onCancel,
  onShared,
}: ShareHotspotsFormProps): ReactNode {
  const view = useProjectView();
  const applyEdits = useApplyEdits();
  const neighbors = listRowNeighbors(view, selection);
  const [includesRow, setIncludesRow] = useState(true);
  const [anchor, setAnchor] = useState(() => suggestAnchor(screen, selection));
  const [barChoice, setBarChoice] = useState<boolean | null>(null);
  const [replacesConflicts, setReplacesConflicts] = useState(false);

  const hotspots = includesRow ? [...selection, ...neighbors] : selection;
  const region = clampRect(getBounds(hotspots));
  const currentIds = listSharedScreenIds(view, selection);
  const isAlreadyShared = currentIds.length > 1;
  const choice = useScreenChoice(screen, [{ region, anchor }], {
    currentIds: isAlreadyShared ? currentIds : undefined,
    knownMatchIds: listTabTargetIds(hotspots),
  });
  const targets = choice.chosenScreens;
  const hasOtherShapes = targets.some(
    ({ width, height }) => height * screen.width !== screen.height * width,
  );

  const suggestion = suggestBar(screen, region, anchor, elements);
  const includesBar =
    suggestion !== null &&
    (barChoice ??
      (screen[suggestion.bar] === suggestion.heightPx || hotspots.length >= MIN_TAB_COUNT));

  const request = {
    source: screen,
    hotspots: selection,
    neighbors: includesRow ? neighbors : [],
    targets,
    anchor,
    barHeights: includesBar ? { [suggestion.bar]: suggestion.heightPx } : {},
    replacesConflicts,
  };
  const { screenCount, conflicts } = previewSharing(view, request);
  const screenCountText = formatCount(screenCount, "screen");
  const hasNoEffect = screenCount === 1 && !isAlreadyShared;
  const conflictScreenIds = new Set(conflicts.map(({ screenId }) => screenId));
  const conflictScreens = view.screens.filter(({ id }) => conflictScreenIds.has(id));

  function shareHotspots(): void {
    const undoMessage =
      screenCount > 1 ? `Shared on ${screenCountText}` : "Removed from the other screens";
    if (applyEdits(buildShareEdits(view, request, generateId), { undoMessage })) onShared();
  }

  return (
    <>
      <ScreenChoicePicker choice={choice} />
      <Column>
        {conflicts.length > 0 && (
          <Switch
            label={`Replace ${formatCount(conflicts.length, "hotspot")} already there`}
            hint={`On ${describeScreens(conflictScreens)}. Otherwise what is there stays.`}
            value={replacesConflicts}
            onChange={setReplacesConflicts}
          />
        )}
        {neighbors.length > 0 && (
          <Switch
            label="Include the rest of the row"
            hint={formatCount(neighbors.length, "more hotspot")}
            value={includesRow}
            onChange={setIncludesRow}
          />
        )}
        {suggestion && (
          <Switch
            label={`Keep the ${BAR_LABELS[suggestion.bar].toLowerCase()} fixed`}
            hint={`Sets it to ${suggestion.heightPx} px on these screens`}
            value={includesBar}
            onChange={setBarChoice}
          />
        )}
        {hasOtherShapes && (
          <Row>
            <Column fill>
              <Text>Keep the distance from</Text>
            </Column>
            <SegmentedControl
              label="Keep the distance from"
              options={ANCHOR_OPTIONS}
              value={anchor}
              onChange={(edge) => setAnchor(edge)}
            />
          </Row>
        )}
      </Column>
      <SheetActions
        buttons={[
          { label: "Cancel", fill: false, onPress: onCancel },
          {
            label: hasNoEffect ? "Use" : `Use on ${screenCountText}`,
            variant: "primary",
            disabled: hasNoEffect,
            onPress: shareHotspots,
          },
        ]}
      />
    </>
  );
}
