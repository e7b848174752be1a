import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { buildHotspot, buildScreen, buildUpdate } from "../../../../test/support/edits";
import { buildPhrase, buildTabs, createReadProject } from "../../../../test/support/readings";
import { rankTargets } from "./rank-targets";
import { suggestLinks, suggestScreenLinks } from "./suggest-links";
import { buildAcceptEdits, buildDismissEdits } from "./suggestion-edits";

const DESKTOP = { width: 1440, height: 900 };

function listSuggestions(project) {
  return suggestLinks(project.getView(), project.readings);
}

function listLinks(project, isConfident = true) {
  return listSuggestions(project)
    .flatMap((suggestion) => (suggestion.isConfident === isConfident ? suggestion.links : []))
    .map(({ screen, target }) => `${screen.name} > ${target?.name ?? "back"}`);
}

function createTabbedProject(emphasis?) {
  return createReadProject({
    IMG_1: { tabs: buildTabs(2, emphasis) },
    IMG_2: { tabs: buildTabs(0, emphasis) },
    IMG_3: { tabs: buildTabs(1, emphasis) },
  });
}

describe("labels", () => {
  test.each([
    ["Settings", "07-settings"],
    ["Check out", "Checkout"],
    ["Sign in", "LoginScreen"],
    ["View basket", "Cart"],
    ["Already have an account? Log in", "login"],
    ["Explore recipes", "Recipes"],
  ])("%s goes to the screen named %s", (label, name) => {
    const project = createReadProject({
      Start: { phrases: [buildPhrase(label)] },
      Other: {},
      [name]: {},
    });
    expect(listLinks(project)).toEqual([`Start > ${name}`]);
  });

  test("a title stands in for a name", () => {
    const project = createReadProject({
      Start: { phrases: [buildPhrase("Orders")] },
      B7: { title: "Your orders" },
    });
    expect(listLinks(project)).toEqual(["Start > B7"]);
  });

  test("a screen's own title does not lead to another state of it", () => {
    const reading = { title: "Basket", phrases: [buildPhrase("Basket")] };
    expect(listSuggestions(createReadProject({ Basket: reading, Empty: reading }))).toEqual([]);
  });

  test("a singular label for a plural name is less sure", () => {
    const project = createReadProject({
      Start: { phrases: [buildPhrase("Contact")] },
      Contacts: {},
    });
    expect(listLinks(project, false)).toEqual(["Start > Contacts"]);
  });

  test("a line of a bill is less sure", () => {
    const phrases = [buildPhrase("Delivery"), buildPhrase("£4", { x: 0.8 })];
    expect(listLinks(createReadProject({ Bill: { phrases }, Delivery: {} }), false)).toEqual([
      "Bill > Delivery",
    ]);
  });

  test("Continue goes to the next screen, as less sure", () => {
    const project = createReadProject({
      First: {},
      Second: { phrases: [buildPhrase("Continue")] },
      Third: {},
    });
    expect(listLinks(project, false)).toEqual(["Second > Third"]);
  });
});

