import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createGestureRecognizer } from "./gestures";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const press = (id) => (recognizer) => recognizer.press(id, { x: 50, y: 100 });
const move = (id, distance) => (recognizer) => recognizer.move(id, { x: 50, y: 100 + distance });
const release = (id) => (recognizer) => recognizer.release(id);
const hold = () => vi.advanceTimersByTime(1000);

function recognize(steps, canExit = true) {
  const gestures = [];
  const recognizer = createGestureRecognizer({
    onTap: () => gestures.push("tap"),
    onExit: canExit ? () => gestures.push("exit") : undefined,
  });
  for (const runStep of steps) runStep(recognizer);
  return gestures;
}

test.each([
  ["an unsteady tap is a tap", [press(1), move(1, 8), release(1)], ["tap"]],
  [
    "a scroll is no tap, even when it ends where it began",
    [press(1), move(1, 40), move(1, 0), release(1)],
    [],
  ],
  ["a long press exits, and its release is no tap", [press(1), hold, release(1)], ["exit"]],
  ["movement cancels a long press", [press(1), move(1, 40), hold, release(1)], []],
  ["a two-finger tap exits", [press(1), press(2), release(1), release(2)], ["exit"]],
  [
    "movement cancels a two-finger tap",
    [press(1), press(2), move(2, 40), release(1), release(2)],
    [],
  ],
  ["three fingers do nothing", [...[1, 2, 3].map(press), ...[1, 2, 3].map(release)], []],
  ["a cancelled press does nothing", [press(1), (recognizer) => recognizer.cancel(), hold], []],
])("%s", (_title, steps, expectedGestures) => {
  expect(recognize(steps)).toEqual(expectedGestures);
});

test("without exit gestures, a slow press is a tap", () => {
  expect(recognize([press(1), hold, release(1)], false)).toEqual(["tap"]);
});
