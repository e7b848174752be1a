import type { CreatePayload } from "@taptrail/protocol/entities/registry";
import { testSettingsSchema, type Test } from "@taptrail/protocol/entities/test";
import type { Table } from "../documents/document";

/** The id that all rounds of a test share. */
function getSeriesId(test: Pick<Test, "id" | "firstRoundId">): string {
  return test.firstRoundId ?? test.id;
}

/** The rounds of `test` among `tests`, the first round first. */
export function listRounds(tests: Iterable<Test>, test: Pick<Test, "id" | "firstRoundId">): Test[] {
  return [...tests]
    .filter((other) => getSeriesId(other) === getSeriesId(test))
    .sort((first, second) => first.round - second.round);
}

/** Keeps the order of `tests` among the series. Each lists its latest round first. */
export function groupRounds(tests: readonly Test[]): { seriesId: string; rounds: Test[] }[] {
  return [...new Set(tests.map(getSeriesId))].map((seriesId) => ({
    seriesId,
    rounds: listRounds(tests, { id: seriesId, firstRoundId: null }).reverse(),
  }));
}

/** The steps keep their ids, which pair them across rounds. A purged screen is left out. */
export function buildNextRound(test: Test, screens: Table<"screen">): CreatePayload<"test"> {
  const steps = test.steps.map((step) => {
    if (step.type === "question") return step;
    const startScreenId = screens.get(step.startScreenId ?? "")?.id ?? null;
    const goalScreenIds = step.goalScreenIds.filter((id) => screens.has(id));
    return { ...step, startScreenId, goalScreenIds };
  });
  const { projectId } = test;
  return { ...testSettingsSchema.parse(test), projectId, steps, firstRoundId: getSeriesId(test) };
}