describe("bars", () => {
  test.each([
    ["colour", { color: [0, 90, 220] }],
    ["background", { background: [225, 215, 255] }],
    ["filled icon", { inkArea: 330 }],
  ])("with no text, the selected tab's %s tells which screen it opens", (_name, emphasis) => {
    const links = listLinks(createTabbedProject(emphasis)).filter((link) =>
      link.startsWith("IMG_1"),
    );
    expect(links).toEqual(["IMG_1 > IMG_2", "IMG_1 > IMG_3", "IMG_1 > IMG_1"]);
  });

  test("a toolbar with no selected item gives nothing", () => {
    expect(listSuggestions(createTabbedProject({}))).toEqual([]);
  });

  test("an accepted tab bar is one shared hotspot per tab, with no transition", () => {
    const project = createTabbedProject();
    const payloads = buildAcceptEdits(listSuggestions(project), randomUUID).map(
      (edit) => edit.payload,
    );
    expect(new Set(payloads.map(({ sharedId, targetId }) => sharedId + targetId)).size).toBe(3);
    expect(payloads).toEqual(
      Array(9).fill(expect.objectContaining({ anchor: "bottom", transition: "none" })),
    );
  });

  test("a later screen with the same bar joins its shared hotspots", () => {
    const project = createTabbedProject();
    project.commit(buildAcceptEdits(listSuggestions(project), randomUUID));
    const screen = buildScreen(project.getView().project.id);
    project.readings.set(screen.payload.imageKey, [...project.readings.values()][0]);
    project.commit([screen]);

    project.commit(buildAcceptEdits(listSuggestions(project), randomUUID));

    const listSharedIds = (id) =>
      project
        .getView()
        .hotspotsByScreenId.get(id)
        .map(({ sharedId }) => sharedId);
    expect(listSharedIds(screen.id)).toEqual(listSharedIds(project.ids.IMG_1));
  });

  test("the editor offers each tab alone, with its rows on the other screens", () => {
    const { getView, readings, ids } = createTabbedProject();
    const suggestions = suggestScreenLinks(getView(), readings, ids.IMG_1);
    expect(suggestions.map(({ suggestion }) => suggestion.links.length)).toEqual([3, 3, 3]);
  });

  test("a sidebar's selected item tells which screen it opens", () => {
    const buildSidebar = (selectedIndex) => ({
      phrases: ["Inbox", "Reports", "Team"].map((label, index) =>
        buildPhrase(label, {
          x: 0.02,
          y: 0.2 + index / 10,
          ...(index === selectedIndex && { color: [0, 90, 220] }),
        }),
      ),
    });
    const project = createReadProject(
      { P: buildSidebar(1), Q: buildSidebar(2), R: buildSidebar(0) },
      DESKTOP,
    );
    const links = listSuggestions(project).flatMap((suggestion) => suggestion.links);
    expect(new Set(links.map(({ label, target }) => `${label} > ${target.name}`))).toEqual(
      new Set(["Inbox > R", "Reports > P", "Team > Q"]),
    );
  });

  test.each([
    [844, []],
    [2000, [{ headerPx: 100 }]],
  ])("the top bar of a screen %i high gives the edits %j", (height, expectedPayloads) => {
    const project = createReadProject({ Feed: { headerHeight: 0.05 } }, { height });
    expect(
      buildAcceptEdits(listSuggestions(project), randomUUID).map((edit) => edit.payload),
    ).toEqual(expectedPayloads);
  });
});

describe("what is no longer offered", () => {
  const createHelpProject = () =>
    createReadProject({ Start: { phrases: [buildPhrase("Help")] }, Help: {} });

  test("a control that has a hotspot", () => {
    const project = createHelpProject();
    project.commit([buildHotspot(project.ids.Start, { y: 0.45 })]);
    expect(listSuggestions(project)).toEqual([]);
  });

  test("an accepted suggestion", () => {
    const project = createTabbedProject();
    project.commit(buildAcceptEdits(listSuggestions(project), randomUUID));
    expect(listSuggestions(project)).toEqual([]);
  });

  test("a dismissed suggestion, also after a new export has moved its control", () => {
    const project = createHelpProject();
    project.commit(buildDismissEdits(listSuggestions(project)));
    const imageKey = randomUUID();
    const [reading] = project.readings.values();
    project.readings.set(imageKey, { ...reading, phrases: [buildPhrase("Help", { y: 0.8 })] });
    project.commit([buildUpdate("screen", project.ids.Start, { imageKey, isAnalyzing: false })]);
    expect(listSuggestions(project)).toEqual([]);
  });
});

describe("the picker's order", () => {
  function listRankedNames({ getView, readings, ids }) {
    const control = { id: "new", screenId: ids.Menu, x: 0.2, y: 0.45, w: 0.4, h: 0.1 };
    return rankTargets(getView(), readings, control).map(({ name }) => name);
  }

  const createMenuProject = (phrases = []) =>
    createReadProject({
      Start: {},
      Menu: { phrases },
      Tea: {},
      Coffee: {},
      Juice: {},
      Cake: {},
      Help: {},
    });

  test("starts with the labelled screen, then the next ones, and keeps the rest in order", () => {
    expect(listRankedNames(createMenuProject([buildPhrase("Help")]))).toEqual([
      "Help",
      "Tea",
      "Coffee",
      "Start",
      "Menu",
      "Juice",
      "Cake",
    ]);
  });

  test("with no label, starts with the next, the most recent and the first unreached screen", () => {
    const project = createMenuProject();
    for (const name of ["Coffee", "Help"])
      project.commit([buildHotspot(project.ids.Start, { targetId: project.ids[name] })]);
    expect(listRankedNames(project).slice(0, 3)).toEqual(["Tea", "Help", "Juice"]);
  });
});
