import { describe, expect, test } from "vitest";
import { decodeImagePair } from "../../../../test/support/image-pairs";
import { renderImage } from "../../../../test/support/images";
import {
  createBanner,
  createButton,
  createGap,
  createLink,
  createRow,
  createSwitch,
  isOnControl,
  renderLayout,
} from "../../../../test/support/screen-layouts";
import { createImagePair } from "./image-pair";
import { locateRect } from "./locate-rect";

const ROWS = ["Account", "Notifications", "Privacy", "Log out"].map((name) => createRow(name));
const SWITCHES = ["Email", "Push", "Sounds", "Badges", "Weekly digest"].map((name) =>
  createSwitch(name),
);
const BUTTON = createButton("Add to basket");

/** Maps each control that is not followed exactly to "flagged" or "wrong". */
async function findProblems(firstLayout, secondLayout) {
  const [first, second] = await Promise.all([firstLayout, secondLayout].map(renderLayout));
  const pair = createImagePair(await decodeImagePair(first.image, second.image));
  const problems = {};
  for (const [name, control] of Object.entries(first.rects)) {
    const rect = locateRect(pair, control);
    if (!rect) problems[name] = "flagged";
    else if (!second.rects[name] || !isOnControl(rect, second.rects[name]))
      problems[name] = "wrong";
  }
  return problems;
}

const changeButton = (options) => ({
  blocks: [createBanner(), createButton("Add to basket", options), ...ROWS],
});

test.each([
  ["down, below a new banner", changeButton({})],
  ["up and down, into another order", { blocks: [...ROWS].reverse().concat(BUTTON) }],
  ["sideways", changeButton({ x: 203 })],
  ["into another colour", changeButton({ fill: "#ffd54f", color: "#222" })],
  ["to a longer label", changeButton({ label: "Add to basket (2)" })],
  ["to a label with another word", changeButton({ label: "Add to bag" })],
  ["to a wider button", changeButton({ w: 350 })],
  ["to a larger button", changeButton({ zoom: 1.25 })],
  ["to a slightly smaller button", changeButton({ zoom: 0.95 })],
  ["into an export at 3x", { ...changeButton({}), scale: 3 }],
  ["into an export at 1x", { ...changeButton({}), scale: 1 }],
  ["into a JPG", { ...changeButton({}), format: "jpeg" }],
  ["into a wider frame", { ...changeButton({}), width: 430 }],
  ["into a taller frame", { blocks: [BUTTON, ...ROWS], height: 1000 }],
  ["into a shorter frame", { blocks: [BUTTON, ...ROWS], height: 520 }],
])("controls are followed %s", async (_title, secondLayout) => {
  expect(await findProblems({ blocks: [BUTTON, ...ROWS] }, secondLayout)).toEqual({});
});

test.each([
  ["a new first one", [createSwitch("Calls"), ...SWITCHES]],
  ["another order", [...SWITCHES].reverse()],
  [
    "one in another colour",
    [createBanner(), ...SWITCHES.with(2, createSwitch("Sounds", { color: "#601090" }))],
  ],
  [
    "one turned off",
    [createBanner(), ...SWITCHES.with(2, createSwitch("Sounds", { isOn: false }))],
  ],
])("five equal switches are told apart by their labels, with %s", async (_title, blocks) => {
  expect(await findProblems({ blocks: SWITCHES }, { blocks })).toEqual({});
});

test("a removed switch is not confused with the twin that took its position", async () => {
  const blocks = SWITCHES.filter((_, index) => index !== 2);
  expect(await findProblems({ blocks: SWITCHES }, { blocks })).toEqual({ Sounds: "flagged" });
});

describe.each([
  ["rows", createRow],
  ["switches", createSwitch],
])("%s whose labels differ by one digit", (_title, createBlock) => {
  const blocks = [1, 2, 3, 4, 5, 6].map((number) => createBlock(`Option ${number}`));

  test("are followed into the reverse order", async () => {
    expect(await findProblems({ blocks }, { blocks: [...blocks].reverse() })).toEqual({});
  });

  test("do not stand in for a removed one", async () => {
    expect(await findProblems({ blocks }, { blocks: blocks.slice(1) })).toEqual({
      "Option 1": "flagged",
    });
  });
});

