import { sendEdits } from "../../support/content";
import { buildUpdate } from "../../support/edits";
import { uploadImage } from "../../support/images";
import { expect } from "./fixtures";
import type { createPlayTest } from "./play-scenarios";
import {
  buildLinkedScreens,
  buildTallScreen,
  FOOTER_TAB,
  ON_BUTTON,
  ON_FOOTER,
  ON_NOTHING,
} from "./play-screens";

/** What a player that is connected to the server must do: the app's Play and a share link. */
export function defineLivePlayScenarios(test: ReturnType<typeof createPlayTest>) {
  test("a changed hotspot arrives without disturbing the scroll offset @mouse", async ({
    page,
    admin,
    play,
    surface,
  }) => {
    const { projectId, screenIds, hotspotIds } = await play({
      Tall: buildTallScreen([{ ...FOOTER_TAB, to: "Old" }]),
      Old: {},
      New: {},
    });
    await surface.scrollTo(700);

    await sendEdits(admin, projectId, [
      buildUpdate("hotspot", hotspotIds[0], { targetId: screenIds.New }),
    ]);

    await expect(page.getByRole("button", { name: "Go to New" })).toBeVisible();
    expect(await surface.readScrollOffset()).toBe(700);
    await surface.tap(ON_FOOTER);
    await surface.expectScreen("New");
  });

  test('a screen says "Uploading" until its image arrives @touch', async ({
    page,
    admin,
    play,
    surface,
  }) => {
    const { projectId, screenIds } = await play({ Waiting: { imageKey: crypto.randomUUID() } });
    await expect(page.getByText("Uploading")).toBeVisible();

    const image = await uploadImage(admin, { color: "lime" });
    await sendEdits(admin, projectId, [buildUpdate("screen", screenIds.Waiting, image)]);

    await expect.poll(() => surface.readColors(ON_NOTHING)).toEqual(["lime"]);
  });

  test("the old screen stays until the new one has loaded @touch", async ({
    page,
    admin,
    play,
    surface,
  }) => {
    const slowImage = await uploadImage(admin, { color: "lime" });
    let releaseImage;
    const released = new Promise((resolve) => (releaseImage = resolve));
    await page.route(`**/${slowImage.imageKey}/**`, (route) =>
      released.then(() => route.continue()),
    );
    await play({ ...buildLinkedScreens({ to: "Slow" }), Slow: slowImage });

    await surface.tap(ON_BUTTON);
    await expect(surface.locator).toHaveAttribute("aria-busy", "true");
    expect(await surface.readColors(ON_BUTTON)).toEqual(["red"]);
    releaseImage();

    await surface.expectScreen("Slow");
    expect(await surface.readColors(ON_BUTTON)).toEqual(["lime"]);
  });

  test("a URL hotspot opens a new tab that has no opener @mouse", async ({
    page,
    context,
    server,
    play,
    surface,
  }) => {
    const url = `${server.url}/health`;
    await play(buildLinkedScreens({ to: undefined, url }));

    const [newPage] = await Promise.all([context.waitForEvent("page"), surface.tap(ON_BUTTON)]);

    await expect(newPage).toHaveURL(url);
    expect(await newPage.evaluate(() => [window.opener, document.referrer])).toEqual([null, ""]);
    await page.bringToFront();
    await surface.expectScreen("Red");
  });
}
