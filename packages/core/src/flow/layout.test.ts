import fc from "fast-check";
import { expect, test } from "vitest";
import { createOutlineProject, generateOutline } from "../../../../test/support/outline";
import { fitMap, getInitialFrame } from "./camera";
import { formatEdgePaths } from "./edge-paths";
import { layOutFlow } from "./layout";
import { findNeighbour } from "./neighbours";
import { CAPTION_OVERHANG } from "./node-layout";
import { listSegmentBounds } from "./tiles";

const PHONE_RATIO = 2;
const SIZE = { width: 400, height: 800 };

function layOutOutline(outline) {
  return layOutFlow(createOutlineProject(outline).view, PHONE_RATIO);
}

function listCells({ nodes }) {
  return Object.fromEntries(nodes.map(({ screen, column, row }) => [screen.name, [column, row]]));
}

function entersRect(segment, rect) {
  return (
    segment.x < rect.x + rect.w - 0.01 &&
    segment.x + segment.w > rect.x + 0.01 &&
    segment.y < rect.y + rect.h - 0.01 &&
    segment.y + segment.h > rect.y + 0.01
  );
}

const layoutArbitrary = fc
  .array(fc.array(fc.nat(), { maxLength: 4 }), { minLength: 1, maxLength: 40, size: "max" })
  .map((targetLists) => {
    const getName = (index) => `S${index % targetLists.length}`;
    const entries = targetLists.map((targets, index) => [
      getName(index),
      { links: targets.map(getName) },
    ]);
    return layOutOutline(Object.fromEntries(entries));
  });

function assertForAnyLayout(assertLayout) {
  fc.assert(fc.property(layoutArbitrary, assertLayout), { seed: 4, numRuns: 80 });
}

test("a screen's column is its distance from the start screen", () => {
  const layout = layOutOutline({
    A: { links: ["B", "C", "D"] },
    B: { links: ["C"] },
    C: { timer: "E" },
    D: {},
    E: {},
  });

  expect(listCells(layout)).toEqual({ A: [0, 1], B: [1, 0], C: [1, 1], D: [1, 2], E: [2, 1] });
});

test("orphans without links get a row of their own below the rest", () => {
  const layout = layOutOutline({ A: { links: ["B"] }, B: {}, C: {}, D: {} });

  expect(listCells(layout)).toEqual({ A: [0, 0], B: [1, 0], C: [0, 1], D: [1, 1] });
  expect(layout.nodes.map((node) => node.isOrphan)).toEqual([false, false, true, true]);
});

const HUB_TARGETS = Array.from({ length: 28 }, (_, index) => `S${index}`);
const HUB_OUTLINE = {
  Hub: { links: HUB_TARGETS },
  ...Object.fromEntries(HUB_TARGETS.map((name) => [name, {}])),
};

test.each(["Hub", "S0", "S10", "S27"])("an orphan that links to %s is adjacent to it", (name) => {
  const cells = listCells(layOutOutline({ ...HUB_OUTLINE, Orphan: { links: [name] } }));

  const distances = cells.Orphan.map((index, axis) => Math.abs(index - cells[name][axis]));
  expect(Math.max(...distances)).toBe(1);
});

test("orphans that link only to each other are adjacent", () => {
  const layout = layOutOutline({ A: {}, B: {}, C: {}, D: { links: ["B"] } });

  expect(listCells(layout)).toMatchObject({ B: [0, 1], D: [1, 1] });
});

test("a map of 30 screens opens whole on a laptop", () => {
  const layout = { canvas: { width: 1176, height: 852 }, map: layOutOutline(HUB_OUTLINE) };

  expect(getInitialFrame(layout, layout.map.nodes[0])).toEqual(fitMap(layout));
});

test("the edges of a hub all run in lanes", () => {
  const shapes = layOutOutline(HUB_OUTLINE).edges.map(({ route }) => route.shape);

  expect(new Set(shapes)).toEqual(new Set(["elbow", "polyline"]));
});

test("edges to different screens never run along one line", () => {
  const listSegments = ({ targetId, route: { exit, gapX, gapY, end } }) => [
    { targetId, line: `y ${exit.y}`, range: [exit.x, gapX] },
    { targetId, line: `x ${gapX}`, range: [exit.y, gapY] },
    { targetId, line: `y ${gapY}`, range: [gapX, end.x] },
  ];
  const areMerged = (first, second) =>
    first.targetId !== second.targetId &&
    first.line === second.line &&
    Math.min(...first.range) < Math.max(...second.range) &&
    Math.max(...first.range) > Math.min(...second.range);
  assertForAnyLayout(({ edges }) => {
    const segments = edges.filter(({ route }) => route.shape === "polyline").flatMap(listSegments);
    expect(segments.filter((first) => segments.some((second) => areMerged(first, second)))).toEqual(
      [],
    );
  });
});

