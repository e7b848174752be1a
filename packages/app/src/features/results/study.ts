import type { Prototype } from "@taptrail/core/play/prototype";
import type { Test } from "@taptrail/protocol/entities/test";
import type { TestResults } from "@taptrail/protocol/results";

/** A published test with its frozen screens and its results so far. */
export interface Study {
  test: Test;
  prototype: Prototype;
  results: TestResults;
}
