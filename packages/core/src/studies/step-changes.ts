import type { StepEdit, TestStep } from "@taptrail/protocol/test-steps";
import { dequal } from "dequal";
import { pickFields } from "../edits/field-groups";

/** One field that differs in a step that both lists have. */
export interface StepFieldChange {
  field: string;
  before: TestStep;
  after: TestStep;
}

/** The name under which one field of one step is drafted, stamped and merged. */
export function getStepFieldKey(stepId: string, field: string): `steps/${string}` {
  return `steps/${stepId}/${field}`;
}

function findStep(steps: readonly TestStep[], stepId: string): TestStep | undefined {
  return steps.find(({ id }) => id === stepId);
}

function hasSameField(first: TestStep, second: TestStep | undefined, field: string): boolean {
  return second !== undefined && dequal(pickFields(first, [field]), pickFields(second, [field]));
}

export function listStepFieldChanges(
  stepsBefore: readonly TestStep[],
  stepsAfter: readonly TestStep[],
): StepFieldChange[] {
  return stepsBefore.flatMap((before) => {
    const after = findStep(stepsAfter, before.id);
    if (!after) return [];
    return Object.keys(before)
      .filter((field) => !hasSameField(before, after, field))
      .map((field) => ({ field, before, after }));
  });
}

function invertMoves(before: TestStep[], after: TestStep[], current: TestStep[]): StepEdit[] {
  const isInAll = (id: string): boolean =>
    [before, after, current].every((steps) => findStep(steps, id));
  const listIds = (steps: TestStep[]): string[] => steps.map(({ id }) => id).filter(isInAll);
  const [idsBefore, idsAfter] = [listIds(before), listIds(after)];
  if (dequal(idsBefore, idsAfter) || !dequal(idsAfter, listIds(current))) return [];
  return idsBefore.flatMap((id, index) =>
    id === idsAfter[index] ? [] : { op: "move", id, afterId: idsBefore[index - 1] ?? null },
  );
}

/** The edits that take `after` back to `before`, leaving alone whatever `current` has changed since. */
export function invertStepChanges(
  before: TestStep[],
  after: TestStep[],
  current: TestStep[],
): StepEdit[] {
  const inserts = before.flatMap((step, index): StepEdit[] =>
    findStep(after, step.id) || findStep(current, step.id)
      ? []
      : [{ op: "insert", step, afterId: before[index - 1]?.id ?? null }],
  );
  const removals = after
    .filter((step) => !findStep(before, step.id) && dequal(step, findStep(current, step.id)))
    .map(({ id }): StepEdit => ({ op: "remove", id }));
  const updates = listStepFieldChanges(before, after)
    .filter((change) =>
      hasSameField(change.after, findStep(current, change.after.id), change.field),
    )
    .map((change): StepEdit => ({
      op: "update",
      id: change.before.id,
      fields: pickFields(change.before, [change.field]),
    }));
  return [...invertMoves(before, after, current), ...inserts, ...removals, ...updates];
}
