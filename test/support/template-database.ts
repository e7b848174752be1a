import { connectDatabase } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { runStatement } from "../../dev/database";
import { startTestServer } from "./test-server";
import { createThrowawayDatabase } from "./throwaway-database";

/** The global setup of vitest and Playwright: prepares one database, which test servers clone. */
export default async function createTemplateDatabase() {
  // A session setting that needs no privilege. It affects only what survives a crash of PostgreSQL.
  process.env.PGOPTIONS = "-c synchronous_commit=off";

  const template = await createThrowawayDatabase();
  // A start runs the migrations and creates the job queues' tables.
  const server = await startTestServer({
    database: connectDatabase(template.url, createLogger("error")),
  });
  await server.close();
  await runStatement(template.url, "delete from pgboss.job");
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
