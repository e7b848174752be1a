import { expect, test } from "vitest";
import { buildUpdate } from "../../../../test/support/edits";
import { createOutlineProject } from "../../../../test/support/outline";
import { previewOverlay } from "./overlay-preview";

function createProject(link, base = {}) {
  return createOutlineProject({
    Base: { links: [{ to: "Overlay", isOverlay: true, ...link }], ...base },
    Overlay: { width: 195, height: 211 },
  });
}

const getHotspot = ({ view, ids }) => view.hotspotsByScreenId.get(ids.Base)[0];
const getPreview = (project) => previewOverlay(project.view, getHotspot(project));

test.each([
  ["dialog", 0.1],
  ["toast", 0.1],
  ["menu", 0.4],
  ["menu", 0.9],
])("a dragged %s, opened from y = %f, stays where it was dropped", (overlayKind, y) => {
  const project = createProject({ overlayKind, y });
  const { content, getMovedOffset } = getPreview(project);

  const moved = project.applyEdits([
    buildUpdate("hotspot", getHotspot(project).id, getMovedOffset({ x: 0.1, y: -0.2 })),
  ]);

  expect(getPreview(moved).content).toMatchObject({
    x: expect.closeTo(content.x + 0.1),
    y: expect.closeTo(content.y - 0.2),
  });
});

test("on a long screen, a dialog is shown in the viewport around its hotspot", () => {
  const { y, h } = getPreview(
    createProject({ overlayKind: "dialog", y: 0.59, h: 0.02 }, { height: 4000 }),
  ).content;

  expect(y + h / 2).toBeCloseTo(0.6);
});
