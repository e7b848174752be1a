import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildCreate,
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { createLabeledView } from "../../../../test/support/readings";
import { selectProjectView } from "../documents/project-view";
import { listTiles } from "../images/renditions";
import { buildPages } from "./build-pages";
import { listImageShapes, PAGE_SIZE } from "./page-model";
import { layoutPicture, wrapPicture } from "./picture-layout";
import { estimateTextWidth } from "./text-layout";

const document = createProjectDocument();
const projectId = document.scope.id;
const PICTURE_BOUNDS = { x: 0, y: 0, width: 488, height: 519 };

function layoutProject(edits) {
  return [...buildPages(selectProjectView(commitToDocument(document, edits)))];
}

function listTexts(page) {
  return page.filter((shape) => shape.type === "text").map((shape) => shape.text);
}

function listDestinations(page) {
  return page.filter((shape) => shape.type === "link").map((shape) => shape.destination);
}

function getBounds(shape) {
  if (shape.type !== "text") return shape.box;
  const width = estimateTextWidth(shape.text, shape.fontSize);
  const x = shape.x - width * ({ middle: 0.5, end: 1 }[shape.anchor] ?? 0);
  return { x, y: shape.baseline - shape.fontSize, width, height: shape.fontSize };
}

function isOnPage(shape) {
  const { x, y, width, height } = getBounds(shape);
  return Math.min(x, y, height) > 0 && x + width < PAGE_SIZE.width && y + height < PAGE_SIZE.height;
}

test("the link list names a hotspot by its label", () => {
  const [page] = buildPages(createLabeledView("Check out", [{ to: "Delivery" }]));

  expect(listTexts(page)).toContain("“Check out” to Delivery");
});

test("pages follow project order and name their section", () => {
  const section = buildCreate("section", { projectId, name: "Checkout" });

  const pages = layoutProject([
    section,
    buildScreen(projectId, { name: "Home" }),
    buildScreen(projectId, { name: "Pay", sectionId: section.id }),
  ]);

  expect(pages.map(listTexts)).toEqual([
    ["Checkout", "Pay", "Start screen · No links", "Project", "1 / 2", "Still uploading"],
    ["Home", "No links", "Project", "2 / 2", "Still uploading"],
  ]);
});

test("links are numbered in reading order, with the timer last", () => {
  const home = buildScreen(projectId, { name: "Home" });
  const basket = buildScreen(projectId, { name: "Basket" });

  const [page] = layoutProject([
    home,
    basket,
    buildHotspot(home.id, { y: 0.8, targetType: "url", url: "https://example.test/" }),
    buildHotspot(home.id, { x: 0.5, y: 0.1, targetId: basket.id, transition: "fade" }),
    buildHotspot(home.id, { x: 0, y: 0.105, targetType: "back" }),
    buildUpdate("screen", home.id, { timerMs: 1500, timerTargetId: basket.id }),
  ]);

  expect(listTexts(page).slice(2, 14)).toEqual(
    [
      ["1", "Back", "To the previous screen"],
      ["2", "Basket", "Page 2 · Fade, 300 ms"],
      ["3", "https://example.test/", "External link"],
      ["T", "Basket", "Page 2 · Timer, after 1.5 s"],
    ].flat(),
  );
});

test("the timer of a screen that opens only as a toast is left out", () => {
  const [home, toast] = [buildScreen(projectId), buildScreen(projectId)];

  const pages = layoutProject([
    home,
    toast,
    buildHotspot(home.id, { targetId: toast.id, isOverlay: true, overlayKind: "toast" }),
    buildUpdate("screen", toast.id, { timerMs: 1500, timerTargetId: home.id }),
  ]);

  expect(listTexts(pages[1])).toContain("No links");
});

