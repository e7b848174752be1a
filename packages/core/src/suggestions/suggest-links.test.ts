import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { buildHotspot, buildScreen, buildUpdate } from "../../../../test/support/edits";
import { buildPhrase, buildTabs, createReadProject } from "../../../../test/support/readings";
import { rankTargets } from "./rank-targets";
import { suggestLinks, suggestScreenLinks } from "./suggest-links";
import { buildAcceptEdits, buildDismissEdits } from "./suggestion-edits";

const ACCENT = [0, 90, 220];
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
    ["I already have an account", "Sign in"],
    ["Forgot password?", "auth-forgot-password-basic"],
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

  test("a field's name is less sure", () => {
    const phrases = [buildPhrase("Email"), buildPhrase("Password", { y: 0.6 })];
    expect(listLinks(createReadProject({ Start: { phrases }, Password: {} }), false)).toEqual([
      "Start > Password",
    ]);
  });

  const buildParagraphs = () =>
    ["Easy to grow", "Likes shade", "Water weekly"].map((text, index) =>
      buildPhrase(text, { x: 0.1, y: 0.7 + index / 20 }),
    );

  test.each([
    ["the end of a sentence", [buildPhrase("Orders.")]],
    ["a breadcrumb", [buildPhrase("Shop / Account / Orders")]],
    ["a figure's caption", [buildPhrase("Orders"), buildPhrase("1,204", { y: 0.53, h: 0.04 })]],
    ["a large heading", [buildPhrase("Orders", { h: 0.04 }), buildPhrase("None yet", { y: 0.6 })]],
    ["plain text", [buildPhrase("Orders"), ...buildParagraphs()]],
    [
      "a tab within the screen",
      [
        buildPhrase("Details", { x: 0.1, color: ACCENT }),
        buildPhrase("Orders"),
        buildPhrase("Notes", { x: 0.5 }),
      ],
    ],
  ])("%s is less sure", (_name, phrases) => {
    expect(listLinks(createReadProject({ Start: { phrases }, Orders: {} }), false)).toEqual([
      "Start > Orders",
    ]);
  });

  test("a coloured label among plain text is confident", () => {
    const phrases = [buildPhrase("Orders", { color: ACCENT }), ...buildParagraphs()];
    expect(listLinks(createReadProject({ Start: { phrases }, Orders: {} }))).toEqual([
      "Start > Orders",
    ]);
  });

  test("View leads to a screen that the source's own name includes", () => {
    const project = createReadProject({
      "Added to basket": { phrases: [buildPhrase("View basket")] },
      Basket: {},
    });
    expect(listLinks(project)).toEqual(["Added to basket > Basket"]);
  });

  const buildList = (labels) =>
    labels.map((label, index) => buildPhrase(label, { y: 0.3 + index / 10 }));

  test("an inexact label is confident in a list of other links", () => {
    const project = createReadProject({
      Menu: { phrases: buildList(["Orders", "Help", "Saved addresses"]) },
      Orders: {},
      Help: {},
      Addresses: {},
    });
    expect(listLinks(project)).toContain("Menu > Addresses");
  });

  test("a singular label is confident in a grid of other links", () => {
    const phrases = ["Orders", "Help", "Voucher"].map((label, index) =>
      buildPhrase(label, { x: 0.1 + index / 3 }),
    );
    const project = createReadProject({ Menu: { phrases }, Orders: {}, Help: {}, Vouchers: {} });
    expect(listLinks(project)).toContain("Menu > Vouchers");
  });

  test("on one page of a list, the name of another is less sure", () => {
    const project = createReadProject({
      Settings: { phrases: buildList(["Privacy", "Sound", "Display", "Storage", "Help"]) },
      Privacy: {
        phrases: [buildPhrase("Sound")],
        icons: [{ kind: "back", x: 0, y: 0, w: 0.1, h: 0.05 }],
      },
      Sound: {},
      Display: {},
      Storage: {},
      Help: {},
    });
    expect(listLinks(project, false)).toEqual(["Privacy > Sound"]);
  });

  test("a label that shares only some of its words with a name gives nothing", () => {
    const phrases = [buildPhrase("About plant")];
    expect(listSuggestions(createReadProject({ Start: { phrases }, "Remove plant": {} }))).toEqual(
      [],
    );
  });

  test("a product's name does not lead to the screen that has it as its title", () => {
    const phrases = [buildPhrase("Frond", { y: 0.08 })];
    const project = createReadProject({
      A1: { title: "Frond", phrases },
      B2: { title: "Ferns", phrases },
    });
    expect(listSuggestions(project)).toEqual([]);
  });

  test("a menu's item leads to a screen that has the same menu, and that label as its title", () => {
    const menuItem = buildPhrase("Orders", { y: 0.1 });
    const project = createReadProject({
      Start: { phrases: [menuItem] },
      Orders: { title: "Orders", phrases: [menuItem, buildPhrase("Orders", { h: 0.04 })] },
    });
    expect(listLinks(project)).toEqual(["Start > Orders"]);
  });

  test("two different controls with one label are two suggestions", () => {
    const project = createReadProject({
      Menu: { phrases: [buildPhrase("Help", { x: 0.1 })] },
      Order: { phrases: [buildPhrase("Help", { x: 0.8 })] },
      Help: {},
    });
    expect(listSuggestions(project)).toHaveLength(2);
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

  const buildLabeledTabs = (selectedIndex, labels) => ({
    tabs: buildTabs(selectedIndex),
    phrases: labels.map((label, index) => buildPhrase(label, { x: 0.1 + index / 3, y: 0.93 })),
  });

  test("a tab bar that only one screen has is less sure", () => {
    const project = createReadProject({
      Start: buildLabeledTabs(0, ["Inbox", "Diary", "More"]),
      Diary: {},
    });
    expect(listLinks(project, false)).toEqual(["Start > Diary"]);
  });

  test("a tab does not open a screen that has a back arrow", () => {
    const icons = [{ kind: "back", x: 0, y: 0, w: 0.1, h: 0.05 }];
    const project = createReadProject({
      P: { tabs: buildTabs(0) },
      Q: { tabs: buildTabs(1), icons },
    });
    expect(listLinks(project)).not.toContain("P > Q");
  });

  test("two bars with one label in common are not one bar", () => {
    const project = createReadProject({
      P: buildLabeledTabs(0, ["Inbox", "Diary", "More"]),
      Q: buildLabeledTabs(1, ["Songs", "Albums", "More"]),
    });
    expect(listSuggestions(project)).toEqual([]);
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

describe("navigation at the top", () => {
  function buildTopBar(labels, selectedLabel?) {
    const phrases = labels.flatMap((label, index) => {
      const emphasis = label === selectedLabel && { color: [0, 90, 220] };
      return label ? buildPhrase(label, { x: 0.3 + 0.15 * index, y: 0.1, ...emphasis }) : [];
    });
    return { phrases };
  }

  const TAB_LABELS = ["Songs", "Albums", "Artists"];
  const createTopTabProject = (screenFields?) =>
    createReadProject(
      { IMG_1: buildTopBar(TAB_LABELS, "Albums"), IMG_2: buildTopBar(TAB_LABELS, "Songs") },
      screenFields,
    );

  test("on a phone, the selected tab tells which screen it opens", () => {
    const links = listSuggestions(createTopTabProject()).flatMap((suggestion) => suggestion.links);
    expect(new Set(links.map(({ label, target }) => `${label} > ${target.name}`))).toEqual(
      new Set(["Songs > IMG_2", "Albums > IMG_1"]),
    );
  });

  test("on a desktop, a selected item that names no screen is less sure", () => {
    expect(listSuggestions(createTopTabProject(DESKTOP))).toMatchObject([{ isConfident: false }]);
  });

  test("each item becomes one shared hotspot with no transition", () => {
    const edits = buildAcceptEdits(listSuggestions(createTopTabProject()), randomUUID);
    const sharedFields = edits.map(({ payload }) => `${payload.sharedId} ${payload.transition}`);
    expect([...new Set(sharedFields)]).toEqual(
      Array(2).fill(expect.stringMatching(/^\S{36} none$/)),
    );
  });

  test("an item that was not recognised on one screen is taken from the others", () => {
    const labels = ["Shop", "Blog", "Jobs", "Help"];
    const project = createReadProject(
      {
        First: buildTopBar(["Shop", "Blog", "Jobs", null]),
        Second: buildTopBar(labels),
        Help: buildTopBar(labels),
      },
      DESKTOP,
    );
    expect(listLinks(project)).toContain("First > Help");
  });

  test.each([
    ["desktop", DESKTOP],
    ["phone", {}],
  ])("a name that %s screens repeat in their corner leads home", (_name, screenFields) => {
    const reading = { phrases: [buildPhrase("Frond", { x: 0.08, y: 0.02 })] };
    const project = createReadProject(
      { Shop: reading, Home: reading, Help: reading },
      screenFields,
    );
    expect(listLinks(project)).toEqual(["Shop > Home", "Help > Home"]);
  });

  test("a phone's clock is no logo", () => {
    const reading = { phrases: [buildPhrase("9:41", { x: 0.08, y: 0.02 })] };
    expect(listSuggestions(createReadProject({ Shop: reading, Home: reading }))).toEqual([]);
  });
});

describe("a sidebar", () => {
  const buildRows = (...labels) =>
    labels.map((label, index) => buildPhrase(label, { x: 0.005, y: 0.3 + index / 10 }));

  test.each([
    [["Charts"], ["Start > reports-charts-basic"]],
    [["Charts", "Reports"], []],
  ])("with the rows %j, each part of one name, gives %j", (labels, expectedLinks) => {
    const screens = { Start: { phrases: buildRows(...labels) }, "reports-charts-basic": {} };
    expect(listLinks(createReadProject(screens, DESKTOP))).toEqual(expectedLinks);
  });

  test("gets a row that was not recognised from another screen", () => {
    const phrases = buildRows("Inbox", "Team", "Help");
    const project = createReadProject(
      { Start: { phrases: [phrases[0], phrases[2]] }, Team: { phrases } },
      DESKTOP,
    );
    expect(listLinks(project)).toEqual(["Start > Team"]);
  });

  test("gets its last rows too, if most screens have them", () => {
    const phrases = buildRows("Inbox", "Help", "Team", "Billing");
    const project = createReadProject(
      { Start: { phrases: phrases.slice(0, 2) }, Team: { phrases }, Billing: { phrases } },
      DESKTOP,
    );
    expect(listLinks(project)).toEqual(expect.arrayContaining(["Start > Team", "Start > Billing"]));
  });

  test("has no link on a row that unfolds a menu on another screen", () => {
    const project = createReadProject(
      {
        Start: { phrases: buildRows("Inbox", "Reports", "Help") },
        "reports-2024": { phrases: buildRows("Inbox", "Reports", "Monthly", "Yearly", "Help") },
      },
      DESKTOP,
    );
    expect(listLinks(project)).toEqual([]);
  });

  test("has no link on a row's badge", () => {
    const phrases = [...buildRows("Inbox"), buildPhrase("New", { x: 0.009, y: 0.3 })];
    expect(listLinks(createReadProject({ Start: { phrases }, "new-order": {} }, DESKTOP))).toEqual(
      [],
    );
  });

  test("leads to a screen from one row only", () => {
    const project = createReadProject(
      { Start: { phrases: buildRows("Ada Byron", "Profile") }, Profile: { title: "Ada Byron" } },
      DESKTOP,
    );
    expect(listLinks(project)).toEqual(["Start > Profile"]);
  });

  test("makes the logo above it less sure", () => {
    const reading = { phrases: [buildPhrase("Frond", { x: 0.02, y: 0.02 }), ...buildRows("Help")] };
    const project = createReadProject({ Shop: reading, Home: reading, Help: {} }, DESKTOP);
    expect(listLinks(project, false)).toEqual(["Shop > Home"]);
  });

  test("has no link on a row that is a menu's heading on another screen", () => {
    const [row] = buildRows("Team");
    const project = createReadProject(
      { Start: { phrases: [row] }, Team: { phrases: [{ ...row, control: null }] } },
      DESKTOP,
    );
    expect(listSuggestions(project)).toEqual([]);
  });

  test.each([
    ["Orders", 1],
    ["View all orders", 2],
  ])("with the row Orders, and %s in the content, gives %i confident links", (label, linkCount) => {
    const phrases = [...buildRows("Orders"), buildPhrase(label)];
    expect(listLinks(createReadProject({ Start: { phrases }, Orders: {} }, DESKTOP))).toHaveLength(
      linkCount,
    );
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
