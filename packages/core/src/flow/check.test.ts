import { expect, test } from "vitest";
import { createOutlineProject } from "../../../../test/support/outline";
import { checkPrototype } from "./check";

const BACK = { targetType: "back" };

function listFindings({ view }) {
  return checkPrototype(view).map(({ kind, screen }) => `${kind}: ${screen.name}`);
}

test.each([
  ["a connected prototype has no findings", { A: { links: ["B"] }, B: { links: [BACK] } }, []],
  ["an empty project has no findings", {}, []],
  ["a project's only screen is no dead end", { A: {} }, []],
  ["a hotspot with no target is unlinked", { A: { links: [{}] } }, ["unlinked: A"]],
  ["a timer with no target is unlinked", { A: { timerMs: 1000 } }, ["unlinked-timer: A"]],
  ["a screen with no way out is a dead end", { A: { links: ["B"] }, B: {} }, ["dead-end: B"]],
  [
    "a link to the same screen is no way out",
    { A: { links: ["B"] }, B: { links: ["B"] } },
    ["dead-end: B"],
  ],
  [
    "a URL is no way out",
    { A: { links: ["B"] }, B: { links: [{ url: "https://example.com/" }] } },
    ["dead-end: B"],
  ],
  ["an overlay is no dead end", { A: { links: [{ to: "B", isOverlay: true }] }, B: {} }, []],
  [
    "an overlay that is also a full screen is a dead end",
    { A: { links: [{ to: "B", isOverlay: true }, "B"] }, B: {} },
    ["dead-end: B"],
  ],
  [
    "Back does not leave the start screen",
    { A: { links: [BACK] }, B: { links: ["A"] } },
    ["dead-end: A", "orphan: B"],
  ],
  [
    "a toggle's other state is neither an orphan nor a dead end",
    { A: { links: ["B", { to: "On", targetType: "toggle" }] }, B: { links: [BACK] }, On: {} },
    [],
  ],
  [
    "a toggle is no way out, and the links of its other state lead nowhere",
    { A: { links: [{ to: "On", targetType: "toggle" }] }, On: { links: ["C"] }, C: {} },
    ["dead-end: A", "orphan: C"],
  ],
  [
    "a toast is no way out",
    { A: { links: [{ to: "B", isOverlay: true, overlayKind: "toast" }] }, B: {} },
    ["dead-end: A"],
  ],
  ["a text field needs no link", { A: { links: [{ targetType: "input" }] } }, []],
  ["a timer makes its target reachable", { A: { timer: "B" }, B: { links: ["A"] } }, []],
  [
    "screens that link only to each other are orphans",
    { A: { links: ["B"] }, B: { links: ["A"] }, C: { links: ["D"] }, D: { links: ["C"] } },
    ["orphan: C", "orphan: D"],
  ],
  [
    "a timer loop is reported once, without its lead-in",
    { A: { timer: "B" }, B: { timer: "C" }, C: { timer: "B" } },
    ["timer-loop: B"],
  ],
  ["a timer to its own screen is a loop", { A: { timer: "A" } }, ["timer-loop: A"]],
  [
    "a loading screen needs a way on",
    { A: { links: ["B"] }, B: { isLoading: true, links: [BACK] } },
    ["stuck-loading: B"],
  ],
  [
    "a hotspot whose control was not found is listed",
    { A: { links: [{ ...BACK, needsCheck: true }] } },
    ["needs-check: A"],
  ],
  [
    "a shared hotspot under a screen's own is covered",
    {
      A: {
        links: [
          { ...BACK, y: 0.5, shared: "Tab" },
          { ...BACK, y: 0.5 },
        ],
      },
    },
    ["covered: A"],
  ],
  [
    "a card around a smaller hotspot is not covered",
    {
      A: {
        links: [
          { ...BACK, y: 0.5, h: 0.3 },
          { ...BACK, y: 0.5 },
        ],
      },
    },
    [],
  ],
  ["a screen whose image changed size is listed", { A: { isResized: true } }, ["resized: A"]],
])("%s", (_title, outline, expectedFindings) => {
  expect(listFindings(createOutlineProject(outline))).toEqual(expectedFindings);
});

test("deleting the target of a shared hotspot gives one finding for all of its screens", () => {
  const tab = { to: "C", shared: "Tab" };
  const project = createOutlineProject({
    A: { links: ["B", tab] },
    B: { links: ["A", tab] },
    C: {},
  });

  const { view } = project.applyEdits([{ op: "delete", entity: "screen", id: project.ids.C }]);

  expect(checkPrototype(view)).toMatchObject([
    { kind: "unlinked", screen: { name: "A" }, screenCount: 2 },
  ]);
});
