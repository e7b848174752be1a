import { createThreadRoute, listCommentsRoute } from "@taptrail/protocol/routes/comments";
import { applyCommentAction } from "@taptrail/core/comments/apply-action";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createProject, sendEdits } from "../support/content";
import { buildScreen } from "../support/edits";
import { layOutStage, tapSurface } from "./support/play";
import { renderApp } from "./support/render-app";

async function renderPlay() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  await sendEdits(member, projectId, [buildScreen(projectId, { name: "Home" })]);
  const threads = [];
  const page = { items: threads, nextCursor: null, revision: "", isComplete: true, removedIds: [] };
  server.handleUserRoute(listCommentsRoute, () => page);
  server.handleUserRoute(createThreadRoute, ({ body }) => {
    const authorship = { authorName: member.user.displayName, createdAt: new Date().toISOString() };
    threads.push(...applyCommentAction([], { ...body, type: "create" }, authorship));
    return threads.at(-1);
  });
  await renderApp(server, { url: `/project/${projectId}/play`, member });
  await layOutStage();
  await screen.findByLabelText("Home");
  await waitFor(() => expect(screen.getByTestId("play-surface")).not.toBeBusy());
  return threads;
}

test("a tap in Play's Comment mode starts a thread at that spot", async () => {
  const threads = await renderPlay();

  tapSurface([0.5, 0.2]);
  fireEvent.press(await screen.findByRole("button", { name: "Play menu" }));
  fireEvent.press(await screen.findByRole("menuitem", { name: "Comment" }));
  tapSurface([0.25, 0.5]);
  fireEvent.changeText(await screen.findByPlaceholderText("Add a comment"), "Too dark");
  fireEvent.press(await screen.findByRole("button", { name: "Post" }));

  await waitFor(() => expect(threads).toMatchObject([{ text: "Too dark", x: 0.25 }]));
  expect(await screen.findByText("Too dark")).toBeTruthy();
});
