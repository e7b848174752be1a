/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { drawOffscreen, makeOffscreenSurface } from "@shopify/react-native-skia/src/headless";
import { IDLE } from "@taptrail/core/editor/gestures/gesture";
import { getMarkKindsById } from "@taptrail/core/editor/overlay/mark-kind";
import { buildOverlayShapes } from "@taptrail/core/editor/overlay/shapes";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { makeMutable } from "react-native-reanimated";
import { OverlayPainter } from "@/features/editor/canvas/overlay-painter";
import { createEditorProject, createScene, toPixelBox } from "../support/editor-scene";
import { BUTTON_BOX, dragFinger, IMAGE_SIZE, pressControl, renderEditor } from "./support/editor";

// The native container records through JSI; the platform-neutral one draws with CanvasKit.
jest.mock("@shopify/react-native-skia/src/sksg/Container", () =>
  jest.requireActual("@shopify/react-native-skia/src/sksg/Container.ts"),
);

async function startPlay() {
  await pressControl("button", "Play from here");
  fireEvent(await screen.findByTestId("play-stage"), "layout", {
    nativeEvent: { layout: IMAGE_SIZE },
  });
  await waitFor(() => expect(screen.getByTestId("play-surface")).not.toBeBusy());
}

test("a hotspot that is drawn and given fade leads to its target in Play", async () => {
  const fetchContent = await renderEditor();

  await dragFinger([80, 340], [310, 420]);
  await pressControl("radio", "Detail");
  await pressControl("button", "Push, 300 ms");
  await pressControl("radio", "Fade");
  await startPlay();
  fireEvent(screen.getByLabelText("Go to Detail"), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });

  expect(await screen.findByLabelText("Detail")).toBeOnTheScreen();
  const [hotspot] = (await fetchContent()).hotspots;
  expect([toPixelBox(hotspot, IMAGE_SIZE), hotspot.transition]).toEqual([
    [80, 340, 230, 80],
    "fade",
  ]);
});

test("a header is dragged and a footer is typed on a tall screen", async () => {
  const fetchContent = await renderEditor(2400);

  await dragFinger([-20, 0], [-20, 80]);
  await pressControl("button", "Screen settings");
  fireEvent.changeText(await screen.findByLabelText("Footer height"), "60");
  await pressControl("button", "Close");

  await waitFor(async () =>
    expect((await fetchContent()).screens[0]).toMatchObject({ headerPx: 80, footerPx: 60 }),
  );
});

test("a timer of 2 s advances in Play", async () => {
  await renderEditor();
  await pressControl("button", "Screen settings");
  await pressControl("switch", "Timer");
  await pressControl("radio", "Detail");
  await startPlay();

  await act(() => jest.advanceTimersByTimeAsync(1800));
  expect(screen.queryByLabelText("Detail")).toBeNull();

  expect(await screen.findByLabelText("Detail", {}, { timeout: 600 })).toBeOnTheScreen();
});

test("a tapped button is fitted and used on the matching screen", async () => {
  const fetchContent = await renderEditor();

  await dragFinger([100, 520], [102, 521]);
  await pressControl("button", "Use on other screens");
  await pressControl("button", "Use on 2 screens");

  await waitFor(async () => {
    const { hotspots } = await fetchContent();
    expect(hotspots.map((rect) => toPixelBox(rect, IMAGE_SIZE))).toEqual([BUTTON_BOX, BUTTON_BOX]);
  });
});

test("Skia paints a selected, unlinked hotspot in red with a halo and white handles", async () => {
  // drawOffscreen awaits a render of Skia's own reconciler, which act() and fake timers would hold back.
  jest.useRealTimers();
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const project = createEditorProject([[20.5, 20.5, 100, 60]]);
  const scene = createScene(project, { selection: project.listHotspots() });
  const size = { width: 160, height: 120 };
  const markKindsById = getMarkKindsById(project.view, scene.hotspots);
  const canvas = OverlayPainter.type({
    shapes: makeMutable(buildOverlayShapes(scene, markKindsById, IDLE, null)),
    size,
  });

  const surface = makeOffscreenSurface(size.width, size.height);
  const image = await drawOffscreen(surface, canvas.props.children);

  const pixels = image.readPixels();
  const readPixel = (x, y) => Array.from(pixels.subarray((y * size.width + x) * 4).subarray(0, 4));
  expect({
    outside: readPixel(140, 50),
    halo: readPixel(19, 50),
    stroke: readPixel(20, 50),
    fill: readPixel(70, 50),
    handle: readPixel(120, 80),
  }).toEqual({
    outside: [0, 0, 0, 0],
    halo: [245, 195, 195, 226].map((channel) => expect.closeTo(channel, -1)),
    stroke: [220, 38, 38, 255],
    fill: [220, 38, 38, 61].map((channel) => expect.closeTo(channel, -1)),
    handle: [255, 255, 255, 255],
  });
});
