import { pressChoice, RATINGS } from "@taptrail/core/recording/answers";
import type { StepPrompt } from "@taptrail/core/recording/step-prompt";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CheckMark } from "@/ui/controls/check-mark";
import { TextField } from "@/ui/controls/text-field";
import { Touchable } from "@/ui/controls/touchable";
import { useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useTesterState } from "./use-tester-state";

interface AnswerFieldProps {
  flow: TesterFlow;
  prompt: StepPrompt;
}

function ScaleField({ flow, prompt: { title, scale } }: AnswerFieldProps): ReactNode {
  const chosenRating = useTesterState(flow, (state) => state.answer.rating);
  return (
    <Column>
      <Row role="radiogroup" aria-label={title} gap={4}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={String(rating)}
            aria-checked={rating === chosenRating}
            feedback="fade"
            onPress={() => flow.changeAnswer({ rating })}
            style={[styles.option, styles.rating, rating === chosenRating && styles.chosenRating]}
          >
            <Text tone={rating === chosenRating ? "onAccent" : "text"}>{rating}</Text>
          </Touchable>
        ))}
      </Row>
      <Row gap={24} style={styles.scaleLabels}>
        {[scale?.minLabel, scale?.maxLabel].map((label, index) => (
          <Text key={index} size="label" tone="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function ChoiceField({ flow, prompt: { title, choices } }: AnswerFieldProps): ReactNode {
  const chosenIndexes = useTesterState(flow, (state) => state.answer.choiceIndexes);
  const isLandscape = useIsLandscapePhone();
  const isMultiple = choices?.isMultiple === true;
  return (
    <Column
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={title}
      style={isLandscape && styles.choiceGrid}
    >
      {choices?.labels.map((label, index) => {
        const isChosen = chosenIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role={isMultiple ? "checkbox" : "radio"}
            label={label}
            aria-checked={isChosen}
            onPress={() =>
              flow.changeAnswer({ choiceIndexes: pressChoice(chosenIndexes, index, isMultiple) })
            }
            style={[
              styles.option,
              styles.choice,
              isLandscape && styles.gridChoice,
              isChosen && styles.chosenChoice,
            ]}
          >
            {isMultiple ? (
              <CheckMark isChecked={isChosen} />
            ) : (
              <View style={styles.radioMark(isChosen)} />
            )}
            <Text>{label}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

export function AnswerFields({ flow, prompt }: AnswerFieldProps): ReactNode {
  const isLandscape = useIsLandscapePhone();
  const text = useTesterState(flow, (state) => state.answer.text);
  return (
    <>
      {prompt.scale && <ScaleField flow={flow} prompt={prompt} />}
      {prompt.choices && <ChoiceField flow={flow} prompt={prompt} />}
      {prompt.textLabel ? (
        <TextField
          label={prompt.textLabel}
          isLabelHidden
          placeholder={prompt.textLabel}
          lineCount={isLandscape ? 2 : 4}
          maxLength={STUDY_LIMITS.answerLength}
          value={text}
          onChangeText={(typedText) => flow.changeAnswer({ text: typedText })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
  },
  rating: { flex: 1, justifyContent: "center" },
  chosenRating: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
  scaleLabels: { justifyContent: "space-between", alignItems: "flex-start", marginBottom: 8 },
  choice: { gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  choiceGrid: { flexDirection: "row", flexWrap: "wrap" },
  gridChoice: { flexGrow: 1, flexBasis: "40%" },
  chosenChoice: { borderColor: theme.colors.accent, backgroundColor: theme.colors.selected },
  radioMark: (isChosen: boolean) => ({
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    borderWidth: isChosen ? 6 : 1,
    borderColor: isChosen ? theme.colors.accent : theme.colors.fieldOutline,
  }),
}));
