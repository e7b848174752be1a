import fc from "fast-check";
import { expect, test } from "vitest";
import { createOutlineProject, generateOutline } from "../../../../test/support/outline";
import { getCenter } from "../geometry/rect";
import { adaptMapFrame, fitMap, getInitialFrame } from "./camera";
import { getCaptionStyle } from "./caption-style";
import { formatEdgePaths } from "./edge-paths";
import { layOutFlow } from "./layout";
import { findNeighbour } from "./neighbours";
import { listSegmentBounds } from "./tiles";

const LAPTOP_CANVAS = { width: 1176, height: 852 };
const PHONE_CANVAS = { width: 390, height: 660 };
const LAYOUT_OPTIONS = { thumbnailRatio: 2, canvas: LAPTOP_CANVAS, showsRepeats: false };
const SIZE = { width: 400, height: 800 };

function layOutOutline(outline, options = {}) {
  const { view } = createOutlineProject(outline);
  return layOutFlow(view, { ...LAYOUT_OPTIONS, ...options });
}

function getOpeningFrame(map, canvas) {
  const { legibleScale } = map.spacing;
  return getInitialFrame({ canvas, map, legibleScale, startY: getCenter(map.nodes[0]).y });
}

function getMargins({ left, top, width, height }, canvas) {
  return { left, top, right: canvas.width - left - width, bottom: canvas.height - top - height };
}

function createChainOutline(screenCount) {
  const entries = Array.from({ length: screenCount }, (_, index) => [
    `S${index}`,
    { links: [`S${(index + 1) % screenCount}`] },
  ]);
  return Object.fromEntries(entries);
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

const outlineArbitrary = fc
  .array(fc.array(fc.nat(), { maxLength: 4 }), { minLength: 1, maxLength: 40, size: "max" })
  .map((targetLists) => {
    const getName = (index) => `S${index % targetLists.length}`;
    const entries = targetLists.map((targets, index) => [
      getName(index),
      { links: targets.map(getName) },
    ]);
    return Object.fromEntries(entries);
  });

function assertForAnyLayout(assertLayout) {
  const canvasArbitrary = fc.constantFrom(LAPTOP_CANVAS, PHONE_CANVAS);
  const property = fc.property(outlineArbitrary, canvasArbitrary, (outline, canvas) =>
    assertLayout(layOutOutline(outline, { canvas })),
  );
  fc.assert(property, { seed: 4, numRuns: 80 });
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

const OUTLINES_OF_30 = [
  ["hub", HUB_OUTLINE],
  ["chain", createChainOutline(30)],
];

test.each([...OUTLINES_OF_30, ["tree with a tab bar", generateOutline(30)]])(
  "a %s of 30 screens opens whole on a laptop",
  (_name, outline) => {
    const frame = getOpeningFrame(layOutOutline(outline), LAPTOP_CANVAS);

    expect(Math.min(...Object.values(getMargins(frame, LAPTOP_CANVAS)))).toBeGreaterThan(0);
  },
);

test("any tree of 30 screens opens whole on a laptop", () => {
  const parentOffsets = fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 29, maxLength: 29 });
  const property = fc.property(parentOffsets, (offsets) => {
    const outline = { S0: { links: [] } };
    for (const [index, offset] of offsets.entries()) {
      outline[`S${index + 1}`] = { links: [] };
      outline[`S${Math.max(index + 1 - offset, 0)}`].links.push(`S${index + 1}`);
    }
    const frame = getOpeningFrame(layOutOutline(outline), LAPTOP_CANVAS);
    expect(Math.min(...Object.values(getMargins(frame, LAPTOP_CANVAS)))).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 4, numRuns: 40 });
});

test.each([...OUTLINES_OF_30, ["tree with a tab bar", generateOutline(30)]])(
  "a %s of 30 screens opens whole on a phone",
  (_name, outline) => {
    const frame = getOpeningFrame(layOutOutline(outline, { canvas: PHONE_CANVAS }), PHONE_CANVAS);

    expect(Math.min(...Object.values(getMargins(frame, PHONE_CANVAS)))).toBeGreaterThan(0);
  },
);

test.each(OUTLINES_OF_30)(
  "with large text, a %s of 30 screens keeps full-size captions within a phone's width",
  (_name, outline) => {
    const layout = layOutOutline(outline, { canvas: PHONE_CANVAS, isLargeText: true });

    const { left, top, right } = getMargins(getOpeningFrame(layout, PHONE_CANVAS), PHONE_CANVAS);
    expect(Math.min(left, top, right)).toBeGreaterThan(0);
    expect(layout.spacing.captionFontSize).toBe(12);
  },
);

