import type { Row } from "@taptrail/protocol/entities/registry";
import {
  TEST_SETTING_FIELDS,
  type FirstTaskFields,
  type Test,
  type TestPatch,
} from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import {
  taskStepSchema,
  TOO_MANY_STEPS_MESSAGE,
  type TestStep,
} from "@taptrail/protocol/test-steps";
import { listRounds } from "../../studies/rounds";
import { getStepFieldKey, listStepFieldChanges } from "../../studies/step-changes";
import { applyStepPatch } from "../../studies/step-edits";
import { listTasks } from "../../studies/steps";
import type { EditBatch } from "../edit-batch";
import { pickFields } from "../field-groups";
import type { EntityRules } from "./entity-rules";

const FIRST_TASK_FIELDS = ["task", "startScreenId", "goalScreenId"] as const;

/** Deleting one ends its link, which an edit that waits in the queue must not appear to do. */
export function isPublishedTest(row: Row): boolean {
  return "linkToken" in row && row.status !== "draft";
}

function listScreenIds(steps: TestStep[]): (string | null)[] {
  return listTasks(steps).flatMap((task) => [task.startScreenId, ...task.goalScreenIds]);
}

function resolveSteps(
  batch: EditBatch,
  previousSteps: TestStep[],
  patch: TestPatch,
): FirstTaskFields & Pick<Test, "steps"> {
  const steps = applyStepPatch(previousSteps, patch);
  const [firstTask] = listTasks(steps);
  const details = { field: "steps" };
  if (!firstTask) throw new ApiError("invalid", "A test needs at least one task", details);
  if (steps.length > STUDY_LIMITS.stepCount)
    throw new ApiError("invalid", TOO_MANY_STEPS_MESSAGE, details);
  if (new Set(steps.map(({ id }) => id)).size < steps.length)
    throw new ApiError("invalid", "This step already exists", details);
  // A task can become the first after its screen was purged, and a row cannot newly refer to that.
  const omitPurged = (id: string | null): string | null =>
    id && !batch.tables.screen.has(id) && listScreenIds(previousSteps).includes(id) ? null : id;
  return {
    steps,
    task: firstTask.text,
    startScreenId: omitPurged(firstTask.startScreenId),
    goalScreenId: omitPurged(firstTask.goalScreenIds[0] ?? null),
  };
}

/** A deleted draft gives its number back. A published round keeps it, since it can be restored. */
function getNextRound(batch: EditBatch, test: Pick<Test, "id" | "firstRoundId">): number {
  const rounds = listRounds(batch.tables.test.values(), test).filter(
    ({ deletedAt, status }) => deletedAt === null || status !== "draft",
  );
  return (rounds.at(-1)?.round ?? 0) + 1;
}

export const testRules: EntityRules<"test"> = {
  createRow(batch, baseRow, { projectId, title, firstRoundId: earlierRoundId = null, ...patch }) {
    const { id } = baseRow;
    const firstRoundId =
      batch.tables.test.get(earlierRoundId ?? "")?.firstRoundId ?? earlierRoundId;
    const { startScreenId } = batch.requireRow("project", projectId);
    const emptyTask = taskStepSchema.parse({ id, type: "task", startScreenId });
    batch.insertRow("test", {
      ...baseRow,
      ...pickFields(patch, TEST_SETTING_FIELDS),
      ...resolveSteps(batch, [emptyTask], patch),
      projectId,
      title,
      firstRoundId,
      round: getNextRound(batch, { id, firstRoundId }),
      createdAt: batch.timestamp,
    });
  },
  updateRow(batch, test, patch) {
    const fields = Object.keys(patch);
    if (test.status !== "draft" && fields.some((field) => field !== "title")) {
      throw new ApiError(
        "invalid",
        "A published test can only be renamed. Use Run again to change it.",
      );
    }
    const changesSteps = fields.some((field) => !TEST_SETTING_FIELDS.includes(field));
    const updatedTest = {
      ...test,
      ...pickFields(patch, TEST_SETTING_FIELDS),
      ...(changesSteps ? resolveSteps(batch, test.steps, patch) : { steps: test.steps }),
    };
    const stepFields = listStepFieldChanges(test.steps, updatedTest.steps).map(({ after, field }) =>
      getStepFieldKey(after.id, field),
    );
    const firstTaskFields = FIRST_TASK_FIELDS.filter((field) => updatedTest[field] !== test[field]);
    batch.putRow("test", updatedTest, [...fields, ...firstTaskFields, ...stepFields]);
  },
};
