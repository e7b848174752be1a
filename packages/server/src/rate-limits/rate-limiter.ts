import { ApiError } from "@taptrail/protocol/errors";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { computeKeyedHash } from "../auth/keyed-hash";
import type { ServerContext } from "../context";
import { rateLimits } from "./tables";

interface RateLimit {
  /** Limiters with the same name share their counts. */
  name: string;
  /** The number of attempts allowed per key and window. */
  maxCount: number;
  /** The window starts at a key's first attempt. */
  windowSeconds: number;
  /** User-facing text of the 429 response. */
  message: string;
}

export interface RateLimiter {
  /** Counts one attempt atomically and returns how many remain. Past the limit it throws a 429. */
  consumeAttempt(key: string): Promise<number>;
  refundAttempt(key: string): Promise<void>;
  /** Consumes an attempt for `run`, and refunds it when `run` throws. */
  runAttempt<Result>(key: string, run: () => Promise<Result>): Promise<Result>;
  resetKey(key: string): Promise<void>;
}

/** A fixed-window counter that all processes share. Keys are stored hashed; time is `Date.now()`. */
export function createRateLimiter(
  { database, secretKey }: Pick<ServerContext, "database" | "secretKey">,
  { name, maxCount, windowSeconds, message }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  const hashKey = (key: string): string => computeKeyedHash(secretKey, "rate-limit", key);

  async function consumeAttempt(key: string): Promise<number> {
    try {
      return (await limiter.consume(hashKey(key))).remainingPoints;
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfter = Math.max(Math.ceil(rejection.msBeforeNext / 1000), 1);
      throw new ApiError("rate_limited", message, { retryAfter });
    }
  }

  async function refundAttempt(key: string): Promise<void> {
    await limiter.reward(hashKey(key));
  }

  return {
    consumeAttempt,
    refundAttempt,
    async runAttempt(key, run) {
      await consumeAttempt(key);
      try {
        return await run();
      } catch (error) {
        await refundAttempt(key);
        throw error;
      }
    },
    async resetKey(key) {
      await limiter.delete(hashKey(key));
    },
  };
}
