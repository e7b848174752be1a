import { createAdmin, createMember, type TestMember } from "../support/accounts";
import { sendEdits } from "../support/content";
import { buildCreate } from "../support/edits";
import { createPlayProject } from "../support/play-project";
import {
  addEndpoint,
  fetchLiveRows,
  getButton,
  getEndpointRows,
  getGroup,
  openApiDocs,
} from "./support/api-docs";
import { openEditor } from "./support/editor";
import { expect, signIn, test } from "./support/fixtures";
import { choosePlayCommand, getPlayMenuTab } from "./support/play-menu";
import { BUTTON, ON_BUTTON } from "./support/play-screens";
import { getPlaySurface } from "./support/play-surface";

/** Shop, Basket and Paid, linked in that order, with the endpoints /basket, /payments and /orders. */
async function createShop(admin: TestMember) {
  const { projectId, screenIds, hotspotIds } = await createPlayProject(admin, {
    Shop: { hotspots: [{ ...BUTTON, to: "Basket", transition: "none" }] },
    Basket: { hotspots: [{ ...BUTTON, to: "Paid", transition: "none" }] },
    Paid: {},
  });
  const targets = {
    Shop: { screenId: screenIds.Shop, hotspotId: hotspotIds[0] },
    Basket: { screenId: screenIds.Basket, hotspotId: hotspotIds[1] },
  };
  const endpointIds = {};
  for (const path of ["/basket", "/payments", "/orders"])
    endpointIds[path] = await addEndpoint(admin, projectId, { path });
  const pinToHotspot = (screenName: string, path: string) =>
    sendEdits(admin, projectId, [
      buildCreate("pin", { ...targets[screenName], endpointId: endpointIds[path] }),
    ]);
  return { projectId, targets, endpointIds, pinToHotspot };
}

test("an endpoint is pinned by pressing a hotspot in the picture", async ({
  page,
  admin,
  press,
}) => {
  const { projectId, targets, endpointIds } = await createShop(admin);
  await openApiDocs(page, admin, projectId, endpointIds["/orders"]);

  await press(getButton(page, "Pin to a screen"));
  await press(page.getByRole("radio", { name: "Basket" }));
  await press(getGroup(page, "Image of Basket").getByText("1"));
  await press(getButton(page, "Done"));

  await expect(getButton(getGroup(page, "Used on"), "Basket")).toBeVisible();
  await expect
    .poll(() => fetchLiveRows(admin, projectId, "pin"))
    .toMatchObject([{ ...targets.Basket, endpointId: endpointIds["/orders"] }]);
});

test("an endpoint is pinned from the editor's API panel @mouse @journey", async ({
  page,
  admin,
}) => {
  const { projectId, targets, endpointIds } = await createShop(admin);
  await openEditor(page, admin, projectId, targets.Shop.screenId);

  await page.getByRole("tab", { name: "API" }).click();
  await getButton(page, "Pin endpoints: Whole screen").click();
  await page.getByRole("checkbox", { name: "GET /basket" }).click();
  await getButton(page, "Done").click();

  await expect(getButton(page, "GET /basket")).toBeVisible();
  await expect
    .poll(() => fetchLiveRows(admin, projectId, "pin"))
    .toMatchObject([{ ...targets.Shop, hotspotId: null, endpointId: endpointIds["/basket"] }]);
});

test("the Unpinned filter hides pinned endpoints @touch", async ({ page, admin, press }) => {
  const { projectId, pinToHotspot } = await createShop(admin);
  await pinToHotspot("Shop", "/basket");
  await openApiDocs(page, admin, projectId);

  await press(page.getByRole("tab", { name: "Unpinned 2" }));

  await expect(getEndpointRows(page)).toHaveText(["GET/orders", "GET/payments"]);
});

test("walking a flow in Play gives its call sequence", async ({ page, admin, hasTouch }) => {
  const { projectId, pinToHotspot } = await createShop(admin);
  await pinToHotspot("Basket", "/payments");
  await pinToHotspot("Basket", "/orders");
  await pinToHotspot("Shop", "/basket");
  const surface = getPlaySurface(page);
  await page.goto(`${admin.serverUrl}/project/${projectId}/play`);

  for (const name of ["Shop", "Basket"]) {
    await surface.expectScreen(name);
    await surface.tap(ON_BUTTON);
  }
  await surface.expectScreen("Paid");
  if (hasTouch) await choosePlayCommand(page, "API calls");

  await expect(getEndpointRows(page.getByRole("log"))).toHaveText([
    "GET/basket",
    "GET/payments",
    "GET/orders",
  ]);
});

test("a viewer gets no API panel in Play @touch", async ({ page, context, server }) => {
  const admin = await createAdmin(server);
  const { projectId, pinToHotspot } = await createShop(admin);
  await pinToHotspot("Shop", "/basket");
  await signIn(context, await createMember(server, admin.orgId, "viewer"));

  await page.goto(`${server.url}/project/${projectId}/play`);

  await getPlaySurface(page).expectScreen("Shop");
  await getPlayMenuTab(page).press("Enter");
  await expect(page.getByRole("menuitem")).toHaveText([/Comment/, /Restart/, /Exit/]);
});
