import { promisify } from "node:util";
import { LIMITS } from "@taptrail/protocol/limits";
import type { Route } from "@taptrail/protocol/route";
import { json, type Request, type Response } from "express";

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, OPEN_BRACKET] = Buffer.from('"\\,{[');

/** An upper bound on the values in the UTF-8 JSON text `bytes`, found without building them. */
function countJsonValues(bytes: Buffer): number {
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === BACKSLASH) index++;
    else if (byte === QUOTE) isInString = !isInString;
    else if (!isInString && (byte === COMMA || byte === OPEN_BRACE || byte === OPEN_BRACKET))
      valueCount++;
  }
  return valueCount;
}

function createStatusError(status: number, message: string): Error {
  return Object.assign(new Error(message), { status });
}

/** Sets `request.body`. Values are limited too, since "{}," takes 20 times its size in memory. */
export function readJsonBody(route: Route, request: Request, response: Response): Promise<void> {
  const limit = route.maxBodyBytes ?? LIMITS.jsonBodyBytes;
  const maxValueCount = route.maxBodyValueCount ?? LIMITS.jsonBodyValueCount;
  const parseBody = json({
    // Skipping a body for its Content-Type would turn a patch into a successful no-op.
    type: () => true,
    limit,
    verify(_request, _response, bytes, charset) {
      if (charset !== "utf-8" && bytes.length > maxValueCount)
        throw createStatusError(415, `A body of over ${maxValueCount} bytes must be UTF-8`);
      if (countJsonValues(bytes) > maxValueCount)
        throw createStatusError(413, `The body has more than ${maxValueCount} JSON values`);
    },
  });
  return promisify(parseBody)(request, response);
}
