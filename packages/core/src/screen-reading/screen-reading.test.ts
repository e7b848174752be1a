import { EMPTY_READING } from "@taptrail/protocol/screen-reading";
import { describe, expect, test } from "vitest";
import { buildScreen, createProjectDocument, TEST_TIMESTAMP } from "../../../../test/support/edits";
import { buildPhrase, buildTabs, createReadProject } from "../../../../test/support/readings";
import { applyEdits } from "../edits/apply-edits";
import { createUndoStep, invertStep } from "../edits/invert";
import { findTabs } from "./bars";
import { findLabel } from "./hotspot-labels";
import { groupPhrases } from "./phrases";
import { findTitleName, isGenericName } from "./screen-name";
import { searchScreens } from "./search-screens";

describe("phrases", () => {
  function readLine(...words) {
    const line = words.map(([text, x, confidence = 95]) => ({
      text,
      confidence,
      x,
      y: 0,
      w: 40,
      h: 20,
    }));
    return groupPhrases([line]).map(({ text }) => text);
  }

  test("a wide gap separates two labels", () => {
    expect(readLine(["Low", 0], ["light", 48], ["Shade", 150])).toEqual(["Low light", "Shade"]);
  });

  test("an icon that was read as letters is left off its label", () => {
    expect(readLine(["EB", 0, 41], ["Tables", 48], [">", 96])).toEqual(["Tables"]);
  });

  test("an icon between two labels separates them", () => {
    expect(readLine(["Help", 0], ["@", 48, 30], ["Account", 96])).toEqual(["Help", "Account"]);
  });

  test("a divider between two labels separates them", () => {
    expect(readLine(["Share", 0], ["|", 48], ["Delete", 96])).toEqual(["Share", "Delete"]);
  });

  test.each([
    ["|", "agree", "I agree"],
    ["Ul", "Elements", "UI Elements"],
  ])("the capital I of %s %s is corrected", (first, second, expectedText) => {
    expect(readLine([first, 0], [second, 48])).toEqual([expectedText]);
  });

  test("unreliable words give no phrase", () => {
    expect(readLine(["BEHR", 0, 64], ["iE", 48, 30])).toEqual([]);
  });
});

test("a card's label is its largest words, and not its price", () => {
  const phrases = [
    buildPhrase("New", { y: 0.4, h: 0.01 }),
    buildPhrase("£38", { y: 0.45, h: 0.03 }),
    buildPhrase("Monstera"),
  ];
  expect(findLabel({ ...EMPTY_READING, phrases }, { x: 0, y: 0.3, w: 1, h: 0.3 })).toBe("Monstera");
});

test.each(["Blog,", "Blog~", "Blog ~"])("the phrase %j gives the label Blog", (text) => {
  const reading = { ...EMPTY_READING, phrases: [buildPhrase(text)] };
  expect(findLabel(reading, { x: 0, y: 0, w: 1, h: 1 })).toBe("Blog");
});

test("a link inside a line of text is labelled with its own words", () => {
  const phrases = [{ ...buildPhrase("Already have an account? Sign in"), x: 0.1, w: 0.8 }];
  expect(findLabel({ ...EMPTY_READING, phrases }, { x: 0.71, y: 0.49, w: 0.2, h: 0.04 })).toBe(
    "Sign in",
  );
});

test("a tab bar is found between a device's rounded corners", () => {
  const icons = [55, 185, 315].map((x) => ({ x, y: 770, w: 20, h: 20 }));
  const label = { x: 150, y: 794, w: 90, h: 15 };
  const corners = [0, 352].map((x) => ({ x, y: 806, w: 38, h: 38 }));
  expect(findTabs([...icons, label, ...corners], { width: 390, height: 844 })).toHaveLength(3);
});

test("a tab bar is found with a badge beside one icon", () => {
  const icons = [55, 185, 315].map((x) => ({ x, y: 790, w: 22, h: 22 }));
  const badgeCount = { x: 88, y: 786, w: 6, h: 9 };
  expect(findTabs([...icons, badgeCount], { width: 390, height: 844 })).toHaveLength(3);
});

describe("names", () => {
  test.each([
    "IMG_2041",
    "7",
    "Untitled",
    "Frame 12",
    "shot_8",
    "Screen 3",
    "Screenshot 2026-03-01 at 9.41.02 AM",
    "PXL_20260301_094102",
    "image (2)",
  ])("%s is generic", (name) => expect(isGenericName(name)).toBe(true));

  test.each(["Photos", "Group", "Step 2", "Home screen", "設定 1"])("%s is a real name", (name) =>
    expect(isGenericName(name)).toBe(false),
  );

  const reading = { ...EMPTY_READING, title: "Basket" };
  const screen = { name: "IMG_1", sourceName: "IMG_1.png", recognizedName: null };

  test("a title that is in use gets a number", () => {
    expect(findTitleName(screen, reading, [{ name: "Basket" }])).toBe("Basket 2");
  });

  const buildTabbedReading = (title, icons = []) => ({
    ...EMPTY_READING,
    title,
    icons,
    tabs: buildTabs(1),
    phrases: [buildPhrase("Library", { x: 0.45, y: 0.93 })],
  });

  test.each([
    [null, "Library"],
    ["Frond", "Library"],
    ["Your library", "Your library"],
  ])("a tab's screen with the title %j is named %s", (title, expectedName) => {
    expect(findTitleName(screen, buildTabbedReading(title), [])).toBe(expectedName);
  });

  test("a screen with a back arrow is not named after its tab", () => {
    const backArrow = { kind: "back", x: 0, y: 0, w: 0.1, h: 0.05 };
    expect(findTitleName(screen, buildTabbedReading("Album", [backArrow]), [])).toBe("Album");
  });

  test("a tab names only one screen", () => {
    expect(findTitleName(screen, buildTabbedReading("Frond"), [{ name: "Library" }])).toBeNull();
  });

  test("a name that a user typed stays", () => {
    expect(findTitleName({ ...screen, name: "12" }, reading, [])).toBeNull();
  });

  test("undoing an import removes a screen that has since been named after its title", () => {
    const document = createProjectDocument();
    const edit = buildScreen(document.scope.id, { name: "IMG_1" });
    const result = applyEdits(document, [edit], { timestamp: TEST_TIMESTAMP });
    const namedScreen = {
      ...result.tables.screen.get(edit.id),
      name: "Basket",
      recognizedName: "Basket",
    };
    const tables = { ...result.tables, screen: new Map([[edit.id, namedScreen]]) };
    expect(invertStep(createUndoStep(document.tables, result), tables)).toContainEqual({
      op: "delete",
      entity: "screen",
      id: edit.id,
    });
  });
});

test("a search lists matching names before matching words", () => {
  const { getView, readings } = createReadProject({
    Menu: { phrases: [buildPhrase("Crème brûlée")] },
    Help: {},
    Creme: {},
  });
  const matches = searchScreens(getView().screens, readings, "creme");
  expect(matches.map(({ screen, excerpt }) => [screen.name, excerpt])).toEqual([
    ["Creme", null],
    ["Menu", "Crème brûlée"],
  ]);
});
