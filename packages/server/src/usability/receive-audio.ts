import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { listLevels, SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import { ApiError } from "@taptrail/protocol/errors";
import { parseInput } from "@taptrail/protocol/parse-input";
import { recordingFieldsSchema } from "@taptrail/protocol/routes/tester";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { raw, type Request, type Response } from "express";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { receiveFile, type ReceivedFile } from "../media/receive-file";
import { getClientAddress } from "../rate-limits/client-address";
import { checkAudioAllowed, storeClip } from "./audio-clips";
import type { OwnedSession } from "./test-rows";
import { BYTES_PER_SAMPLE } from "./wav";

interface AudioRequest {
  request: Request;
  response: Response;
}

const parseRawBody = promisify(
  raw({ type: () => true, limit: SESSION_LIMITS.pcmClipMs * SAMPLES_PER_MS * BYTES_PER_SAMPLE }),
);

const RECORDING_SIZE_LIMIT = {
  maxBytes: SESSION_LIMITS.recordingBytes,
  describeOversize: (): string => "A recording can be 20 MB at most",
};

/** A recording is held in memory until it is stored. Others wait on disk. */
const limitRecordings = pLimit(4);

/** Stores the request body, which is PCM that was captured at the session time `t`. */
export async function receivePcm(
  context: ServerContext,
  owned: OwnedSession,
  { request, response, t }: AudioRequest & { t: number },
): Promise<{ audioKey: string }> {
  checkAudioAllowed(owned.session);
  await parseRawBody(request, response);
  const content: unknown = request.body;
  if (!Buffer.isBuffer(content) || content.length === 0 || content.length % BYTES_PER_SAMPLE !== 0)
    throw new ApiError("invalid", "Send audio as 16 kHz mono 16-bit PCM");
  // The copy gives the samples the two-byte alignment that a pooled Buffer lacks.
  const samples = new Int16Array(new Uint8Array(content).buffer);
  const durationMs = Math.ceil(samples.length / SAMPLES_PER_MS);
  const fields = { key: String(t), t, durationMs, levels: listLevels(samples) };
  return storeClip(context, owned, { ...fields, format: "pcm" }, content);
}

async function storeRecording(
  context: ServerContext,
  owned: OwnedSession,
  file: ReceivedFile,
): Promise<{ audioKey: string }> {
  const {
    key = randomUUID(),
    t,
    levels,
    ...fields
  } = parseInput(recordingFieldsSchema, file.fields);
  const durationMs = fields.durationMs ?? Math.max(owned.session.elapsedMs - t, 0);
  const content = await readFile(file.path);
  if (content.toString("latin1", 4, 8) !== "ftyp")
    throw new ApiError("invalid", "Send a recording as an M4A file", { field: "file" });
  return storeClip(context, owned, { key, format: "m4a", t, durationMs, levels }, content);
}

/** Stores the M4A recording of a tester's multipart `POST /media`. */
export function receiveRecording(
  context: ServerContext,
  owned: OwnedSession,
  { request, response }: AudioRequest,
): Promise<{ audioKey: string }> {
  checkAudioAllowed(owned.session);
  const senderKey = getClientAddress(request);
  return receiveFile({ request, response, senderKey, ...RECORDING_SIZE_LIMIT }, (file) =>
    limitRecordings(storeRecording, context, owned, file),
  );
}
