import { randomUUID } from "node:crypto";
import { quantizeSample, SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import { defineEntityRoutes } from "@taptrail/protocol/routes/content";
import { createNoteRoute, updateQuoteRoute } from "@taptrail/protocol/routes/findings";
import { closeTestRoute, publishTestRoute } from "@taptrail/protocol/routes/results";
import {
  appendAudioRoute,
  appendEventsRoute,
  finishSessionRoute,
  startSessionRoute,
} from "@taptrail/protocol/routes/tester";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { tests } from "@taptrail/server/content/tables";
import { getTimestamp } from "@taptrail/server/context";
import { sessions } from "@taptrail/server/usability/tables";
import { eq } from "drizzle-orm";
import { createRandom, SAMPLE_VIEWPORT } from "./sample-events";
import { loadSampleProject } from "./sample-project";
import { generateRecording, type SampleRecording } from "./sample-recording";
import type { SampleRound } from "./sample-sessions";
import { createSampleSteps } from "./sample-steps";
import type { SeedContext } from "./seed-context";

const BEEP_MS = 70;
const HOUR_MS = 3_600_000;
const SESSION_INTERVAL_MS = 5 * HOUR_MS;

/** A hum with the rhythm of speech, and a beep at each tap so that the sync can be heard. */
function synthesizeSound(startMs: number, endMs: number, tapTimes: number[]): ArrayBuffer {
  return Int16Array.from({ length: (endMs - startMs) * SAMPLES_PER_MS }, (_, index) => {
    const t = startMs + index / SAMPLES_PER_MS;
    const getSine = (hertz: number): number => Math.sin((2 * Math.PI * hertz * t) / 1000);
    if (tapTimes.some((tapT) => t >= tapT && t < tapT + BEEP_MS))
      return quantizeSample(0.15 * getSine(880));
    const envelope = Math.max(getSine(0.23) + getSine(0.61) / 2, 0) ** 2 * getSine(1.7) ** 2;
    return quantizeSample(0.07 * envelope * (getSine(165) + getSine(330) / 2));
  }).buffer;
}

interface SessionStart {
  id: string;
  linkToken: string;
  testerLabel: string;
  consentVoice: boolean;
  startedAt: string;
}

async function sendRecording(
  { backend, server }: SeedContext,
  { startedAt, ...start }: SessionStart,
  { events, attempts, answers, endT, endReason }: SampleRecording,
): Promise<void> {
  const params = { id: start.id };
  const { token } = await backend.call(startSessionRoute, { body: start });
  const headers = { Authorization: `Bearer ${token}` };
  const isThisSession = eq(sessions.id, start.id);
  const tapTimes = events.filter(({ type }) => type === "tap").map(({ t }) => t);
  // The server accepts audio only for the time that has passed since the session's start.
  await server.database
    .update(sessions)
    .set({ startedAt: getTimestamp(server.clock, -endT) })
    .where(isThisSession);
  for (const attempt of attempts) {
    const taskEvents = events.filter(({ stepIndex }) => stepIndex === attempt.stepIndex);
    const body = { events: taskEvents, attempts: [attempt], answers, viewport: SAMPLE_VIEWPORT };
    await backend.call(appendEventsRoute, { params, body }, { headers });
  }
  for (let t = 0; start.consentVoice && t < endT; t += SESSION_LIMITS.pcmClipMs) {
    const rawBody = synthesizeSound(t, Math.min(t + SESSION_LIMITS.pcmClipMs, endT), tapTimes);
    await backend.call(appendAudioRoute, { params, query: { t } }, { headers, rawBody });
  }
  const ending = { reason: endReason, t: endT };
  await backend.call(finishSessionRoute, { params, body: ending }, { headers });
  const endedAt = new Date(Date.parse(startedAt) + endT).toISOString();
  await server.database.update(sessions).set({ startedAt, endedAt }).where(isThisSession);
}

async function annotateSession(
  { backend }: SeedContext,
  id: string,
  { notes, answers }: SampleRecording,
  isInReport: boolean,
): Promise<void> {
  const params = { id };
  for (const note of notes)
    await backend.call(createNoteRoute, {
      params,
      body: { ...note, id: randomUUID(), isInReport },
    });
  for (const { stepIndex, kind } of answers.filter(({ text }) => isInReport && text))
    await backend.call(updateQuoteRoute, { params, body: { stepIndex, kind, isInReport } });
}

/** Publishes `round` on the plant shop as it is now, and takes it through the tester's API. */
export async function seedSampleRound(
  context: SeedContext,
  round: SampleRound,
  ids: { id: string; projectId: string; firstRoundId?: string },
): Promise<void> {
  const { backend, server } = context;
  const params = { id: ids.id };
  const sample = await loadSampleProject(context, ids.projectId, round.design);
  const steps = createSampleSteps(sample, round.taskCount);
  const body = { ...ids, title: "First order (sample data)", steps, voiceEnabled: true };
  await backend.call(defineEntityRoutes("test").create, { body });
  const { linkToken } = await backend.call(publishTestRoute, { params });
  const ageMs = round.ageInDays * 24 * HOUR_MS;
  await server.database
    .update(tests)
    .set({ publishedAt: getTimestamp(server.clock, -ageMs) })
    .where(eq(tests.id, ids.id));

  const getRandom = createRandom();
  for (const [index, session] of round.sessions.entries()) {
    const recording = generateRecording(sample, steps, session, getRandom);
    const start = {
      id: randomUUID(),
      linkToken: linkToken ?? "",
      testerLabel: `Sample ${index + 1}`,
      consentVoice: session.hasVoice ?? false,
      startedAt: getTimestamp(server.clock, index * SESSION_INTERVAL_MS - ageMs),
    };
    await sendRecording(context, start, recording);
    await annotateSession(context, start.id, recording, session.isInReport ?? false);
  }
  if (round.isClosed) await backend.call(closeTestRoute, { params });
}
