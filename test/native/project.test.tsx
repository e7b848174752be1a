import { selectProjectView } from "@taptrail/core/documents/project-view";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createProject, sendEdits } from "../support/content";
import { buildOutlineEdits } from "../support/outline";
import { playedHaptics } from "./doubles/expo-haptics";
import { renderApp } from "./support/render-app";

const OUTLINE = { Home: { links: ["Cart"] }, Cart: { links: ["Home"] }, Draft: {} };

async function renderProject(subpath = "") {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const { edits, ids } = buildOutlineEdits(projectId, OUTLINE);
  await sendEdits(member, projectId, edits);
  const app = await renderApp(server, { url: `/project/${projectId}${subpath}`, member });
  const listStoredNames = () =>
    selectProjectView(
      server.content.read({ kind: "project", id: projectId }, member.user.id),
    ).screens.map(({ name }) => name);
  return { app, projectId, ids, listStoredNames };
}

test("a long press starts a selection, which is deleted together", async () => {
  const { listStoredNames } = await renderProject();
  fireEvent(await screen.findByRole("button", { name: "Cart" }), "longPress");
  fireEvent.press(screen.getByRole("button", { name: "Draft" }));

  fireEvent.press(screen.getByRole("button", { name: "Delete" }));
  await screen.findByText(/This will unlink 1 hotspot on Home/);
  fireEvent.press(screen.getByText("Delete"));

  await waitFor(() => expect(listStoredNames()).toEqual(["Home"]));
});

test("a long press on a screen plays a haptic", async () => {
  await renderProject();
  playedHaptics.length = 0;

  fireEvent(await screen.findByRole("button", { name: "Cart" }), "longPress");

  expect(playedHaptics).toEqual(["medium"]);
});

test("lifting a screen by its handle plays a haptic", async () => {
  await renderProject();
  fireEvent.press(await screen.findByRole("button", { name: "Project actions" }));
  fireEvent.press(await screen.findByText("Reorder screens"));
  playedHaptics.length = 0;

  fireEvent(await screen.findByLabelText("Position of Home"), "responderGrant");

  expect(playedHaptics).toEqual(["medium"]);
});

test("a screen reader reorders a screen by its handle", async () => {
  const { listStoredNames } = await renderProject();
  fireEvent.press(await screen.findByRole("button", { name: "Project actions" }));
  fireEvent.press(await screen.findByText("Reorder screens"));

  fireEvent(await screen.findByLabelText("Position of Home"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  await waitFor(() => expect(listStoredNames()).toEqual(["Cart", "Home", "Draft"]));
});

test("a tap on an orphan in the flow map opens its editor", async () => {
  const { app, projectId, ids } = await renderProject("/flow");
  fireEvent(await screen.findByTestId("flow-map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 640 } },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Draft, not reachable" }));

  expect(app.getPathname()).toBe(`/project/${projectId}/screen/${ids.Draft}`);
});

test("the Prototype check opens the screen picked to link to an orphan", async () => {
  const { app, projectId, ids } = await renderProject("/flow");
  fireEvent.press(await screen.findByRole("button", { name: "1 to check" }));
  fireEvent.press(await screen.findByText("Link from"));

  fireEvent.press(await screen.findByRole("radio", { name: "Cart" }));

  expect(app.getPathname()).toBe(`/project/${projectId}/screen/${ids.Cart}`);
});
