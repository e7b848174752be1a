import { invertStep, mergeUndoSteps, type UndoStep } from "@taptrail/core/edits/invert";
import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Dispatch } from "./dispatch";
import type { OptimisticViews } from "./optimistic-view";

const MAX_STEP_COUNT = 200;

interface Stacks {
  undo: UndoStep[];
  redo: UndoStep[];
}

const EMPTY_STACKS: Stacks = { undo: [], redo: [] };

/** `superseded` means that later edits overwrote all of the step, so nothing was reverted. */
export type RevertResult = "reverted" | "superseded" | "empty";

interface Revert {
  kind: keyof Stacks;
  /** What the undo or redo wrote. */
  step: UndoStep;
}

/** Applies gestures and keeps undo and redo stacks per document. An undo is an ordinary op. */
export interface EditHistory {
  state: StoreApi<Record<string, Stacks>>;
  lastRevert: StoreApi<Revert | null>;
  /** While `openStep` is still the latest step, `edits` become part of it. */
  applyEdits(scope: Scope, edits: readonly Edit[], openStep?: UndoStep): UndoStep;
  /** Reverts `step`, by default the latest. */
  undo(scope: Scope, step?: UndoStep): RevertResult;
  redo(scope: Scope): RevertResult;
}

export function createEditHistory(dispatch: Dispatch, views: OptimisticViews): EditHistory {
  const state = createStore<Record<string, Stacks>>(() => ({}));
  const lastRevert = createStore<Revert | null>(() => null);
  const getStacks = (scope: Scope): Stacks => state.getState()[scope.id] ?? EMPTY_STACKS;

  function setStack(scope: Scope, name: keyof Stacks, steps: UndoStep[]): void {
    state.setState({ [scope.id]: { ...getStacks(scope), [name]: steps.slice(-MAX_STEP_COUNT) } });
  }

  function revertStep(
    scope: Scope,
    source: keyof Stacks,
    step = getStacks(scope)[source].at(-1),
  ): RevertResult {
    if (!step || !getStacks(scope)[source].includes(step)) return "empty";
    setStack(
      scope,
      source,
      getStacks(scope)[source].filter((otherStep) => otherStep !== step),
    );
    const edits = invertStep(step, views.getEditableView(scope).tables);
    if (edits.length === 0) return "superseded";
    const destination = source === "undo" ? "redo" : "undo";
    const inverseStep = dispatch(scope, edits);
    setStack(scope, destination, [...getStacks(scope)[destination], inverseStep]);
    lastRevert.setState({ kind: source, step: inverseStep });
    return "reverted";
  }

  return {
    state,
    lastRevert,
    applyEdits(scope, edits, openStep) {
      const newStep = dispatch(scope, edits);
      const { undo } = getStacks(scope);
      const isMerged = openStep !== undefined && openStep === undo.at(-1);
      const step = isMerged ? mergeUndoSteps(openStep, newStep) : newStep;
      setStack(scope, "undo", [...(isMerged ? undo.slice(0, -1) : undo), step]);
      setStack(scope, "redo", []);
      return step;
    },
    undo: (scope, step) => revertStep(scope, "undo", step),
    redo: (scope) => revertStep(scope, "redo"),
  };
}
