import { expect, test } from "vitest";
import { STUDY_PROTOTYPE } from "../../../../test/support/study-prototype";
import { summarizeFlow } from "./flow";

const SCREEN_IDS = STUDY_PROTOTYPE.screens.map(({ id }) => id);

/** Each attempt is its outcome and then its screens. Each stage is "screen reached/bypass/drop-off". */
function describeFlow(goalScreenIds, ...attemptTexts) {
  const attempts = attemptTexts.map((text) => {
    const [outcome, ...path] = text.split(" ");
    return { outcome, visits: { screenIndexes: path.map((id) => SCREEN_IDS.indexOf(id)) } };
  });
  return summarizeFlow(STUDY_PROTOTYPE, { startScreenId: "home", goalScreenIds }, attempts).map(
    (stage) => `${stage.screenId} ${stage.reachedCount}/${stage.bypassCount}/${stage.dropOffCount}`,
  );
}

test("without any success, the route is a shortest one to the goal", () => {
  expect(describeFlow(["paid"], "gave-up home menu")).toEqual([
    "home 1/0/1",
    "basket 0/0/0",
    "paying 0/0/0",
    "paid 0/0/0",
  ]);
});

test("someone who turns back drops off at their furthest screen", () => {
  expect(describeFlow(["paying"], "left home basket home")).toEqual([
    "home 1/0/0",
    "basket 1/0/1",
    "paying 0/0/0",
  ]);
});

test("a success by another route bypasses a screen, and is no drop-off", () => {
  const mainAttempt = "direct home basket paying";
  expect(describeFlow(["paying", "menu"], mainAttempt, mainAttempt, "direct home menu")).toEqual([
    "home 3/0/0",
    "basket 3/1/0",
    "paying 3/1/0",
  ]);
});

test("without a goal, the route is the commonest path without its cycles", () => {
  expect(
    describeFlow([], "completed home menu home basket", "left home basket", "completed home"),
  ).toEqual(["home 3/0/0", "basket 2/0/1"]);
});
