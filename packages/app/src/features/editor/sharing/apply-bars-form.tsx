import { BAR_LABELS, BARS, buildBarEdits, type Bar } from "@taptrail/core/editor/bars";
import { pickFields } from "@taptrail/core/edits/field-groups";
import { formatCount } from "@taptrail/core/text/format";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useState, type ReactNode } from "react";
import { useApplyEdits } from "@/data/use-apply-edits";
import { Switch } from "@/ui/controls/switch";
import { SheetActions } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { ScreenChoicePicker } from "./screen-choice-picker";
import { useScreenChoice, type AnchoredRegion } from "./use-screen-choice";

function getBarRegion(screen: Screen, bar: Bar): AnchoredRegion {
  const h = screen[bar] / screen.height;
  return bar === "headerPx"
    ? { region: { x: 0, y: 0, w: 1, h }, anchor: "top" }
    : { region: { x: 0, y: 1 - h, w: 1, h }, anchor: "bottom" };
}

export function ApplyBarsForm({ screen, onClose }: { screen: Screen; onClose(): void }): ReactNode {
  const applyEdits = useApplyEdits();
  const [isIncluded, setIsIncluded] = useState<Record<Bar, boolean>>({
    headerPx: screen.headerPx > 0,
    footerPx: screen.footerPx > 0,
  });
  const bars = BARS.filter((bar) => isIncluded[bar]);
  const regions = bars.filter((bar) => screen[bar] > 0).map((bar) => getBarRegion(screen, bar));
  const choice = useScreenChoice(screen, regions);
  const screenCount = choice.chosenScreens.length;

  function applyBars(): void {
    const edits = buildBarEdits(screen, pickFields(screen, bars), choice.chosenScreens);
    if (edits.length === 0) showToast("No screen was changed");
    if (applyEdits(edits, { undoMessage: `Changed ${formatCount(edits.length, "screen")}` }))
      onClose();
  }

  return (
    <>
      <Column>
        {BARS.map((bar) => (
          <Switch
            key={bar}
            label={BAR_LABELS[bar]}
            hint={
              screen[bar] > 0 ? `${screen[bar]} px, scaled to each image` : "None: removes theirs"
            }
            value={isIncluded[bar]}
            onChange={(value) => setIsIncluded({ ...isIncluded, [bar]: value })}
          />
        ))}
      </Column>
      <ScreenChoicePicker choice={choice} />
      <SheetActions
        buttons={[
          { label: "Cancel", fill: false, onPress: onClose },
          {
            label: screenCount === 0 ? "Apply" : `Apply to ${formatCount(screenCount, "screen")}`,
            variant: "primary",
            disabled: bars.length === 0 || screenCount === 0,
            onPress: applyBars,
          },
        ]}
      />
    </>
  );
}
