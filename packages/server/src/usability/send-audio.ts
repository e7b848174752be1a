import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { ApiError } from "@taptrail/protocol/errors";
import type { Response } from "express";
import type { ServerContext } from "../context";
import type { ByteRange } from "../media/store";
import { getClipPath, getTrackKey, listClips } from "./audio-clips";
import type { OwnedSession } from "./test-rows";
import { layOutWav, slicePart, type FilePart } from "./wav";

const READ_CONCURRENCY = 16;
const UNSATISFIABLE_RANGE = -1;

function selectParts(parts: FilePart[], { start, end }: ByteRange): FilePart[] {
  const selectedParts: FilePart[] = [];
  let offset = 0;
  for (const part of parts) {
    selectedParts.push(slicePart(part, start - offset, end + 1 - offset));
    offset += part.byteCount;
  }
  return selectedParts.filter((part) => part.byteCount > 0);
}

async function sendParts(response: Response, parts: FilePart[]): Promise<void> {
  const size = parts.reduce((sum, part) => sum + part.byteCount, 0);
  const ranges = response.req.range(size, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set("Content-Range", `bytes */${size}`).end();
    return;
  }
  const requestedRange = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = requestedRange ?? { start: 0, end: size - 1 };
  if (requestedRange) response.status(206).set("Content-Range", `bytes ${start}-${end}/${size}`);
  response.set({ "Accept-Ranges": "bytes", "Content-Length": String(end - start + 1) });
  const content = Readable.from(selectParts(parts, { start, end })).map(
    (part: FilePart) => part.readBytes(),
    { concurrency: READ_CONCURRENCY },
  );
  await pipeline(content, response);
}

export async function sendAudioTrack(
  context: ServerContext,
  owned: OwnedSession,
  audioKey: string | null,
  response: Response,
): Promise<void> {
  const missingError = new ApiError("not_found", "This recording isn't available");
  const sessionClips = await listClips(context, owned.session.id);
  const clips = sessionClips.filter((clip) => getTrackKey(clip) === audioKey);
  if (clips.length === 0) throw missingError;
  const parts = clips.map((clip) => ({
    t: clip.t,
    byteCount: clip.byteCount,
    async readBytes() {
      const object = await context.mediaStore.readObject(getClipPath(owned, clip));
      if (!object) throw missingError;
      return buffer(object.stream);
    },
  }));
  if (clips[0]?.format === "pcm") await sendParts(response.type("audio/wav"), layOutWav(parts));
  else await sendParts(response.type("audio/mp4"), parts);
}
