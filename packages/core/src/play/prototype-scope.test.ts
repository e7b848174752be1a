import { expect, test } from "vitest";
import { createOutlineProject } from "../../../../test/support/outline";
import { createPrototype } from "./prototype";
import { createScopedPrototype, WHOLE_PROJECT_SCOPE } from "./prototype-scope";

const { view, ids } = createOutlineProject({
  Home: { section: "Shop", links: ["Cart"] },
  Cart: { section: "Checkout", links: ["Home", "Pay"] },
  Pay: { section: "Checkout", timer: "Home" },
  Draft: {},
});
const checkoutScope = { startScreenId: null, sectionIds: [ids.Checkout] };

test("the whole project's scope omits nothing", () => {
  expect(createScopedPrototype(view, WHOLE_PROJECT_SCOPE)).toEqual(createPrototype(view));
});

test("a scoped prototype holds no name or id from outside its sections", () => {
  const prototype = createScopedPrototype(view, checkoutScope);

  expect(prototype.screens.map(({ name }) => name)).toEqual(["Cart", "Pay"]);
  expect(JSON.stringify(prototype)).not.toMatch(new RegExp(`Home|Shop|Draft|${ids.Home}`));
});

test.each([
  ["Pay", "Pay"],
  ["Home", "Cart"],
])("a scope whose start screen is %s starts at %s", (chosenName, expectedName) => {
  const scope = { ...checkoutScope, startScreenId: ids[chosenName] };

  expect(createScopedPrototype(view, scope).startScreenId).toBe(ids[expectedName]);
});
