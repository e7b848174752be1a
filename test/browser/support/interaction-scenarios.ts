import { getColorDistance } from "../../support/images";
import { expect } from "./fixtures";
import { openPointer } from "./gestures";
import { createPlayTest } from "./play-scenarios";
import { buildLinkedScreens, buildTallScreen, BUTTON, ON_BUTTON, ON_NOTHING } from "./play-screens";

const WHOLE_SCREEN = { x: 0, y: 0, w: 1, h: 1 };
const LOW_WINDOW = { width: 390, height: 720 };

export const CAROUSEL = {
  Red: {
    image: { color: "red", height: 2000 },
    hotspots: [{ ...WHOLE_SCREEN, trigger: "swipe-left", to: "Blue" }],
  },
  Blue: {
    image: { color: "blue" },
    hotspots: [{ ...WHOLE_SCREEN, trigger: "swipe-right", to: "Red" }],
  },
};

/** A dark field at BUTTON with a grey placeholder, whose Enter leads to Blue. */
const FORM = {
  Form: {
    image: {
      color: "white",
      shapes:
        '<rect x="78" y="338" width="234" height="84" rx="8"/><rect x="96" y="373" width="150" height="14" fill="gray"/>',
    },
    hotspots: [{ ...BUTTON, targetType: "input", to: "Blue" }],
  },
  Blue: buildLinkedScreens().Blue,
};

const FLOATING_BUTTON = {
  List: {
    image: {
      height: 1600,
      color: "white",
      shapes: `${drawBox(0, 1000, 390, 600, "yellow")}<circle cx="330" cy="760" r="28" fill="blue"/>`,
    },
    hotspots: [{ x: 302 / 390, y: 732 / 1600, w: 56 / 390, h: 56 / 1600, keepInView: true }],
  },
};

function buildOverlayScreens(link, overlay) {
  return {
    ...buildLinkedScreens({ to: "Overlay", isOverlay: true, transition: "fade", ...link }),
    Overlay: overlay,
  };
}

