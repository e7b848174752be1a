import { lt } from "drizzle-orm";
import { z } from "zod";
import { getTimestamp, type ServerContext } from "../context";
import { handleJob, type JobHandler } from "../jobs/queue";
import { authTokens, signInCodes, socialAttempts, unconfirmedIdentities } from "./tables";
import { getTokenIdleCutoff } from "./tokens";

const purgeSignInsJob = {
  name: "purge-expired-sign-ins",
  dataSchema: z.object({}),
  schedule: "7 * * * *",
};

export function createSignInPurgeHandler({ database, clock }: ServerContext): JobHandler {
  return handleJob(purgeSignInsJob, async () => {
    for (const table of [signInCodes, socialAttempts, unconfirmedIdentities]) {
      await database.delete(table).where(lt(table.expiresAt, getTimestamp(clock)));
    }
    await database.delete(authTokens).where(lt(authTokens.lastUsedAt, getTokenIdleCutoff(clock)));
  });
}
