/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { randomUUID } from "node:crypto";
import { formatTestLink } from "@taptrail/core/recording/test-link";
import { createAttempt } from "@taptrail/core/results/attempts";
import { buildHeatmap } from "@taptrail/core/results/heatmap";
import { summarizeStudy } from "@taptrail/core/results/summarize-study";
import { listNotesRoute } from "@taptrail/protocol/routes/findings";
import {
  getHeatmapRoute,
  getResultsRoute,
  getSessionRoute,
  getTestPrototypeRoute,
  listEventsRoute,
  listSessionsRoute,
} from "@taptrail/protocol/routes/results";
import { taskStepSchema } from "@taptrail/protocol/test-steps";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createAudioPlayer } from "./doubles/expo-audio";
import { renderApp } from "./support/render-app";
import {
  advanceTime,
  createStudyServer,
  LINK,
  PHONE_LAYOUT,
  pressButton,
  SESSION,
  startTask,
} from "./support/study";

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

test("a tap that reaches the goal is acknowledged and sent", async () => {
  const { received } = await startTask("Continue without voice");
  fireEvent(await screen.findByRole("button", { name: "Link 1" }), "accessibilityAction");
  await advanceTime();
  await screen.findByText(/You got there/);

  await waitFor(() =>
    expect(received.events).toMatchObject([{ type: "tap" }, { type: "navigate" }]),
  );
});

test("a link pasted on Sign in opens the test on the link's own server", async () => {
  const { server } = await createStudyServer();
  const createBackend = jest.fn(server.createBackend);
  await renderApp(server, { url: "/sign-in", services: { createBackend } });
  await pressButton("Open a test link");
  fireEvent.changeText(await screen.findByLabelText("Test link"), formatTestLink(LINK));
  await pressButton("Open");

  await screen.findByText("Checkout");
  expect(createBackend).toHaveBeenLastCalledWith(LINK);
});

test("a replay seeks its audio by the recording's offset", async () => {
  const { server, member, projectId, prototype } = await createStudyServer();
  const audioTracks = [{ audioKey: randomUUID(), t: 1200, durationMs: 8000 }];
  const details = {
    ...SESSION,
    elapsedMs: 10_000,
    viewport: null,
    viewports: [],
    audioTracks,
    previousSessionId: null,
    nextSessionId: null,
    levels: [],
  };
  server.handleUserRoute(getSessionRoute, () => details);
  server.handleUserRoute(getTestPrototypeRoute, () => prototype);
  server.handleUserRoute(listEventsRoute, () => ({ items: [], nextCursor: null }));
  await renderApp(server, {
    url: `/project/${projectId}/tests/${SESSION.testId}/replay/${SESSION.id}`,
    member,
  });
  await screen.findByText("0:00");

  fireEvent(screen.getByLabelText("Timeline"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await pressButton("Play replay");

  const player = createAudioPlayer.mock.results[0].value;
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  expect(player.seekTo.mock.calls).toEqual([[3.8, 0, 0]]);
});

test("results show the answer, the participants and a heatmap", async () => {
  const { server, member, projectId, prototype } = await createStudyServer();
  const task = taskStepSchema.parse({
    id: SESSION.testId,
    type: "task",
    startScreenId: prototype.startScreenId,
  });
  const results = summarizeStudy({
    steps: [task],
    prototype,
    attempts: [{ ...createAttempt({ prototype, task }, 0, 0), elapsedMs: 5000, isPresent: false }],
    answerGroups: [],
    sessions: { sessionCount: 1, activeCount: 0, excludedCount: 0, period: null },
  });
  server.handleUserRoute(listNotesRoute, () => ({ items: [], nextCursor: null }));
  server.handleUserRoute(getTestPrototypeRoute, () => prototype);
  server.handleUserRoute(getResultsRoute, () => results);
  server.handleUserRoute(listSessionsRoute, () => ({ items: [SESSION], nextCursor: null }));
  server.handleUserRoute(getHeatmapRoute, () => buildHeatmap([{ x: 0.5, y: 0.5, isMiss: true }]));
  await renderApp(server, { url: `/project/${projectId}/tests/${SESSION.testId}`, member });

  expect(await screen.findByText("0 of 1 completed “Pay”")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Participants" }));
  expect(await screen.findByText("Participant 1")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("tab", { name: "Heatmaps" }));
  await screen.findByText("1 tap");
  fireEvent(screen.getByTestId("heatmap-area"), "layout", PHONE_LAYOUT);
  expect(await screen.findByLabelText("Heatmap of Home")).toBeOnTheScreen();
});

test("leaving a new test while typing saves it as a draft", async () => {
  const { server, member, projectId } = await createStudyServer();
  await renderApp(server, { url: `/project/${projectId}/tests`, member });
  await pressButton("New test");
  fireEvent.changeText(await screen.findByLabelText("Task"), "Find the receipt");
  await pressButton("Back");

  const readTests = () =>
    server.content.read({ kind: "project", id: projectId }, member.user.id).tables.test;
  await waitFor(() =>
    expect([...readTests().values()].at(-1)).toMatchObject({
      task: "Find the receipt",
      status: "draft",
    }),
  );
});