function drawBox(x, y, width, height, color = "lime") {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

/** Overlay kinds, swipes and controls, which every player must draw alike. */
export function defineInteractionScenarios(openProject) {
  const test = createPlayTest(openProject);

  async function openOverlay({ play, surface }, link, overlay) {
    await play(buildOverlayScreens(link, overlay));
    await surface.tap(ON_BUTTON);
    await surface.expectScreen("Overlay");
  }

  test("a drawer keeps its width, and a swipe closes it", async ({ play, surface }) => {
    await openOverlay(
      { play, surface },
      { overlayKind: "drawer-left" },
      { image: { width: 273, color: "lime" } },
    );
    expect(await surface.readColors([0.68, 0.5], [0.72, 0.5])).toEqual(["lime", "mixed"]);

    await surface.drag([0.6, 0.5], [0.1, 0.5]);

    await expect(surface.getScreen("Overlay")).toBeHidden();
  });

  test("a sheet closes by a swipe down @touch", async ({ play, surface }) => {
    await openOverlay(
      { play, surface },
      { overlayKind: "sheet" },
      { image: { height: 1200, color: "lime" } },
    );

    await surface.drag([0.5, 0.4], [0.5, 0.8]);

    await expect(surface.getScreen("Overlay")).toBeHidden();
  });

  test("a hovered menu stays while the pointer is on it or its hotspot @mouse", async ({
    page,
    play,
    surface,
  }) => {
    const moveMouse = async (point) =>
      page.mouse.move(...Object.values(await surface.resolvePoint(point)), { steps: 4 });
    await play(
      buildOverlayScreens(
        { trigger: "hover", overlayKind: "menu" },
        { image: { width: 160, height: 120, color: "lime" } },
      ),
    );

    await moveMouse([0.3, 0.49]);
    await surface.expectScreen("Overlay");
    await moveMouse([0.3, 0.55]);
    expect(await surface.readColors([0.3, 0.55], ON_NOTHING)).toEqual(["lime", "red"]);
    await moveMouse(ON_NOTHING);

    await expect(surface.getScreen("Overlay")).toBeHidden();
  });

  test("a snackbar at the foot of a full-size image shows in a low window @touch", async ({
    page,
    play,
    surface,
  }) => {
    await page.setViewportSize(LOW_WINDOW);
    await play(
      buildOverlayScreens(
        { y: 0.3, h: 0.2 },
        { image: { color: "none", shapes: drawBox(16, 740, 358, 56) } },
      ),
    );

    await surface.tap(ON_BUTTON);

    await surface.expectScreen("Overlay");
    expect(await surface.readColors([0.5, 0.9])).toEqual(["lime"]);
  });

  test("a full-size page that slides up in a low window shows its Back @touch", async ({
    page,
    play,
    surface,
  }) => {
    const overlay = {
      image: { color: "blue", shapes: drawBox(0, 0, 100, 80) },
      hotspots: [{ x: 0, y: 0.03, w: 0.2, h: 0.05, targetType: "back" }],
    };
    await page.setViewportSize(LOW_WINDOW);

    await openOverlay({ play, surface }, { y: 0.3, h: 0.2, transition: "slide-up" }, overlay);

    expect(await surface.readColors([0.1, 0.08])).toEqual(["lime"]);
  });

  test("a tap just inside a dialog's edge leaves it open @touch", async ({
    page,
    play,
    surface,
  }) => {
    await openOverlay(
      { play, surface },
      {},
      { image: { color: "none", shapes: drawBox(38, 300, 314, 200) } },
    );

    await surface.tap([41 / 390, 0.45]);

    await expect(page.getByTestId("tap-ripple")).toBeAttached();
    await surface.expectScreen("Overlay");
  });

  test("the next screen follows a swipe, and springs back", async ({ page, play, surface }) => {
    await play(CAROUSEL);
    const pointer = await openPointer(page);
    const moveTo = async (x) => pointer.move(await surface.resolvePoint([x, 0.5]));
    let x = 0.41;

    await pointer.start(await surface.resolvePoint([0.9, 0.5]));
    await expect
      .poll(async () => {
        await moveTo((x -= 0.003));
        return surface.readColors([0.4, 0.5], [0.6, 0.5]);
      })
      .toEqual(["red", "blue"]);
    await moveTo(0.85);
    await pointer.end();

    await surface.expectScreen("Red");
    expect(await surface.readColors([0.97, 0.5])).toEqual(["red"]);
  });

  test("a slanted drag on a carousel scrolls it @touch", async ({ play, surface }) => {
    await play(CAROUSEL);

    await surface.drag([0.8, 0.8], [0.4, 0.4]);

    expect(await surface.readScrollOffset()).toBeGreaterThan(200);
  });

  test("the arrow keys page a carousel @mouse", async ({ page, play, surface }) => {
    await play(CAROUSEL);

    await page.keyboard.press("ArrowRight");
    await surface.expectScreen("Blue");
    await page.keyboard.press("ArrowLeft");

    await surface.expectScreen("Red");
  });

  test("the arrow keys scroll before any click @mouse", async ({ page, play, surface }) => {
    await play({ Tall: buildTallScreen() });

    await page.keyboard.press("ArrowDown");

    await expect.poll(surface.readScrollOffset).toBeGreaterThan(0);
  });

  test("the reveal shows the direction of a swipe @touch", async ({ page, play, surface }) => {
    await play(CAROUSEL);

    await surface.tap(ON_NOTHING);

    await expect(page.getByTestId("swipe-left-arrow")).toBeInViewport();
  });

  test("a floating button keeps its position and shape, and never shows twice @touch", async ({
    play,
    surface,
  }) => {
    await play(FLOATING_BUTTON);

    await surface.scrollTo(400);

    const [center, corner, drawnCenter] = [
      [330, 760],
      [305, 735],
      [330, 360],
    ].map(([x, y]) => [x / 390, y / 844]);
    expect(await surface.readColors(center, corner, drawnCenter)).toEqual([
      "blue",
      "yellow",
      "white",
    ]);
  });

  test("a floating button shows once where the canvas cannot be read @touch", async ({
    page,
    play,
    surface,
  }) => {
    await page.addInitScript(() => {
      CanvasRenderingContext2D.prototype.getImageData = (_x, _y, w, h) => new ImageData(w, h);
    });
    await play(FLOATING_BUTTON);

    await surface.scrollTo(400);

    await expect
      .poll(() => surface.readColors([330 / 390, 760 / 844], [330 / 390, 360 / 844]))
      .toEqual(["blue", "white"]);
  });

  test("a toggle swaps only its own rectangle, until Restart @mouse", async ({
    page,
    play,
    surface,
  }) => {
    const screens = buildLinkedScreens({ targetType: "toggle" });
    screens.Red.hotspots.push({ ...BUTTON, y: 0.7, targetType: "toggle", to: "Blue" });
    await play(screens);

    await surface.tap(ON_BUTTON);
    await expect.poll(() => surface.readColors(ON_BUTTON, ON_NOTHING)).toEqual(["blue", "red"]);
    await expect(page.getByRole("switch", { checked: true })).toHaveCount(1);
    await page.keyboard.press("r");

    await expect.poll(() => surface.readColors(ON_BUTTON)).toEqual(["red"]);
  });

  test("typed text covers the placeholder, in the field's colours", async ({
    page,
    play,
    surface,
  }) => {
    await play(FORM);

    await surface.tap([0.5, 0.41]);
    await page.keyboard.type("fern");

    await expect(page.getByRole("textbox")).toHaveValue("fern");
    await expect(page.getByRole("textbox")).toHaveCSS("color", /rgb\((1[6-9]|2\d)\d,/);
    expect(await surface.readColors([0.58, 0.45])).toEqual(["black"]);
  });

  test("Enter follows a field's link, and Back finds the text @mouse", async ({
    page,
    play,
    surface,
  }) => {
    await play(FORM);
    await page.getByRole("textbox").fill("fern");

    await page.keyboard.press("Enter");
    await surface.expectScreen("Blue");
    await surface.tap(ON_BUTTON);

    await expect(page.getByRole("textbox")).toHaveValue("fern");
  });

  test("the body does not show above a fixed header @touch", async ({ play, surface }) => {
    await play({ Tall: buildTallScreen() });

    await surface.scrollTo(120);

    expect(await surface.readColors([0.5, 0])).toEqual(["yellow"]);
  });

  test("the fill below a short screen has the shade of its background @touch", async ({
    play,
    surface,
  }) => {
    await play({
      Short: {
        image: { height: 500, color: "#f2f2f7", shapes: drawBox(16, 380, 358, 90, "navy") },
      },
    });

    const [background, fill] = await surface.readPixels([0.01, 0.585], [0.5, 0.8]);

    // Lossy encoding varies the background itself by this much.
    expect(getColorDistance(fill, background)).toBeLessThanOrEqual(2);
  });

  test("the browser's Forward undoes its Back @mouse", async ({ page, play, surface }) => {
    await play(buildLinkedScreens());
    await surface.tap(ON_BUTTON);
    await surface.expectScreen("Blue");
    await page.goBack();
    await surface.expectScreen("Red");

    await page.goForward();

    await surface.expectScreen("Blue");
  });
}
