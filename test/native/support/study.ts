import { randomUUID } from "node:crypto";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { createPrototype } from "@taptrail/core/play/prototype";
import { formatTestAppPath } from "@taptrail/core/recording/test-link";
import { createTesterTest } from "@taptrail/core/recording/tester-test";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import {
  appendAudioRoute,
  appendEventsRoute,
  finishSessionRoute,
  getTesterTestRoute,
  startSessionRoute,
} from "@taptrail/protocol/routes/tester";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createInMemoryServer } from "../../in-memory/in-memory-server";
import { createProject, sendEdits } from "../../support/content";
import { buildCreate, buildHotspot, buildScreen, TEST_TIMESTAMP } from "../../support/edits";
import { renderApp } from "./render-app";

export const LINK = { serverUrl: "https://other-server.test", linkToken: "link-token-of-the-test" };
export const PHONE_LAYOUT = { nativeEvent: { layout: { width: 390, height: 700 } } };

export const SESSION = {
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
  isUnaided: false,
  attempts: [],
  answers: [],
};

/** A server with a test from Home to Paid. `received` collects what the tester sends. */
export async function createStudyServer(buildSteps = (_screens) => undefined) {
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
    steps: buildSteps({ home, paid }),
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

  const received = { starts: [], events: [], answers: [], clips: [], recordings: [], endings: [] };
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
  collect(
    appendEventsRoute,
    ({ body }) => {
      received.events.push(...body.events);
      received.answers.push(...body.answers);
    },
    { eventCount: 0 },
  );
  collect(finishSessionRoute, ({ body }) => received.endings.push(body), SESSION);
  collect(
    appendAudioRoute,
    ({ query, rawBody, token }) =>
      received.clips.push({ t: query.t, samples: new Int16Array(rawBody), token }),
    { audioKey: SESSION.id },
  );
  collect(
    uploadMediaRoute,
    ({ rawBody, token }) => received.recordings.push({ ...Object.fromEntries(rawBody), token }),
    { audioKey: "" },
  );
  return { server, member, projectId, prototype, received };
}

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
  await advanceTime();
}

export async function startTask(answer: string) {
  const study = await createStudyServer();
  await renderApp(study.server, { url: formatTestAppPath(LINK) });
  await pressButton("Start");
  await pressButton(answer);
  fireEvent(await screen.findByTestId("play-stage"), "layout", PHONE_LAYOUT);
  await advanceTime();
  return study;
}

export async function finishTask() {
  await pressButton("Finish");
  await screen.findByText("Thanks");
}

export function setAppState(state: string) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}
