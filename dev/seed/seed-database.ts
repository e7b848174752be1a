import { randomUUID } from "node:crypto";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { ROLES } from "@taptrail/protocol/roles";
import { signOutRoute } from "@taptrail/protocol/routes/auth";
import { issueToken } from "@taptrail/server/auth/tokens";
import { upsertUser } from "@taptrail/server/auth/users";
import { getTimestamp, type ServerContext } from "@taptrail/server/context";
import { memberships, orgs } from "@taptrail/server/orgs/tables";
import { eq } from "drizzle-orm";
import { SAMPLE_ACCOUNTS } from "../sample-accounts";
import { seedSampleApi } from "./sample-api";
import { seedSampleHistory } from "./sample-history";
import { seedDraftProject } from "./sample-project";
import { FIRST_ROUND, SECOND_ROUND } from "./sample-sessions";
import { seedSampleRound } from "./sample-test";
import type { SeedContext } from "./seed-context";
import { isSeeded, markSeeded } from "./seed-marker";

const SAMPLE_ORG_ID = "5a3b1e00-0000-4000-8000-000000000001";

/** Replaces whatever an interrupted run left behind. */
async function createSampleOrg(server: ServerContext): Promise<SeedContext> {
  const { database, clock, publicUrl } = server;
  await database.delete(orgs).where(eq(orgs.id, SAMPLE_ORG_ID));
  await database
    .insert(orgs)
    .values({ id: SAMPLE_ORG_ID, name: "Sample studio", createdAt: getTimestamp(clock) });
  for (const role of ROLES) {
    const user = await upsertUser(
      server,
      SAMPLE_ACCOUNTS[role].email,
      SAMPLE_ACCOUNTS[role].displayName,
    );
    await database
      .insert(memberships)
      .values({ orgId: SAMPLE_ORG_ID, userId: user.id, role, status: "active" });
  }
  const editor = await upsertUser(
    server,
    SAMPLE_ACCOUNTS.editor.email,
    SAMPLE_ACCOUNTS.editor.displayName,
  );
  const token = await issueToken(server, editor.id, "Sample data");
  return {
    server,
    orgId: SAMPLE_ORG_ID,
    backend: createHttpBackend({ serverUrl: publicUrl, token }),
  };
}

export async function seedDatabaseOnce(server: ServerContext): Promise<void> {
  if (await isSeeded(server.database)) return;
  console.log("Adding the sample data…");
  const context = await createSampleOrg(server);
  await seedDraftProject(context);
  const firstRoundId = randomUUID();
  const projectId = await seedSampleHistory(context, (draftProjectId) =>
    seedSampleRound(context, FIRST_ROUND, { id: firstRoundId, projectId: draftProjectId }),
  );
  await seedSampleApi(context, projectId);
  await seedSampleRound(context, SECOND_ROUND, { id: randomUUID(), projectId, firstRoundId });
  await context.backend.call(signOutRoute, {});
  await markSeeded(server.database);
}