test("an edge leaves from the side of its hotspot", () => {
  const link = { to: "B", x: 0.1, y: 0.2, w: 0.4, h: 0.1 };

  const [edge] = layOutOutline({ A: { ...SIZE, links: [link] }, B: {} }).edges;

  expect(edge).toMatchObject({
    route: { start: { x: CAPTION_OVERHANG + 50, y: 50 } },
    startsBelowThumbnail: false,
  });
});

test("an edge from below the thumbnail of a tall screen leaves from the node's bottom", () => {
  const [edge] = layOutOutline({ A: { height: 4000, links: [{ to: "B", y: 0.9 }] }, B: {} }).edges;

  expect(edge).toMatchObject({ route: { start: { y: 200 } }, startsBelowThumbnail: true });
});

test("only the edge of a shared hotspot that is nearest to the start screen is no repeat", () => {
  const tab = { to: "D", shared: "Tab" };
  const project = createOutlineProject({
    A: { links: ["C"] },
    B: { links: [tab] },
    C: { links: ["B", tab] },
    D: {},
  });

  const sharedEdges = layOutFlow(project.view, PHONE_RATIO).edges.filter(
    (edge) => edge.kind === "shared",
  );

  expect(sharedEdges.map((edge) => [project.getName(edge.sourceId), edge.isRepeat])).toEqual([
    ["C", false],
    ["B", true],
  ]);
});

test("no two nodes share a cell", () => {
  assertForAnyLayout(({ nodes }) => {
    expect(new Set(nodes.map(({ column, row }) => `${column} ${row}`)).size).toBe(nodes.length);
  });
});

test("no edge crosses a screen once it has left its own", () => {
  assertForAnyLayout(({ nodes, edges }) => {
    const segments = edges.flatMap((edge) => listSegmentBounds(edge.route).slice(1));
    expect(segments.filter((segment) => nodes.some((node) => entersRect(segment, node)))).toEqual(
      [],
    );
  });
});

test("edge paths are finite at every zoom", () => {
  assertForAnyLayout(({ edges }) => {
    const paths = [0.01, 0.25, 1, 2.5].flatMap((scale) =>
      edges.map((edge) => formatEdgePaths(edge.route, scale)),
    );
    expect(JSON.stringify(paths)).not.toMatch(/NaN|Infinity/);
  });
});

test("a chain of 2,000 screens is laid out in one row", () => {
  const entries = Array.from({ length: 2000 }, (_, index) => [
    `S${index}`,
    { links: [`S${(index + 1) % 2000}`] },
  ]);

  expect(layOutOutline(Object.fromEntries(entries)).nodes.at(-1)).toMatchObject({
    column: 1999,
    row: 0,
  });
});

test("the arrow keys reach every node", () => {
  const directions = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: 0, y: -1 },
  ];
  assertForAnyLayout(({ nodes }) => {
    const visitedNodes = new Set([nodes[0]]);
    for (const node of visitedNodes)
      for (const direction of directions)
        visitedNodes.add(findNeighbour(nodes, node, direction) ?? node);
    expect(visitedNodes.size).toBe(nodes.length);
  });
});

test("Fit brings the whole map into the viewport", () => {
  assertForAnyLayout((layout) => {
    const { left, top, width, height } = fitMap({ canvas: SIZE, map: layout });
    const margins = [left, top, SIZE.width - left - width, SIZE.height - top - height];
    expect(Math.min(...margins)).toBeGreaterThan(0);
  });
});

test.each([40, 300, 1000])(
  "a map of %i screens wraps into the shape of a window",
  (screenCount) => {
    const { width, height } = layOutOutline(generateOutline(screenCount));

    expect(width / height).toSatisfy((aspectRatio) => aspectRatio > 0.6 && aspectRatio < 3.5);
  },
);

test("a large map opens legibly at its start screen", () => {
  const layout = layOutOutline(generateOutline(300));

  const {
    left: x,
    top: y,
    width,
  } = getInitialFrame({ canvas: SIZE, map: layout }, layout.nodes[0]);
  const scale = width / layout.width;

  const [{ y: nodeY, h }] = layout.nodes;
  expect({ scale, x }).toEqual({ scale: expect.closeTo(0.6), x: 24 });
  expect(y + nodeY * scale).toSatisfy((top) => top > 0 && top + h * scale < SIZE.height);
});
