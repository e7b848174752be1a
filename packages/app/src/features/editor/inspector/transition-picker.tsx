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
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { Field } from "@/ui/controls/field";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { TransitionPreview } from "./transition-preview";

const GAP = 6;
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
  const previewHeight = 2 * controlHeight + GAP - 2;

  return (
    <Field label="Transition">
      <Row gap={GAP}>
        <View role="radiogroup" aria-label="Transition" style={styles.options}>
          {TRANSITIONS.map((transition) => {
            const isChosen = transition === chosenTransition;
            return (
              <Touchable
                key={transition}
                role="radio"
                label={TRANSITION_LABELS[transition]}
                aria-checked={isChosen}
                onPress={() => isChosen || updateSelection({ transition })}
                onHoverIn={() => setHighlightedTransition(transition)}
                onHoverOut={() => setHighlightedTransition(null)}
                onFocus={() => setHighlightedTransition(transition)}
                onBlur={() => setHighlightedTransition(null)}
                style={[styles.option(controlHeight), isChosen && styles.chosenOption]}
              >
                <Icon icon={TRANSITION_OPTIONS[transition].icon} size={15} />
                <Text size="label" numberOfLines={1}>
                  {TRANSITION_OPTIONS[transition].shortLabel}
                </Text>
              </Touchable>
            );
          })}
        </View>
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

const styles = StyleSheet.create((theme) => ({
  options: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: GAP },
  option: (minHeight: number) => ({
    minHeight,
    flexBasis: "30%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
  }),
  chosenOption: { borderColor: theme.colors.accent, backgroundColor: theme.colors.selected },
}));
