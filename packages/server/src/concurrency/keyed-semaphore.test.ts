import { expect, test, vi } from "vitest";
import { createKeyedSemaphore } from "./keyed-semaphore";

/** A semaphore whose one permit for the key "held" is taken until `release` is called. */
function createHeldSemaphore(timeoutMs = 60_000) {
  const limit = createKeyedSemaphore({ permitCount: 1, timeoutMs, timeoutMessage: "Busy" });
  let release;
  void limit("held", () => new Promise((resolve) => (release = resolve)));
  return { limit, release };
}

test("a held key does not delay another key", async () => {
  const { limit } = createHeldSemaphore();

  expect(await limit("other", async () => "done")).toBe("done");
});

test("waiting tasks run in arrival order, also after one throws", async () => {
  const { limit, release } = createHeldSemaphore();
  const startedIndexes = [];
  const results = [0, 1, 2].map((index) =>
    limit("held", async () => {
      startedIndexes.push(index);
      throw new Error("failed");
    }),
  );

  release();
  await Promise.allSettled(results);

  expect(startedIndexes).toEqual([0, 1, 2]);
});

test("a task that times out is refused and never runs", async () => {
  const { limit, release } = createHeldSemaphore(1);
  const task = vi.fn();

  await expect(limit("held", task)).rejects.toMatchObject({ code: "unavailable", message: "Busy" });
  release();
  await limit("held", async () => {});

  expect(task).not.toHaveBeenCalled();
});
