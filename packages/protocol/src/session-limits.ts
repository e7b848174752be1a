const MINUTE_MS = 60_000;

/** The limits of one tester's session. This file is free of zod, so the tester page can import it. */
export const SESSION_LIMITS = {
  durationMs: 60 * MINUTE_MS,
  /** How long after its start a session may still deliver what it recorded offline. */
  uploadWindowMs: 7 * 24 * 60 * MINUTE_MS,
  eventCount: 20_000,
  eventsPerBatch: 200,
  viewportCount: 100,
  audioBytes: 120 * 1024 * 1024,
  audioClipCount: 5000,
  recordingBytes: 20 * 1024 * 1024,
  pcmClipMs: 30_000,
  /** Per link and client address. */
  startsPerHour: 600,
} as const;

export const STUDY_LIMITS = {
  stepCount: 20,
  choiceCount: 12,
  choiceLength: 200,
  /** A task's short name, and the caption of a scale's end. */
  labelLength: 60,
  /** A scale runs from 1 to this. */
  maxRating: 7,
  answerLength: 2000,
  testerLabelLength: 120,
} as const;

/** The tester page's audio is 16-bit little-endian mono at this rate. */
export const PCM_SAMPLE_RATE = 16_000;

/** A waveform has one level, from 0 to 100, per interval. */
export const LEVEL_INTERVAL_MS = 100;
