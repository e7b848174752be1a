import { listTasks } from "@taptrail/core/studies/steps";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import type { QuestionStep, StepEdit, TestStep } from "@taptrail/protocol/test-steps";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash-2";
import { useProjectSettings, useProjectStore } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { buildTestEdit, type TestDraft } from "./use-test-draft";

type NewStep = Extract<StepEdit, { op: "insert" }>["step"];

interface StepActionOptions {
  testId: string;
  draft: TestDraft;
  steps: TestStep[];
  onAdded(stepId: string): void;
}

interface StepActions {
  isFull: boolean;
  addTask(): void;
  addQuestion(format: QuestionStep["format"]): void;
  listCommands(step: TestStep, index: number): Command[];
}

/** The edits that change which steps there are, and their order. */
export function useStepActions({ testId, draft, steps, onAdded }: StepActionOptions): StepActions {
  const project = useProjectSettings();
  const store = useProjectStore();
  const applyEdits = useApplyEdits();
  const tasks = listTasks(steps);
  const isFull = steps.length >= STUDY_LIMITS.stepCount;

  function applyStepEdit(edit: StepEdit, undoMessage?: string): boolean {
    draft.finishEditing();
    const { tables } = store.getView();
    return applyEdits([buildTestEdit(tables, project.id, testId, { stepEdits: [edit] })], {
      undoMessage,
    });
  }

  function insertStep(step: NewStep, afterId = steps.at(-1)?.id ?? null): void {
    if (applyStepEdit({ op: "insert", step, afterId })) onAdded(step.id);
  }

  function listCommands(step: TestStep, index: number): Command[] {
    const { id } = step;
    const moveAfter = (otherIndex: number): boolean =>
      applyStepEdit({ op: "move", id, afterId: steps[otherIndex]?.id ?? null });
    const isOnlyTask = step.type === "task" && tasks.length === 1;
    return [
      {
        id: "up",
        label: "Move up",
        icon: ArrowUp,
        isDisabled: index === 0,
        run: () => moveAfter(index - 2),
      },
      {
        id: "down",
        label: "Move down",
        icon: ArrowDown,
        isDisabled: index === steps.length - 1,
        run: () => moveAfter(index + 1),
      },
      {
        id: "duplicate",
        label: "Duplicate",
        icon: Copy,
        isDisabled: isFull,
        run: () => insertStep({ ...step, id: generateId() }, id),
      },
      {
        id: "delete",
        label: "Delete step",
        description: isOnlyTask ? "A test needs at least one task" : undefined,
        icon: Trash,
        isDestructive: true,
        isDisabled: isOnlyTask,
        run: () => applyStepEdit({ op: "remove", id }, `Deleted step ${index + 1}`),
      },
    ];
  }

  return {
    isFull,
    listCommands,
    addTask() {
      const { startScreenId } = project;
      insertStep({
        id: generateId(),
        type: "task",
        startScreenId,
        asksEase: tasks.at(-1)?.asksEase,
      });
    },
    addQuestion: (format) => insertStep({ id: generateId(), type: "question", format }),
  };
}
