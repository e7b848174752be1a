import { SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import { PCM_SAMPLE_RATE } from "@taptrail/protocol/session-limits";

export const BYTES_PER_SAMPLE = 2;

export const BYTES_PER_MS = SAMPLES_PER_MS * BYTES_PER_SAMPLE;
const HEADER_BYTE_COUNT = 44;
const MAX_SILENCE_PART_BYTES = 1024 * 1024;

/** A clip stamped this close to its predecessor's end continues it, so that jitter makes no click. */
const JOIN_TOLERANCE_MS = 30;

/** A span of a file that is assembled on demand. */
export interface FilePart {
  byteCount: number;
  readBytes(): Promise<Buffer>;
}

function encodeHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  const [formatChunkSize, pcmFormatTag, channelCount] = [16, 1, 1];
  header.write("RIFF", 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(formatChunkSize, 16);
  header.writeUInt16LE(pcmFormatTag, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(PCM_SAMPLE_RATE, 24);
  header.writeUInt32LE(PCM_SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write("data", 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

function listSilenceParts(totalByteCount: number): FilePart[] {
  return Array.from({ length: Math.ceil(totalByteCount / MAX_SILENCE_PART_BYTES) }, (_, index) => {
    const remainingByteCount = totalByteCount - index * MAX_SILENCE_PART_BYTES;
    const byteCount = Math.min(remainingByteCount, MAX_SILENCE_PART_BYTES);
    return { byteCount, readBytes: async () => Buffer.alloc(byteCount) };
  });
}

/** The bytes of `part` from `start` up to `end`, both clamped to it. */
export function slicePart(part: FilePart, start: number, end = part.byteCount): FilePart {
  const [first, last] = [Math.max(start, 0), Math.min(end, part.byteCount)];
  return {
    byteCount: Math.max(last - first, 0),
    readBytes: async () => (await part.readBytes()).subarray(first, last),
  };
}

/** Lays PCM `clips`, sorted by `t`, on the session clock: a gap is silence, an overlap is cut. */
export function layOutWav(clips: readonly (FilePart & { t: number })[]): FilePart[] {
  const parts: FilePart[] = [];
  let dataByteCount = 0;
  for (const clip of clips) {
    const stampedGap = clip.t * BYTES_PER_MS - dataByteCount;
    const gap = Math.abs(stampedGap) <= JOIN_TOLERANCE_MS * BYTES_PER_MS ? 0 : stampedGap;
    for (const part of [...listSilenceParts(Math.max(gap, 0)), slicePart(clip, -gap)]) {
      parts.push(part);
      dataByteCount += part.byteCount;
    }
  }
  const readHeader = async (): Promise<Buffer> => encodeHeader(dataByteCount);
  return [{ byteCount: HEADER_BYTE_COUNT, readBytes: readHeader }, ...parts];
}
