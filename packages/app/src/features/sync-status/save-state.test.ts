import { expect, test } from "vitest";
import { getSaveState } from "./save-state";

const EMPTY_QUEUE = {
  editCount: 0,
  uploadCount: 0,
  refusedCount: 0,
  invalidDraftCount: 0,
  isStalled: false,
  hasStorageFailure: false,
};

test.each([
  [{}, "All changes saved"],
  [{ isStalled: true }, "All changes saved"],
  [{ editCount: 2 }, "Saving…"],
  [{ editCount: 1, uploadCount: 3 }, "Saving 3 images…"],
  [{ editCount: 2, uploadCount: 1, isStalled: true }, "3 changes waiting"],
  [{ invalidDraftCount: 1 }, "1 change not saved"],
  [{ refusedCount: 1 }, "1 change refused"],
  [{ refusedCount: 1, editCount: 2, isStalled: true }, "2 changes waiting, 1 refused"],
  [{ editCount: 1, isStalled: true, hasStorageFailure: true }, "1 change not saved"],
])("%j reads %j", (summary, expected) => {
  expect(getSaveState({ ...EMPTY_QUEUE, ...summary }).label).toBe(expected);
});
