import { expect, test } from "vitest";
import { buildUpdate } from "../../../../test/support/edits";
import { createOutlineProject } from "../../../../test/support/outline";
import { restrictView } from "../play/prototype-scope";

const PHONE = { width: 780, height: 1688 };
const DESKTOP = { width: 1440, height: 900 };
const DIALOG = { width: 540, height: 280 };

function getStartName({ view, getName }) {
  return getName(view.project.startScreenId);
}

test.each([
  ["dialog", DIALOG, PHONE],
  ["sheet", { width: 780, height: 400 }, PHONE],
  ["drawer", { width: 600, height: 1688 }, PHONE],
  ["toast", { width: 716, height: 112 }, PHONE],
  ["desktop dialog", { width: 640, height: 400 }, DESKTOP],
])("a cropped %s that sorts first is not the start screen", (_kind, Overlay, Home) => {
  expect(getStartName(createOutlineProject({ Overlay, Home }))).toBe("Home");
});

test("overlays that outnumber the screens are all passed over", () => {
  const sheet = { width: 780, height: 500 };
  const project = createOutlineProject({ A: DIALOG, B: DIALOG, C: sheet, D: sheet, Home: PHONE });

  expect(getStartName(project)).toBe("Home");
});

test.each([
  ["at a lower scale", { width: 390, height: 844 }, PHONE],
  ["for a shorter phone", { width: 750, height: 1334 }, PHONE],
  ["in landscape", { width: 1688, height: 780 }, PHONE],
  ["for a phone, among desktop screens", { width: 390, height: 844 }, DESKTOP],
  ["that scrolls, among desktop screens", { width: 390, height: 2000 }, DESKTOP],
  ["for a smaller laptop", { width: 1280, height: 720 }, DESKTOP],
])("a first screen %s is the start screen", (_title, First, size) => {
  expect(getStartName(createOutlineProject({ First, Second: size, Third: size }))).toBe("First");
});

const project = createOutlineProject({
  Welcome: { ...PHONE, section: "Onboarding" },
  Confirm: { ...DIALOG, section: "Checkout" },
  Basket: { ...PHONE, section: "Checkout" },
});

test("the first screen by order takes over from a deleted start screen, even an overlay", () => {
  const edit = { op: "delete", entity: "screen", id: project.ids.Welcome };

  expect(getStartName(project.applyEdits([edit]))).toBe("Confirm");
});

test("a link to a section does not start on its overlay", () => {
  const scope = { startScreenId: null, sectionIds: [project.ids.Checkout] };

  expect(restrictView(project.view, scope).project.startScreenId).toBe(project.ids.Basket);
});

test("a user can choose an overlay as the start screen", () => {
  const edit = buildUpdate("project", project.view.project.id, {
    startScreenId: project.ids.Confirm,
  });

  expect(getStartName(project.applyEdits([edit]))).toBe("Confirm");
});
