import { expect, test } from "vitest";
import { buildCreate, buildUpdate } from "../../../../test/support/edits";
import { createFile, createImportProject } from "../../../../test/support/imports";
import { createMatch } from "./import-match";

test("an unchanged file makes no edit", async () => {
  const [project, file] = [createImportProject(), createFile("a.png")];
  await project.importFiles([file]);
  expect(await project.importFiles([file])).toEqual([]);
});

test("an unchanged file that the user matched under a new name matches by it from then on", async () => {
  const project = createImportProject();
  await project.importFiles([createFile("Cart.png", { imageHash: "same" })]);
  project.applyMatches([
    createMatch(
      createFile("Basket.png", { imageHash: "same" }),
      project.getView().screens[0],
      "user",
    ),
  ]);
  expect(await project.listTargets(["Basket.png"])).toEqual(["Cart"]);
});

test("a changed file updates only its screen's image and source files", async () => {
  const [project, file] = [createImportProject(), createFile("a@2x.png")];
  await project.importFiles(["a.png"]);
  const [edit] = await project.importFiles([file]);
  expect(edit.payload).toEqual({
    width: 390,
    height: 844,
    imageKey: file.imageKey,
    sourceName: "a@2x.png",
    sourcePaths: ["a.png", "a@2x.png"],
  });
});

test("a new file creates a screen in the destination, named after it", async () => {
  const project = createImportProject();
  const section = buildCreate("section", { projectId: project.id, name: "Account" });
  project.applyEdits([section]);
  await project.importFiles(["Sign in@3x.png"], section.id);
  expect(project.listScreens()).toEqual(["Account: Sign in"]);
});

test("directories become sections", async () => {
  const project = createImportProject();
  await project.importFiles(["first/Cart/1.png", "first/Cart/2.png", "first/Search/1.png"]);
  expect(
    project.getView().screenGroups.map(({ section, screens }) => [section?.name, screens.length]),
  ).toEqual([
    ["Cart", 2],
    ["Search", 1],
    [undefined, 0],
  ]);
});

test("two directories of one name become sections that name their parents", async () => {
  const project = createImportProject();
  await project.importFiles(["Android/Cart/1.png", "iOS/Cart/1.png"]);
  expect(project.listScreens()).toEqual(["Android / Cart: 1", "iOS / Cart: 1"]);
});

test("a new file joins the section of its directory, also after a rename", async () => {
  const project = createImportProject();
  await project.importFiles(["Cart/1.png"]);
  project.applyEdits([
    buildUpdate("section", project.getView().sections[0].id, { name: "Basket" }),
  ]);
  await project.importFiles(["Cart/2.png"]);
  expect(project.listScreens()).toEqual(["Basket: 1", "Basket: 2"]);
});