test.each([
  [1, { fontSize: 12, lineHeight: 15, lineCount: 2 }],
  [0.45, { fontSize: 9, lineHeight: 11, lineCount: 2 }],
  [0.35, { fontSize: 9, lineHeight: 11, lineCount: 1 }],
  [0.3, null],
])("a map that is legible from 0.6 has at the scale %d the captions %j", (scale, expectedStyle) => {
  expect(getCaptionStyle(scale, { legibleScale: 0.6, captionFontSize: 12 })).toEqual(expectedStyle);
});

test("a path that is wider than the canvas continues at the left of the next row", () => {
  const cells = listCells(layOutOutline(createChainOutline(8), { canvas: PHONE_CANVAS }));

  expect(cells).toMatchObject({ S0: [0, 0], S3: [3, 0], S4: [0, 1], S7: [3, 1] });
});

test("showing the repeats of shared links moves no screen to another cell", () => {
  const outline = generateOutline(30);

  expect(listCells(layOutOutline(outline, { showsRepeats: true }))).toEqual(
    listCells(layOutOutline(outline)),
  );
});

test("edges with no screen in common never run along one line", () => {
  const listSegments = ({ sourceId, targetId, route }) =>
    listSegmentBounds(route)
      .slice(1)
      .map(({ x, y, w, h }) => ({
        sourceId,
        targetId,
        ...(w === 0
          ? { line: `x ${x}`, start: y, end: y + h }
          : { line: `y ${y}`, start: x, end: x + w }),
      }));
  const areMerged = (first, second) =>
    first.sourceId !== second.sourceId &&
    first.targetId !== second.targetId &&
    first.line === second.line &&
    first.start < second.end &&
    first.end > second.start;
  assertForAnyLayout(({ edges }) => {
    const segments = edges.flatMap(listSegments);
    expect(segments.filter((first) => segments.some((second) => areMerged(first, second)))).toEqual(
      [],
    );
  });
});

test("on a laptop, each edge of a hub leaves it along a line of its own", () => {
  const exits = layOutOutline(HUB_OUTLINE).edges.map(({ route }) => route.points[0].y);

  expect(new Set(exits).size).toBe(HUB_TARGETS.length);
});

test.each([
  ["toast", ["hotspot"]],
  ["dialog", ["hotspot", "timer"]],
])("a %s with a timer gives the edges %j", (overlayKind, expectedKinds) => {
  const { edges } = layOutOutline({
    Home: { links: [{ to: "Saved", isOverlay: true, overlayKind }] },
    Saved: { timer: "Next" },
    Next: {},
  });

  expect(edges.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test("an edge leaves from the side of its hotspot", () => {
  const link = { to: "B", x: 0.1, y: 0.2, w: 0.4, h: 0.1 };

  const { edges, nodes } = layOutOutline({ A: { ...SIZE, links: [link] }, B: {} });

  expect(edges[0]).toMatchObject({
    route: { start: { x: nodes[0].x + 50, y: 50 } },
    startsBelowThumbnail: false,
  });
});

test("an edge from below the thumbnail of a tall screen leaves from the node's bottom", () => {
  const [edge] = layOutOutline({ A: { height: 4000, links: [{ to: "B", y: 0.9 }] }, B: {} }).edges;

  expect(edge).toMatchObject({ route: { start: { y: 190 } }, startsBelowThumbnail: true });
});

test("only the edge of a shared hotspot that is nearest to the start screen is no repeat", () => {
  const tab = { to: "D", shared: "Tab" };
  const project = createOutlineProject({
    A: { links: ["C"] },
    B: { links: [tab] },
    C: { links: ["B", tab] },
    D: {},
  });

  const sharedEdges = layOutFlow(project.view, LAYOUT_OPTIONS).edges.filter(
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
  expect(layOutOutline(createChainOutline(2000)).nodes.at(-1)).toMatchObject({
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
    const margins = getMargins(fitMap({ canvas: SIZE, map: layout }), SIZE);
    expect(Math.min(...Object.values(margins))).toBeGreaterThan(0);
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

  const { left: x, top: y, width } = getOpeningFrame(layout, SIZE);
  const scale = width / layout.width;

  const [{ y: nodeY, h }] = layout.nodes;
  expect({ scale, x }).toEqual({ scale: expect.closeTo(0.6), x: 8 });
  expect(y + nodeY * scale).toSatisfy((top) => top > 0 && top + h * scale < SIZE.height);
});

test("a map that has not been moved is fitted again when its canvas changes", () => {
  const layout = {
    canvas: LAPTOP_CANVAS,
    map: { width: 900, height: 300 },
    legibleScale: 0.3,
    startY: 100,
  };
  const nextLayout = { ...layout, canvas: PHONE_CANVAS };

  const frame = adaptMapFrame({ layout, frame: getInitialFrame(layout) }, nextLayout);

  expect(frame).toEqual(fitMap(nextLayout));
});
