import { generateEmail, readLatestCode } from "../support/mail";
import { addFromFiles, createImageFile, getScreenCard } from "./support/add-screens";
import { dragOnPicture, getTargetOption } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { ON_BUTTON, ON_NOTHING } from "./support/play-screens";
import { getPlaySurface } from "./support/play-surface";
import { getButton } from "./support/tester-page";

async function playFromHomeToProfile(page) {
  const surface = getPlaySurface(page);
  await surface.expectScreen("Home");
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Profile");
  await expect.poll(() => surface.readColors(ON_NOTHING)).toEqual(["blue"]);
}

test("a new user builds a prototype that a visitor plays @journey", async ({
  page,
  browser,
  server,
  press,
  hasTouch,
}) => {
  const fillField = (name: string, text: string) => page.getByRole("textbox", { name }).fill(text);
  const pressButton = (name: string) => press(getButton(page, name).last());

  await test.step("sign in", async () => {
    const email = generateEmail();
    await page.goto(server.url);
    await fillField("Email", email);
    await pressButton("Continue");
    await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
    await fillField("8-digit code", readLatestCode(server, email));
  });

  await test.step("create an org and a project", async () => {
    await fillField("Organisation name", "Studio");
    await pressButton("Create");
    await expect(page.getByText("No projects yet")).toBeVisible();
    await pressButton("Create");
    await fillField("Name", "Bank");
    await page.keyboard.press("Enter");
  });

  await test.step("add two screens", async () => {
    await addFromFiles(page, press, [
      createImageFile("Home.png", { color: "red" }),
      createImageFile("Profile.png", { color: "blue" }),
    ]);
    await expect(page.getByText("To link your screens, open one")).toBeVisible();
  });

  await test.step("link them", async () => {
    await press(getScreenCard(page, "Home"));
    await dragOnPicture(page, [80, 340], [310, 420]);
    await press(getTargetOption(page, "Profile"));
    await pressButton(hasTouch ? "Back" : "Screens");
  });

  const shareUrl = await test.step("share", async () => {
    await pressButton("Share");
    await pressButton("Create link");
    const url = await page.getByText(`${server.url}/s/`).innerText();
    await pressButton("Close");
    return url;
  });

  await test.step("play", async () => {
    await pressButton("Play");
    await playFromHomeToProfile(page);
  });

  await test.step("play as a visitor", async () => {
    const visitorPage = await browser.newPage();
    await visitorPage.goto(shareUrl);
    await playFromHomeToProfile(visitorPage);
    await visitorPage.close();
  });
});
