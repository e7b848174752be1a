import type { Locator, Page } from "@playwright/test";
import { fetchProject } from "../../support/content";
import { getColorDistance, readPixel, renderImage, type TestImage } from "../../support/images";
import { COLORS } from "./play-surface";

export async function createImageFile(name: string, image: TestImage | Buffer = {}) {
  const buffer = Buffer.isBuffer(image) ? image : await renderImage(image);
  return { name, mimeType: "image/png", buffer };
}

/** Runs `openPicker`, and chooses `files` in the system's file picker. */
export async function chooseFiles(page: Page, files, openPicker: () => Promise<void>) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
  await fileChooser.setFiles(await Promise.all(files));
}

/** On a project's page. An empty project shows the command, and any other has it in a menu. */
export async function addFromFiles(page: Page, press: (locator: Locator) => Promise<void>, files) {
  const name = "Add from files";
  const command = page.getByRole("button", { name }).or(page.getByRole("menuitem", { name }));
  const menuButton = page.getByRole("button", { name: "Add screens" });
  await command.or(menuButton).first().waitFor();
  if (await command.isHidden()) await press(menuButton);
  await chooseFiles(page, files, () => press(command));
}

export function getScreenCard(page: Page, name: string) {
  return page.getByRole("region", { name: "Screens" }).getByRole("button", { name, exact: true });
}

/** The name of the colour that is drawn near the top of a screen's card. */
export async function readCardColor(page: Page, name: string) {
  const pixel = await readPixel(await getScreenCard(page, name).screenshot(), 60, 40);
  return Object.keys(COLORS).find((color) => getColorDistance(pixel, COLORS[color]) < 40);
}

/** The names of the screens whose images the server has, in project order. */
export async function fetchUploadedNames(member, projectId: string) {
  const { screens } = await fetchProject(member, projectId);
  return screens.flatMap(({ name, placeholder }) => (placeholder ? name : []));
}
