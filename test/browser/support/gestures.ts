import type { Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

function hasTouchScreen(page: Page) {
  return page.evaluate(() => navigator.maxTouchPoints > 0);
}

/** Sends real touch input, which Playwright offers only for taps. */
export async function openTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points: Point[]) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  return {
    start: (...points: Point[]) => dispatchTouch("touchStart", points),
    move: (...points: Point[]) => dispatchTouch("touchMove", points),
    end: () => dispatchTouch("touchEnd", []),
  };
}

function openMouse({ mouse }: Page) {
  return {
    start: ({ x, y }: Point) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }: Point) => mouse.move(x, y),
    end: () => mouse.up(),
  };
}

/** One finger on a touch device, and otherwise the mouse. */
export async function openPointer(page: Page) {
  return (await hasTouchScreen(page)) ? openTouchScreen(page) : openMouse(page);
}

export async function pressAt(page: Page, { x, y }: Point) {
  await ((await hasTouchScreen(page)) ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

export async function dragPointer(page: Page, start: Point, end: Point, stepCount = 8) {
  const pointer = await openPointer(page);
  await pointer.start(start);
  for (let step = 1; step <= stepCount; step++) {
    const fraction = step / stepCount;
    await pointer.move({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
  }
  await pointer.end();
}
