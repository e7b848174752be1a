import { afterEach, expect, test, vi } from "vitest";
import { paceDuringScroll, runPaced } from "./scroll-pacing";

const FRAME_MS = 16;

vi.useFakeTimers();
vi.stubGlobal("requestAnimationFrame", (callback) => setTimeout(callback, FRAME_MS));
afterEach(() => void vi.runAllTimers());

/** Starts a scroll and queues tasks of `kinds`. Returns the indexes of those that have run. */
function queueTasks(kinds) {
  const runIndexes = [];
  paceDuringScroll();
  kinds.forEach((kind, index) => runPaced(kind, () => runIndexes.push(index)));
  return runIndexes;
}

test("a task runs at once while nothing scrolls", () => {
  const task = vi.fn();
  runPaced("image", task);
  expect(task).toHaveBeenCalledOnce();
});

test("a frame of a scroll runs one task", () => {
  const runIndexes = queueTasks(["cell", "cell", "image"]);
  vi.advanceTimersByTime(FRAME_MS);
  expect(runIndexes).toEqual([0]);
});

test("cells run first, and then images from the newest", () => {
  const runIndexes = queueTasks(["image", "image", "cell"]);
  vi.advanceTimersByTime(5 * FRAME_MS);
  expect(runIndexes).toEqual([2, 1, 0]);
});

test("a backlog of cells runs in one frame", () => {
  const runIndexes = queueTasks(Array(13).fill("cell"));
  vi.advanceTimersByTime(FRAME_MS);
  expect(runIndexes).toHaveLength(13);
});

test("the end of a scroll runs every remaining task", () => {
  const runIndexes = queueTasks(Array(30).fill("image"));
  vi.advanceTimersByTime(8 * FRAME_MS);
  expect(runIndexes).toHaveLength(30);
});

test("a cancelled task never runs", () => {
  const task = vi.fn();
  paceDuringScroll();
  runPaced("image", task)();
  vi.runAllTimers();
  expect(task).not.toHaveBeenCalled();
});
