import { createHash } from "node:crypto";
import { containsPoint } from "@taptrail/core/geometry/rect";
import {
  findMatchingScreensRoute,
  listElementsRoute,
} from "@taptrail/protocol/routes/image-analysis";
import { getImagePrefix } from "@taptrail/server/media/image-paths";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject } from "../support/content";
import { expectBox } from "../support/fitted-boxes";
import { addScreen, uploadImage } from "../support/images";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

const drawText = (x, y, color) =>
  `<path d="M${x} ${y}h80" stroke="${color}" stroke-width="12" stroke-dasharray="5 3"/>`;
const drawIcon = (x, y, color = "#222") =>
  `<path d="M${x - 9} ${y - 9}l18 18m0-18l-18 18" stroke="${color}" stroke-width="2"/>`;

function drawTabBar(screenHeight, selectedIndex = 0) {
  const icons = [65, 195, 325].map((x, index) =>
    drawIcon(x, screenHeight - 56, index === selectedIndex ? "#06f" : "#777"),
  );
  return `<rect y="${screenHeight - 84}" width="390" height="84" fill="#fff"/>${icons.join("")}`;
}

const createNoise = (outputLength) => createHash("shake128", { outputLength }).digest();

async function listElements(image) {
  const { imageKey } = await uploadImage(admin, image);
  return (await admin.backend.call(listElementsRoute, { params: { key: imageKey } })).items;
}

describe("tap to fit", async () => {
  const elements = await listElements({
    color: "#f2f2f5",
    shapes: `${drawIcon(40, 80)}
      <rect x="20" y="200" width="350" height="200" rx="12" fill="#fff"/>${drawText(40, 240, "#222")}
      <rect x="40" y="330" width="200" height="50" rx="25" fill="#06f"/>${drawText(100, 355, "#fff")}
      ${drawTabBar(844)}`,
  });

  function listBoxesAt(x, y, candidates = elements) {
    return candidates
      .filter((element) => containsPoint(element, { x: x / 390, y: y / 844 }))
      .map((element) => [element.x * 390, element.y * 844, element.w * 390, element.h * 844]);
  }

  test("a button's label gives the button, and then the card around it", () => {
    expect(listBoxesAt(130, 355)).toEqual([
      expectBox(40, 330, 200, 50),
      expectBox(20, 200, 350, 200),
    ]);
  });

  test("a lone icon gets a finger-sized box", () => {
    expect(listBoxesAt(40, 80)).toEqual([expectBox(18, 58, 44, 44)]);
  });

  test("a tab gets its share of the bar", () => {
    expect(listBoxesAt(150, 788)).toEqual([expectBox(130, 764, 130, 48)]);
  });

  test.each([
    [
      "a drawer's row with no dividers",
      `<rect width="280" height="844" fill="#eee"/>${[200, 248, 296].map((y) => drawText(24, y, "#222")).join("")}`,
      [60, 248],
      [0, 224, 280, 48],
    ],
    [
      "an icon in a toolbar",
      `<rect x="20" y="300" width="350" height="56" rx="8" fill="#eee"/>${[50, 100, 340].map((x) => drawIcon(x, 328)).join("")}`,
      [100, 328],
      [78, 306, 44, 44],
    ],
    [
      "a blue link in a card",
      `<rect x="20" y="300" width="350" height="200" rx="8" fill="#eee"/>${drawText(40, 330, "#222")}${drawText(40, 460, "#06f")}`,
      [80, 460],
      [28, 438, 101, 44],
    ],
  ])("%s gets its own box", async (_name, shapes, [x, y], expectedBox) => {
    const [box] = listBoxesAt(x, y, await listElements({ color: "#fff", shapes }));
    expect(box).toEqual(expectBox(...expectedBox));
  });

  test("an empty area has no box", () => {
    expect(listBoxesAt(200, 600)).toEqual([]);
  });

  test.each([
    [1, 1],
    [1, 5000],
    [5000, 1],
  ])("a blank image of %i by %i has no elements", async (width, height) => {
    expect(await listElements({ width, height })).toEqual([]);
  });

  test("noise has no elements", async () => {
    const raw = { width: 780, height: 1688, channels: 3 };
    const noise = await sharp(createNoise(raw.width * raw.height * 3), { raw })
      .png()
      .toBuffer();
    expect(await listElements(noise)).toEqual([]);
  });
});

test("a new analysis deletes the results of earlier versions", async () => {
  const { mediaStore } = server.context;
  const { imageKey } = await uploadImage(admin);
  const prefix = getImagePrefix({ orgId: admin.orgId, imageKey });
  const paths = [`${prefix}/elements-1.json`, `${prefix}/elements-2.json`];
  for (const path of paths) await mediaStore.writeObject(path, Buffer.from("[]"));

  await admin.backend.call(listElementsRoute, { params: { key: imageKey } });

  expect(await Promise.all(paths.map(mediaStore.measureObject))).toEqual([null, null]);
});

test("a tab bar matches across heights, scales and selected tabs, and nothing else does", async () => {
  const projectId = await createProject(admin);
  const source = await addScreen(admin, projectId, { image: { shapes: drawTabBar(844) } });
  const matchingScreens = [
    await addScreen(admin, projectId, { image: { shapes: drawTabBar(844, 2) } }),
    await addScreen(admin, projectId, { image: { height: 3250, shapes: drawTabBar(3250) } }),
    await addScreen(admin, projectId, {
      image: {
        width: 1170,
        height: 2532,
        shapes: `<g transform="scale(3)">${drawTabBar(844, 1)}</g>`,
      },
    }),
  ];
  await addScreen(admin, projectId, { image: { color: "#fff" } });
  await addScreen(admin, projectId, {
    image: { color: "#fff", shapes: drawText(155, 788, "#222") },
  });

  const { screenIds } = await admin.backend.call(findMatchingScreensRoute, {
    params: { id: projectId },
    body: {
      screenId: source.id,
      region: { x: 0, y: 764 / 844, w: 1, h: 48 / 844 },
      anchor: "bottom",
    },
  });

  expect(screenIds).toEqual(matchingScreens.map(({ id }) => id));
});
