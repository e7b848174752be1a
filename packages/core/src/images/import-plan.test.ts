import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { matchImages, planImportEdits, summarizeMatches } from "./import-plan";

const SIZE = { width: 390, height: 844 };
const DESTINATION = { projectId: randomUUID(), sectionId: randomUUID() };

function createImage(fileName, imageHash = "new") {
  return { ...SIZE, fileName, imageHash, hasOriginalName: true, imageKey: randomUUID() };
}

function createScreen(sourceName, imageHash = "old") {
  return { id: randomUUID(), name: "Renamed", sourceName, imageHash };
}

test("a file matches the screen that was imported under its name, also after a rename", () => {
  const [image, screen] = [createImage("home@2x.JPG"), createScreen("Home@3x.png")];
  expect(matchImages([image], [screen])).toEqual([{ status: "changed", image, screen }]);
});

test("a screen with no original name matches by its own name", () => {
  const [image, screen] = [createImage("renamed.png"), createScreen(null)];
  expect(matchImages([image], [screen])).toEqual([{ status: "changed", image, screen }]);
});

test("a file with a generated name matches nothing", () => {
  const image = { ...createImage("Screen 2"), hasOriginalName: false };
  expect(matchImages([image], [createScreen("Screen 2.png")])).toEqual([{ status: "new", image }]);
});

test("of two scales of one screen, the one with its exact name replaces it", () => {
  const images = [createImage("Home@2x.png"), createImage("Home@3x.png")];
  const matches = matchImages(images, [createScreen("Home@3x.png")]);
  expect(matches.map(({ status }) => status)).toEqual(["new", "changed"]);
});

test("files of one name pair with the screens that have their content", () => {
  const screens = [createScreen("Frame.png", "first"), createScreen("Frame.png", "second")];
  const images = [createImage("Frame.png", "edited"), createImage("Frame.png", "first")];
  expect(matchImages(images, screens).map(({ screen }) => screen)).toEqual([
    screens[1],
    screens[0],
  ]);
});

test("the summary counts each status that occurs", () => {
  const images = [createImage("a.png"), createImage("b.png"), createImage("c.png", "old")];
  const matches = matchImages(images, [createScreen("c.png")]);
  expect(summarizeMatches(matches)).toBe("1 unchanged, 2 new");
});

test("an unchanged file makes no edit", () => {
  const matches = matchImages([createImage("a.png", "old")], [createScreen("a.png")]);
  expect(planImportEdits(matches, DESTINATION)).toEqual([]);
});

test("a changed file updates only its screen's image and original name", () => {
  const [image, screen] = [createImage("a@2x.png"), createScreen("a.png")];
  const payload = { ...SIZE, imageKey: image.imageKey, sourceName: "a@2x.png" };
  expect(planImportEdits(matchImages([image], [screen]), DESTINATION)).toEqual([
    { op: "update", entity: "screen", id: screen.id, payload },
  ]);
});

test("a new file creates a screen in the destination, named after it", () => {
  const image = createImage("Sign in@3x.png");
  const [edit] = planImportEdits(matchImages([image], []), DESTINATION);
  expect(edit.payload).toEqual({
    ...SIZE,
    ...DESTINATION,
    imageKey: image.imageKey,
    name: "Sign in",
    sourceName: "Sign in@3x.png",
  });
});
