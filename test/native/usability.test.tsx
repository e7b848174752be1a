/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { randomUUID } from "node:crypto";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { createPrototype } from "@taptrail/core/play/prototype";
import { formatTestAppPath, formatTestLink } from "@taptrail/core/recording/test-link";
import { createTesterTest } from "@taptrail/core/recording/tester-test";
import { buildHeatmap } from "@taptrail/core/results/heatmap";
import { summarizeResults } from "@taptrail/core/results/summarize";
import { createVisits, getTaskAttempt } from "@taptrail/core/results/visits";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import {
  getHeatmapRoute,
  getResultsRoute,
  getSessionRoute,
  getTestPrototypeRoute,
  listEventsRoute,
  listSessionsRoute,
} from "@taptrail/protocol/routes/results";
import {
  appendEventsRoute,
  finishSessionRoute,
  getTesterTestRoute,
  startSessionRoute,
} from "@taptrail/protocol/routes/tester";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildHotspot, buildScreen, TEST_TIMESTAMP } from "../support/edits";
import {
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "./doubles/expo-audio";
import { renderApp } from "./support/render-app";

const LINK = { serverUrl: "https://other-server.test", linkToken: "link-token-of-the-test" };
const PHONE_LAYOUT = { nativeEvent: { layout: { width: 390, height: 700 } } };

const SESSION = {
  id: randomUUID(),
  testId: randomUUID(),
  testerLabel: "Participant 1",
  consentVoice: true,
  startedAt: TEST_TIMESTAMP,
  endedAt: null,
  completed: false,
  audioKey: null,
  outcome: "active",
  isExcluded: false,
  durationMs: 0,
  tapCount: 0,
  missCount: 0,
  path: [],
  pathLength: 0,
};

/** A server with a test from Home to Paid. `received` collects what the tester sends. */
async function createStudyServer() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const [home, paid] = ["Home", "Paid"].map((name) => buildScreen(projectId, { name }));
  for (const { payload } of [home, paid])
    server.content.addImage(payload.imageKey, {
      width: 390,
      height: 844,
      placeholder: "data:,",
      imageHash: "",
    });
  const hotspot = buildHotspot(home.id, { targetId: paid.id, transition: "none" });
  const fields = {
    projectId,
    title: "Checkout",
    task: "Pay",
    goalScreenId: paid.id,
    voiceEnabled: true,
  };
  await sendEdits(member, projectId, [
    home,
    paid,
    hotspot,
    buildCreate("test", fields, SESSION.testId),
  ]);
  const view = selectProjectView(
    server.content.read({ kind: "project", id: projectId }, member.user.id),
  );
  const prototype = createPrototype(view);
  const liveTest = Object.assign(view.tables.test.get(SESSION.testId), {
    status: "live",
    linkToken: LINK.linkToken,
  });

  const received = { starts: [], events: [], recordings: [], endings: [] };
  const collect = (route, store, response) =>
    server.handlePublicRoute(route, (call) => {
      store(call);
      return response;
    });
  server.handlePublicRoute(getTesterTestRoute, () =>
    createTesterTest(liveTest, prototype, "Test org"),
  );
  collect(startSessionRoute, ({ body }) => received.starts.push(body), {
    ...SESSION,
    token: "session-token",
  });
  collect(appendEventsRoute, ({ body }) => received.events.push(...body.events), { eventCount: 0 });
  collect(finishSessionRoute, ({ body }) => received.endings.push(body), SESSION);
  collect(
    uploadMediaRoute,
    ({ rawBody, token }) => received.recordings.push({ ...Object.fromEntries(rawBody), token }),
    { audioKey: "" },
  );
  return { server, member, projectId, prototype, received };
}

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
  await advanceTime();
}

async function startTask(answer: string) {
  const study = await createStudyServer();
  await renderApp(study.server, { url: formatTestAppPath(LINK) });
  await pressButton("Start");
  await pressButton(answer);
  fireEvent(await screen.findByTestId("play-stage"), "layout", PHONE_LAYOUT);
  await advanceTime();
  return study;
}

async function finishTask() {
  await pressButton("Finish");
  await screen.findByText("Thanks");
}

function setAppState(state: string) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

test("allowed voice is uploaded with its length and levels", async () => {
  const { received } = await startTask("Allow voice");
  await advanceTime(3000);
  expect(screen.getByRole("button", { name: "Stop recording" })).toBeOnTheScreen();
  await finishTask();

  expect(received.starts).toMatchObject([{ consentVoice: true }]);
  expect(received.recordings).toMatchObject([
    {
      token: "session-token",
      t: "0",
      durationMs: expect.stringMatching(/^3\d{3}$/),
      levels: expect.stringMatching(/^(50,){29}/),
    },
  ]);
});

test("declined voice never touches the microphone", async () => {
  const { received } = await startTask("Continue without voice");
  await finishTask();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(received).toMatchObject({ starts: [{ consentVoice: false }], recordings: [] });
});

test("a denied permission goes on without voice", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, status: "denied" });
  const { received } = await startTask("Allow voice");
  expect(screen.getByText(/voice isn't being recorded/)).toBeOnTheScreen();
  await finishTask();

  expect(received).toMatchObject({ recordings: [], endings: [{ reason: "finished" }] });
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

test("a recording queued in the background is sent when the app next starts", async () => {
  const { server, received } = await startTask("Allow voice");
  await advanceTime(1000);
  server.faults.fault = "unreachable";
  await setAppState("background");
  const restartedServer = await createStudyServer();
  screen.unmount();

  await renderApp(restartedServer.server, { url: "/sign-in" });

  await waitFor(() => expect(restartedServer.received.recordings).toHaveLength(1));
  expect(received.recordings).toEqual([]);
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
  const details = { ...SESSION, elapsedMs: 10_000, viewport: null, audioTracks, levels: [] };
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
  const participant = { ...getTaskAttempt(createVisits(0), 1, 5000), outcome: "left" };
  const screenIds = prototype.screens.map(({ id }) => id);
  server.handleUserRoute(getTestPrototypeRoute, () => prototype);
  server.handleUserRoute(getResultsRoute, () => summarizeResults([participant], screenIds));
  server.handleUserRoute(listSessionsRoute, () => ({ items: [SESSION], nextCursor: null }));
  server.handleUserRoute(getHeatmapRoute, () => buildHeatmap([{ x: 0.5, y: 0.5, isMiss: true }]));
  await renderApp(server, { url: `/project/${projectId}/tests/${SESSION.testId}`, member });

  expect(await screen.findByText("0 of 1 reached Paid")).toBeOnTheScreen();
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
