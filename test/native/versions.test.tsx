import { randomUUID } from "node:crypto";
import { getVersionRoute, listVersionsRoute } from "@taptrail/protocol/routes/versions";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen, buildUpdate } from "../support/edits";
import { pressControl } from "./support/editor";
import { renderApp } from "./support/render-app";

/** Opens Compare from History. Since the version, Home was renamed and its hotspot flagged. */
async function renderCompare() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const home = buildScreen(projectId, { name: "Home" });
  const hotspot = buildHotspot(home.id);
  await sendEdits(member, projectId, [home, hotspot]);
  const version = {
    ...(await fetchProject(member, projectId)),
    id: randomUUID(),
    projectId,
    name: "First draft",
    reason: "manual",
    authorId: member.user.id,
    authorName: member.user.displayName,
    createdAt: new Date().toISOString(),
    screenCount: 1,
    changes: { addedCount: 1, changedCount: 0, removedCount: 0 },
    previewScreens: [],
  };
  server.handleUserRoute(listVersionsRoute, () => ({ items: [version], nextCursor: null }));
  server.handleUserRoute(getVersionRoute, () => version);
  await sendEdits(member, projectId, [
    buildUpdate("screen", home.id, { name: "Shop" }),
    buildUpdate("hotspot", hotspot.id, { needsCheck: true }),
  ]);

  await renderApp(server, { url: `/project/${projectId}/history`, member });
  await pressControl("button", "First draft");
  const layout = { y: 200, width: 390 };
  fireEvent(await screen.findByTestId("compare-canvas"), "layout", { nativeEvent: { layout } });
  await screen.findByLabelText("Shop: Now");
  return () => fetchProject(member, projectId);
}

test("a screen is restored from Compare", async () => {
  const fetchContent = await renderCompare();

  await pressControl("button", "Restore this screen");

  await waitFor(async () =>
    expect((await fetchContent()).screens).toMatchObject([{ name: "Home" }]),
  );
});

test("a flagged hotspot that is dragged past the picture's edge stops at it", async () => {
  const fetchContent = await renderCompare();

  await act(async () =>
    fireGestureHandler(getByGestureTestId("draggable-mark"), [
      { state: State.BEGAN, absoluteY: 300 },
      { state: State.ACTIVE, absoluteY: 310 },
      { state: State.ACTIVE, absoluteY: 800 },
      { state: State.END, absoluteY: 800 },
    ]),
  );

  await waitFor(async () =>
    expect((await fetchContent()).hotspots).toMatchObject([{ y: 0.9, needsCheck: false }]),
  );
});
