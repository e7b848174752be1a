import { getCommonValue, TRANSITION_LABELS } from "@taptrail/core/editor/descriptions";
import { LIMITS } from "@taptrail/protocol/limits";
import { TRANSITIONS, type Transition } from "@taptrail/protocol/transitions";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ban from "lucide-react-native/icons/ban";
import Blend from "lucide-react-native/icons/blend";
import { useState, type ReactNode } from "react";
import { useProject } from "@/data/page-scope";
import { Field } from "@/ui/controls/field";
import { useDensity } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { OPTION_GAP, OptionGrid } from "./option-grid";
import { TransitionPreview } from "./transition-preview";

const PREVIEW_ASPECT_RATIO = 0.5;

const TRANSITION_OPTIONS: Record<Transition, { shortLabel: string; icon: LucideIcon }> = {
  push: { shortLabel: "Push", icon: ArrowLeftToLine },
  "slide-left": { shortLabel: "Left", icon: ArrowLeft },
  "slide-right": { shortLabel: "Right", icon: ArrowRight },
  "slide-up": { shortLabel: "Up", icon: ArrowUp },
  fade: { shortLabel: "Fade", icon: Blend },
  none: { shortLabel: "None", icon: Ban },
};

/** The six transitions, beside a preview of the one that is hovered, focused or chosen. */
export function TransitionPicker(): ReactNode {
  const screensById = useProject((view) => view.screensById);
  const { screen, selection } = useEditor();
  const { updateSelection } = useEditorEdits();
  const { controlHeight } = useDensity();
  const [highlightedTransition, setHighlightedTransition] = useState<Transition | null>(null);
  const chosenTransition = getCommonValue(selection, "transition");
  const previewHeight = 2 * controlHeight + OPTION_GAP - 2;

  return (
    <Field label="Transition">
      <Row gap={OPTION_GAP}>
        <Column fill>
          <OptionGrid<Transition>
            label="Transition"
            options={TRANSITIONS.map((value) => ({
              value,
              label: TRANSITION_LABELS[value],
              ...TRANSITION_OPTIONS[value],
            }))}
            value={chosenTransition}
            onChange={(transition) => updateSelection({ transition })}
            onHighlight={setHighlightedTransition}
          />
        </Column>
        <TransitionPreview
          transition={highlightedTransition ?? chosenTransition ?? "none"}
          durationMs={getCommonValue(selection, "durationMs") ?? LIMITS.transitionMs.default}
          source={screen}
          target={screensById.get(getCommonValue(selection, "targetId") ?? "")}
          size={{ width: previewHeight * PREVIEW_ASPECT_RATIO, height: previewHeight }}
        />
      </Row>
    </Field>
  );
}
