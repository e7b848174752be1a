import { describe, expect, test } from "vitest";
import { buildCreate, buildScreen, buildUpdate } from "../../../../test/support/edits";
import { createFile, createImportProject } from "../../../../test/support/imports";
import { createMatch, reassignScreen, summarizeMatches } from "./import-match";

const FLOWS = ["first/Cart/1 Empty.png", "first/Search/1 Empty.png"];

async function createProjectFrom(files) {
  const project = createImportProject();
  await project.importFiles(files);
  return project;
}

describe("names", () => {
  test("a file matches the screen that was imported under its name, also after a rename", async () => {
    const project = await createProjectFrom(["Home@3x.png"]);
    project.applyEdits([buildUpdate("screen", project.getView().screens[0].id, { name: "Start" })]);
    expect(await project.listTargets(["home@2x.JPG"])).toEqual(["Start"]);
  });

  test.each([
    ["its own name, when it came from no file", { name: "Home" }, "Home"],
    ["sourceName alone", { name: "Start", sourceName: "Home.png" }, "Start"],
  ])("a screen matches by %s", async (_title, fields, expected) => {
    const project = createImportProject();
    project.applyEdits([buildScreen(project.id, fields)]);
    expect(await project.listTargets(["home.png"])).toEqual([expected]);
  });

  test("a file with a generated name matches nothing", async () => {
    const project = await createProjectFrom(["Screen 2.png"]);
    expect(await project.listTargets([createFile("Screen 2", { hasOriginalName: false })])).toEqual(
      ["new"],
    );
  });

  test('with no exact match " (1)" is ignored, and "-1" is not', async () => {
    const project = await createProjectFrom(["Home.png", "Menü.png"]);
    expect(await project.listTargets(["Home-1.png", "Home (1).png", "Menü@2x (1).png"])).toEqual([
      "new",
      "Home",
      "Menü",
    ]);
  });

  test('an exact match wins over one without " (1)"', async () => {
    const project = await createProjectFrom(["Step.png", "Step (1).png"]);
    expect(await project.listTargets(["Step (1).png"])).toEqual(["Step (1)"]);
  });

  test("several scales give one match, from the largest file", async () => {
    const files = [2, 3, 1].map((scale) =>
      createFile(`Home@${scale}x.png`, { width: 390 * scale, height: 844 * scale }),
    );
    expect((await createImportProject().matchFiles(files)).map(({ image }) => image)).toEqual([
      files[1],
    ]);
  });

  test("directories that are named after scales are no sections", async () => {
    const files = [1, 2].map((scale) =>
      createFile(`${scale}x/Home.png`, { width: 390 * scale, height: 844 * scale }),
    );
    expect((await createProjectFrom(files)).listScreens()).toEqual(["Home"]);
  });

  test.each(["Home.png", "Draft 20.png"])(
    "after replacements from other files, %s matches",
    async (path) => {
      const project = await createProjectFrom(["Home.png"]);
      for (let number = 1; number <= 20; number++)
        project.applyMatches([
          createMatch(createFile(`Draft ${number}.png`), project.getView().screens[0], "user"),
        ]);
      expect(await project.listTargets([path])).toEqual(["Home"]);
    },
  );
});

describe("directories", () => {
  test.each(["Cart", "Search"])(
    "a file in %s updates the screen of that directory",
    async (name) => {
      const project = await createProjectFrom(FLOWS);
      expect(await project.listTargets([`${name}/1 Empty.png`])).toEqual([`${name}: 1 Empty`]);
    },
  );

  test("a directory still matches after its section is renamed", async () => {
    const project = await createProjectFrom(FLOWS);
    project.applyEdits([
      buildUpdate("section", project.getView().sections[1].id, { name: "Find" }),
    ]);
    expect(await project.listTargets(["Search/1 Empty.png"])).toEqual(["Find: 1 Empty"]);
  });

  test("a file in a new directory leaves a screen of its name alone", async () => {
    const project = await createProjectFrom(FLOWS);
    expect(await project.listTargets(["Orders/1 Empty.png"])).toEqual(["new"]);
  });

  test("a renamed export directory matches when most of its images do", async () => {
    const createExport = (directory, pictures) =>
      ["A", "B", "C"].map((name, index) =>
        createFile(`${directory}/${name}.png`, { picture: pictures[index] }),
      );
    const project = await createProjectFrom(createExport("Week 1", ["a", "b", "c"]));
    expect(await project.listTargets(createExport("Week 2", ["a", "b", "redesigned"]))).toEqual([
      "Week 1: A",
      "Week 1: B",
      "Week 1: C",
    ]);
  });

  test("a file that is added to a section leaves a screen of its name in another alone", async () => {
    const project = await createProjectFrom(FLOWS);
    const section = buildCreate("section", { projectId: project.id, name: "Orders" });
    project.applyEdits([section]);
    expect(await project.listTargets(["1 Empty.png"], section.id)).toEqual(["new"]);
  });
});

describe("images", () => {
  const createFlows = () => FLOWS.map((path) => createFile(path, { picture: path }));

  test("decide between screens of one name, and the match says so", async () => {
    const project = await createProjectFrom(createFlows());
    const [match] = await project.matchFiles([createFile("1 Empty.png", { picture: FLOWS[1] })]);
    expect(match).toMatchObject({ screen: project.getView().screens[1], basis: "image" });
  });

  test("that do not decide leave a match that asks for a check", async () => {
    const project = await createProjectFrom(createFlows());
    expect(await project.matchFiles(["1 Empty.png"])).toMatchObject([{ basis: "order" }]);
  });

  test("pair files of one name with the screens that have their bytes", async () => {
    const project = await createProjectFrom([
      createFile("Frame.png", { imageHash: "first" }),
      "Frame.png",
    ]);
    const matches = await project.matchFiles([
      "Frame.png",
      createFile("Frame.png", { imageHash: "first" }),
    ]);
    expect(matches.map(({ screen }) => screen)).toEqual([...project.getView().screens].reverse());
  });
});

describe("a renamed frame", () => {
  const createCartFile = (path) => createFile(path, { picture: "cart" });

  test("is new, with its screen as a suggestion", async () => {
    const project = await createProjectFrom([createCartFile("Cart.png"), "Home.png"]);
    expect(await project.matchFiles([createCartFile("Basket.png")])).toMatchObject([
      { status: "new", suggestion: { name: "Cart" } },
    ]);
  });

  test("gets no suggestion of a screen that another file claims", async () => {
    const project = await createProjectFrom([createCartFile("Cart.png")]);
    const [match] = await project.matchFiles([createCartFile("Cart error.png"), "Cart.png"]);
    expect(match.suggestion).toBeUndefined();
  });

  test("gets no suggestion when two screens resemble it equally", async () => {
    const project = await createProjectFrom(["Cart.png", "Cart error.png"].map(createCartFile));
    const [match] = await project.matchFiles([createCartFile("Basket.png")]);
    expect(match.suggestion).toBeUndefined();
  });
});

test("a screen that the user gives to another file leaves its first file new", async () => {
  const project = await createProjectFrom(["Home.png"]);
  const matches = await project.matchFiles(["Home.png", "Other.png"]);
  expect(
    reassignScreen(matches, matches[1].image, matches[0].screen).map(({ status }) => status),
  ).toEqual(["new", "changed"]);
});

test("the summary counts each status that occurs", async () => {
  const file = createFile("c.png");
  const project = await createProjectFrom([file]);
  expect(summarizeMatches(await project.matchFiles(["a.png", "b.png", file]))).toBe(
    "1 unchanged, 2 new",
  );
});
