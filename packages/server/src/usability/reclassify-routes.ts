import { listGoalIndexes } from "@taptrail/core/results/attempts";
import { classifyRoute } from "@taptrail/core/results/goal-route";
import { getTaskAttempt } from "@taptrail/core/results/visits";
import { findTask } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import { and, eq, isNotNull } from "drizzle-orm";
import { tests } from "../content/tables";
import type { Transaction } from "../database/connection";
import { findFrozenPrototype } from "./frozen-prototypes";
import { publications, taskAttempts } from "./tables";

async function reclassifyTestRoutes(transaction: Transaction, test: Test): Promise<void> {
  const prototype = await findFrozenPrototype(transaction, test);
  if (!prototype) return;
  const screenIds = prototype.screens.map(({ id }) => id);
  const attempts = await transaction
    .select()
    .from(taskAttempts)
    .where(and(eq(taskAttempts.testId, test.id), isNotNull(taskAttempts.goalRoute)));
  for (const { sessionId, stepIndex, visits, goalRoute: storedRoute } of attempts) {
    const goalIndexes = listGoalIndexes(screenIds, findTask(test.steps, stepIndex));
    const { screenIndexes } = getTaskAttempt(visits, goalIndexes, 0).visits;
    const goalRoute = classifyRoute(prototype, screenIndexes);
    if (goalRoute === storedRoute) continue;
    await transaction
      .update(taskAttempts)
      .set({ goalRoute })
      .where(and(eq(taskAttempts.sessionId, sessionId), eq(taskAttempts.stepIndex, stepIndex)));
  }
}

/** Release 1.0.0 stored any route that revisited no screen as direct. */
export async function reclassifyGoalRoutes(transaction: Transaction): Promise<void> {
  const rows = await transaction
    .select({ test: tests })
    .from(tests)
    .innerJoin(publications, eq(publications.testId, tests.id));
  for (const { test } of rows) await reclassifyTestRoutes(transaction, test);
}
