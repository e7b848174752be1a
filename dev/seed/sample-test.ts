import { randomUUID } from "node:crypto";
import { quantizeSample, SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import { defineEntityRoutes } from "@taptrail/protocol/routes/content";
import { publishTestRoute } from "@taptrail/protocol/routes/results";
import {
  appendAudioRoute,
  appendEventsRoute,
  finishSessionRoute,
  startSessionRoute,
} from "@taptrail/protocol/routes/tester";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { getTimestamp } from "@taptrail/server/context";
import { sessions } from "@taptrail/server/usability/tables";
import { eq } from "drizzle-orm";
import { createRandom, generateEvents, SAMPLE_VIEWPORT } from "./sample-events";
import { loadSampleProject } from "./sample-project";
import { SAMPLE_SESSIONS } from "./sample-sessions";
import type { SeedContext } from "./seed-context";

const BEEP_MS = 70;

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

/** Publishes a test of the plant shop, and takes it a dozen times through the tester's API. */
export async function seedSampleTest(context: SeedContext, projectId: string): Promise<string> {
  const { backend, server } = context;
  const sample = await loadSampleProject(context, projectId);
  const test = await backend.call(defineEntityRoutes("test").create, {
    body: {
      id: randomUUID(),
      projectId,
      title: "Buy a plant (sample data)",
      task: "You'd like a large leafy plant for your living room. Find one and order it.",
      goalScreenId: sample.getScreen("Order placed").id,
      voiceEnabled: true,
    },
  });
  const { linkToken } = await backend.call(publishTestRoute, { params: { id: test.id } });
  const getRandom = createRandom();

  for (const [index, { steps, reason, hasVoice = false }] of SAMPLE_SESSIONS.entries()) {
    const params = { id: randomUUID() };
    const start = { ...params, linkToken: linkToken ?? "", consentVoice: hasVoice };
    const { token } = await backend.call(startSessionRoute, { body: start });
    const headers = { Authorization: `Bearer ${token}` };
    const events = generateEvents(sample, steps, getRandom);
    const tapTimes = events.filter(({ type }) => type === "tap").map(({ t }) => t);
    const endMs = (events.at(-1)?.t ?? 0) + 2500;
    // The server accepts audio only for the time that has passed since the session's start.
    await server.database
      .update(sessions)
      .set({ testerLabel: `Sample ${index + 1}`, startedAt: getTimestamp(server.clock, -endMs) })
      .where(eq(sessions.id, params.id));
    const batch = { events, viewport: SAMPLE_VIEWPORT };
    await backend.call(appendEventsRoute, { params, body: batch }, { headers });
    for (let t = 0; hasVoice && t < endMs; t += SESSION_LIMITS.pcmClipMs) {
      const rawBody = synthesizeSound(t, Math.min(t + SESSION_LIMITS.pcmClipMs, endMs), tapTimes);
      await backend.call(appendAudioRoute, { params, query: { t } }, { headers, rawBody });
    }
    await backend.call(finishSessionRoute, { params, body: { reason, t: endMs } }, { headers });
  }
  return test.id;
}
