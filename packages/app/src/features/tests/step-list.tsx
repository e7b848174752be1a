import type { PublishProblem } from "@taptrail/core/recording/publishing";
import { TOO_MANY_STEPS_MESSAGE, type TestStep } from "@taptrail/protocol/test-steps";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { Card, LabeledGroup } from "@/ui/card";
import type { Command } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { QuestionFields } from "./question-fields";
import { FORMAT_LABELS } from "./step-kinds";
import { TaskFields } from "./task-fields";
import { useStepActions } from "./use-step-actions";
import { useStepForm } from "./use-step-form";
import type { TestDraft } from "./use-test-draft";

interface StepProps {
  draft: TestDraft;
  step: TestStep;
  problems: PublishProblem[];
}

function StepFields({
  draft,
  step,
  problems,
  isOnlyStep,
}: StepProps & { isOnlyStep: boolean }): ReactNode {
  const form = useStepForm(draft, step.id, problems);
  if (step.type === "question") return <QuestionFields question={step} form={form} />;
  return <TaskFields task={step} form={form} isOnlyStep={isOnlyStep} />;
}

function useStepSummary(step: TestStep): string {
  const screensById = useProject((view) => view.screensById);
  if (step.type === "question") return `Question · ${FORMAT_LABELS[step.format]}`;
  const getName = (id: string | null): string => screensById.get(id ?? "")?.name ?? "no screen";
  const goals = step.goalScreenIds.map(getName).join(" or ");
  return `Task · from ${getName(step.startScreenId)}${goals && ` to ${goals}`}`;
}

interface StepCardProps extends StepProps {
  stepNumber: number;
  commands: Command[];
  isOpen: boolean;
  onToggle(): void;
}

function StepCard({
  stepNumber,
  commands,
  isOpen,
  onToggle,
  ...stepProps
}: StepCardProps): ReactNode {
  const { step, problems } = stepProps;
  const summary = useStepSummary(step);
  const problem = isOpen ? undefined : problems[0];
  const title = (step.type === "task" && step.name) || step.text || `New ${step.type}`;
  return (
    <Card>
      <Row gap={0} style={styles.header}>
        <Touchable
          label={`Step ${stepNumber}: ${title}`}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.toggle}
        >
          <View style={styles.number}>
            <Text size="caption" font="medium" isTabular>
              {stepNumber}
            </Text>
          </View>
          <Column gap={2} fill>
            <Text numberOfLines={1}>{title}</Text>
            <Text size="small" tone={problem ? "danger" : "muted"} numberOfLines={problem ? 3 : 1}>
              {problem?.message ?? summary}
            </Text>
          </Column>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" size={16} />
        </Touchable>
        <MenuButton title={`Step ${stepNumber}`} commands={commands} />
      </Row>
      {isOpen && (
        <Column gap={16} style={styles.fields}>
          <StepFields {...stepProps} isOnlyStep={false} />
        </Column>
      )}
    </Card>
  );
}

interface StepListProps {
  testId: string;
  draft: TestDraft;
  steps: TestStep[];
  problems: PublishProblem[];
  openStepId: string | null;
  onOpenChange(stepId: string | null): void;
}

/** A test's only step is a plain form. Several steps are cards that unfold one at a time. */
export function StepList({
  testId,
  draft,
  steps,
  problems,
  openStepId,
  onOpenChange,
}: StepListProps): ReactNode {
  const isCompact = useIsCompact();
  const actions = useStepActions({ testId, draft, steps, onAdded: onOpenChange });
  const [firstStep] = steps;
  const buttonProps = { icon: Plus, fill: isCompact, disabled: actions.isFull };
  return (
    <>
      {firstStep && steps.length === 1 ? (
        <StepFields draft={draft} step={firstStep} problems={problems} isOnlyStep />
      ) : (
        <LabeledGroup title="Steps">
          {steps.map((step, index) => (
            <StepCard
              key={step.id}
              draft={draft}
              step={step}
              stepNumber={index + 1}
              problems={problems.filter(({ stepIndex }) => stepIndex === index)}
              commands={actions.listCommands(step, index)}
              isOpen={step.id === openStepId}
              onToggle={() => onOpenChange(step.id === openStepId ? null : step.id)}
            />
          ))}
        </LabeledGroup>
      )}
      <Column gap={6}>
        <Row>
          <Button {...buttonProps} label="Add task" onPress={actions.addTask} />
          <Button
            {...buttonProps}
            label="Add question"
            onPress={() => actions.addQuestion("text")}
          />
        </Row>
        {actions.isFull && (
          <Text size="small" tone="muted">
            {TOO_MANY_STEPS_MESSAGE}.
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingRight: 4 },
  toggle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 10,
    _web: { outlineOffset: -2 },
  },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors.mutedTint,
  },
  fields: { padding: 16 },
}));
