import { expect, test } from "vitest";
import { decodeImagePair } from "../../../../test/support/image-pairs";
import { createButton, createRow, renderLayout } from "../../../../test/support/screen-layouts";
import { containsPoint, getCenter } from "../geometry/rect";
import { findChangedRegions } from "./changed-regions";

const ROWS = [createRow("Account"), createRow("Total", "Total £38"), createRow("Privacy")];

/** The names of the controls that hold the changed regions, before and after. */
async function listChangedControls(firstLayout, secondLayout) {
  const [first, second] = await Promise.all([firstLayout, secondLayout].map(renderLayout));
  const changes = findChangedRegions(await decodeImagePair(first.image, second.image));
  const listNames = (regions, { rects }) =>
    regions.map((region) =>
      Object.keys(rects).find((name) => containsPoint(rects[name], getCenter(region))),
    );
  return {
    before: listNames(changes.previousRegions, first),
    after: listNames(changes.regions, second),
  };
}

test("a new button is marked, and the rows that it pushed down are not", async () => {
  const changes = await listChangedControls(
    { blocks: ROWS },
    { blocks: [createButton("Pay"), ...ROWS] },
  );
  expect(changes).toEqual({ before: [], after: ["Pay"] });
});

test("a removed row is marked on the earlier image", async () => {
  const changes = await listChangedControls({ blocks: ROWS }, { blocks: ROWS.slice(1) });
  expect(changes).toEqual({ before: ["Account"], after: [] });
});

test("one changed digit is marked", async () => {
  const changes = await listChangedControls(
    { blocks: ROWS },
    { blocks: ROWS.with(1, createRow("Total", "Total £39")) },
  );
  expect(changes.after).toEqual(["Total"]);
});

test("a new colour is marked", async () => {
  const changes = await listChangedControls(
    { blocks: [createButton("Pay")] },
    { blocks: [createButton("Pay", { fill: "#0a8050" })] },
  );
  expect(changes).toEqual({ before: ["Pay"], after: ["Pay"] });
});

test("a taller export at another scale has no changes", async () => {
  const changes = await listChangedControls(
    { blocks: ROWS },
    { blocks: ROWS, scale: 3, height: 900 },
  );
  expect(changes).toEqual({ before: [], after: [] });
});