describe("equal buttons with nothing beside them", () => {
  const createButtons = (names, gapHeights) =>
    names.flatMap((name, index) => [
      createGap(gapHeights[index]),
      createButton(name, { label: "View" }),
    ]);
  const firstLayout = { blocks: createButtons(["A", "B", "C"], [60, 60, 60]) };

  test("keep their order when the gaps between them change", async () => {
    const blocks = createButtons(["A", "B", "C"], [20, 95, 35]);
    expect(await findProblems(firstLayout, { blocks })).toEqual({});
  });

  test("are not matched by order when their count changes", async () => {
    const blocks = createButtons(["New", "A", "B", "C"], [20, 35, 15, 45]);
    expect(await findProblems(firstLayout, { blocks })).toEqual({
      A: "flagged",
      B: "flagged",
      C: "flagged",
    });
  });
});

test("a larger button is followed among buttons that share most of its label", async () => {
  const createButtons = (zoom) => [
    createButton("Show a message now", { w: 260 }),
    createButton("Show a message later", { w: 260, zoom }),
  ];
  expect(await findProblems({ blocks: createButtons(1) }, { blocks: createButtons(1.25) })).toEqual(
    {},
  );
});

test.each([
  ["before", { label: "Your Orders", w: 88 }],
  ["after", { label: "Orders today", w: 96 }],
])("a link widens over a new word %s its label", async (_side, options) => {
  const firstLayout = { blocks: [createLink("Orders", { w: 51 }), ...ROWS] };
  const blocks = [createBanner(), createLink("Orders", options), ...ROWS];
  expect(await findProblems(firstLayout, { blocks })).toEqual({});
});

test("a field is followed after its placeholder is removed", async () => {
  const createField = (label) =>
    createButton("Field", { label, w: 350, fill: "#fff", color: "#666" });
  const firstLayout = { blocks: [BUTTON, createField("Type your email address here"), ...ROWS] };
  const blocks = [BUTTON, createBanner(), createField(""), ...ROWS];
  expect(await findProblems(firstLayout, { blocks })).toEqual({});
});

test("a switch whose row was replaced by another is not found", async () => {
  const blocks = SWITCHES.with(2, createSwitch("Location"));
  expect(await findProblems({ blocks: SWITCHES }, { blocks })).toEqual({ Sounds: "flagged" });
});

test("a row that was replaced by another is not found", async () => {
  const blocks = ROWS.with(3, createRow("Delete everything"));
  expect(await findProblems({ blocks: ROWS }, { blocks })).toEqual({ "Log out": "flagged" });
});

test("a button that was replaced by another of its shape is not found", async () => {
  const blocks = [createButton("Remove"), ...ROWS];
  expect(await findProblems({ blocks: [BUTTON, ...ROWS] }, { blocks })).toEqual({
    "Add to basket": "flagged",
  });
});

test("a point beside a label moves with that label", async () => {
  const [first, second] = await Promise.all(
    [{ blocks: ROWS }, { blocks: [createBanner(), ...ROWS] }].map(renderLayout),
  );
  const pair = createImagePair(await decodeImagePair(first.image, second.image));
  const getArea = ({ rects }) => ({ x: 0.5, y: rects.Privacy.y + 0.03, w: 0.02, h: 0.01 });
  expect(locateRect(pair, getArea(first)).y).toBeCloseTo(getArea(second).y, 3);
});

test.each([
  [1, 1],
  [1, 5000],
  [5000, 1],
  [390, 844],
])("a rectangle stays where it is between plain images of %i by %i", async (width, height) => {
  const files = await Promise.all(
    ["navy", "maroon"].map((color) => renderImage({ width, height, color })),
  );
  const rect = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };
  expect(
    isOnControl(locateRect(createImagePair(await decodeImagePair(...files)), rect), rect),
  ).toBe(true);
});

test("plain boxes with no labels are followed", async () => {
  const drawBoxes = (top) =>
    ["#d33", "#3a3", "#33d"]
      .map(
        (fill, index) =>
          `<rect x="40" y="${top + 90 * index}" width="200" height="50" fill="${fill}"/>`,
      )
      .join("");
  const files = await Promise.all([200, 290].map((top) => renderImage({ shapes: drawBoxes(top) })));
  const rect = { x: 40 / 390, y: 290 / 844, w: 200 / 390, h: 50 / 844 };
  expect(locateRect(createImagePair(await decodeImagePair(...files)), rect).y).toBeCloseTo(
    380 / 844,
    3,
  );
});
