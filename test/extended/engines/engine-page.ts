import { By, type WebDriver, type WebElement } from "selenium-webdriver";
import { expect, vi } from "vitest";
import type { TestUser } from "../../support/accounts";
import { getColorDistance, readPixel } from "../../support/images";

const POLLING = { timeout: 45_000, interval: 100 };
const COLOR_TOLERANCE = 24;
const DRAG_STEP_COUNT = 6;

export const PLAY_SURFACE = By.css("[data-testid=play-surface][aria-busy=false]");

function locateText(text: string) {
  return By.xpath(`//body//*[not(self::script)][text()[contains(., "${text}")]]`);
}

/** An enabled button, field or other control whose label or whole text is `name`. */
export function locateControl(name: string) {
  const isControl = "self::button or self::a or self::input or self::textarea or @tabindex";
  const hasName = `@aria-label="${name}" or normalize-space()="${name}"`;
  const hasLabel = `@id=//label[normalize-space()="${name}"]/@for or parent::label[normalize-space()="${name}"]`;
  return By.xpath(`//*[${isControl}][${hasName} or ${hasLabel}][not(@disabled)]`);
}

/** Retries `action` until it does not throw. */
export function retryUntilPassing<Result>(action: () => Promise<Result>) {
  return vi.waitFor(action, POLLING);
}

/** Drives a page with real input events. Points are `[x, y]` fractions of an element. */
export function createEnginePage(driver: WebDriver) {
  /** Waits for a visible match. The last is the topmost, since overlays are appended. */
  function findElement(locator: By): Promise<WebElement> {
    return retryUntilPassing(async () => {
      for (const element of (await driver.findElements(locator)).reverse())
        if (await element.isDisplayed()) return element;
      throw new Error(`No visible element matches ${locator}`);
    });
  }

  /** The element's box in the viewport, once it has been still for six frames. */
  function measureElement(locator: By): Promise<DOMRect> {
    return retryUntilPassing(async () =>
      driver.executeScript(
        async (element) => {
          const readBox = () => JSON.stringify(element.getBoundingClientRect());
          for (let stillFrameCount = 0; stillFrameCount < 6;) {
            const previousBox = readBox();
            await new Promise((resolve) => requestAnimationFrame(resolve));
            stillFrameCount = readBox() === previousBox ? stillFrameCount + 1 : 0;
          }
          if (!element.isConnected) throw new Error("The element was unmounted");
          return JSON.parse(readBox());
        },
        await findElement(locator),
      ),
    );
  }

  async function resolvePoint(locator: By, [x, y] = [0.5, 0.5]) {
    const box = await measureElement(locator);
    const point = { x: Math.round(box.x + x * box.width), y: Math.round(box.y + y * box.height) };
    // The double-tap shield, which is outside the body, briefly covers the last pressed button.
    const isUncovered = (at) => document.body.contains(document.elementFromPoint(at.x, at.y));
    await driver.wait(() => driver.executeScript(isUncovered, point), POLLING.timeout);
    return { ...point, duration: 0 };
  }

  async function click(locator: By, point?: number[]) {
    const position = await resolvePoint(locator, point);
    await driver.actions().move(position).click().perform();
  }

  /** Leaves the button held at `end`. Both points are in viewport pixels. */
  async function holdDrag(start, end) {
    const actions = driver.actions().move(start).press();
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const interpolate = (from, to) => Math.round(from + ((to - from) * step) / DRAG_STEP_COUNT);
      actions.move({
        x: interpolate(start.x, end.x),
        y: interpolate(start.y, end.y),
        duration: 20,
      });
    }
    await actions.perform();
  }

  const releaseButton = () => driver.actions().release().perform();

  return {
    driver,
    findElement,
    resolvePoint,
    click,
    holdDrag,
    releaseButton,
    clickControl: (name: string) => click(locateControl(name)),
    expectText: (text: string) => findElement(locateText(text)),

    async rightClick(locator: By, point?: number[]) {
      const position = await resolvePoint(locator, point);
      await driver.actions().move(position).contextClick().perform();
    },

    async drag(locator: By, start: number[], end: number[]) {
      await holdDrag(await resolvePoint(locator, start), await resolvePoint(locator, end));
      await releaseButton();
    },

    async typeText(fieldName: string, text: string) {
      await click(locateControl(fieldName));
      await driver.actions().sendKeys(text).perform();
    },

    /** Waits until `name` is the current screen and takes input. */
    async expectScreen(name: string) {
      await findElement(By.css(`${PLAY_SURFACE.value} [role=group][aria-label="${name}"]`));
    },

    async expectColor(locator: By, point: number[], expectedRgb: number[]) {
      const { x, y } = await resolvePoint(locator, point);
      await retryUntilPassing(async () => {
        const rgb = await readPixel(Buffer.from(await driver.takeScreenshot(), "base64"), x, y);
        expect(getColorDistance(rgb, expectedRgb), `rgb(${rgb})`).toBeLessThan(COLOR_TOLERANCE);
      });
    },

    /** Stores the credentials of `member`, or removes them when it is null. */
    async setSignedInUser(serverUrl: string, member: TestUser | null) {
      await driver.get(`${serverUrl}/s/unknown`);
      await driver.executeScript(() => localStorage.clear());
      if (!member) return;
      const auth = { serverUrl, credentials: { token: member.token, user: member.user } };
      await driver.executeScript(
        (json) => localStorage.setItem("taptrail.auth", json),
        JSON.stringify(auth),
      );
    },
  };
}
