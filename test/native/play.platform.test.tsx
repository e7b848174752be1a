/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { Skia } from "@shopify/react-native-skia";
import { createShareLinkRoute, listShareLinksRoute } from "@taptrail/protocol/routes/sharing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform, Share } from "react-native";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen, TEST_TIMESTAMP } from "../support/edits";
import { dragOnSurface, layOutStage, tapSurface, touchSurface } from "./support/play";
import { renderApp } from "./support/render-app";

/** A WebP whose upper half is transparent. */
const PLACEHOLDER =
  "data:image/webp;base64,UklGRiAAAABXRUJQVlA4TBMAAAAvAEAAEA8w//M///Mf8JiAiP6HAA==";

const [ON_NEXT, ON_SHEET, ON_NOTHING] = [
  [0.3, 0.15],
  [0.3, 0.35],
  [0.8, 0.8],
];

// Skia reads the cached tiles by URI. Here every tile has the placeholder's pixels.
beforeEach(() => {
  jest
    .spyOn(Skia.Data, "fromURI")
    .mockImplementation(async () => Skia.Data.fromBase64(PLACEHOLDER.split(",")[1]));
});

async function createPlayableProject(nextScreenFields = () => ({}), linkFields = {}) {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const home = buildScreen(projectId, { name: "Home" });
  const next = buildScreen(projectId, { name: "Next", ...nextScreenFields(home.id) });
  const sheet = buildScreen(projectId, { name: "Sheet" });
  for (const { imageKey, width, height } of [home, next, sheet].map(({ payload }) => payload))
    server.content.addImage(imageKey, { width, height, placeholder: PLACEHOLDER, imageHash: "" });
  await sendEdits(member, projectId, [
    home,
    next,
    sheet,
    buildHotspot(home.id, { targetId: next.id, transition: "fade", ...linkFields }),
    buildHotspot(home.id, { y: 0.3, targetId: sheet.id, isOverlay: true }),
    buildHotspot(next.id, { y: 0.98, h: 0.02, targetType: "back" }),
  ]);
  return { server, member, projectId };
}

async function expectScreen(name: string) {
  await screen.findByLabelText(name);
  await waitFor(() => expect(screen.getByTestId("play-surface")).not.toBeBusy());
}

async function openPlay(nextScreenFields?, linkFields?) {
  const { server, member, projectId } = await createPlayableProject(nextScreenFields, linkFields);
  const app = await renderApp(server, { url: `/project/${projectId}/play`, member });
  await layOutStage();
  await expectScreen("Home");
  return {
    expectExit: () => waitFor(() => expect(app.getPathname()).toBe(`/project/${projectId}`)),
  };
}

const advanceTime = (durationMs: number) => act(async () => jest.advanceTimersByTime(durationMs));

test("a tap on an empty area flashes the hotspots for 600 ms", async () => {
  await openPlay();

  tapSurface(ON_NOTHING);
  await advanceTime(599);
  expect(screen.getAllByTestId("hotspot-flash")).toHaveLength(2);
  await advanceTime(1);

  expect(screen.queryByTestId("hotspot-flash")).toBeNull();
});

test("a hotspot leads to a screen whose timer advances after 2 s", async () => {
  await openPlay((homeId) => ({ timerMs: 2000, timerTargetId: homeId }));
  tapSurface(ON_NEXT);
  await expectScreen("Next");

  await advanceTime(1800);
  expect(screen.getByLabelText("Next")).toBeOnTheScreen();
  await advanceTime(200);

  expect(screen.getByLabelText("Home")).toBeOnTheScreen();
});

test("a footer's hotspot stays at the bottom while the body scrolls", async () => {
  await openPlay(() => ({ height: 2400, headerPx: 80, footerPx: 60 }));
  tapSurface(ON_NEXT);
  await expectScreen("Next");
  fireEvent.scroll(screen.getByLabelText("Next"), { nativeEvent: { contentOffset: { y: 700 } } });
  await advanceTime(100);

  tapSurface([0.3, 0.98]);

  await expectScreen("Home");
});

test("a tap on an overlay's transparent part closes it", async () => {
  await openPlay();
  tapSurface(ON_SHEET);
  await expectScreen("Sheet");

  tapSurface(ON_NOTHING);
  expect(screen.getByTestId("tap-ripple")).toBeOnTheScreen();
  tapSurface(ON_NEXT);

  await expectScreen("Home");
});

test("a swipe on its hotspot opens the next screen", async () => {
  await openPlay(undefined, { trigger: "swipe-right" });

  dragOnSurface(ON_NEXT, [0.9, 0.15]);

  await expectScreen("Next");
});

test("a tap flips a toggle", async () => {
  await openPlay(undefined, { targetType: "toggle" });

  tapSurface(ON_NEXT);

  expect(await screen.findByRole("switch")).toBeChecked();
});

test("a text field takes text, and Enter follows its link", async () => {
  await openPlay(undefined, { targetType: "input" });
  const field = screen.getByLabelText("Text field 1");

  fireEvent.changeText(field, "fern");
  expect(field).toHaveDisplayValue("fern");
  fireEvent(field, "submitEditing");

  await expectScreen("Next");
});

test("an element kept in view is covered where it was drawn", async () => {
  await openPlay(undefined, { keepInView: true });

  fireEvent(screen.getByTestId("play-stage"), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });

  expect(await screen.findByTestId("floating-patch")).toBeOnTheScreen();
  expect(await screen.findByTestId("floating-element")).toBeOnTheScreen();
});

test.each([
  ["a long press", () => touchSurface(ON_NOTHING)],
  ["a two-finger tap", () => tapSurface(ON_NEXT, ON_NOTHING)],
])("%s exits", async (_gestureName, performGesture) => {
  const { expectExit } = await openPlay();

  performGesture();

  await expectExit();
});

test("the system's Back pops a screen, and then leaves Play", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const { expectExit } = await openPlay();
  const pressBack = () => act(async () => addListener.mock.lastCall[1]());
  tapSurface(ON_NEXT);
  await expectScreen("Next");

  await pressBack();
  await expectScreen("Home");
  await pressBack();

  await expectExit();
});

test("a new link goes to the system's share sheet", async () => {
  const url = "https://taptrail.test/s/token";
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { server, member, projectId } = await createPlayableProject();
  const link = {
    version: 1,
    token: "token",
    url,
    hasPassword: false,
    revoked: false,
    createdAt: TEST_TIMESTAMP,
  };
  server.handleUserRoute(listShareLinksRoute, () => ({ items: [], nextCursor: null }));
  server.handleUserRoute(createShareLinkRoute, ({ body }) => ({ ...link, ...body }));
  await renderApp(server, { url: `/project/${projectId}`, member });

  for (const name of ["Share", "Create link", "Send link"])
    fireEvent.press(await screen.findByRole("button", { name }));

  const urlField = Platform.OS === "ios" ? "url" : "message";
  expect(share).toHaveBeenCalledWith({ [urlField]: url, title: "Test project" });
});
