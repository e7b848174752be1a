import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { buildUpdate } from "../../../../test/support/edits";
import { createOutlineProject } from "../../../../test/support/outline";
import { buildCarouselEdits } from "./carousel";

const makeCarousel = (project) =>
  project.applyEdits(buildCarouselEdits(project.view, project.view.screens, randomUUID));
const createCarousel = () => makeCarousel(createOutlineProject({ A: {}, B: {}, C: {} }));

function listSwipes({ view, getName }) {
  const hotspots = [...view.hotspotsByScreenId.values()].flat();
  return hotspots
    .map(
      ({ screenId, trigger, targetId }) => `${getName(screenId)} ${trigger} ${getName(targetId)}`,
    )
    .sort();
}

test("a carousel links its neighbours both ways", () => {
  expect(listSwipes(createCarousel())).toEqual([
    "A swipe-left B",
    "B swipe-left C",
    "B swipe-right A",
    "C swipe-right B",
  ]);
});

test("making it again adds no hotspot", () => {
  expect(listSwipes(makeCarousel(createCarousel()))).toHaveLength(4);
});

test("a swipe still covers the whole of a taller export, and needs no check", () => {
  const project = createCarousel();
  const image = { imageKey: randomUUID(), width: 390, height: 2000 };

  const { view } = project.applyEdits([buildUpdate("screen", project.ids.A, image)]);

  expect(view.hotspotsByScreenId.get(project.ids.A)).toMatchObject([{ w: 1, h: 1, origin: null }]);
});
