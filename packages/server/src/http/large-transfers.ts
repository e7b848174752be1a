import { once } from "node:events";
import { LIMITS } from "@taptrail/protocol/limits";
import type { Request, Response } from "express";
import { createKeyedSemaphore } from "../concurrency/keyed-semaphore";

const limitPerUser = createKeyedSemaphore({
  permitCount: 4,
  timeoutMs: 60_000,
  timeoutMessage: "Your other requests are still running. Try again in a moment.",
});

/**
 * Waits until `userId` may hold one more document-sized body in memory. The permit is released
 * when `response` closes, so it also covers a reply that the client stops reading.
 */
export function acquireTransferPermit(userId: string, response: Response): Promise<void> {
  return new Promise((resolve, reject) => {
    limitPerUser(userId, async () => {
      if (response.closed) throw new Error("The client disconnected before it had a permit");
      resolve();
      await once(response, "close");
    }).catch(reject);
  });
}

/** True unless the headers show that the decoded body fits `LIMITS.jsonBodyBytes`. */
export function mayHaveLargeBody(request: Request): boolean {
  const byteCount = Number(request.get("Content-Length") ?? Infinity);
  return byteCount > LIMITS.jsonBodyBytes || request.get("Content-Encoding") !== undefined;
}
