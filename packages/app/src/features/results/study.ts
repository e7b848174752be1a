import type { Prototype } from "@taptrail/core/play/prototype";
import { listTaskFindings, type TaskFindings } from "@taptrail/core/results/task-findings";
import type { Test } from "@taptrail/protocol/entities/test";
import type { TestResults } from "@taptrail/protocol/results";

/** A published test with its frozen screens and its results so far. */
export interface Study {
  test: Test;
  prototype: Prototype;
  results: TestResults;
}

/** One task of a study. */
export interface TaskStudy extends TaskFindings, Omit<Study, "results"> {
  excludedCount: number;
}

export function listTaskStudies({ test, prototype, results }: Study): TaskStudy[] {
  const { excludedCount } = results;
  return listTaskFindings(test.steps, results).map((findings) => ({
    ...findings,
    test,
    prototype,
    excludedCount,
  }));
}
