import { fetchProject } from "../support/content";
import { dragOnPicture, getTargetOption, openNewProject, pressPicture } from "./support/editor";
import { buildTabbedImage, CARD_IMAGE } from "./support/editor-screens";
import { expect, test } from "./support/fixtures";

const CHECKED_CARD_IMAGE = {
  ...CARD_IMAGE,
  shapes: `${CARD_IMAGE.shapes}<circle cx="330" cy="240" r="10" fill="#166534"/>`,
};

/** Opens "Home", which has `homeImage`, and returns a poll of the project's hotspots. */
async function openHome(page, admin, homeImage, targetImage = {}) {
  const { projectId } = await openNewProject(page, admin, {
    Home: { image: homeImage },
    Target: { image: targetImage },
  });
  return expect.poll(async () => (await fetchProject(admin, projectId)).hotspots);
}

test("a link to a near-identical screen has no transition and keeps the scroll position @mouse", async ({
  page,
  admin,
}) => {
  const hotspots = await openHome(page, admin, CARD_IMAGE, CHECKED_CARD_IMAGE);

  await dragOnPicture(page, [300, 210], [360, 270]);
  await getTargetOption(page, "Target").click();

  await hotspots.toMatchObject([{ transition: "none", keepScroll: true }]);
});

test("one Undo reverts a link and its defaults @mouse", async ({ page, admin }) => {
  const hotspots = await openHome(page, admin, CARD_IMAGE, CHECKED_CARD_IMAGE);
  await dragOnPicture(page, [300, 210], [360, 270]);
  await getTargetOption(page, "Target").click();
  await hotspots.toMatchObject([{ keepScroll: true }]);

  await page.keyboard.press("Control+z");

  await hotspots.toMatchObject([{ targetId: null, transition: "push", keepScroll: false }]);
});

test("a tab has no transition @touch", async ({ page, admin }) => {
  const hotspots = await openHome(page, admin, buildTabbedImage(844, 0));

  await pressPicture(page, [117, 795]);
  await getTargetOption(page, "Target").tap();

  await hotspots.toMatchObject([{ transition: "none", keepScroll: false }]);
});

test("after a pick, one click fits the next control @mouse", async ({ page, admin }) => {
  const hotspots = await openHome(page, admin, buildTabbedImage(844, 0));
  await pressPicture(page, [117, 795]);
  await getTargetOption(page, "Target").click();

  await pressPicture(page, [140, 390]);

  await hotspots.toHaveLength(2);
});