test("a hotspot whose target was deleted is left out", () => {
  const [home, target] = [buildScreen(projectId), buildScreen(projectId)];
  const linkedDocument = commitToDocument(document, [
    home,
    target,
    buildHotspot(home.id, { targetId: target.id }),
  ]);
  const view = selectProjectView(
    commitToDocument(linkedDocument, [{ op: "delete", entity: "screen", id: target.id }]),
  );

  expect([...buildPages(view)].map(listDestinations)).toEqual([[]]);
});

test("a hotspot across a column break is a link in both columns and in the list", () => {
  const screen = buildScreen(projectId, { height: 1600 });

  const [page] = layoutProject([screen, buildHotspot(screen.id, { y: 0.45, targetId: screen.id })]);

  expect(listDestinations(page)).toEqual([{ pageNumber: 1 }, { pageNumber: 1 }, { pageNumber: 1 }]);
});

test.each([
  [1170, 2532, 1],
  [2880, 1800, 1],
  [1170, 4800, 2],
  [1170, 43_845, 6],
])("a %ix%i screen wraps into %i columns", (width, height, expected) => {
  expect(wrapPicture({ width, height }, PICTURE_BOUNDS)).toHaveLength(expected);
});

test("every tile of a wrapped screen is drawn in full", () => {
  const image = { imageKey: "key", width: 1170, height: 43_845, placeholder: "data:," };

  const shapes = listImageShapes(layoutPicture(image, wrapPicture(image, PICTURE_BOUNDS)));

  for (const { name } of listTiles(image)) {
    const crops = shapes.filter((shape) => shape.tileName === name).map((shape) => shape.crop);
    expect(crops.reduce((sum, crop) => sum + crop.h, 0)).toBeCloseTo(1);
  }
});

test("any screen, name and number of links stays on the page", () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom("W", "画", "a ", "i"),
    minLength: 1,
    maxLength: 60,
    size: "max",
  });
  const screenArbitrary = fc.record({
    name: nameArbitrary,
    width: fc.integer({ min: 100, max: 1400 }),
    height: fc.integer({ min: 100, max: 45_000 }),
  });
  fc.assert(
    fc.property(
      screenArbitrary,
      nameArbitrary,
      fc.nat(300),
      (fields, sectionName, hotspotCount) => {
        const section = buildCreate("section", { projectId, name: sectionName });
        const screen = buildScreen(projectId, { ...fields, sectionId: section.id });
        const hotspots = Array.from({ length: hotspotCount }, (_, index) =>
          buildHotspot(screen.id, { y: (0.9 * index) / hotspotCount, targetId: screen.id }),
        );

        const [page] = layoutProject([section, screen, ...hotspots]);

        expect(page.filter((shape) => !isOnPage(shape))).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test.each([
  [{ isOverlay: true, overlayKind: "drawer-left" }, "Page 2 · Left drawer, 300 ms"],
  [{ isOverlay: true, overlayKind: "menu", trigger: "hover" }, "Page 2 · Hover · Menu, 300 ms"],
  [{ trigger: "swipe-left" }, "Page 2 · Swipe left, 300 ms"],
  [{ targetType: "toggle", keepInView: true }, "Page 2 · Toggle · Kept in view"],
  [{ targetType: "input" }, "Page 2 · Text field, on Enter · Push, 300 ms"],
  [{ targetType: "input", targetId: null }, "Takes typed text"],
])("the link list describes %j", (fields, expectedDetail) => {
  const [first, second] = [buildScreen(projectId), buildScreen(projectId)];

  const [page] = layoutProject([
    first,
    second,
    buildHotspot(first.id, { targetId: second.id, ...fields }),
  ]);

  expect(listTexts(page)).toContain(expectedDetail);
});

test("every line of a right-to-left name keeps that direction", () => {
  const [page] = layoutProject([buildScreen(projectId, { name: "הגדרות חשבון Android חדש!" })]);

  const titleLines = page.filter(({ fontSize }) => fontSize === 22);

  expect(titleLines).toMatchObject([
    { isRightToLeft: true },
    { text: "Android חדש!", isRightToLeft: true },
  ]);
});
