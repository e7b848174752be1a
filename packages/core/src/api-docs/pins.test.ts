import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import {
  buildCreate,
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { selectProjectView } from "../documents/project-view";
import { buildCallLog, formatCallLog } from "./call-log";
import { buildMoveCallEdits, buildPinEdits, buildUnpinEdits } from "./pin-edits";
import { collectPinnedEndpointIds, listCalls, listUsages } from "./pins";

const emptyDocument = createProjectDocument();
const projectId = emptyDocument.scope.id;
const sharedId = randomUUID();
const shop = buildScreen(projectId, { name: "Shop" });
const basket = buildScreen(projectId, { name: "Basket" });
const buyButton = buildHotspot(shop.id, { targetId: basket.id });
const shopTab = buildHotspot(shop.id, { sharedId, targetType: "back" });
const basketTab = buildHotspot(basket.id, { sharedId, targetType: "back" });
const [plants, orders] = ["/plants", "/orders"].map((path) =>
  buildCreate("endpoint", { projectId, method: "GET", path }),
);

let document;
beforeEach(() => {
  document = commitToDocument(emptyDocument, [
    shop,
    basket,
    buyButton,
    shopTab,
    basketTab,
    plants,
    orders,
  ]);
});

const getView = () => selectProjectView(document);
const commitEdits = (edits) => (document = commitToDocument(document, edits));
const deleteRow = ({ entity, id }) => commitEdits([{ op: "delete", entity, id }]);
const listPaths = (row) =>
  listCalls(getView(), getTarget(row)).map(({ endpoint }) => endpoint.path);
const listScreenNames = ({ id }) => listUsages(getView(), id).map(({ screen }) => screen.name);

function getTarget({ id }) {
  const hotspot = document.tables.hotspot.get(id) ?? null;
  return { screenId: hotspot?.screenId ?? id, hotspot };
}

function pinEndpoints(row, ...endpoints) {
  for (const { id } of endpoints)
    commitEdits(buildPinEdits(getView(), getTarget(row), id, randomUUID));
}

test("a screen's calls are separate from its hotspot's", () => {
  pinEndpoints(shop, plants);
  pinEndpoints(buyButton, orders);

  expect([listPaths(shop), listPaths(buyButton)]).toEqual([["/plants"], ["/orders"]]);
});

test("a call can be moved earlier", () => {
  pinEndpoints(buyButton, plants, orders);
  const calls = listCalls(getView(), getTarget(buyButton));

  commitEdits(buildMoveCallEdits(calls, calls[1], 0));

  expect(listPaths(buyButton)).toEqual(["/orders", "/plants"]);
});

test("a pin survives replacing the screen's image", () => {
  pinEndpoints(buyButton, orders);

  commitEdits([
    buildUpdate("screen", shop.id, { imageKey: randomUUID(), width: 780, height: 3000 }),
  ]);

  expect(listScreenNames(orders)).toEqual(["Shop"]);
});

describe.each([shop, buyButton, orders])("deleting the pinned $entity", (row) => {
  beforeEach(() => {
    pinEndpoints(buyButton, orders);
    deleteRow(row);
  });

  test("leaves the endpoint unpinned", () => {
    expect(collectPinnedEndpointIds(getView())).toEqual(new Set());
  });

  test("is undone by a restore", () => {
    commitEdits([{ op: "restore", entity: row.entity, id: row.id }]);

    expect(listScreenNames(orders)).toEqual(["Shop"]);
  });
});

describe("a shared hotspot", () => {
  test("shows one row's pin on every screen", () => {
    commitEdits([
      buildCreate("pin", { endpointId: plants.id, screenId: shop.id, hotspotId: shopTab.id }),
    ]);

    expect(listScreenNames(plants)).toEqual(["Shop", "Basket"]);
  });

  test("keeps its call when the pinned row is detached", () => {
    pinEndpoints(shopTab, plants);

    commitEdits([buildUpdate("hotspot", shopTab.id, { sharedId: null })]);

    expect(listScreenNames(plants)).toEqual(["Shop", "Basket"]);
  });

  test("is unpinned everywhere from any screen", () => {
    pinEndpoints(shopTab, plants);

    commitEdits(buildUnpinEdits(listCalls(getView(), getTarget(basketTab))[0]));

    expect(listScreenNames(plants)).toEqual([]);
  });
});

test("the call log lists each tap's calls in order, repeats included", () => {
  pinEndpoints(buyButton, orders, plants);
  pinEndpoints(shopTab, plants);

  const log = buildCallLog(getView(), [buyButton.id, basketTab.id, buyButton.id]);

  expect(formatCallLog(log).split("\n")).toEqual([
    "1. Shop → Basket",
    "    - GET /orders",
    "    - GET /plants",
    "2. Basket → Back",
    "    - GET /plants",
    "3. Shop → Basket",
    "    - GET /orders",
    "    - GET /plants",
  ]);
});

test("the call log leaves out a tap that has no calls", () => {
  expect(buildCallLog(getView(), [buyButton.id])).toEqual([]);
});
