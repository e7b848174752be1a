/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { createStoredSession } from "@taptrail/core/recording/stored-sessions";
import { screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { preferenceStore } from "@/platform/preference-store";
import {
  audioHardware,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "./doubles/expo-audio";
import { renderApp } from "./support/render-app";
import {
  advanceTime,
  createStudyServer,
  finishTask,
  LINK,
  pressButton,
  SESSION,
  setAppState,
  startTask,
} from "./support/study";

const SESSIONS_KEY = "app.taptrail.tester-sessions.1";

/** Ends the app, and undoes what it stored while it closed. */
async function crashApp(server) {
  const storedSessions = preferenceStore.getItem(SESSIONS_KEY);
  server.faults.fault = "unreachable";
  screen.unmount();
  await advanceTime();
  jest.clearAllTimers();
  preferenceStore.setItem(SESSIONS_KEY, storedSessions);
  server.faults.fault = "none";
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  audioHardware.isInCall = false;
});

test("voice is sent every second as 16 kHz PCM", async () => {
  const { received } = await startTask("Allow voice");
  await advanceTime(2100);

  const samples = new Int16Array(16_000).fill(8192);
  expect(received.clips).toEqual([0, 1000].map((t) => ({ t, samples, token: "session-token" })));
});

test("declined voice never touches the microphone", async () => {
  const { received } = await startTask("Continue without voice");
  await finishTask();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(received).toMatchObject({ starts: [{ consentVoice: false }], clips: [] });
});

test("a denied permission goes on without voice", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, status: "denied" });
  const { received } = await startTask("Allow voice");
  expect(screen.getByText("Task · no voice")).toBeOnTheScreen();
  await finishTask();

  expect(received).toMatchObject({ clips: [], endings: [{ reason: "finished" }] });
});

test("during a call the page does not say that it is recording", async () => {
  await startTask("Allow voice");
  await pressButton("Task");
  await screen.findByText(/recording, so think aloud/);
  audioHardware.isInCall = true;
  await advanceTime(1500);

  expect(screen.getByText(/the microphone is paused/)).toBeOnTheScreen();
});

test("voice resumes after a call, on the session's clock", async () => {
  const { received } = await startTask("Allow voice");
  audioHardware.isInCall = true;
  await advanceTime(5950);
  audioHardware.isInCall = false;
  await advanceTime(1200);

  expect(received.clips.map(({ t }) => Math.round(t / 500) * 500)).toEqual([6000]);
});

test("the microphone is released in the background", async () => {
  await startTask("Allow voice");
  expect(audioHardware.isInUse).toBe(true);
  await setAppState("background");

  expect(audioHardware.isInUse).toBe(false);
});

test("after a crash the app reopens the same session and records again", async () => {
  const { server, member, received } = await startTask("Allow voice");
  await crashApp(server);

  await renderApp(server, { member });

  await screen.findByTestId("recording-dot");
  await finishTask();
  expect(received).toMatchObject({ starts: [{}], endings: [{ reason: "finished" }] });
});

test("voice queued offline is sent after a crash", async () => {
  const { server, received } = await startTask("Allow voice");
  server.faults.fault = "unreachable";
  await advanceTime(2500);
  await crashApp(server);

  await renderApp(server);

  await waitFor(() => expect(received.clips.slice(0, 2)).toMatchObject([{ t: 0 }, { t: 1000 }]));
});

test("an M4A recording that release 1.0.0 queued is sent when the app starts", async () => {
  const { server, received } = await createStudyServer();
  const session = {
    ...createStoredSession({ id: SESSION.id, serverUrl: LINK.serverUrl, token: "session-token" }),
    hasEnded: true,
    unsentClips: [{ location: "queued", t: 40, durationMs: 200, levels: [50, 60] }],
  };
  new File(Paths.document, "recording-queued.m4a").create();
  preferenceStore.setItem(SESSIONS_KEY, JSON.stringify([session]));

  await renderApp(server, { url: "/sign-in" });

  await waitFor(() =>
    expect(received.recordings).toMatchObject([{ t: "40", durationMs: "200", levels: "50,60" }]),
  );
});
